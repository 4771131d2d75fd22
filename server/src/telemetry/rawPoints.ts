import type { VariableValue } from '@tinwire/protocol';
import type { Queryable } from '../database/database';
import type { TimeRange } from './history';

const PAGE_SIZE = 5000;

export interface RawPoint {
  ts: number;
  value: VariableValue;
}

/** Reads points in time order. Each page is its own query, so a slow reader holds no connection. */
export async function* readPointPages(
  database: Queryable,
  variableId: number,
  range: TimeRange,
): AsyncGenerator<RawPoint[]> {
  let { startTs } = range;
  for (;;) {
    const page = await database.queryRows<RawPoint>(
      `SELECT ts, coalesce(json_value, to_jsonb(number)) AS value FROM telemetry_points
       WHERE variable_id = $1 AND ts BETWEEN $2 AND $3 ORDER BY ts LIMIT $4`,
      [variableId, startTs, range.endTs, PAGE_SIZE],
    );
    yield page;
    const lastPoint = page[PAGE_SIZE - 1];
    if (!lastPoint) return;
    startTs = lastPoint.ts + 1;
  }
}
