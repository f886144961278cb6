import { useEffect } from 'react';

const RETRY_INTERVAL_MS = 5000;

/** Calls `onRetry` every 5 s while `isActive`. */
export function useRetryTimer(isActive: boolean, onRetry: () => unknown): void {
  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(onRetry, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, onRetry]);
}
