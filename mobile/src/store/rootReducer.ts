import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { connectionSlice } from './slices/connectionSlice';
import { emergencySlice } from './slices/emergencySlice';
import { pendingTargetSlice } from './slices/pendingTargetSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { pushSlice } from './slices/pushSlice';
import { remindersSlice } from './slices/remindersSlice';
import { sessionSlice, signedOut } from './slices/sessionSlice';
import { setupSlice } from './slices/setupSlice';
import { systemsSlice } from './slices/systemsSlice';
import { toastSlice } from './slices/toastSlice';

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
