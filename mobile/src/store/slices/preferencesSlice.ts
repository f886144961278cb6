import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@vakta/core';
import { signedIn, userUpdated } from './sessionSlice';

export const preferencesSlice = createSlice({
  name: 'preferences',
  // A null `language` follows the phone.
  initialState: { language: null as Language | null },
  reducers: {
    languageSelected(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(signedIn, userUpdated), (state, { payload }) => {
      state.language = payload.language;
    });
  },
});

export const { languageSelected } = preferencesSlice.actions;
