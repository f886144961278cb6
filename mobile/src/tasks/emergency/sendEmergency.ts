import { isTransientError, type ApiError } from '../../api/apiError';
import type { AppRuntime } from '../../appRuntime';
import { selectIsInForeground } from '../../store/slices/connectionSlice';
import { executeCommand } from '../commands/executeCommand';
import { waitForTimeout } from '../waitForTimeout';

const RETRY_INTERVAL_MS = 2000;
/** After a longer time in the background, the emergency may be over, so the user must confirm. */
const MAX_RETRY_GAP_MS = 60_000;

export type EmergencyOutcome =
  { status: 'sent'; incidentId: string } | { status: 'stopped'; error?: ApiError };

interface EmergencyOptions {
  systemId: string;
  idempotencyKey: string;
  /** Aborts the current attempt and stops further ones. */
  signal: AbortSignal;
  onRetry: () => void;
}

/** Sends one emergency, and retries while the app is in the foreground. Never rejects. */
export async function sendEmergency(
  runtime: AppRuntime,
  { systemId, idempotencyKey, signal, onRetry }: EmergencyOptions,
): Promise<EmergencyOutcome> {
  const { getState } = runtime.store;
  for (;;) {
    const attemptedAtMs = Date.now();
    const { data, error } = await executeCommand(
      runtime,
      systemId,
      { action: 'emergency', payload: {} },
      { idempotencyKey, signal },
    );
    if (data?.incidentId) return { status: 'sent', incidentId: data.incidentId };
    if (error && !isTransientError(error)) {
      return { status: 'stopped', error };
    }
    onRetry();
    do {
      await waitForTimeout(RETRY_INTERVAL_MS, signal);
      if (signal.aborted || Date.now() - attemptedAtMs > MAX_RETRY_GAP_MS) {
        return { status: 'stopped' };
      }
    } while (!selectIsInForeground(getState()));
  }
}
