import type { Clock, Timer } from './system';

/** Platform timers overflow at 2^31 ms, so a longer delay takes several. */
const MAX_PLATFORM_DELAY_MS = 86_400_000;

/** Timers of any length that end together. None fires early, and none fires after `close`. */
export class TimerGroup {
  private readonly pendingTimers: Timer[] = [];
  private isClosed = false;

  constructor(private readonly clock: Clock) {}

  setTimeout(callback: () => void, delayMs: number): Timer {
    const { clock, pendingTimers } = this;
    const timer = new GroupTimer(clock, pendingTimers, clock.getUptimeMs() + delayMs, callback);
    if (!this.isClosed) timer.start();
    return timer;
  }

  close(): void {
    this.isClosed = true;
    for (const timer of this.pendingTimers.splice(0)) timer.cancel();
  }
}

/** It is in `pendingTimers` from `start` until it fires or is cancelled. */
class GroupTimer implements Timer {
  private platformTimer?: Timer;

  constructor(
    private readonly clock: Clock,
    private readonly pendingTimers: Timer[],
    private readonly dueMs: number,
    private readonly callback: () => void,
  ) {}

  start(): void {
    this.pendingTimers.push(this);
    this.setPlatformTimer();
  }

  cancel(): void {
    this.platformTimer?.cancel();
    this.leaveGroup();
  }

  private setPlatformTimer(): void {
    const remainingMs = Math.max(0, this.dueMs - this.clock.getUptimeMs());
    const delayMs = Math.min(remainingMs, MAX_PLATFORM_DELAY_MS);
    this.platformTimer = this.clock.setTimeout(() => this.fireIfDue(), delayMs);
  }

  private fireIfDue(): void {
    if (this.clock.getUptimeMs() < this.dueMs) return this.setPlatformTimer();
    this.leaveGroup();
    this.callback();
  }

  private leaveGroup(): void {
    const index = this.pendingTimers.indexOf(this);
    if (index >= 0) this.pendingTimers.splice(index, 1);
    this.platformTimer = undefined;
  }
}
