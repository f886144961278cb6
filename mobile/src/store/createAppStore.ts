import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { baseApi } from '../api/baseApi';
import type { ApiDependencies } from '../api/sendRequest';
import { createPersistConfig } from './persistence';
import { rootReducer, type RootState } from './rootReducer';

interface ThunkDependencies extends ApiDependencies {
  /** Orders overlapping `GET /systems` requests, whose responses carry no version. */
  systemListRequests: { sentCount: number; lastStoredNumber: number };
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;

export function createAppStore(dependencies: ApiDependencies) {
  const { crashReporter } = dependencies.services;
  const extraArgument: ThunkDependencies = {
    ...dependencies,
    systemListRequests: { sentCount: 0, lastStoredNumber: 0 },
  };
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch>({
    onError: (error) => crashReporter.reportError(error),
  });
  const store = configureStore({
    reducer: persistReducer(createPersistConfig(dependencies.services), rootReducer),
    middleware: (getDefaultMiddleware) =>
      // Both checks would traverse every cached status and history page on each poll.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(baseApi.middleware),
  });
  let persistor: Persistor;
  const rehydration = new Promise<void>((resolve) => {
    persistor = persistStore(store, null, resolve);
  });

  return {
    store,
    rehydration,
    /** Adds a listener to Redux Toolkit's listener middleware and returns its removal function. */
    startListening: listenerMiddleware.startListening,
    /** Resolves when pending changes are in storage. A background task awaits it before ending. */
    flushStore: (): Promise<void> => persistor.flush(),
  };
}
