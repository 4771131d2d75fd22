import type { Clock, Timer } from './system';

export function startInterval(clock: Clock, callback: () => void, periodMs: number): Timer {
  const runTick = () => {
    timer = clock.setTimeout(runTick, periodMs);
    callback();
  };
  let timer = clock.setTimeout(runTick, periodMs);
  return { cancel: () => timer.cancel() };
}
