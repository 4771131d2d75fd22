import { hashPassword } from '../auth/passwords';
import type { Infrastructure } from '../infrastructure';

/** Revokes all that the old password gave access to, except the session `keptSessionId`. */
export async function replacePassword(
  { bus, database }: Infrastructure,
  userId: string,
  password: string,
  keptSessionId?: string | null,
): Promise<void> {
  const endedSessions = await database.queryRows<{ id: string }>(
    `WITH updated AS (UPDATE users SET password_hash = $2 WHERE id = $1),
          links AS (DELETE FROM password_links WHERE user_id = $1),
          codes AS (DELETE FROM authorization_codes WHERE user_id = $1)
     DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $3 RETURNING id`,
    [userId, await hashPassword(password), keptSessionId],
  );
  bus.publish('sessions-ended', { sessionIds: endedSessions.map(({ id }) => id) });
}
