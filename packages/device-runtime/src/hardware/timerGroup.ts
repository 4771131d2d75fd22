import type { Clock, Timer } from './system';

/** Platform timers overflow at 2^31 ms, so a longer delay takes several. */
const MAX_PLATFORM_DELAY_MS = 86_400_000;

interface PendingTimer {
  readonly dueMs: number;
  readonly callback: () => void;
  platformTimer?: Timer;
}

/** Timers of any length that end together. None fires early, and none fires after `close`. */
export class TimerGroup {
  private readonly pendingTimers: PendingTimer[] = [];
  private isClosed = false;

  constructor(private readonly clock: Clock) {}

  setTimeout(callback: () => void, delayMs: number): Timer {
    const timer = { dueMs: this.clock.getUptimeMs() + delayMs, callback };
    if (!this.isClosed) {
      this.pendingTimers.push(timer);
      this.armTimer(timer);
    }
    return { cancel: () => this.cancelTimer(timer) };
  }

  close(): void {
    this.isClosed = true;
    for (const timer of this.pendingTimers.splice(0)) timer.platformTimer?.cancel();
  }

  private armTimer(timer: PendingTimer): void {
    const remainingMs = Math.max(0, timer.dueMs - this.clock.getUptimeMs());
    const delayMs = Math.min(remainingMs, MAX_PLATFORM_DELAY_MS);
    timer.platformTimer = this.clock.setTimeout(() => this.fireIfDue(timer), delayMs);
  }

  private fireIfDue(timer: PendingTimer): void {
    if (this.clock.getUptimeMs() < timer.dueMs) return this.armTimer(timer);
    this.removeTimer(timer);
    timer.callback();
  }

  private cancelTimer(timer: PendingTimer): void {
    timer.platformTimer?.cancel();
    this.removeTimer(timer);
  }

  private removeTimer(timer: PendingTimer): void {
    const index = this.pendingTimers.indexOf(timer);
    if (index >= 0) this.pendingTimers.splice(index, 1);
  }
}
