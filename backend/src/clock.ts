export type CancelTimer = () => void;

/** The source of time for every deadline and stored timestamp. */
export interface Clock {
  /** Unix milliseconds. */
  now(): number;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, Math.max(0, delayMs));
    return () => clearTimeout(timer);
  },
};
