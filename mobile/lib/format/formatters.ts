import { differenceInCalendarDays, isSameDay, isSameYear } from 'date-fns';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
  daysInWeek,
} from 'date-fns/constants';
import type { TFunction } from 'i18next';

const SECONDS = { unit: 'seconds', unitMs: millisecondsInSecond, minimumMs: 0 } as const;
const DURATION_UNITS = [
  { unit: 'days', unitMs: millisecondsInDay, minimumMs: 2 * millisecondsInDay },
  { unit: 'hours', unitMs: millisecondsInHour, minimumMs: millisecondsInHour },
  { unit: 'minutes', unitMs: millisecondsInMinute, minimumMs: millisecondsInMinute },
] as const;

interface FormatterOptions {
  t: TFunction;
  languageTag: string;
  /** Null follows the language's convention. */
  uses24HourClock: boolean | null;
}

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters({ t, languageTag, uses24HourClock }: FormatterOptions) {
  const createDateFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(languageTag, options);
  const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit' };
  const timeFormat = createDateFormat(timeOptions);
  const timeWithSecondsFormat = createDateFormat({ ...timeOptions, second: '2-digit' });
  const weekdayFormat = createDateFormat({ weekday: 'long' });
  const monthDayFormat = createDateFormat({ month: 'short', day: 'numeric' });
  const dateFormat = createDateFormat({ year: 'numeric', month: 'short', day: 'numeric' });
  // Indexed by maxFractionDigits. Constructing an Intl format is slow on Hermes.
  const numberFormats: Intl.NumberFormat[] = [];

  function formatNumber(value: number, maxFractionDigits = 2): string {
    const format = (numberFormats[maxFractionDigits] ??= new Intl.NumberFormat(languageTag, {
      maximumFractionDigits: maxFractionDigits,
    }));
    const digits = format.format(Math.abs(value));
    return value < 0 && digits !== '0' ? `−${digits}` : digits;
  }

  /** Keeps the digits that matter at any magnitude: 0.00421, 3.142, 1,013.25, 12,480, 1.5e15. */
  function formatMeasurement(value: number): string {
    const exponent = value === 0 ? 0 : Math.floor(Math.log10(Math.abs(value)));
    if (exponent < -6 || exponent >= 12) {
      return `${formatNumber(value / 10 ** exponent)}e${formatNumber(exponent)}`;
    }
    if (exponent >= 5) return formatNumber(value, 0);
    return formatNumber(value, exponent >= 1 ? 2 : Math.max(3, 2 - exponent));
  }

  /** In the largest unit that fits, rounded down: "8 s", "4 min", "24 h", "7 d". */
  function formatDuration(durationMs: number): string {
    const { unit, unitMs } =
      DURATION_UNITS.find(({ minimumMs }) => durationMs >= minimumMs) ?? SECONDS;
    return t(`duration.${unit}`, { amount: Math.max(0, Math.floor(durationMs / unitMs)) });
  }

  /** "just now" or "8 s ago". */
  function formatAge(ageMs: number): string {
    return ageMs < 2 * millisecondsInSecond
      ? t('time.justNow')
      : t('time.ago', { duration: formatDuration(ageMs) });
  }

  /** "Today", "Yesterday", a weekday within the last week, or a date. */
  function formatDay(ts: number, now = Date.now()): string {
    const dayCount = differenceInCalendarDays(now, ts);
    if (dayCount === 0) return t('time.today');
    if (dayCount === 1) return t('time.yesterday');
    if (dayCount > 1 && dayCount < daysInWeek) return weekdayFormat.format(ts);
    return (isSameYear(ts, now) ? monthDayFormat : dateFormat).format(ts);
  }

  function formatDateTime(ts: number): string {
    return `${formatDay(ts)} ${timeFormat.format(ts)}`;
  }

  /** Names the day once if both ends share it, and omits the times of a range of several days. */
  function formatTimeRange(startTs: number, endTs: number): string {
    if (endTs - startTs > 2 * millisecondsInDay) {
      return `${monthDayFormat.format(startTs)} – ${monthDayFormat.format(endTs)}`;
    }
    const end = isSameDay(startTs, endTs) ? timeFormat.format(endTs) : formatDateTime(endTs);
    return `${formatDateTime(startTs)} – ${end}`;
  }

  return {
    formatNumber,
    formatMeasurement,
    decimalSeparator: formatNumber(0.5).charAt(1),
    formatDuration,
    formatAge,
    formatDay,
    formatTime: (ts: number) => timeFormat.format(ts),
    formatTimeWithSeconds: (ts: number) => timeWithSecondsFormat.format(ts),
    formatMonthDay: (ts: number) => monthDayFormat.format(ts),
    formatDateTime,
    formatTimeRange,
  };
}
