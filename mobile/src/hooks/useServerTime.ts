import { useSyncExternalStore } from 'react';
import { selectServerTimeOffsetMs } from '../store/slices/systemsSlice';
import { useAppSelector } from './useAppStore';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** A primitive derived from server time. The component renders only when that value changes. */
function useServerTimeValue<Value extends string | number | boolean | null>(
  getValue: (nowMs: number) => Value,
): Value {
  const offsetMs = useAppSelector(selectServerTimeOffsetMs);
  return useSyncExternalStore(subscribeToTicks, () => getValue(Date.now() + offsetMs));
}

/** Server time in Unix milliseconds, rounded down to `resolutionMs`. */
export function useServerNow(resolutionMs = 10_000): number {
  return useServerTimeValue((nowMs) => nowMs - (nowMs % resolutionMs));
}

/** Whole seconds until `deadline`: 0 once it has passed, and null without one. */
export function useCountdown(deadline: string | number | null | undefined): number | null {
  return useServerTimeValue((nowMs) =>
    deadline ? Math.max(0, Math.ceil((new Date(deadline).getTime() - nowMs) / 1000)) : null,
  );
}
