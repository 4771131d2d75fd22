import type { Timer } from '../../hardware/system';
import type { DriverContext } from '../driverContext';

interface OnDurationLimit {
  max_on_duration: number | null;
  retry_after: number | null;
}

/** Passes a script's levels to an output, and enforces `max_on_duration`. Level 0 is off. */
export class OnDurationLimiter {
  private requestedLevel = 0;
  private isHeldOff = false;
  private timeoutTimer?: Timer;
  private retryTimer?: Timer;

  constructor(
    private readonly context: DriverContext,
    private readonly limit: OnDurationLimit,
    private readonly writeLevel: (level: number) => void,
  ) {}

  getLevel(): number {
    return this.isHeldOff ? 0 : this.requestedLevel;
  }

  getRequestedLevel(): number {
    return this.requestedLevel;
  }

  /** A request of the script. Setting the output off ends a hold. */
  setLevel(level: number): void {
    this.requestedLevel = level;
    if (level === 0) this.endHold();
    else this.updateOutput();
  }

  /** Keeps a hold, so that a failing script cannot restart an output that has timed out. */
  setSafeLevel(level: number): void {
    this.requestedLevel = level;
    this.updateOutput();
  }

  private updateOutput(): void {
    const level = this.getLevel();
    const maxOnDurationMs = this.limit.max_on_duration;
    this.writeLevel(level);
    if (level === 0) {
      this.timeoutTimer?.cancel();
      this.timeoutTimer = undefined;
    } else if (maxOnDurationMs !== null) {
      this.timeoutTimer ??= this.context.setTimeout(() => this.startHold(), maxOnDurationMs);
    }
  }

  private startHold(): void {
    this.isHeldOff = true;
    this.updateOutput();
    if (this.limit.retry_after !== null) {
      this.retryTimer = this.context.setTimeout(() => this.endHold(), this.limit.retry_after);
    }
    this.context.emitEvent('timeout');
  }

  private endHold(): void {
    this.isHeldOff = false;
    this.retryTimer?.cancel();
    this.retryTimer = undefined;
    this.updateOutput();
  }
}
