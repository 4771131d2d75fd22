import type { RequestHandler, Response } from 'express';
import { z } from 'zod';
import type { ServerSettings } from '../context';
import { ApiError, describeValidationError } from '../http/apiError';
import { listRedirectUris } from './clients';

const querySchema = z.object({
  response_type: z.literal('code'),
  client_id: z.string(),
  code_challenge: z.hash('sha256', { enc: 'base64url' }),
  code_challenge_method: z.literal('S256'),
});

export type AuthorizationResponse = Response<
  unknown,
  { clientId: string; redirectUri: string; codeChallenge: string }
>;

/** Redirects to the client with `parameters` and the `state` of its request. */
export function redirectToClient(
  response: Response,
  redirectUri: string,
  parameters: Record<string, string>,
): void {
  const url = new URL(redirectUri);
  const { state } = response.req.query;
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  if (typeof state === 'string') url.searchParams.set('state', state);
  response.redirect(303, url.href);
}

/**
 * Validates the query before a form is shown, and stores it in `response.locals`. An error goes
 * back to the client only once its redirect is known to be registered (RFC 6749, 4.1.2.1).
 */
export function createAuthorizationValidator(settings: ServerSettings): RequestHandler {
  return ({ query }, response, next) => {
    const redirectUri = listRedirectUris(settings, query.client_id).find(
      (uri) => uri === query.redirect_uri,
    );
    if (!redirectUri) throw new ApiError('invalid-request', 'Unknown client_id or redirect_uri');

    const { data, error } = querySchema.safeParse(query);
    if (error) {
      return redirectToClient(response, redirectUri, {
        error: query.response_type === 'code' ? 'invalid_request' : 'unsupported_response_type',
        error_description: describeValidationError(error),
      });
    }
    response.locals = { clientId: data.client_id, redirectUri, codeChallenge: data.code_challenge };
    next();
  };
}
