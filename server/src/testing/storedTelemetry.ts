import type { TelemetryPoint } from '@tinwire/protocol';
import type { Database } from '../database/database';
import { HOUR_MS, MINUTE_MS } from '../runtime/clock';
import { rollUpPoints } from '../telemetry/rollups';

export function listStoredPoints(database: Database, deviceId: string): Promise<TelemetryPoint[]> {
  return database.queryRows<TelemetryPoint>(
    `SELECT key, coalesce(json_value, to_jsonb(number)) AS value, ts
     FROM telemetry_points JOIN variables ON id = variable_id
     WHERE device_id = $1 ORDER BY ts, key`,
    [deviceId],
  );
}

function selectMismatchedBuckets(table: string, bucketMs: number): string {
  return `
    SELECT '${table}' AS source, variable_id, ts
    FROM (SELECT variable_id, ts - ts % ${bucketMs} AS ts,
                 min(number), max(number), sum(number), count(*)
          FROM telemetry_points WHERE number IS NOT NULL GROUP BY 1, 2) AS raw
    FULL JOIN ${table} AS stored USING (variable_id, ts)
    WHERE (raw.min, raw.max, raw.sum, raw.count)
      IS DISTINCT FROM (stored.min, stored.max, stored.sum, stored.count)`;
}

/** Recomputes the rollups and current values from the raw points and lists those that differ. */
export async function listRollupMismatches(database: Database): Promise<object[]> {
  await rollUpPoints(database);
  return database.queryRows(
    `${selectMismatchedBuckets('minute_rollups', MINUTE_MS)}
     UNION ALL ${selectMismatchedBuckets('hour_rollups', HOUR_MS)}
     UNION ALL
     SELECT 'variables', variable_id, ts
     FROM (SELECT DISTINCT ON (variable_id) * FROM telemetry_points
           ORDER BY variable_id, ts DESC) AS newest
     JOIN variables ON id = variable_id
     WHERE (last_at, last_value) IS DISTINCT FROM (ts, coalesce(json_value, to_jsonb(number)))`,
  );
}
