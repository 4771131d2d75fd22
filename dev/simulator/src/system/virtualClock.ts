import type { Clock, Timer } from '@tinwire/device-runtime';

class VirtualTimer implements Timer {
  constructor(
    private readonly queue: VirtualTimer[],
    readonly dueMs: number,
    readonly callback: () => void,
  ) {}

  cancel(): void {
    const index = this.queue.indexOf(this);
    if (index >= 0) this.queue.splice(index, 1);
  }
}

/** A clock that only its caller advances. Timers due at the same time run in creation order. */
export class VirtualClock implements Clock {
  private uptimeMs = 0;
  private readonly queue: VirtualTimer[] = [];
  private readonly pendingOperations = new Set<Promise<unknown>>();

  getUptimeMs(): number {
    return this.uptimeMs;
  }

  /** A delay takes at least 1 ms, as on Node, so a task that always yields cannot stop time. */
  setTimeout(callback: () => void, delayMs: number): Timer {
    const dueMs = this.uptimeMs + Math.max(1, Math.ceil(delayMs));
    const timer = new VirtualTimer(this.queue, dueMs, callback);
    this.queue.splice(this.queue.findLastIndex((other) => other.dueMs <= dueMs) + 1, 0, timer);
    return timer;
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
