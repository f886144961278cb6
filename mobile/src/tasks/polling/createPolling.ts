import { STATUS_POLL_TIMEOUT_SEC } from '@vakta/core';
import type { StoreContext } from '../../appRuntime';
import type { DeviceService } from '../../platform/platformServices';
import {
  pollStateChanged,
  selectPollState,
  SYSTEM_LIST_POLL_KEY,
  type PollState,
} from '../../store/slices/connectionSlice';
import { selectStatus } from '../../store/slices/systemsSlice';
import { fetchSystemStatus, fetchSystems } from '../../store/systemThunks';
import { selectIsSessionActive } from '../sessionSync';
import { runPollLoop, type PollDefinition } from './runPollLoop';

const POLL_PERIOD_MS = STATUS_POLL_TIMEOUT_SEC * 1000;

interface Poll extends PollDefinition {
  key: string;
  subscriberCount: number;
  controller?: AbortController;
}

/** Each method returns its unsubscribe function. */
export interface Polling {
  subscribeToStatus(systemId: string): () => void;
  subscribeToSystemList(): () => void;
}

/** Runs one loop per subscribed resource while the user is signed in and the app is visible. */
export function createPolling(
  { store, startListening }: StoreContext,
  device: DeviceService,
): Polling {
  const polls = new Map<string, Poll>();

  function setPollState({ key }: Poll, pollState: PollState): void {
    const previousState = selectPollState(store.getState(), key);
    const isOverdueRetry = previousState === 'failed' && pollState === 'slow';
    if (pollState !== previousState && !isOverdueRetry) {
      store.dispatch(pollStateChanged({ key, pollState }));
    }
  }

  function restartPoll(poll: Poll, pollState?: PollState): void {
    poll.controller?.abort();
    if (pollState) setPollState(poll, pollState);
    if (poll.subscriberCount === 0 || !selectIsSessionActive(store.getState())) return;
    poll.controller = new AbortController();
    void runPollLoop(poll, (nextState) => setPollState(poll, nextState), poll.controller.signal);
  }

  function subscribeToPoll(key: string, definition: PollDefinition): () => void {
    const poll = polls.get(key) ?? { ...definition, key, subscriberCount: 0 };
    polls.set(key, poll);
    if (++poll.subscriberCount === 1) restartPoll(poll);
    return () => {
      if (--poll.subscriberCount > 0) return;
      polls.delete(key);
      restartPoll(poll, 'connecting');
    };
  }

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsSessionActive(state) !== selectIsSessionActive(previousState),
    effect: () => polls.forEach((poll) => restartPoll(poll, 'connecting')),
  });
  // A request on the previous network would hang until its timeout. Polling continues while the
  // phone reports no connection, because that report can be wrong.
  device.addConnectivityListener((isConnected) =>
    polls.forEach((poll) => restartPoll(poll, isConnected ? undefined : 'failed')),
  );

  return {
    subscribeToStatus: (systemId) =>
      subscribeToPoll(systemId, {
        longPollMs: POLL_PERIOD_MS,
        intervalMs: 0,
        async fetchData(signal, isCurrent) {
          const status = isCurrent ? selectStatus(store.getState(), systemId) : undefined;
          const options = { afterVersion: status?.version, signal };
          return !(await store.dispatch(fetchSystemStatus(systemId, options))).error;
        },
      }),
    subscribeToSystemList: () =>
      subscribeToPoll(SYSTEM_LIST_POLL_KEY, {
        longPollMs: 0,
        intervalMs: POLL_PERIOD_MS,
        fetchData: async (signal) => !(await store.dispatch(fetchSystems(signal))).error,
      }),
  };
}
