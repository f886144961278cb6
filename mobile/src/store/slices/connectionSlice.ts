import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * `connecting`: polling has started and nothing is confirmed yet. `slow`: a response is overdue.
 * `failed`: the last request failed. Cached data is current only in the state `current`.
 */
export type PollState = 'connecting' | 'current' | 'slow' | 'failed';

/** The poll key of the system list. A status poll's key is its system id. */
export const SYSTEM_LIST_POLL_KEY = 'systemList';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isInForeground: false, pollStates: {} as Record<string, PollState> },
  reducers: {
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isInForeground = payload;
    },
    pollStateChanged(state, { payload }: PayloadAction<{ key: string; pollState: PollState }>) {
      state.pollStates[payload.key] = payload.pollState;
    },
  },
  selectors: {
    selectIsInForeground: (state) => state.isInForeground,
    selectPollState: (state, key: string) => state.pollStates[key] ?? 'connecting',
    selectIsOffline: (state) => Object.values(state.pollStates).includes('failed'),
  },
});

export const { foregroundChanged, pollStateChanged } = connectionSlice.actions;
export const { selectIsInForeground, selectPollState, selectIsOffline } = connectionSlice.selectors;
