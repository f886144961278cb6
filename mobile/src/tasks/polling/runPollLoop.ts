import type { PollState } from '../../store/slices/connectionSlice';
import { waitForTimeout } from '../waitForTimeout';

const SLOW_RESPONSE_MS = 2500;
const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 5000;

export interface PollDefinition {
  /** Resolves true on success. `isCurrent` tells that the previous request succeeded. */
  fetchData(signal: AbortSignal, isCurrent: boolean): Promise<boolean>;
  /** How long the backend may hold a request while the data is current. */
  longPollMs: number;
  /** The pause after a successful request. */
  intervalMs: number;
}

/** Sends one request at a time until `signal` aborts, and backs off after failures. */
export async function runPollLoop(
  { fetchData, longPollMs, intervalMs }: PollDefinition,
  setPollState: (pollState: PollState) => void,
  signal: AbortSignal,
): Promise<void> {
  let isCurrent = false;
  let backoffMs = INITIAL_BACKOFF_MS;
  while (!signal.aborted) {
    const slowTimer = setTimeout(
      () => signal.aborted || setPollState('slow'),
      (isCurrent ? longPollMs : 0) + SLOW_RESPONSE_MS,
    );
    isCurrent = await fetchData(signal, isCurrent);
    clearTimeout(slowTimer);
    if (signal.aborted) return;
    setPollState(isCurrent ? 'current' : 'failed');

    if (isCurrent) {
      backoffMs = INITIAL_BACKOFF_MS;
      if (intervalMs > 0) await waitForTimeout(intervalMs, signal);
    } else {
      // Jitter spreads the retries of all phones after a backend outage.
      await waitForTimeout(backoffMs * (0.5 + Math.random() / 2), signal);
      backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
    }
  }
}
