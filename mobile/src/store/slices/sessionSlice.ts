import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@vakta/core';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null as User | null },
  reducers: {
    signedIn(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    userUpdated(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
    /** The root reducer also resets every other slice that belongs to the user. */
    signedOut(state) {
      state.user = null;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.user !== null,
  },
});

export const { signedIn, userUpdated, signedOut } = sessionSlice.actions;
export const { selectUser, selectIsSignedIn } = sessionSlice.selectors;
