import pg from 'pg';
import type { Database } from '../database/database';
import type { Infrastructure } from '../infrastructure';
import { RAW_RETENTION_MS } from '../limits';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../runtime/clock';
import { rollUpPoints } from './rollups';

const PURGE_WAIT_MS = 2 * SECOND_MS;

/** Drops the days of raw points and minute rollups that have expired. Hour rollups stay. */
export async function dropExpiredHistory(database: Database, now: number): Promise<void> {
  await rollUpPoints(database);
  // The extra hour covers a point that was accepted just before it expired.
  const cutoffTs = now - RAW_RETENTION_MS - HOUR_MS;
  const partitions = await database.queryRows<{ name: string }>(
    `SELECT relname AS name FROM pg_inherits JOIN pg_class ON oid = inhrelid
     WHERE inhparent IN ('telemetry_points'::regclass, 'minute_rollups'::regclass)
       AND translate(right(relname, 10), '_', '-') < $1`,
    [new Date(cutoffTs).toISOString().slice(0, 10)],
  );
  await database.execute('DELETE FROM clamped_timestamps WHERE ts < $1', [now - DAY_MS]);
  for (const { name } of partitions) {
    await database.runTransaction(async (transaction) => {
      // Inserts queue behind a waiting DROP, so it gives up until the next run instead.
      await transaction.execute(`SET LOCAL lock_timeout = '1s'`);
      await transaction.execute(`DROP TABLE IF EXISTS ${pg.escapeIdentifier(name)}`);
    });
  }
}

/** Deletes the points and rollups of deleted variables, one variable a statement. */
export async function purgeDeletedHistory({ database, tasks }: Infrastructure): Promise<void> {
  const deletedVariables = await database.queryRows<{ variableId: number }>(
    'SELECT variable_id FROM deleted_variables',
  );
  if (deletedVariables.length > 0) await rollUpPoints(database);
  for (const { variableId } of deletedVariables) {
    if (tasks.shutdownSignal.aborted) return;
    await database.execute(
      `WITH claimed AS (
         DELETE FROM deleted_variables
         WHERE variable_id = (SELECT variable_id FROM deleted_variables WHERE variable_id = $1
                              FOR UPDATE SKIP LOCKED)
         RETURNING variable_id),
       points AS (DELETE FROM telemetry_points WHERE variable_id = (SELECT * FROM claimed)),
       minutes AS (DELETE FROM minute_rollups WHERE variable_id = (SELECT * FROM claimed))
       DELETE FROM hour_rollups WHERE variable_id = (SELECT * FROM claimed)`,
      [variableId],
    );
  }
}

/** Waits for a purge of ordinary size. One of millions of rows finishes in the background. */
export function requestHistoryPurge(infrastructure: Infrastructure): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, PURGE_WAIT_MS).unref();
    infrastructure.tasks.run('purge-history', () =>
      purgeDeletedHistory(infrastructure).finally(resolve),
    );
  });
}
