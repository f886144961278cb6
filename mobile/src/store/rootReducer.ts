import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { connectionSlice } from './connectionSlice';
import { emergencySlice } from './emergencySlice';
import { pendingTargetSlice } from './pendingTargetSlice';
import { preferencesSlice } from './preferencesSlice';
import { pushSlice } from './pushSlice';
import { remindersSlice } from './remindersSlice';
import { sessionSlice, signedOut } from './sessionSlice';
import { setupSlice } from './setupSlice';
import { systemsSlice } from './systemsSlice';
import { toastSlice } from './toastSlice';

const combinedReducer = combineSlices(
  baseApi,
  connectionSlice,
  emergencySlice,
  pendingTargetSlice,
  preferencesSlice,
  pushSlice,
  remindersSlice,
  sessionSlice,
  setupSlice,
  systemsSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** On sign-out, resets every slice except those that belong to the phone. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (!state || !signedOut.match(action)) return combinedReducer(state, action);
  // `endSession` clears `api` through `resetApiState`, which also resets its middleware.
  const { api, connection, pendingTarget, preferences } = state;
  return combinedReducer({ api, connection, pendingTarget, preferences }, action);
}
