import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let serverOffsetMs = 0;
let timer: ReturnType<typeof setInterval> | undefined;

/** Ages are measured on the server's clock, because the phone's may be wrong. */
export function getServerTime(): number {
  return Date.now() + serverOffsetMs;
}

export function setServerTime(serverTime: number): void {
  serverOffsetMs = serverTime - Date.now();
}

/** All subscribers share one timer, so that their updates fall into one render. */
function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
    }
  };
}

/** Derives a value from the server's time each second, and re-renders only when it changes. */
export function useClock<Value extends string | number | boolean>(
  select: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () =>
    select(Math.floor(getServerTime() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS),
  );
}
