export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
  /** Calls `task` every `intervalMs` and returns a function that cancels the timer. */
  setInterval(task: () => Promise<void>, intervalMs: number): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  setInterval(task, intervalMs) {
    const timer = setInterval(() => void task(), intervalMs);
    return () => clearInterval(timer);
  },
};

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
