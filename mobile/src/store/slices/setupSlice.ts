import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const setupSlice = createSlice({
  name: 'setup',
  initialState: { dismissedSystemIds: [] as string[] },
  reducers: {
    checklistDismissed(state, { payload: systemId }: PayloadAction<string>) {
      state.dismissedSystemIds.push(systemId);
    },
  },
  selectors: {
    selectIsChecklistDismissed: (state, systemId: string) =>
      state.dismissedSystemIds.includes(systemId),
  },
});

export const { checklistDismissed } = setupSlice.actions;
export const { selectIsChecklistDismissed } = setupSlice.selectors;
