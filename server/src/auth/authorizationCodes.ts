import type { Queryable } from '../database/database';
import { MINUTE_MS } from '../runtime/clock';
import { generateToken, hashToken } from './tokens';

export const AUTHORIZATION_CODE_LIFETIME_MS = 5 * MINUTE_MS;

interface AuthorizationGrant {
  userId: string;
  /** The hash that the sign-in verified. */
  passwordHash: string;
  clientId: string;
  redirectUri: string;
  codeChallenge: string;
}

export async function issueAuthorizationCode(
  database: Queryable,
  { userId, passwordHash, clientId, redirectUri, codeChallenge }: AuthorizationGrant,
  now: number,
): Promise<string> {
  const code = generateToken();
  const expiresAt = now + AUTHORIZATION_CODE_LIFETIME_MS;
  await database.execute(
    `INSERT INTO authorization_codes
       (code_hash, user_id, password_hash, client_id, redirect_uri, code_challenge, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [hashToken(code), userId, passwordHash, clientId, redirectUri, codeChallenge, expiresAt],
  );
  return code;
}

/** Deletes the code as it reads it, so that of two concurrent exchanges only one succeeds. */
export function consumeAuthorizationCode(database: Queryable, code: string, now: number) {
  return database.queryOptionalRow<AuthorizationGrant & { expiresAt: number }>(
    `DELETE FROM authorization_codes WHERE code_hash = $1 AND expires_at > $2
     RETURNING user_id, password_hash, client_id, redirect_uri, code_challenge, expires_at`,
    [hashToken(code), now],
  );
}
