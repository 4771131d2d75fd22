import { createUser, findUserByEmail, type ServerContext } from '@tinwire/server';
import { seedDevices } from './seedDevices';

export const TEST_LOGIN = { email: 'maker@example.com', password: 'tinwire-maker' };

/** The account's email until it is fully seeded, so that an interrupted start seeds it again. */
const INCOMPLETE_ACCOUNT_EMAIL = 'incomplete-seed@example.com';

/** Creates and seeds the test account unless it exists, and returns its id. */
export async function prepareTestAccount(context: ServerContext): Promise<string> {
  const { database } = context;
  const existingUser = await findUserByEmail(database, TEST_LOGIN.email);
  if (existingUser) return existingUser.id;

  const email = INCOMPLETE_ACCOUNT_EMAIL;
  await database.execute('DELETE FROM users WHERE email = $1', [email]);
  const fields = { ...TEST_LOGIN, email, displayName: 'Ada Maker', locale: 'en' } as const;
  const user = await createUser(database, fields, Date.now());
  if (!user) throw new Error(`Another process is creating the account ${TEST_LOGIN.email}`);
  await seedDevices(context, user.id);
  await database.execute('UPDATE users SET email = $2 WHERE id = $1', [user.id, TEST_LOGIN.email]);
  return user.id;
}
