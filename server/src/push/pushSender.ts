import type { PushToken } from '@tinwire/protocol';
import { SECOND_MS } from '../runtime/clock';

export const PUSH_REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export interface PushMessage {
  /** Also the collapse key, so that a phone shows a push that was sent twice only once. */
  alertId: string;
  deviceId: string;
  title: string;
  body: string;
  ts: number;
}

type PushResult =
  | { outcome: 'delivered' }
  | { outcome: 'invalid-token' }
  | { outcome: 'failed'; reason: string; retryAfterMs?: number };

export interface PushSender {
  /** Rejects when the push service cannot be reached. */
  sendPush(token: string, message: PushMessage): Promise<PushResult>;
}

/** A platform is absent when the operator gave no credentials for it. */
export type PushSenders = Partial<Record<PushToken['platform'], PushSender>>;

/** Converts a Retry-After header, in seconds or as an HTTP date, to milliseconds from now. */
export function parseRetryAfter(header: string | null | undefined): number | undefined {
  if (!header) return undefined;
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * SECOND_MS
    : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : undefined;
}
