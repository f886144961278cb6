import { baseApi } from '../api/baseApi';
import { sessionRejected } from '../api/sendRequest';
import type { TokenStore } from '../api/tokenStore';
import type { AppRuntime, StoreContext } from '../appRuntime';
import { foregroundChanged, selectIsInForeground, selectIsOffline } from '../store/connectionSlice';
import type { RootState } from '../store/rootReducer';
import { selectIsSignedIn } from '../store/sessionSlice';
import { endSession, fetchUser } from '../store/sessionThunks';
import { fetchSystems } from '../store/systemThunks';
import { toastShown } from '../store/toastSlice';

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

/** Drops a stored user whose token is gone, as after restoring a backup to another phone. */
export async function restoreSession(
  { store }: StoreContext,
  tokenStore: TokenStore,
): Promise<void> {
  if (!selectIsSignedIn(store.getState())) return;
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

  void runtime.ready.then(() => {
    store.dispatch(foregroundChanged(services.device.isInForeground()));
    services.device.addForegroundListener((isInForeground) => {
      store.dispatch(foregroundChanged(isInForeground));
      if (!isInForeground) void runtime.flushStore();
    });
  });
}
