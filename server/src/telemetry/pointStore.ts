import type { VariableValue } from '@tinwire/protocol';
import type { Database } from '../database/database';
import { DAY_MS } from '../runtime/clock';

export interface StoredPoint {
  variableId: number;
  ts: number;
  value: VariableValue;
}

/** A PostgreSQL backend uses one core, so an insert of at least this many points is split in two. */
export const MIN_SPLIT_POINT_COUNT = 2000;

/** Only the points that are new reach the rollup queue, so a resent point is counted once. */
const INSERT_POINTS = {
  name: 'insert-points',
  text: `
    WITH inserted AS (
      INSERT INTO telemetry_points (variable_id, ts, number, json_value)
      SELECT * FROM unnest($1::integer[], $2::bigint[], $3::float8[], $4::jsonb[])
      ON CONFLICT DO NOTHING
      RETURNING variable_id, ts, number)
    INSERT INTO rollup_queue (point_count, variable_ids, timestamps, numbers)
    SELECT count(*), array_agg(variable_id), array_agg(ts), array_agg(number)
    FROM inserted HAVING count(*) > 0
    RETURNING point_count`,
};

function convertToNumber(value: VariableValue): number | null {
  return typeof value === 'number' || typeof value === 'boolean' ? Number(value) : null;
}

/** Returns a PostgreSQL array literal. pg would quote and escape each element, which is slow. */
function formatNumberArray(numbers: (number | null)[]): string {
  return `{${JSON.stringify(numbers).slice(1, -1)}}`;
}

/** The halves share no variable, so their statements cannot wait for each other. */
function splitByVariable(points: StoredPoint[]): StoredPoint[][] {
  return [0, 1].map((parity) => points.filter(({ variableId }) => variableId % 2 === parity));
}

/** Inserts raw points, and creates the partition of a day when its first point arrives. */
export class PointStore {
  private readonly partitionedDays = new Set<number>();

  constructor(private readonly database: Database) {}

  /** Returns how many of `points` were new. After a failure, repeating the call is safe. */
  async insertPoints(points: StoredPoint[]): Promise<number> {
    await this.createPartitions(points);
    const groups = points.length < MIN_SPLIT_POINT_COUNT ? [points] : splitByVariable(points);
    const newCounts = await Promise.all(groups.map((group) => this.insertGroup(group)));
    return newCounts.reduce((sum, count) => sum + count);
  }

  private async createPartitions(points: StoredPoint[]): Promise<void> {
    for (const day of new Set(points.map(({ ts }) => Math.floor(ts / DAY_MS)))) {
      if (this.partitionedDays.has(day)) continue;
      await this.database.execute('SELECT create_day_partitions($1)', [day * DAY_MS]);
      this.partitionedDays.add(day);
    }
  }

  private async insertGroup(points: StoredPoint[]): Promise<number> {
    const result = await this.database.queryOptionalRow<{ pointCount: number }>(INSERT_POINTS, [
      formatNumberArray(points.map(({ variableId }) => variableId)),
      formatNumberArray(points.map(({ ts }) => ts)),
      formatNumberArray(points.map(({ value }) => convertToNumber(value))),
      points.map(({ value }) => (typeof value === 'number' ? null : JSON.stringify(value))),
    ]);
    return result?.pointCount ?? 0;
  }
}
