import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../../api/apiError';
import { requestForbidden } from '../../api/sendRequest';
import type { Tone } from '../../theme';

type ToastContent = { message: string; tone?: Tone } | { error: ApiError };

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { sequenceNumber: 0, content: null as ToastContent | null },
  reducers: {
    toastShown(state, { payload }: PayloadAction<ToastContent>) {
      state.sequenceNumber += 1;
      state.content = payload;
    },
    toastDismissed(state) {
      state.content = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(requestForbidden, (state, { payload }) => {
      toastSlice.caseReducers.toastShown(state, toastShown({ error: payload }));
    });
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
