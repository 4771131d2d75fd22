import type { Handler } from '../handler';
import { MS_PER_DAY, MS_PER_MINUTE } from '../localTime';
import type { Scheduler } from '../scheduler';

const UNKNOWN_CLOCK_POLL_MS = 1_000;
/** Daylight saving moves a clock by at most two hours. More is a new time zone or a correction. */
const MAX_CLOCK_SHIFT_MS = 125 * MS_PER_MINUTE;

/** Both functions use one time scale: local time for `at 07:30`, UTC for the sun. */
export interface DailySchedule {
  getNowMs(): number | null;
  getOccurrenceMs(dayIndex: number): number | null;
}

/**
 * Drives an `at` block. Once a minute it looks for an occurrence since the latest time that it has
 * seen. So a time skipped by daylight saving runs after the gap, and a repeated one runs once.
 */
export class DailyTrigger {
  private latestSeenMs = -Infinity;

  constructor(
    private readonly handler: Handler,
    private readonly scheduler: Scheduler,
    private readonly schedule: DailySchedule,
  ) {}

  start(): void {
    this.checkClock();
  }

  private checkClock(): void {
    const nowMs = this.schedule.getNowMs();
    const delayMs =
      nowMs === null ? UNKNOWN_CLOCK_POLL_MS : MS_PER_MINUTE - (nowMs % MS_PER_MINUTE);
    this.scheduler.setTimer(() => this.checkClock(), delayMs);
    if (nowMs === null) return;

    const isContinuous = Math.abs(nowMs - this.latestSeenMs) <= MAX_CLOCK_SHIFT_MS;
    const sinceMs = isContinuous ? this.latestSeenMs : nowMs - 1;
    this.latestSeenMs = Math.max(sinceMs, nowMs);
    if (this.hasOccurrence(sinceMs, nowMs)) this.handler.startRun();
  }

  private hasOccurrence(sinceMs: number, nowMs: number): boolean {
    const today = Math.floor(nowMs / MS_PER_DAY);
    return [today - 1, today, today + 1].some((dayIndex) => {
      const occurrenceMs = this.schedule.getOccurrenceMs(dayIndex);
      return occurrenceMs !== null && occurrenceMs > sinceMs && occurrenceMs <= nowMs;
    });
  }
}
