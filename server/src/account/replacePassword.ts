import { hashPassword } from '../auth/passwords';
import type { Infrastructure } from '../infrastructure';

/** Revokes all that the old password gave access to, except the session `keptSessionId`. */
export async function replacePassword(
  { bus, database }: Infrastructure,
  userId: string,
  password: string,
  keptSessionId?: string | null,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  const endedSessions = await database.runTransaction(async (transaction) => {
    // The update waits for `lockPassword`, so the deletion also sees a session that was being created.
    await transaction.execute('UPDATE users SET password_hash = $2 WHERE id = $1', [
      userId,
      passwordHash,
    ]);
    await transaction.execute('DELETE FROM password_links WHERE user_id = $1', [userId]);
    return transaction.queryRows<{ id: string }>(
      'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2 RETURNING id',
      [userId, keptSessionId],
    );
  });
  bus.publish('sessions-ended', { sessionIds: endedSessions.map(({ id }) => id) });
}
