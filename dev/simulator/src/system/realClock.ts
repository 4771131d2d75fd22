import type { Clock } from '@tinwire/device-runtime';

export const realClock: Clock = {
  getUptimeMs: () => Math.floor(performance.now()),
  setTimeout(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return { cancel: () => clearTimeout(timeout) };
  },
};
