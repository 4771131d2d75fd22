import { RuntimeError } from '@tinwire/language/board';
import { describeError } from '../errors';
import type { Handler } from '../handler';
import { getLocalMs, MS_PER_DAY, MS_PER_MINUTE } from '../localTime';
import type { ScriptEnvironment } from '../scriptEnvironment';
import type { ScriptWallClock } from '../types';
import { type DailySchedule, DailyTrigger } from './dailyTrigger';
import { PeriodicTrigger } from './periodicTrigger';
import { computeSunEventTs } from './sun';
import { expectMinutes, expectPeriodMs, TriggerSetting } from './triggerSetting';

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
      const period = new TriggerSetting(trigger.period, line, expectPeriodMs, environment);
      return new PeriodicTrigger(handler, scheduler, period);
    }
    case 'at': {
      const time = new TriggerSetting(trigger.time, line, expectMinutes, environment);
      return new DailyTrigger(handler, scheduler, new ClockSchedule(time, host.wallClock));
    }
    case 'sunrise':
    case 'sunset':
      if (!environment.location) {
        host.reportWarning(describeError(new RuntimeError('location-not-set'), line));
      }
      return new DailyTrigger(handler, scheduler, new SunSchedule(trigger.kind, environment));
    default:
      return null;
  }
}

class ClockSchedule implements DailySchedule {
  constructor(
    private readonly time: TriggerSetting,
    private readonly wallClock: ScriptWallClock,
  ) {}

  getNowMs(): number | null {
    return getLocalMs(this.wallClock);
  }

  getOccurrenceMs(dayIndex: number): number {
    return dayIndex * MS_PER_DAY + this.time.readValue() * MS_PER_MINUTE;
  }
}

class SunSchedule implements DailySchedule {
  constructor(
    private readonly event: 'sunrise' | 'sunset',
    private readonly environment: ScriptEnvironment,
  ) {}

  getNowMs(): number | null {
    return this.environment.host.wallClock.getTimestamp();
  }

  getOccurrenceMs(dayIndex: number): number | null {
    const { location } = this.environment;
    return location && computeSunEventTs(this.event, dayIndex, location);
  }
}
