import type { Locale, User } from '@tinwire/protocol';
import { hashPassword } from '../auth/passwords';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/apiError';

const USER_COLUMNS = 'id, email, display_name, locale, time_zone, created_at';

export type UserWithPassword = User & { passwordHash: string };

interface NewUser {
  email: string;
  password: string;
  displayName: string;
  locale: Locale;
  timeZone?: string;
}

/** Returns undefined if `email`, which must be in lower case, already has an account. */
export async function createUser(database: Queryable, user: NewUser, now: number) {
  const passwordHash = await hashPassword(user.password);
  return database.queryOptionalRow<UserWithPassword>(
    `INSERT INTO users (email, password_hash, display_name, locale, time_zone, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (email) DO NOTHING
     RETURNING ${USER_COLUMNS}, password_hash`,
    [user.email, passwordHash, user.displayName, user.locale, user.timeZone, now],
  );
}

export function findUser(database: Queryable, userId: string): Promise<User | undefined> {
  return database.queryOptionalRow<User>(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [
    userId,
  ]);
}

export async function getUser(database: Queryable, userId: string): Promise<User> {
  const user = await findUser(database, userId);
  if (!user) throw new ApiError('not-found', `No user with id ${userId}`);
  return user;
}

export function findUserByEmail(database: Queryable, email: string) {
  return database.queryOptionalRow<UserWithPassword>(
    `SELECT ${USER_COLUMNS}, password_hash FROM users WHERE email = $1`,
    [email],
  );
}

export function updateUser(
  database: Queryable,
  userId: string,
  changes: Partial<Pick<User, 'displayName' | 'locale' | 'timeZone'>>,
): Promise<User> {
  return database.queryRow<User>(
    `UPDATE users
     SET display_name = coalesce($2, display_name),
         locale = coalesce($3, locale),
         time_zone = coalesce($4, time_zone)
     WHERE id = $1
     RETURNING ${USER_COLUMNS}`,
    [userId, changes.displayName, changes.locale, changes.timeZone],
  );
}

/** Returns the ids of the sessions and devices that the deletion cascaded to. */
export function deleteUser(database: Queryable, userId: string) {
  return database.queryRow<{ sessionIds: string[]; deviceIds: string[] }>(
    `WITH deleted AS (DELETE FROM users WHERE id = $1)
     SELECT array(SELECT id FROM sessions WHERE user_id = $1) AS session_ids,
            array(SELECT id FROM devices WHERE owner_id = $1) AS device_ids`,
    [userId],
  );
}

/** Serialises the transactions that call this for the same user. */
export async function lockUser(transaction: Queryable, userId: string): Promise<void> {
  await transaction.execute('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

/** Returns false if the password has changed. Otherwise it cannot change until the commit. */
export async function lockPassword(transaction: Queryable, userId: string, passwordHash: string) {
  const statement = 'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE';
  return (await transaction.execute(statement, [userId, passwordHash])) > 0;
}
