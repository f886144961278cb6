import type { Clock } from '@vakta/backend/clock';

interface Timer {
  dueAtMs: number;
  callback: () => void;
  handle?: NodeJS.Timeout;
}

/** A clock that runs in real time and can also be moved forward. */
export function createDevClock() {
  const timers = new Set<Timer>();
  let offsetMs = 0;
  const now = () => Date.now() + offsetMs;

  function cancelTimer(timer: Timer): void {
    clearTimeout(timer.handle);
    timers.delete(timer);
  }

  function fireTimer(timer: Timer): void {
    cancelTimer(timer);
    timer.callback();
  }

  function scheduleTimer(timer: Timer): void {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(fireTimer, Math.max(0, timer.dueAtMs - now()), timer);
  }

  const setTimer: Clock['setTimer'] = (callback, delayMs) => {
    const timer = { dueAtMs: now() + delayMs, callback };
    timers.add(timer);
    scheduleTimer(timer);
    return () => cancelTimer(timer);
  };

  /** Moves to `targetMs` in one step, as after an outage, and fires the timers that are due. */
  function jumpToTime(targetMs: number): void {
    offsetMs += Math.max(0, targetMs - now());
    for (const timer of [...timers].sort((left, right) => left.dueAtMs - right.dueAtMs)) {
      if (!timers.has(timer)) continue;
      if (timer.dueAtMs <= now()) fireTimer(timer);
      else scheduleTimer(timer);
    }
  }

  /** Moves forward through each due timer, awaiting `waitUntilIdle` at every step. */
  async function advanceTime(
    durationMs: number,
    waitUntilIdle: () => Promise<void>,
  ): Promise<void> {
    await waitUntilIdle();
    const targetMs = now() + durationMs;
    let stepMs: number;
    do {
      stepMs = [...timers].reduce(
        (earliestMs, timer) => Math.min(earliestMs, timer.dueAtMs),
        targetMs,
      );
      jumpToTime(stepMs);
      await waitUntilIdle();
    } while (stepMs < targetMs);
  }

  const jumpByDuration = (durationMs: number) => jumpToTime(now() + durationMs);

  return { now, setTimer, jumpToTime, jumpByDuration, advanceTime };
}
