import OAuth2Server from '@node-oauth/oauth2-server';
import { lockPassword } from '../account/queries';
import type { ServerContext } from '../context';
import { consumeAuthorizationCode } from './authorizationCodes';
import { listRedirectUris } from './clients';
import { createSession, endSession, findIssuingSession, rotateRefreshToken } from './sessions';

export const GRANT_TYPES = ['authorization_code', 'refresh_token'];

interface CodeOwner {
  userId: string;
  passwordHash: string;
}

/** The `user` that the library passes from the grant that it verified to `saveToken`. */
type GrantOwner = CodeOwner | { refreshToken: string };

function startSession({ clock, database }: ServerContext, clientId: string, owner: CodeOwner) {
  const { userId, passwordHash } = owner;
  return database.runTransaction(async (transaction) => {
    if (!(await lockPassword(transaction, userId, passwordHash))) {
      throw new OAuth2Server.InvalidGrantError('Invalid grant: the password has changed');
    }
    return createSession(transaction, { userId, clientId }, clock.now());
  });
}

async function refreshSession(context: ServerContext, refreshToken: string) {
  const { clock, database } = context;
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
        user: { userId: grant.userId, passwordHash: grant.passwordHash },
      };
    },

    async getRefreshToken(refreshToken: string) {
      const session = await findIssuingSession(database, refreshToken);
      if (!session?.isRefreshToken) return undefined;
      return { refreshToken, client: describeClient(session.clientId), user: { refreshToken } };
    },

    async saveToken(token: object, client: OAuth2Server.Client, user: GrantOwner) {
      const tokens =
        'refreshToken' in user
          ? await refreshSession(context, user.refreshToken)
          : await startSession(context, client.id, user);
      return { ...token, ...tokens, client, user };
    },

    revokeAuthorizationCode: () => Promise.resolve(true),
    revokeToken: () => Promise.resolve(true),
    // The library's type requires this. Bearer tokens are verified by `findSession`.
    getAccessToken: () => Promise.resolve(undefined),
  };
}
