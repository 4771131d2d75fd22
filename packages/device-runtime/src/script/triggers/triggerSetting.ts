import {
  createTypeError,
  expectNumber,
  type Routine,
  RuntimeError,
  Task,
  TimeOfDay,
  type Value,
} from '@tinwire/language/board';
import { describeError, runAtLine } from '../errors';
import type { ScriptEnvironment } from '../scriptEnvironment';

const MIN_PERIOD_MS = 1;
const INSTRUCTION_BUDGET = 1_000;

/** The expression after `every` or `at`. It may name a control, so it is evaluated on each use. */
export class TriggerSetting {
  private value: number;

  /** Throws when the first evaluation fails. */
  constructor(
    private readonly routine: Routine,
    private readonly line: number,
    private readonly convertValue: (value: Value) => number,
    private readonly environment: ScriptEnvironment,
  ) {
    this.value = runAtLine(line, () => this.evaluateRoutine());
  }

  /** Reports an error and keeps the last value when the evaluation fails. */
  readValue(): number {
    try {
      this.value = this.evaluateRoutine();
    } catch (error) {
      this.environment.host.reportError(describeError(error, this.line));
    }
    return this.value;
  }

  private evaluateRoutine(): number {
    const task = new Task(this.routine, this.environment);
    const status = task.run(INSTRUCTION_BUDGET);
    // Nothing waits for a suspended call, and its rejection must not go unhandled.
    if (status instanceof Promise) status.catch(() => {});
    if (status !== 'finished') throw new RuntimeError('trigger-not-immediate');
    return this.convertValue(task.result);
  }
}

export function expectPeriodMs(value: Value): number {
  const periodMs = expectNumber(value);
  if (periodMs < MIN_PERIOD_MS) {
    throw new RuntimeError('period-too-short', { periodMs, minMs: MIN_PERIOD_MS });
  }
  return periodMs;
}

export function expectMinutes(value: Value): number {
  if (!(value instanceof TimeOfDay)) throw createTypeError(value, 'time');
  return value.minutes;
}
