import OAuth2Server from '@node-oauth/oauth2-server';
import type { ServerContext } from '../context';
import { consumeAuthorizationCode } from './authorizationCodes';
import { listRedirectUris } from './clients';
import { createSession, endSession, findIssuingSession, rotateRefreshToken } from './sessions';

export const GRANT_TYPES = ['authorization_code', 'refresh_token'];

/** What the library hands from the grant that it verified to `saveToken`. */
interface GrantOwner {
  userId: string;
  refreshToken?: string;
}

async function issueTokens(context: ServerContext, clientId: string, owner: GrantOwner) {
  const { clock, database } = context;
  const { userId, refreshToken } = owner;
  if (!refreshToken) return createSession(database, { userId, clientId }, clock.now());

  const tokens = await rotateRefreshToken(database, refreshToken, clock.now());
  if (tokens) return tokens;
  // Two parties hold tokens of this session, and the server cannot tell which one is the owner.
  const session = await findIssuingSession(database, refreshToken);
  if (session) await endSession(context, session.sessionId);
  throw new OAuth2Server.InvalidGrantError('Invalid grant: refresh token is superseded or expired');
}

/**
 * The storage behind the token endpoint. Codes are consumed as they are read and refresh tokens
 * rotate in `saveToken`, each atomically, so the two `revoke` steps have nothing left to do.
 */
export function createTokenModel(context: ServerContext) {
  const { clock, database, settings } = context;
  const describeClient = (id: string) => ({ id, grants: GRANT_TYPES });
  return {
    getClient: (clientId: string) =>
      Promise.resolve(listRedirectUris(settings, clientId).length > 0 && describeClient(clientId)),

    async getAuthorizationCode(authorizationCode: string) {
      const grant = await consumeAuthorizationCode(database, authorizationCode, clock.now());
      if (!grant) return undefined;
      return {
        ...grant,
        authorizationCode,
        codeChallengeMethod: 'S256',
        expiresAt: new Date(grant.expiresAt),
        client: describeClient(grant.clientId),
        user: { userId: grant.userId },
      };
    },

    async getRefreshToken(refreshToken: string) {
      const session = await findIssuingSession(database, refreshToken);
      if (!session?.isRefreshToken) return undefined;
      const user = { userId: session.userId, refreshToken };
      return { refreshToken, client: describeClient(session.clientId), user };
    },

    async saveToken(token: object, client: OAuth2Server.Client, user: GrantOwner) {
      return { ...token, ...(await issueTokens(context, client.id, user)), client, user };
    },

    revokeAuthorizationCode: () => Promise.resolve(true),
    revokeToken: () => Promise.resolve(true),
    // The library's type requires this. Bearer tokens are verified by `findSession`.
    getAccessToken: () => Promise.resolve(undefined),
  };
}
