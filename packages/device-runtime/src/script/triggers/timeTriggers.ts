import {
  createTypeError,
  expectNumber,
  RuntimeError,
  Task,
  TimeOfDay,
  type Routine,
  type Value,
} from '@tinwire/language/board';
import { describeError, runAtLine } from '../errors';
import type { Handler } from '../handler';
import { getLocalMs, MS_PER_DAY, MS_PER_MINUTE } from '../localTime';
import type { ScriptEnvironment } from '../scriptEnvironment';
import { DailyTrigger } from './dailyTrigger';
import { PeriodicTrigger } from './periodicTrigger';
import { computeSunEventTs } from './sun';

const MIN_PERIOD_MS = 1;
const SETTING_INSTRUCTION_BUDGET = 1_000;

export type TimeTrigger = PeriodicTrigger | DailyTrigger;

/** Returns no trigger for an `on` block. Throws when the period or the time is invalid. */
export function createTimeTrigger(
  handler: Handler,
  environment: ScriptEnvironment,
): TimeTrigger | null {
  const { trigger, line } = handler.compiled;
  const { host, scheduler } = environment;
  switch (trigger.kind) {
    case 'every': {
      const getPeriodMs = createSettingReader(trigger.period, line, expectPeriodMs, environment);
      return new PeriodicTrigger(handler, scheduler, getPeriodMs);
    }
    case 'at': {
      const getMinutes = createSettingReader(trigger.time, line, expectMinutes, environment);
      return new DailyTrigger(handler, scheduler, {
        getNowMs: () => getLocalMs(host.wallClock),
        getOccurrenceMs: (dayIndex) => dayIndex * MS_PER_DAY + getMinutes() * MS_PER_MINUTE,
      });
    }
    case 'sunrise':
    case 'sunset':
      if (!environment.location) {
        host.reportWarning(describeError(new RuntimeError('location-not-set'), line));
      }
      return new DailyTrigger(handler, scheduler, {
        getNowMs: () => host.wallClock.getTimestamp(),
        getOccurrenceMs: (dayIndex) =>
          environment.location && computeSunEventTs(trigger.kind, dayIndex, environment.location),
      });
    default:
      return null;
  }
}

/**
 * The expression after `every` or `at` may name a control, so it is evaluated on each use.
 * An error in the first evaluation is thrown; a later one is reported and keeps the last setting.
 */
function createSettingReader(
  routine: Routine,
  line: number,
  convertValue: (value: Value) => number,
  environment: ScriptEnvironment,
): () => number {
  const evaluateSetting = () => {
    const task = new Task(routine, environment);
    if (task.run(SETTING_INSTRUCTION_BUDGET) !== 'finished') {
      throw new RuntimeError('trigger-not-immediate');
    }
    return convertValue(task.result);
  };
  let setting = runAtLine(line, evaluateSetting);
  return () => {
    try {
      setting = evaluateSetting();
    } catch (error) {
      environment.host.reportError(describeError(error, line));
    }
    return setting;
  };
}

function expectPeriodMs(value: Value): number {
  const periodMs = expectNumber(value);
  if (periodMs < MIN_PERIOD_MS) {
    throw new RuntimeError('period-too-short', { periodMs, minMs: MIN_PERIOD_MS });
  }
  return periodMs;
}

function expectMinutes(value: Value): number {
  if (!(value instanceof TimeOfDay)) throw createTypeError(value, 'time');
  return value.minutes;
}
