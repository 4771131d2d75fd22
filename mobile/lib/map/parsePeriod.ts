import { MAX_TRACK_WINDOW_MS } from '@tinwire/protocol';
import { set, startOfDay } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';
import { parseDecimal, parseTimeOfDay } from '../format/parseInput';
import type { Period } from '../history/period';

export interface PeriodFields {
  /** Any time on the day on which the period starts. */
  dayTs: number;
  startTime: string;
  hours: string;
}

export interface PeriodErrors {
  startTime?: 'invalidTime' | 'future';
  hours?: 'invalidLength' | 'tooLong';
}

/** A track's period starts in the past, and lasts more than 0 and at most 24 hours. */
export function parsePeriod(
  fields: PeriodFields,
  { now, decimalSeparator }: { now: number; decimalSeparator: string },
): { period: Period } | { errors: PeriodErrors } {
  const timeOfDay = parseTimeOfDay(fields.startTime);
  if (!timeOfDay) return { errors: { startTime: 'invalidTime' } };
  const startTs = set(startOfDay(fields.dayTs), timeOfDay).getTime();
  if (startTs >= now) return { errors: { startTime: 'future' } };

  const hourCount = parseDecimal(fields.hours.replace(/h\s*$/i, ''), decimalSeparator) ?? 0;
  const durationMs = Math.round(hourCount * millisecondsInHour);
  if (durationMs <= 0) return { errors: { hours: 'invalidLength' } };
  if (durationMs > MAX_TRACK_WINDOW_MS) return { errors: { hours: 'tooLong' } };
  return { period: { durationMs, endTs: startTs + durationMs } };
}
