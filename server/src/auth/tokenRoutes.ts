import OAuth2Server from '@node-oauth/oauth2-server';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { parseFormBody } from '../pages/form';
import { SECOND_MS } from '../runtime/clock';
import { AUTHORIZE_PATH, REVOKE_PATH, TOKEN_PATH } from './paths';
import { ACCESS_TOKEN_LIFETIME_MS, endSession, findIssuingSession } from './sessions';
import { createTokenModel, GRANT_TYPES } from './tokenModel';

/** A body that repeats a parameter counts as empty, because OAuth forbids it. */
const parametersSchema = z.record(z.string(), z.string()).catch({});

/** The metadata document of RFC 8414. */
function describeServer(publicUrl: string) {
  return {
    issuer: publicUrl,
    authorization_endpoint: publicUrl + AUTHORIZE_PATH,
    token_endpoint: publicUrl + TOKEN_PATH,
    revocation_endpoint: publicUrl + REVOKE_PATH,
    response_types_supported: ['code'],
    grant_types_supported: GRANT_TYPES,
    code_challenge_methods_supported: ['S256'],
    token_endpoint_auth_methods_supported: ['none'],
    revocation_endpoint_auth_methods_supported: ['none'],
  };
}

export function registerTokenRoutes(context: ServerContext): void {
  const { database, logger, router, settings } = context;
  const oauthServer = new OAuth2Server({
    model: createTokenModel(context),
    accessTokenLifetime: ACCESS_TOKEN_LIFETIME_MS / SECOND_MS,
    requirePKCE: true,
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
  });

  router.get('/.well-known/oauth-authorization-server', (_request, response) => {
    response.json(describeServer(settings.publicUrl));
  });

  router.post(TOKEN_PATH, parseFormBody, async (request, response) => {
    const { headers, method } = request;
    const body = parametersSchema.parse(request.body);
    const result = new OAuth2Server.Response();
    try {
      await oauthServer.token(
        new OAuth2Server.Request({ headers, method, body, query: {} }),
        result,
      );
      response.set(result.headers).json(result.body);
    } catch (error) {
      if (!(error instanceof OAuth2Server.OAuthError)) throw error;
      const isServerError = error.name === 'server_error';
      if (isServerError) logger.error({ error }, 'Token request failed');
      const description = isServerError ? undefined : error.message;
      response.status(error.code).json({ error: error.name, error_description: description });
    }
  });

  router.post(REVOKE_PATH, parseFormBody, async (request, response) => {
    const { token } = parametersSchema.parse(request.body);
    if (!token) {
      response
        .status(400)
        .json({ error: 'invalid_request', error_description: 'token is missing' });
      return;
    }
    const session = await findIssuingSession(database, token);
    if (session) await endSession(context, session.sessionId);
    response.json({});
  });
}
