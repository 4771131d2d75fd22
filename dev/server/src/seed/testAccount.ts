import { createUser, findUserByEmail, type ServerContext } from '@tinwire/server';
import { seedDevices } from './seedDevices';

export const TEST_LOGIN = { email: 'maker@example.com', password: 'tinwire-maker' };

/** Creates and seeds the test account unless it exists, and returns its id. */
export async function prepareTestAccount(context: ServerContext): Promise<string> {
  const existingUser = await findUserByEmail(context.database, TEST_LOGIN.email);
  if (existingUser) return existingUser.id;

  const fields = { ...TEST_LOGIN, displayName: 'Ada Maker', locale: 'en' } as const;
  const user = await createUser(context.database, fields, Date.now());
  if (!user) throw new Error(`Another process is creating the account ${TEST_LOGIN.email}`);
  await seedDevices(context, user.id);
  return user.id;
}
