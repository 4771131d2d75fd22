import { fileURLToPath } from 'node:url';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import type { Logger } from 'pino';

// Resolves to server/migrations from both src/ and dist/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations in one transaction. Instances that start together take turns. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
  directory = MIGRATIONS_DIRECTORY,
): Promise<void> {
  const migrations = await runMigrations({
    databaseUrl,
    dir: directory,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    checkOrder: false,
    log: (message) => logger.debug(message),
  });
  await runJobQueueMigrations({ connectionString: databaseUrl });
  for (const { name } of migrations) logger.info({ migration: name }, 'Migration applied');
}
