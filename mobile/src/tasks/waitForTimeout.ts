/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForTimeout(delayMs: number, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, delayMs);
    signal?.addEventListener('abort', finishWait);
    function finishWait(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}
