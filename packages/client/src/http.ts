import { errorResponseSchema } from '@tinwire/protocol';
import { ApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

async function readError(response: Response): Promise<ApiError> {
  // A proxy or an OAuth endpoint answers in a format of its own.
  const body: unknown = await response.json().catch(() => null);
  const { code, message } = errorResponseSchema.safeParse(body).data?.error ?? {
    code: 'service-unavailable',
    message: `Unexpected response with status ${response.status}`,
  };
  return new ApiError(code, message, response.status);
}

/** Returns the body of a 2xx response. Every failure but the caller's own abort is an ApiError. */
export async function fetchBytes(
  url: string,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS, ...init }: RequestInit & RequestOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      ...init,
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
    if (!response.ok) {
      throw await readError(response);
    }
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    if (error instanceof ApiError || signal?.aborted) {
      throw error;
    }
    throw timeoutSignal.aborted
      ? new ApiError('timeout', `No response from ${url} within ${timeoutMs} ms`)
      : new ApiError('network-error', `Request to ${url} failed: ${String(error)}`);
  }
}

export function parseJsonBytes(bytes: Uint8Array): unknown {
  return JSON.parse(new TextDecoder().decode(bytes));
}
