import { DEFAULT_STALE_AFTER_MS, type Bucket } from '@tinwire/protocol';
import { mergeSummaries, type RangeHistory, type Summary } from './buckets';
import type { TimeRange } from './period';

/** A gap of more publishing intervals than this is an outage. */
const OUTAGE_INTERVAL_COUNT = 3;

/** `ts` is the middle of the time that the point stands for. */
export type ChartPoint = Summary & { ts: number };

/** The line is continuous within a segment, and breaks between two. */
export type Series = ChartPoint[][];

interface SeriesOptions {
  /** Buckets within this time of each other merge into one point, which keeps their extremes. */
  resolutionMs: number;
  staleAfterMs: number | null;
}

/** The median time between two values. */
function estimatePublishInterval(buckets: Bucket[]): number {
  const intervalsMs = buckets
    .flatMap((bucket, index) => {
      const next = buckets[index + 1];
      return next ? (next.ts - bucket.ts) / bucket.count : [];
    })
    .sort((first, second) => first - second);
  return intervalsMs[Math.floor((intervalsMs.length - 1) / 2)] ?? 0;
}

/** Splits `buckets` wherever `isBoundary` holds for the timestamps of two neighbours. */
function splitBuckets(
  buckets: Bucket[],
  isBoundary: (previousTs: number, ts: number) => boolean,
): Bucket[][] {
  const groups: Bucket[][] = [];
  buckets.forEach((bucket, index) => {
    const previous = buckets[index - 1];
    if (!previous || isBoundary(previous.ts, bucket.ts)) groups.push([]);
    groups.at(-1)?.push(bucket);
  });
  return groups;
}

function mergeIntoPoint(buckets: Bucket[], bucketMs: number, endTs: number): ChartPoint {
  const summaries: Summary[] = buckets;
  const meanTs = buckets.reduce((sum, { ts }) => sum + ts, 0) / buckets.length;
  return { ...summaries.reduce(mergeSummaries), ts: Math.min(meanTs + bucketMs / 2, endTs) };
}

export function buildSeries(
  { buckets, bucketMs, endTs }: RangeHistory,
  { resolutionMs, staleAfterMs }: SeriesOptions,
): Series {
  const maxGapMs = Math.max(
    staleAfterMs ?? DEFAULT_STALE_AFTER_MS,
    OUTAGE_INTERVAL_COUNT * estimatePublishInterval(buckets),
  );
  const pointMs = Math.ceil(resolutionMs / bucketMs) * bucketMs;
  const isOutage = (previousTs: number, ts: number) => ts - previousTs - bucketMs > maxGapMs;
  const isNextPoint = (previousTs: number, ts: number) =>
    Math.floor(previousTs / pointMs) !== Math.floor(ts / pointMs);

  return splitBuckets(buckets, isOutage).map((segment) =>
    splitBuckets(segment, isNextPoint).map((group) => mergeIntoPoint(group, bucketMs, endTs)),
  );
}

export function findNearestPoint(
  series: Series,
  ts: number,
  viewport: TimeRange,
): ChartPoint | undefined {
  const points = series
    .flat()
    .filter((point) => point.ts >= viewport.startTs && point.ts <= viewport.endTs);
  const distances = points.map((point) => Math.abs(point.ts - ts));
  return points[distances.indexOf(Math.min(...distances))];
}
