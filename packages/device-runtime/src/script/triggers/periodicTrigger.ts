import type { Timer } from '../../hardware/system';
import type { Handler } from '../handler';
import type { Scheduler } from '../scheduler';
import type { TriggerSetting } from './triggerSetting';

/** Drives an `every` block. Ticks lie on a grid from the first one, so delays never add up. */
export class PeriodicTrigger {
  private lastTickMs = 0;
  private periodMs = 0;
  private timer: Timer | null = null;

  constructor(
    private readonly handler: Handler,
    private readonly scheduler: Scheduler,
    private readonly period: TriggerSetting,
  ) {}

  start(): void {
    this.runTick(this.scheduler.clock.getUptimeMs());
  }

  /** Reads the period again, and moves the next tick when it has changed. */
  scheduleTick(): void {
    const { clock } = this.scheduler;
    const periodMs = this.period.readValue();
    if (this.timer && periodMs === this.periodMs) return;
    this.periodMs = periodMs;
    this.timer?.cancel();
    this.timer = this.scheduler.setTimer(
      () => {
        const periodCount = Math.floor((clock.getUptimeMs() - this.lastTickMs) / periodMs);
        this.runTick(this.lastTickMs + Math.max(1, periodCount) * periodMs);
      },
      this.lastTickMs + periodMs - clock.getUptimeMs(),
    );
  }

  private runTick(tickMs: number): void {
    this.lastTickMs = tickMs;
    this.timer = null;
    this.handler.startRun();
    this.scheduleTick();
  }
}
