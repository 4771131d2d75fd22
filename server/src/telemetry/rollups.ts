import type { Database } from '../database/database';
import { HOUR_MS, MINUTE_MS } from '../runtime/clock';

/** Keeps each transaction short when the queue has a backlog. */
const POINTS_PER_TRANSACTION = 1_000_000;

const MERGE_ROLLUP = `
  ON CONFLICT (variable_id, ts) DO UPDATE
  SET min = least(stored.min, excluded.min), max = greatest(stored.max, excluded.max),
      sum = stored.sum + excluded.sum, count = stored.count + excluded.count`;

/** One statement consumes the queue and writes what it implies, so a crash leaves both or neither. */
const ROLL_UP = `
  WITH consumed AS (
    DELETE FROM rollup_queue
    WHERE id IN (
      SELECT id
      FROM (SELECT id, sum(point_count) OVER (ORDER BY id) - point_count AS preceding_count
            FROM rollup_queue) AS queued
      WHERE preceding_count < ${POINTS_PER_TRANSACTION})
    RETURNING *
  ), minutes AS (
    SELECT variable_id, ts - ts % ${MINUTE_MS} AS ts, max(ts) AS last_at,
      min(number), max(number), sum(number), count(number)
    FROM (SELECT unnest(variable_ids) AS variable_id, unnest(timestamps) AS ts,
            unnest(numbers) AS number
          FROM consumed) AS points
    GROUP BY 1, 2
  ), saved_minutes AS (
    INSERT INTO minute_rollups AS stored (variable_id, ts, min, max, sum, count)
    SELECT variable_id, ts, min, max, sum, count FROM minutes WHERE count > 0
    ${MERGE_ROLLUP}
  ), saved_hours AS (
    INSERT INTO hour_rollups AS stored (variable_id, ts, min, max, sum, count)
    SELECT variable_id, ts - ts % ${HOUR_MS}, min(min), max(max), sum(sum), sum(count)
    FROM minutes WHERE count > 0 GROUP BY 1, 2
    ${MERGE_ROLLUP}
  ), newest AS (
    SELECT variable_id, max(last_at) AS ts FROM minutes GROUP BY 1
  ), outdated AS (
    -- Waiting for a locked variable could deadlock. current_variables finds its newer points.
    SELECT variable_id, ts FROM newest JOIN variables ON id = variable_id
    WHERE ts > coalesce(last_at, 0)
    FOR NO KEY UPDATE OF variables SKIP LOCKED
  ), saved_values AS (
    UPDATE variables
    SET last_at = outdated.ts,
        last_value = (SELECT coalesce(json_value, to_jsonb(number)) FROM telemetry_points
                      WHERE variable_id = id AND ts = outdated.ts)
    FROM outdated WHERE id = outdated.variable_id
  ), orphans AS (
    -- Points that were being committed while their variable was deleted.
    INSERT INTO deleted_variables
    SELECT variable_id FROM newest WHERE NOT EXISTS (SELECT FROM variables WHERE id = variable_id)
    ON CONFLICT DO NOTHING
  )
  SELECT coalesce(sum(point_count), 0) AS point_count FROM consumed`;

/** Adds the queued points to the rollups and the current values. Instances take turns. */
export async function rollUpPoints(database: Database): Promise<void> {
  const { pointCount } = await database.runTransaction(async (transaction) => {
    await transaction.execute(`SELECT pg_advisory_xact_lock(hashtext('roll_up_points'))`);
    return transaction.queryRow<{ pointCount: number }>(ROLL_UP);
  });
  if (pointCount >= POINTS_PER_TRANSACTION) await rollUpPoints(database);
}
