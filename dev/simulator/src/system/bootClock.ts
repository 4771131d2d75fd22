import type { Clock, Timer } from '@tinwire/device-runtime';

/** The clock of one boot. It starts at 0, and after `halt` none of that boot's code runs again. */
export class BootClock implements Clock {
  private readonly startMs: number;
  private readonly timers = new Set<Timer>();
  isHalted = false;

  constructor(private readonly clock: Clock) {
    this.startMs = clock.getUptimeMs();
  }

  getUptimeMs(): number {
    return this.clock.getUptimeMs() - this.startMs;
  }

  setTimeout(callback: () => void, delayMs: number): Timer {
    const timer = this.clock.setTimeout(() => {
      this.timers.delete(timer);
      callback();
    }, delayMs);
    const cancel = () => {
      timer.cancel();
      this.timers.delete(timer);
    };
    this.timers.add(timer);
    if (this.isHalted) cancel();
    return { cancel };
  }

  /** Returns a promise that follows `promise`, but never settles after `halt`. */
  async guardPromise<Result>(promise: Promise<Result>): Promise<Result> {
    const result = await promise;
    return this.isHalted ? new Promise(() => {}) : result;
  }

  halt(): void {
    this.isHalted = true;
    for (const timer of this.timers) timer.cancel();
  }
}
