import type { ErrorCode } from '@tinwire/protocol';

/** `network-error` and `timeout` mean that no response arrived. */
export type ApiErrorCode = ErrorCode | 'network-error' | 'timeout';

export class ApiError extends Error {
  override name = 'ApiError';
  /** An ApiErrorCode, or a code that a newer server added. */
  readonly code: string;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;

  constructor(code: string, message: string, status: number | null = null) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}
