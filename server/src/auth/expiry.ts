import type { Queryable } from '../database/database';
import { DAY_MS } from '../runtime/clock';
import { SESSION_IDLE_LIFETIME_MS } from './sessions';

/** For this long, the reuse of a superseded refresh token is recognised and ends its session. */
const SUPERSEDED_TOKEN_RETENTION_MS = 30 * DAY_MS;

export async function deleteExpiredCredentials(database: Queryable, now: number): Promise<void> {
  await database.execute('DELETE FROM authorization_codes WHERE expires_at < $1', [now]);
  await database.execute('DELETE FROM password_links WHERE expires_at < $1', [now]);
  await database.execute('DELETE FROM rate_limits WHERE expire < $1', [now]);
  // A phone keeps getting pushes after its tokens have expired, until it signs out.
  await database.execute(
    'DELETE FROM sessions WHERE refreshed_at < $1 AND id NOT IN (SELECT session_id FROM push_tokens)',
    [now - SESSION_IDLE_LIFETIME_MS],
  );
  await database.execute(
    `DELETE FROM session_tokens USING sessions
     WHERE id = session_id AND created_at < $1
       AND used_refresh_token_hash <> refresh_token_hash
       AND used_refresh_token_hash IS DISTINCT FROM parent_refresh_token_hash`,
    [now - SUPERSEDED_TOKEN_RETENTION_MS],
  );
}
