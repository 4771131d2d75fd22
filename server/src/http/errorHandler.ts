import { ERROR_STATUSES } from '@tinwire/protocol';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { SECOND_MS } from '../runtime/clock';
import { ApiError } from './apiError';

/** An error with which Express or its body parsers reject a request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

/** Maps any failure to what the client may see, and logs those that are the server's fault. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.limit !== undefined) {
    return new ApiError('too-large', `The body must be at most ${clientError.limit} bytes`);
  }
  if (clientError?.status === 404) return new ApiError('not-found', 'No such file');
  if (clientError) return new ApiError('invalid-request', clientError.message);
  logger.error({ error }, 'Request failed');
  return new ApiError('internal-error', 'The server could not complete the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { code, message, retryAfterMs } = convertToApiError(error, logger);
    if (response.headersSent) {
      // Ending the response normally would pass a truncated download off as complete.
      response.destroy();
      return;
    }
    if (retryAfterMs !== undefined) {
      response.set('Retry-After', String(Math.ceil(retryAfterMs / SECOND_MS)));
    }
    if (code === 'unauthorized') response.set('WWW-Authenticate', 'Bearer');
    response.status(ERROR_STATUSES[code]).type('json').json({ error: { code, message } });
  };
}
