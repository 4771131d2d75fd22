import { setTimeout as sleep } from 'node:timers/promises';
import type { Queryable } from '../database/database';

const POLL_INTERVAL_MS = 20;

/** Resolves once no job is running or due, so that a test can assert that nothing happened. */
export async function waitForDueJobs(database: Queryable): Promise<void> {
  const statement = 'SELECT FROM graphile_worker.jobs WHERE run_at <= now()';
  while ((await database.execute(statement)) > 0) await sleep(POLL_INTERVAL_MS);
}
