import { systemClock, type Clock } from '../runtime/clock';

/** Real time plus an offset that a test can increase. */
export class TestClock implements Clock {
  offsetMs = 0;
  private readonly intervalsByTask = new Map<() => Promise<void>, number>();

  now(): number {
    return Date.now() + this.offsetMs;
  }

  setInterval(task: () => Promise<void>, intervalMs: number): () => void {
    const cancelTimer = systemClock.setInterval(task, intervalMs);
    this.intervalsByTask.set(task, intervalMs);
    return () => {
      this.intervalsByTask.delete(task);
      cancelTimer();
    };
  }

  async runRepeatedTasks(maxIntervalMs: number): Promise<void> {
    for (const [task, intervalMs] of this.intervalsByTask) {
      if (intervalMs > maxIntervalMs) continue;
      // The first call may only join a run that started before the offset changed.
      await task();
      await task();
    }
  }
}
