import { createTestDatabase, findFreePort } from '@tinwire/server/testing';
import { expect, test } from 'vitest';
import { prepareDatabase } from './prepareDatabase';

test('creates a database that is missing', async () => {
  const database = await createTestDatabase();
  await database.drop();

  await prepareDatabase(database.url);

  await expect(database.drop()).resolves.toBeUndefined();
});

test('says how to start PostgreSQL when it does not answer', async () => {
  const { remedy } = await prepareDatabase(`postgres://ada@127.0.0.1:${await findFreePort()}/dev`);

  expect(remedy).toContain('systemctl start postgresql');
});

test('says how to create a role that is missing', async ({ onTestFinished }) => {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const url = new URL(database.url);
  url.username = 'missing_role';

  const { remedy } = await prepareDatabase(url.href);

  expect(remedy).toContain('createuser --createdb --pwprompt missing_role');
});
