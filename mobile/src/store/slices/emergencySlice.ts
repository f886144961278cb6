import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const emergencySlice = createSlice({
  name: 'emergency',
  // Location permission alone is not consent: reminders need it and upload nothing.
  initialState: { isPositionShared: false },
  reducers: {
    positionSharingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isPositionShared = payload;
    },
  },
  selectors: { selectIsPositionShared: (state) => state.isPositionShared },
});

export const { positionSharingChanged } = emergencySlice.actions;
export const { selectIsPositionShared } = emergencySlice.selectors;
