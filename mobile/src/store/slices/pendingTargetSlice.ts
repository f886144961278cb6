import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationData } from '../../platform/push/pushService';

/** A tapped notification that navigation has yet to open. */
export const pendingTargetSlice = createSlice({
  name: 'pendingTarget',
  initialState: null as NotificationData | null,
  reducers: {
    notificationTapped: (_state, { payload }: PayloadAction<NotificationData>) => payload,
    pendingTargetConsumed: () => null,
  },
});

export const { notificationTapped, pendingTargetConsumed } = pendingTargetSlice.actions;
