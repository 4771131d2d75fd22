import type { ErrorCode } from '@tinwire/protocol';
import type { z } from 'zod';

/** A refusal that reaches the client as `{error: {code, message}}` with the status of `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

const MAX_DESCRIPTION_LENGTH = 300;

/** Names the first invalid field and its cause, such as `mac: must be 12 hexadecimal digits`. */
export function describeValidationError({ issues: [issue] }: z.ZodError): string {
  const description = [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
  // A path can quote the sender's own keys, which may not be storable text.
  return description.slice(0, MAX_DESCRIPTION_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, '?');
}
