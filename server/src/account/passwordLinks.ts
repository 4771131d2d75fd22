import type { User } from '@tinwire/protocol';
import { CHANGE_PASSWORD_PATH, RESET_PASSWORD_PATH } from '../auth/paths';
import { generateToken, hashToken } from '../auth/tokens';
import type { ServerContext } from '../context';
import type { Infrastructure } from '../infrastructure';
import { HOUR_MS } from '../runtime/clock';

export const PASSWORD_LINK_LIFETIME_MS = HOUR_MS;

const LINK_PATHS = { reset: RESET_PASSWORD_PATH, change: CHANGE_PASSWORD_PATH };

type LinkPurpose = keyof typeof LINK_PATHS;

/** Returns the URL of the page for `purpose`, in the language of `user`. */
export async function issuePasswordLink(
  { clock, database, settings }: ServerContext,
  { purpose, user, sessionId }: { purpose: LinkPurpose; user: User; sessionId?: string },
): Promise<string> {
  const token = generateToken();
  await database.execute(
    `INSERT INTO password_links (token_hash, purpose, user_id, session_id, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [hashToken(token), purpose, user.id, sessionId, clock.now() + PASSWORD_LINK_LIFETIME_MS],
  );
  const query = new URLSearchParams({ token, ui_locales: user.locale });
  return `${settings.publicUrl}${LINK_PATHS[purpose]}?${query.toString()}`;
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
