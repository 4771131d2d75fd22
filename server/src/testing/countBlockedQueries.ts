import type { Queryable } from '../database/database';

/** Counts the queries on this database that wait for a lock. */
export function countBlockedQueries(database: Queryable): Promise<number> {
  return database.execute(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
}
