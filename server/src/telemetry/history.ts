import { MAX_BUCKET_COUNT, type Bucket, type History } from '@tinwire/protocol';
import type { Queryable } from '../database/database';
import { RAW_RETENTION_MS } from '../limits';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../runtime/clock';

/** Both ends are included. */
export interface TimeRange {
  startTs: number;
  endTs: number;
}

type BucketRow = Omit<Bucket, 'mean'> & { sum: number };

/** Each width divides an hour, so buckets keep their edges when the chart pans. */
const BUCKET_WIDTHS_MS = [
  ...[1, 10, 50, 100, 250, 500],
  ...[1, 2, 5, 10, 15, 30].map((count) => count * SECOND_MS),
  ...[1, 2, 3, 5, 10, 12, 20, 30].map((count) => count * MINUTE_MS),
];

const POINT_AS_ROLLUP = 'ts, number AS min, number AS max, number AS sum, 1 AS count';

const RAW_SOURCE = `SELECT ${POINT_AS_ROLLUP} FROM telemetry_points WHERE variable_id = $1`;

const QUEUED_SOURCE = `
  SELECT ${POINT_AS_ROLLUP}
  FROM rollup_queue, unnest(variable_ids, timestamps, numbers) AS point (variable_id, ts, number)
  WHERE $1 = ANY(variable_ids) AND variable_id = $1`;

/** Chooses the finest width that needs at most MAX_BUCKET_COUNT buckets and still has data. */
export function chooseBucketWidth({ startTs, endTs }: TimeRange, now: number): number {
  // A range that starts inside a bucket touches one bucket more.
  const minWidthMs = (endTs - startTs) / (MAX_BUCKET_COUNT - 1);
  const hourlyWidthMs = Math.ceil(minWidthMs / HOUR_MS) * HOUR_MS;
  if (startTs < now - RAW_RETENTION_MS) return hourlyWidthMs;
  return BUCKET_WIDTHS_MS.find((widthMs) => widthMs >= minWidthMs) ?? hourlyWidthMs;
}

/** A rollup table and the queue together hold every committed point exactly once. */
function chooseSource(bucketMs: number): string {
  if (bucketMs < MINUTE_MS) return RAW_SOURCE;
  const table = bucketMs < HOUR_MS ? 'minute_rollups' : 'hour_rollups';
  return `SELECT ts, min, max, sum, count FROM ${table} WHERE variable_id = $1
          UNION ALL ${QUEUED_SOURCE}`;
}

function convertToBucket({ ts, min, max, sum, count }: BucketRow): Bucket {
  // Rounding in the sum can put the mean of equal values just outside them.
  return { ts, min, mean: Math.min(Math.max(sum / count, min), max), max, count };
}

/** Returns the whole of each bucket that `range` touches. */
export async function getHistory(
  database: Queryable,
  variableId: number,
  range: TimeRange,
  now: number,
): Promise<History> {
  const bucketMs = chooseBucketWidth(range, now);
  const getBucketStart = (ts: number) => ts - (ts % bucketMs);
  const rows = await database.queryRows<BucketRow>(
    `SELECT ts - ts % $4 AS ts, min(min), max(max), sum(sum), sum(count) AS count
     FROM (${chooseSource(bucketMs)}) AS source
     WHERE ts >= $2 AND ts < $3 AND sum IS NOT NULL
     GROUP BY 1 ORDER BY 1`,
    [variableId, getBucketStart(range.startTs), getBucketStart(range.endTs) + bucketMs, bucketMs],
  );
  return { bucketMs, buckets: rows.map(convertToBucket) };
}
