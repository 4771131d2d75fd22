import type { Clock, Timer } from '@tinwire/device-runtime';

interface ScheduledCallback {
  dueMs: number;
  callback: () => void;
}

/** A clock that moves only when told to. Timers due at the same time run in creation order. */
export class VirtualClock implements Clock {
  private uptimeMs = 0;
  private queue: ScheduledCallback[] = [];
  private readonly pendingOperations = new Set<Promise<unknown>>();

  getUptimeMs(): number {
    return this.uptimeMs;
  }

  /** A delay takes at least 1 ms, as on Node, so a task that always yields cannot stop time. */
  setTimeout(callback: () => void, delayMs: number): Timer {
    const scheduled = { dueMs: this.uptimeMs + Math.max(1, Math.ceil(delayMs)), callback };
    const index = this.queue.findLastIndex(({ dueMs }) => dueMs <= scheduled.dueMs) + 1;
    this.queue.splice(index, 0, scheduled);
    return {
      cancel: () => {
        this.queue = this.queue.filter((other) => other !== scheduled);
      },
    };
  }

  /** Runs every timer that is due within `durationMs`, and lets promises settle after each. */
  async advanceBy(durationMs: number): Promise<void> {
    const endMs = this.uptimeMs + durationMs;
    do {
      if (this.pendingOperations.size > 0) await Promise.allSettled(this.pendingOperations);
      await new Promise<void>((resolve) => setImmediate(resolve));
    } while (this.pendingOperations.size > 0 || this.runNextTimer(endMs));
    this.uptimeMs = endMs;
  }

  /** Keeps `advanceBy` from moving the time while `operation`, which takes real time, is pending. */
  pauseDuring<Result>(operation: Promise<Result>): Promise<Result> {
    this.pendingOperations.add(operation);
    return operation.finally(() => this.pendingOperations.delete(operation));
  }

  /** Like `advanceBy` and much faster, for code that awaits no promise between its timers. */
  advanceBySync(durationMs: number): void {
    const endMs = this.uptimeMs + durationMs;
    while (this.runNextTimer(endMs));
    this.uptimeMs = endMs;
  }

  private runNextTimer(endMs: number): boolean {
    const next = this.queue[0];
    if (!next || next.dueMs > endMs) return false;
    this.queue.shift();
    this.uptimeMs = next.dueMs;
    next.callback();
    return true;
  }
}
