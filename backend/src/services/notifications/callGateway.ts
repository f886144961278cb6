import type { ServerContext } from '../../context';
import type { Gateways } from '../../gateways/interfaces';

const TIMEOUT_MS_BY_CHANNEL: Record<keyof Gateways, number> = {
  push: 5000,
  sms: 5000,
  // A code is sent within a request, which the app abandons after 12 s.
  email: 10_000,
  voice: 90_000,
};

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;
/** With these delays, the last retry is about one hour after the first attempt. */
const MAX_RETRY_COUNT = 35;

/**
 * Runs one gateway call under its channel's timeout. Resolves with null if it fails or times out,
 * and rejects only if `stopSignal` aborts.
 */
export async function callGateway<Result>(
  { clock, logger }: ServerContext,
  channel: keyof Gateways,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
  stopSignal?: AbortSignal,
): Promise<Result | null> {
  stopSignal?.throwIfAborted();
  const timeoutMs = TIMEOUT_MS_BY_CHANNEL[channel];
  const controller = new AbortController();
  const abortRequest = () => controller.abort(new Error(`no response within ${timeoutMs} ms`));
  const cancelTimer = clock.setTimer(abortRequest, timeoutMs);
  stopSignal?.addEventListener('abort', abortRequest);
  try {
    // Settles on abort even if the adapter ignores its signal. The adapter first gets one turn of
    // the event loop to return a partial result, as when only one push platform hangs.
    return await new Promise<Result>((resolve, reject) => {
      controller.signal.onabort = () => setImmediate(reject, controller.signal.reason);
      sendRequest(controller.signal).then(resolve, reject);
    });
  } catch (error) {
    stopSignal?.throwIfAborted();
    logger.warn({ channel, reason: (error as Error).message }, 'gateway call failed');
    return null;
  } finally {
    cancelTimer();
    stopSignal?.removeEventListener('abort', abortRequest);
  }
}

/** Returns the time of the retry after `retryCount` earlier ones, or null if none remains. */
export function getRetryTimeMs(retryCount: number, nowMs: number): number | null {
  if (retryCount >= MAX_RETRY_COUNT) return null;
  return nowMs + Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** retryCount);
}
