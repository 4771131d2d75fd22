import { createPrivateKey } from 'node:crypto';
import { ALERT_CHANNEL_ID } from '@tinwire/protocol';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { createCachedValue } from '../cachedValue';
import { MINUTE_MS } from '../runtime/clock';
import {
  parseRetryAfter,
  PUSH_REQUEST_TIMEOUT_MS,
  type PushMessage,
  type PushSender,
} from './pushSender';

/** Google's access tokens last an hour. */
const ACCESS_TOKEN_MAX_AGE_MS = 50 * MINUTE_MS;
const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

/** The required fields of a Google service account key file. */
export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const accessTokenSchema = z.object({ access_token: z.string() });
const errorDetailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string() })).default([]),
});
const errorSchema = z.object({
  error: z.object({ details: z.array(errorDetailSchema).default([]) }),
});

export interface FcmOptions {
  url: string;
  serviceAccount: ServiceAccount;
}

async function fetchAccessToken(account: ServiceAccount): Promise<string> {
  const assertion = await new SignJWT({ scope: MESSAGING_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(createPrivateKey(account.private_key));
  const response = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(PUSH_REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(
      `token_uri ${account.token_uri} responded ${response.status} ${await response.text()}`,
    );
  }
  return accessTokenSchema.parse(await response.json()).access_token;
}

function buildPayload(token: string, { alertId, deviceId, title, body, ts }: PushMessage) {
  return {
    message: {
      token,
      notification: { title, body },
      data: { alertId, deviceId },
      android: {
        priority: 'HIGH',
        notification: {
          channel_id: ALERT_CHANNEL_ID,
          tag: alertId,
          event_time: new Date(ts).toISOString(),
        },
      },
    },
  };
}

/** INVALID_ARGUMENT means a bad token, unless the response names another field of the message. */
function isInvalidTokenError(status: number, body: string): boolean {
  if (status !== 400 && status !== 404) return false;
  const { details } = errorSchema.parse(JSON.parse(body)).error;
  const errorCode = details.find((detail) => detail.errorCode)?.errorCode;
  const namesOtherField = details
    .flatMap((detail) => detail.fieldViolations)
    .some(({ field }) => field !== 'message.token');
  return errorCode === 'UNREGISTERED' || (errorCode === 'INVALID_ARGUMENT' && !namesOtherField);
}

export function createFcmSender({ url, serviceAccount }: FcmOptions): PushSender {
  const sendUrl = new URL(`/v1/projects/${serviceAccount.project_id}/messages:send`, url);
  const accessToken = createCachedValue(ACCESS_TOKEN_MAX_AGE_MS, () =>
    fetchAccessToken(serviceAccount),
  );

  return {
    async sendPush(token, message) {
      const response = await fetch(sendUrl, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${await accessToken.getValue()}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify(buildPayload(token, message)),
        signal: AbortSignal.timeout(PUSH_REQUEST_TIMEOUT_MS),
      });
      const body = await response.text();
      if (response.ok) return { outcome: 'delivered' };

      if (isInvalidTokenError(response.status, body)) return { outcome: 'invalid-token' };
      if (response.status === 401) accessToken.clearValue();
      return {
        outcome: 'failed',
        reason: `FCM responded ${response.status} ${body}`,
        retryAfterMs: parseRetryAfter(response.headers.get('retry-after')),
      };
    },
  };
}
