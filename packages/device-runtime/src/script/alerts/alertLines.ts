import {
  COMPARISONS,
  expectCondition,
  expectNumber,
  formatValue,
  type AlertEvaluation,
} from '@tinwire/language/board';
import { MAX_ALERT_MESSAGE_LENGTH } from '@tinwire/protocol/limits';
import type { Timer } from '../../hardware/system';
import type { Scheduler } from '../scheduler';
import { StoredMap } from '../storedMap';
import type { ScriptAlert, StoredValues } from '../types';
import type { AlertLimiter } from './alertLimiter';
import { createAlert } from './createAlert';

/** A line whose condition holds and which has not fired yet. */
interface Crossing {
  /** Built from the latest evaluation. */
  alert: ScriptAlert;
  /** Runs for the line's `for` duration. */
  timer: Timer | null;
}

/** The state of each `alert` line. A line that has fired stays disarmed, also across restarts. */
export class AlertLines {
  private readonly crossings = new Map<string, Crossing>();
  private readonly storedFiredIds: StoredMap<true>;
  private readonly firedIds: Set<string>;

  constructor(
    values: StoredValues,
    private readonly scheduler: Scheduler,
    private readonly limiter: AlertLimiter,
  ) {
    this.storedFiredIds = new StoredMap(values, 'alerts');
    this.firedIds = new Set(this.storedFiredIds.readAll().keys());
  }

  evaluateAlert(evaluation: AlertEvaluation): void {
    const { id, value, operator, limit, hysteresis } = evaluation;
    if (value === null || (operator && limit === null)) return;
    if (this.firedIds.has(id)) {
      if (!isPastLimit(evaluation, Math.abs(expectNumber(hysteresis ?? 0)))) this.rearmLine(id);
    } else if (isPastLimit(evaluation, 0)) {
      this.recordCrossing(evaluation);
    } else {
      this.cancelCrossing(id);
    }
  }

  /** Removes the stored state of the lines of earlier scripts. */
  removeObsoleteStates(currentIds: readonly string[]): void {
    this.storedFiredIds.removeWhere((id) => !currentIds.includes(id));
  }

  private recordCrossing(evaluation: AlertEvaluation): void {
    const { id } = evaluation;
    const alert = createLineAlert(evaluation);
    const crossing = this.crossings.get(id) ?? this.startCrossing(evaluation, alert);
    crossing.alert = alert;
    if (!crossing.timer) this.requestAlert(id, crossing);
  }

  private startCrossing({ id, duration }: AlertEvaluation, alert: ScriptAlert): Crossing {
    const durationMs = expectNumber(duration ?? 0);
    const crossing: Crossing = { alert, timer: null };
    if (durationMs > 0) {
      crossing.timer = this.scheduler.setTimer(() => this.requestAlert(id, crossing), durationMs);
    }
    this.crossings.set(id, crossing);
    return crossing;
  }

  private requestAlert(id: string, crossing: Crossing): void {
    crossing.timer = null;
    this.limiter.requestAlert(id, { alert: crossing.alert, onRaised: () => this.markFired(id) });
  }

  private cancelCrossing(id: string): void {
    this.crossings.get(id)?.timer?.cancel();
    this.crossings.delete(id);
    this.limiter.withdrawAlert(id);
  }

  private markFired(id: string): void {
    this.crossings.delete(id);
    this.firedIds.add(id);
    this.storedFiredIds.set(id, true);
  }

  private rearmLine(id: string): void {
    this.firedIds.delete(id);
    this.storedFiredIds.removeWhere((storedId) => storedId === id);
  }
}

/** `margin` moves the limit towards the safe side. */
function isPastLimit({ value, operator, limit }: AlertEvaluation, margin: number): boolean {
  if (!operator) return expectCondition(value);
  const shift = operator.startsWith('>') ? -margin : margin;
  return COMPARISONS[operator](expectNumber(value), expectNumber(limit) + shift);
}

function createLineAlert(evaluation: AlertEvaluation): ScriptAlert {
  const { key, operator, value, limit } = evaluation;
  const message = formatValue(evaluation.message ?? '').slice(0, MAX_ALERT_MESSAGE_LENGTH);
  if (!operator) return createAlert('condition', key, { message });
  return createAlert('limit', key, {
    message,
    value: expectNumber(value),
    limit: expectNumber(limit),
    parameters: { operator },
  });
}
