import type { Database, Queryable } from '../database/database';
import type { Infrastructure } from '../infrastructure';
import { DAY_MS, HOUR_MS } from '../runtime/clock';
import { generateToken, hashToken } from './tokens';

export const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
/** Long, because a phone that only waits for alerts may not open the app for months. */
export const SESSION_IDLE_LIFETIME_MS = 400 * DAY_MS;

export interface Session {
  sessionId: string;
  userId: string;
}

export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
}

async function insertTokens(
  database: Queryable,
  sessionId: string,
  parentRefreshTokenHash: Buffer | null,
  now: number,
): Promise<SessionTokens> {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await database.execute(
    `INSERT INTO session_tokens
       (access_token_hash, refresh_token_hash, parent_refresh_token_hash, session_id, created_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [hashToken(accessToken), hashToken(refreshToken), parentRefreshTokenHash, sessionId, now],
  );
  return { accessToken, refreshToken };
}

export async function createSession(
  database: Queryable,
  { userId, clientId }: { userId: string; clientId: string },
  now: number,
): Promise<SessionTokens> {
  const { id } = await database.queryRow<{ id: string }>(
    'INSERT INTO sessions (user_id, client_id, refreshed_at) VALUES ($1, $2, $3) RETURNING id',
    [userId, clientId, now],
  );
  return insertTokens(database, id, null, now);
}

export function findSession(
  database: Queryable,
  accessToken: string,
  now: number,
): Promise<Session | undefined> {
  return database.queryOptionalRow<Session>(
    {
      name: 'find-session',
      text: `SELECT session_id, user_id FROM session_tokens JOIN sessions ON id = session_id
             WHERE access_token_hash = $1 AND created_at > $2`,
    },
    [hashToken(accessToken), now - ACCESS_TOKEN_LIFETIME_MS],
  );
}

/** Finds the session that issued `token`, whichever its kind and whether or not it is current. */
export function findIssuingSession(database: Queryable, token: string) {
  return database.queryOptionalRow<Session & { clientId: string; isRefreshToken: boolean }>(
    `SELECT session_id, user_id, client_id, refresh_token_hash = $1 AS is_refresh_token
     FROM session_tokens JOIN sessions ON id = session_id
     WHERE refresh_token_hash = $1 OR access_token_hash = $1`,
    [hashToken(token)],
  );
}

/**
 * Exchanges `refreshToken` for a new pair. It can be exchanged again until one of its successors
 * is used, so a client may repeat a refresh whose response was lost. Returns undefined after that.
 */
export function rotateRefreshToken(
  database: Database,
  refreshToken: string,
  now: number,
): Promise<SessionTokens | undefined> {
  const tokenHash = hashToken(refreshToken);
  return database.runTransaction(async (transaction) => {
    const session = await transaction.queryOptionalRow<{ id: string }>(
      `UPDATE sessions SET used_refresh_token_hash = $1, refreshed_at = $2
       FROM session_tokens
       WHERE refresh_token_hash = $1 AND id = session_id AND refreshed_at > $3
         AND (used_refresh_token_hash = $1
           OR used_refresh_token_hash IS NOT DISTINCT FROM parent_refresh_token_hash)
       RETURNING id`,
      [tokenHash, now, now - SESSION_IDLE_LIFETIME_MS],
    );
    return session && insertTokens(transaction, session.id, tokenHash, now);
  });
}

/** Revokes the session's tokens and closes its sockets on every instance. */
export async function endSession({ database, bus }: Infrastructure, sessionId: string) {
  await database.execute('DELETE FROM sessions WHERE id = $1', [sessionId]);
  bus.publish('sessions-ended', { sessionIds: [sessionId] });
}
