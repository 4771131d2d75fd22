import type { RuntimeErrorCode } from '@tinwire/language/board';
import type { CodedMessage } from '@tinwire/protocol';
import type { ScriptHost } from '../types';
import type { AlertLimiter } from './alertLimiter';
import { createAlert } from './createAlert';

const FAILING_STREAK_LENGTH = 3;
const SCRIPT_ALERT_KEY = 'script';
const MISSING_VALUE_CODES: readonly string[] = [
  'null-condition',
  'null-value',
  'null-argument',
] satisfies RuntimeErrorCode[];

export interface SensorRead {
  peripheralName: string;
  /** The method and its first argument, which selects a probe or an I2C address. */
  callId: string;
}

/** Consecutive failures of one sensor or one handler. */
interface Streak {
  kind: 'sensor_fault' | 'script_failing';
  length: number;
  cause: CodedMessage;
}

/** Counts consecutive failures for each sensor and each handler, and raises the runtime's own alerts. */
export class FailureMonitor {
  private readonly streaks = new Map<string, Streak>();
  /** The latest calls of each peripheral's streak. */
  private readonly failedCallIds = new Map<string, string[]>();

  constructor(
    private readonly host: ScriptHost,
    private readonly limiter: AlertLimiter,
  ) {}

  /** One probe of several can fail, so only a call that has failed can end a peripheral's streak. */
  recordRead({ peripheralName, callId }: SensorRead, error: CodedMessage | null): void {
    const failedCallIds = this.failedCallIds.get(peripheralName);
    if (error) {
      const latestCallIds = [...(failedCallIds ?? []), callId].slice(-FAILING_STREAK_LENGTH);
      this.failedCallIds.set(peripheralName, latestCallIds);
      this.extendStreak(`read ${peripheralName}`, 'sensor_fault', peripheralName, error);
    } else if (failedCallIds?.includes(callId)) {
      this.failedCallIds.delete(peripheralName);
      this.endStreak(`read ${peripheralName}`);
    }
  }

  recordRun(handlerLine: number, error: CodedMessage | null): void {
    const id = `run ${handlerLine}`;
    if (error) this.extendStreak(id, 'script_failing', SCRIPT_ALERT_KEY, error);
    else this.endStreak(id);
  }

  recordTimeout(peripheralName: string, durationMs: number): void {
    const alert = createAlert('output_timeout', peripheralName, { parameters: { durationMs } });
    this.limiter.requestAlert(`timeout ${peripheralName}`, { alert });
  }

  private extendStreak(id: string, kind: Streak['kind'], key: string, cause: CodedMessage): void {
    const length = (this.streaks.get(id)?.length ?? 0) + 1;
    this.streaks.set(id, { kind, length, cause });
    if (length !== FAILING_STREAK_LENGTH) return;
    this.reportStatus();
    if (!this.isCausedByFailingSensor(cause)) {
      this.limiter.requestAlert(id, { alert: createAlert(kind, key, { cause }) });
    }
  }

  private endStreak(id: string): void {
    const length = this.streaks.get(id)?.length ?? 0;
    this.streaks.delete(id);
    if (length < FAILING_STREAK_LENGTH) return;
    this.limiter.withdrawAlert(id);
    this.reportStatus();
  }

  /** A failing sensor also fails the handlers that use its value. The owner gets one alert for both. */
  private isCausedByFailingSensor(cause: CodedMessage): boolean {
    return (
      MISSING_VALUE_CODES.includes(cause.code) &&
      this.listFailingStreaks().some(({ kind }) => kind === 'sensor_fault')
    );
  }

  private listFailingStreaks(): Streak[] {
    return [...this.streaks.values()].filter(({ length }) => length >= FAILING_STREAK_LENGTH);
  }

  private reportStatus(): void {
    this.host.setFailing(this.listFailingStreaks()[0]?.cause ?? null);
  }
}
