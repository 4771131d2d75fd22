import type { Queryable } from '../database/database';
import { SECOND_MS } from '../runtime/clock';
import type { StoredPoint } from './pointStore';

/** A synchronised clock may run this far ahead without being corrected. */
const CLOCK_TOLERANCE_MS = SECOND_MS;

export function isFutureTimestamp(ts: number, now: number): boolean {
  return ts > now + CLOCK_TOLERANCE_MS;
}

/** Moves one board's points from the future to their arrival time. */
export class TimestampClamp {
  private readonly lastTsByVariable = new Map<number, number>();

  constructor(private readonly database: Queryable) {}

  /** A point that was moved before gets the same time again, so its resend is a duplicate. */
  async clampPoints<Point extends StoredPoint>(points: Point[], now: number): Promise<Point[]> {
    const rows = await this.database.queryRows<{ ts: number }>(
      `WITH input AS (
         SELECT * FROM unnest($1::integer[], $2::bigint[], $3::bigint[])
           WITH ORDINALITY AS input (variable_id, reported_ts, ts, index)
       ), recorded AS (
         INSERT INTO clamped_timestamps
         SELECT variable_id, reported_ts, ts FROM input WHERE ts <> reported_ts
         ON CONFLICT DO NOTHING)
       SELECT coalesce(earlier.ts, input.ts) AS ts
       FROM input LEFT JOIN clamped_timestamps AS earlier USING (variable_id, reported_ts)
       ORDER BY index`,
      [
        points.map(({ variableId }) => variableId),
        points.map(({ ts }) => ts),
        points.map((point) => this.chooseTimestamp(point, now)),
      ],
    );
    return points.map((point, index) => ({ ...point, ...rows[index] }));
  }

  /** Points that arrive together are a millisecond apart, or all but one would be duplicates. */
  private chooseTimestamp({ variableId, ts }: StoredPoint, now: number): number {
    if (!isFutureTimestamp(ts, now)) return ts;
    const clampedTs = Math.max(now, (this.lastTsByVariable.get(variableId) ?? 0) + 1);
    this.lastTsByVariable.set(variableId, clampedTs);
    return clampedTs;
  }
}
