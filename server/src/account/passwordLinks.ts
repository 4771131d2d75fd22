import { hashPassword } from '../auth/passwords';
import { generateToken, hashToken } from '../auth/tokens';
import type { Queryable } from '../database/database';
import type { Infrastructure } from '../infrastructure';
import { HOUR_MS } from '../runtime/clock';

export const PASSWORD_LINK_LIFETIME_MS = HOUR_MS;

type LinkPurpose = 'reset' | 'change';

export async function issuePasswordLinkToken(
  database: Queryable,
  link: { purpose: LinkPurpose; userId: string; sessionId?: string },
  now: number,
): Promise<string> {
  const token = generateToken();
  await database.execute(
    `INSERT INTO password_links (token_hash, purpose, user_id, session_id, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [hashToken(token), link.purpose, link.userId, link.sessionId, now + PASSWORD_LINK_LIFETIME_MS],
  );
  return token;
}

export async function findPasswordLink(
  { clock, database }: Infrastructure,
  purpose: LinkPurpose,
  token: unknown,
) {
  if (typeof token !== 'string') return undefined;
  return database.queryOptionalRow<{ userId: string; sessionId: string | null; email: string }>(
    `SELECT user_id, session_id, email FROM password_links JOIN users ON id = user_id
     WHERE token_hash = $1 AND purpose = $2 AND expires_at > $3`,
    [hashToken(token), purpose, clock.now()],
  );
}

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
