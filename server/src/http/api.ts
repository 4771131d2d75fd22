import type { Endpoint, EndpointRequest, EndpointResponse } from '@tinwire/protocol';
import express, { type Request, type Response, type Router } from 'express';
import type { z } from 'zod';
import { findSession, type Session } from '../auth/sessions';
import { parseBearerToken } from '../auth/tokens';
import type { Infrastructure } from '../infrastructure';
import { assertDeviceOwner } from '../devices/ownership';
import { MAX_JSON_BODY_BYTES, REQUEST_LIMIT } from '../limits';
import { AccountLimiter } from './accountLimiter';
import { ApiError, describeValidationError } from './apiError';

type EndpointCall<E extends Endpoint> = EndpointRequest<E> &
  Session & { request: Request; response: Response };

type EndpointHandler<E extends Endpoint> = (
  call: EndpointCall<E>,
) => EndpointResponse<E> | Promise<EndpointResponse<E>>;

type AuthorizedResponse = Response<unknown, { session: Session }>;

const ROUTER_METHODS = {
  GET: 'get',
  POST: 'post',
  PUT: 'put',
  PATCH: 'patch',
  DELETE: 'delete',
} as const;

function parseRequestPart(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  if (result?.error) throw new ApiError('invalid-request', describeValidationError(result.error));
  return result?.data;
}

/** Registers the routes of the protocol's `endpoints` table. */
export class Api {
  private readonly requestLimiter = new AccountLimiter(REQUEST_LIMIT, 'requests');

  constructor(
    private readonly infrastructure: Infrastructure,
    private readonly router: Router,
  ) {}

  /**
   * Before `handler` runs, the bearer token is verified, a `:deviceId` in the path is known to
   * belong to the user, and the request is valid. Its result is sent as JSON, or as 204 when it
   * returns nothing and has not written to `response` itself.
   */
  register<E extends Endpoint>(endpoint: E, handler: EndpointHandler<E>): void {
    this.router[ROUTER_METHODS[endpoint.method]](
      endpoint.path,
      async (request: Request, response: AuthorizedResponse, next: () => void) => {
        response.set('Cache-Control', 'no-store');
        response.locals.session = await this.authorizeRequest(endpoint, request);
        next();
      },
      endpoint.body ? express.json({ limit: MAX_JSON_BODY_BYTES }) : [],
      async (request: Request, response: AuthorizedResponse) => {
        const result = await handler({
          ...response.locals.session,
          params: parseRequestPart(endpoint.params, request.params),
          query: parseRequestPart(endpoint.query, request.query),
          body: parseRequestPart(endpoint.body, request.body),
          request,
          response,
        } as EndpointCall<E>);
        if (endpoint.response) response.json(result);
        else if (!response.headersSent) response.status(204).end();
      },
    );
  }

  private async authorizeRequest(endpoint: Endpoint, request: Request): Promise<Session> {
    const { database, clock } = this.infrastructure;
    const accessToken = parseBearerToken(request.headers.authorization);
    const session = accessToken && (await findSession(database, accessToken, clock.now()));
    if (!session) {
      throw new ApiError('unauthorized', 'The bearer token is missing, expired or revoked');
    }
    await this.requestLimiter.consume(session.userId);

    if (endpoint.params?.safeParse(request.params).error) {
      throw new ApiError('not-found', `No resource at ${request.path}`);
    }
    const { deviceId } = request.params;
    if (typeof deviceId === 'string') await assertDeviceOwner(database, session.userId, deviceId);
    return session;
  }
}
