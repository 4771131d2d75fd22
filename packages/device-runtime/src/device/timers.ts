import type { Clock, Timer } from '../hardware/system';

export function startInterval(clock: Clock, callback: () => void, periodMs: number): Timer {
  const runTick = () => {
    timer = clock.setTimeout(runTick, periodMs);
    callback();
  };
  let timer = clock.setTimeout(runTick, periodMs);
  return { cancel: () => timer.cancel() };
}

/** Runs `callback` once for any number of `schedule` calls made before it is due. */
export class DeferredCall {
  private timer: Timer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly callback: () => void,
  ) {}

  schedule(delayMs: number): void {
    this.timer ??= this.clock.setTimeout(() => this.flush(), delayMs);
  }

  /** Runs a scheduled call now. */
  flush(): void {
    if (!this.timer) return;
    this.cancel();
    this.callback();
  }

  cancel(): void {
    this.timer?.cancel();
    this.timer = null;
  }
}
