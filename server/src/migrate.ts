import { fileURLToPath } from 'node:url';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';

// Resolves to server/migrations from both src/ and dist/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations in one transaction. A lock serialises instances that start together. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((cause: unknown) => {
    throw new Error('Cannot connect to the PostgreSQL of DATABASE_URL', { cause });
  });
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('migrate_database'))`);
    const migrations = await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      checkOrder: false,
      log: (message) => logger.debug(message),
    });
    await runJobQueueMigrations({ connectionString: databaseUrl });
    for (const { name } of migrations) logger.info({ migration: name }, 'Migration applied');
  } finally {
    await client.end();
  }
}
