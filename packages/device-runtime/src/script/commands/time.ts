import { padTwoDigits, Position, Sleep } from '@tinwire/language/board';
import { getLocalMs } from '../localTime';
import type { ScriptWallClock } from '../types';
import type { Commands } from './types';

const SUNDAY = 7;

export const TIME_COMMANDS = {
  sleep: ([durationMs]) => new Sleep(durationMs),
  get_uptime: (_values, { host }) => host.hardware.clock.getUptimeMs(),
  get_timestamp: (_values, { host }) => host.wallClock.getTimestamp(),
  get_hour: (_values, { host }) => getLocalDate(host.wallClock)?.getUTCHours() ?? null,
  get_minute: (_values, { host }) => getLocalDate(host.wallClock)?.getUTCMinutes() ?? null,
  get_weekday(_values, { host }) {
    const date = getLocalDate(host.wallClock);
    return date && (date.getUTCDay() || SUNDAY);
  },
  format_time: ([pattern, ts], { host }) =>
    formatLocalTime(host.wallClock, pattern, ts ?? undefined),
  is_time_between([from, until], { host }) {
    const date = getLocalDate(host.wallClock);
    if (!date) return false;
    const minutes = date.getUTCHours() * 60 + date.getUTCMinutes();
    const hasBegun = minutes >= from.minutes;
    const hasNotEnded = minutes < until.minutes;
    return from.minutes <= until.minutes ? hasBegun && hasNotEnded : hasBegun || hasNotEnded;
  },
  set_location([lat, lon], context) {
    context.location = new Position(lat, lon);
    return null;
  },
} satisfies Partial<Commands>;

/** Formats `ts`, or the present. Gives null while the clock is unknown. */
export function formatLocalTime(wallClock: ScriptWallClock, pattern: string, ts?: number) {
  const date = getLocalDate(wallClock, ts);
  if (!date) return null;
  const fields: Record<string, number> = {
    YYYY: date.getUTCFullYear(),
    MM: date.getUTCMonth() + 1,
    DD: date.getUTCDate(),
    HH: date.getUTCHours(),
    mm: date.getUTCMinutes(),
    ss: date.getUTCSeconds(),
  };
  return pattern.replace(/YYYY|MM|DD|HH|mm|ss/g, (token) => padTwoDigits(fields[token] ?? 0));
}

/** The UTC fields of the result show the owner's clock. Null also for a `ts` out of range. */
function getLocalDate(wallClock: ScriptWallClock, ts?: number): Date | null {
  const localMs = getLocalMs(wallClock, ts);
  if (localMs === null) return null;
  const date = new Date(localMs);
  return Number.isNaN(date.getTime()) ? null : date;
}
