import type { Database } from '../database/database';
import { getVariableDefinition } from '../variables/queries';
import { PointStore } from './pointStore';
import type { RawPoint } from './rawPoints';
import { rollUpPoints } from './rollups';

const BATCH_SIZE = 50_000;

/** Stores the past points of an existing variable in bulk, with their rollups. */
export async function importHistory(
  database: Database,
  deviceId: string,
  key: string,
  points: RawPoint[],
): Promise<void> {
  const { id: variableId } = await getVariableDefinition(database, deviceId, key);
  const store = new PointStore(database);
  for (let index = 0; index < points.length; index += BATCH_SIZE) {
    const batch = points.slice(index, index + BATCH_SIZE);
    await store.insertPoints(batch.map(({ ts, value }) => ({ variableId, ts, value })));
  }
  await rollUpPoints(database);
}
