import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';
import type { TimeRange } from './period';

const MAX_INTERVAL_MS = 14 * millisecondsInDay;
const INTERVALS_MS = [
  ...[10, 15, 30].map((count) => count * millisecondsInSecond),
  ...[1, 2, 5, 10, 15, 30].map((count) => count * millisecondsInMinute),
  ...[1, 2, 3, 6, 12].map((count) => count * millisecondsInHour),
  ...[1, 2, 4, 7].map((count) => count * millisecondsInDay),
];

function getUtcOffset(ts: number): number {
  return -new Date(ts).getTimezoneOffset() * millisecondsInMinute;
}

/**
 * Round local times in `range`, at least `minIntervalMs` apart. Unlike those of d3-scale, they stay
 * evenly spaced across the end of a month.
 */
export function listTimeTicks({ startTs, endTs }: TimeRange, minIntervalMs: number): number[] {
  const intervalMs =
    INTERVALS_MS.find((candidate) => candidate >= minIntervalMs) ?? MAX_INTERVAL_MS;
  const firstIndex = Math.ceil((startTs + getUtcOffset(startTs)) / intervalMs);
  const lastIndex = Math.floor((endTs + getUtcOffset(endTs)) / intervalMs);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => {
    const localTs = (firstIndex + index) * intervalMs;
    return localTs - getUtcOffset(localTs - getUtcOffset(startTs));
  });
}
