import type { Bucket, History } from '@tinwire/protocol';
import { countFractionDigits } from '../format/fractionDigits';
import type { Reading } from '../stores/readings';
import type { TimeRange } from './period';

/** A history with the range that it was fetched for. */
export type RangeHistory = History & TimeRange;

export type Summary = Omit<Bucket, 'ts'>;

/** The mean is weighted by each bucket's number of points. */
export function mergeSummaries(first: Summary, second: Summary): Summary {
  const count = first.count + second.count;
  return {
    min: Math.min(first.min, second.min),
    mean: first.mean + ((second.mean - first.mean) * second.count) / count,
    max: Math.max(first.max, second.max),
    count,
  };
}

/** Covers the buckets that overlap `range`. Null when there are none. */
export function summarizeRange({ buckets, bucketMs }: History, range: TimeRange): Summary | null {
  const overlapping: Summary[] = buckets.filter(
    ({ ts }) => ts + bucketMs > range.startTs && ts <= range.endTs,
  );
  return overlapping.length > 0 ? overlapping.reduce(mergeSummaries) : null;
}

/** Merges `bucket` into the last of `buckets` if it falls within it, and appends it otherwise. */
function pushBucket(buckets: Bucket[], bucket: Bucket, bucketMs: number): void {
  const ts = bucket.ts - (bucket.ts % bucketMs);
  const lastBucket = buckets.at(-1);
  if (lastBucket?.ts === ts) {
    buckets[buckets.length - 1] = { ...mergeSummaries(lastBucket, bucket), ts };
  } else {
    buckets.push({ ...bucket, ts });
  }
}

/** Extends `history` by those of `readings` that are newer than its end. */
export function appendReadings(history: RangeHistory, readings: readonly Reading[]): RangeHistory {
  const buckets = [...history.buckets];
  let { endTs } = history;
  for (const reading of readings) {
    const value = Number(reading.value);
    if (reading.ts <= endTs || Number.isNaN(value)) continue;
    endTs = reading.ts;
    const bucket = { ts: endTs, min: value, mean: value, max: value, count: 1 };
    pushBucket(buckets, bucket, history.bucketMs);
  }
  return { ...history, buckets, endTs };
}

/** Makes the buckets `factor` times as wide. */
export function coarsenHistory(history: RangeHistory, factor: number): RangeHistory {
  const bucketMs = history.bucketMs * factor;
  const buckets: Bucket[] = [];
  for (const bucket of history.buckets) pushBucket(buckets, bucket, bucketMs);
  return { ...history, bucketMs, buckets };
}

/** A mean with no more fraction digits than the values that it comes from, or one if they are close. */
export function roundMean({ min, mean, max }: Summary): number {
  const fractionDigits = Math.max(
    countFractionDigits(min),
    countFractionDigits(max),
    max - min < 20 ? 1 : 0,
  );
  return Number(mean.toFixed(fractionDigits));
}
