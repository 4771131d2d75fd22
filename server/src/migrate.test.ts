import { readdir } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from './migrate';
import { createLogger } from './runtime/logger';
import { createTestDatabase } from './testing';

test('instances that start together apply each migration once', async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  const filenames = [];
  const logger = createLogger('info', {
    write: (line) => filenames.push(`${JSON.parse(line).migration}.sql`),
  });

  await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(url, logger)));

  expect(filenames).toEqual(await readdir(MIGRATIONS_DIRECTORY));
});
