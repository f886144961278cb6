import { baseApi } from '../api/baseApi';
import { sessionRejected } from '../api/sendRequest';
import type { TokenStore } from '../api/tokenStore';
import type { AppRuntime, StoreContext } from '../appRuntime';
import type { RootState } from '../store/rootReducer';
import { endSession, fetchUser } from '../store/sessionThunks';
import { retrySignOut } from '../store/signOutThunks';
import {
  foregroundChanged,
  selectIsInForeground,
  selectIsOffline,
} from '../store/slices/connectionSlice';
import { selectIsSignedIn, signedIn } from '../store/slices/sessionSlice';
import { toastShown } from '../store/slices/toastSlice';
import { fetchSystems } from '../store/systemThunks';

export function selectIsSessionActive(state: RootState): boolean {
  return selectIsSignedIn(state) && selectIsInForeground(state);
}

/** Calls `listener` on a signed-in cold start, a sign-in and each return to the foreground. */
export function addActivationListener(
  { startListening }: StoreContext,
  listener: () => void | Promise<void>,
): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsSessionActive(state) && !selectIsSessionActive(previousState),
    effect: () => listener(),
  });
}

/**
 * Drops a user without a token, as after restoring a backup to another phone, and a token without
 * a user, which outlives a reinstall on iOS and would block signing in if it is unreadable.
 */
export async function restoreSession(
  { store }: StoreContext,
  tokenStore: TokenStore,
): Promise<void> {
  if (!selectIsSignedIn(store.getState())) return tokenStore.clearToken().catch(() => {});
  const token = await tokenStore.getToken().catch(() => undefined);
  if (token === null) await store.dispatch(endSession());
}

/** Signs out on a 401, and refreshes cached data on activation and after an outage. */
export function startSessionSync(runtime: AppRuntime): void {
  const { store, services, startListening } = runtime;

  function refreshCachedData(): void {
    void store.dispatch(fetchUser());
    void store.dispatch(fetchSystems());
    store.dispatch(baseApi.internalActions.onFocus());
  }

  addActivationListener(runtime, refreshCachedData);
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsSessionActive(state) && selectIsOffline(previousState) && !selectIsOffline(state),
    effect: refreshCachedData,
  });
  startListening({
    actionCreator: sessionRejected,
    effect(_action, { dispatch, getState }) {
      if (!selectIsSignedIn(getState())) return;
      void dispatch(endSession());
      dispatch(toastShown({ error: { code: 'invalid_session' } }));
    },
  });

  startListening({
    predicate: (action) =>
      signedIn.match(action) || (foregroundChanged.match(action) && action.payload),
    effect: () => store.dispatch(retrySignOut()),
  });
  services.device.addConnectivityListener((isConnected) => {
    if (isConnected) void store.dispatch(retrySignOut());
  });

  void runtime.ready.then(() => {
    store.dispatch(foregroundChanged(services.device.isInForeground()));
    services.device.addForegroundListener((isInForeground) => {
      store.dispatch(foregroundChanged(isInForeground));
      if (!isInForeground) void runtime.flushStore();
    });
  });
}
