import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `blocked` is a refusal in the phone's settings; `off` is the user's choice in the app. */
export type PushStatus = 'pending' | 'on' | 'off' | 'needs_permission' | 'blocked' | 'failed';

export const pushSlice = createSlice({
  name: 'push',
  initialState: { isEnabled: true, status: 'pending' as PushStatus },
  reducers: {
    pushToggled(state, { payload }: PayloadAction<boolean>) {
      state.isEnabled = payload;
      state.status = 'pending';
    },
    pushStatusChanged(state, { payload }: PayloadAction<PushStatus>) {
      state.isEnabled = payload !== 'off';
      state.status = payload;
    },
  },
  selectors: { selectPushStatus: (state) => state.status },
});

export const { pushToggled, pushStatusChanged } = pushSlice.actions;
export const { selectPushStatus } = pushSlice.selectors;
