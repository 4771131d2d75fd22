import { z } from 'zod';

/** The HTTP status of each error code. */
export const ERROR_STATUSES = {
  'invalid-request': 400,
  'invalid-path': 400,
  unauthorized: 401,
  'not-found': 404,
  'script-conflict': 409,
  'script-active': 409,
  'no-script': 409,
  'file-exists': 409,
  'device-offline': 409,
  'device-busy': 409,
  'limit-reached': 409,
  'too-large': 413,
  'not-text': 415,
  'script-has-errors': 422,
  'assistant-refused': 422,
  'rate-limited': 429,
  'internal-error': 500,
  'transfer-failed': 502,
  'assistant-unavailable': 502,
  'service-unavailable': 503,
  'device-timeout': 504,
  'assistant-timeout': 504,
  'disk-full': 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
