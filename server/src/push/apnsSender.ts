import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { createCachedValue } from '../cachedValue';
import { MINUTE_MS } from '../runtime/clock';
import { createHttp2Client } from './http2Client';
import { parseRetryAfter, type PushMessage, type PushSender } from './pushSender';

/** APNs accepts a provider token for an hour, and refuses a new one within 20 minutes. */
const PROVIDER_TOKEN_MAX_AGE_MS = 40 * MINUTE_MS;
const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'Unregistered', 'ExpiredToken'];

const errorSchema = z.object({ reason: z.string() });

export interface ApnsOptions {
  url: string;
  /** The text of the .p8 signing key. */
  privateKey: string;
  keyId: string;
  teamId: string;
  bundleId: string;
}

function buildPayload({ alertId, deviceId, title, body }: PushMessage) {
  return {
    aps: {
      alert: { title, body },
      sound: 'default',
      'thread-id': deviceId,
      'interruption-level': 'time-sensitive',
    },
    alertId,
    deviceId,
  };
}

export function createApnsSender(options: ApnsOptions): PushSender {
  const client = createHttp2Client(options.url);
  const privateKey = createPrivateKey(options.privateKey);
  const providerToken = createCachedValue(PROVIDER_TOKEN_MAX_AGE_MS, () =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
      .setIssuer(options.teamId)
      .setIssuedAt()
      .sign(privateKey),
  );

  return {
    async sendPush(token, message) {
      const response = await client.postRequest(
        `/3/device/${encodeURIComponent(token)}`,
        {
          authorization: `bearer ${await providerToken.getValue()}`,
          'apns-topic': options.bundleId,
          'apns-push-type': 'alert',
          'apns-priority': '10',
          'apns-collapse-id': message.alertId,
        },
        JSON.stringify(buildPayload(message)),
      );
      if (response.status === 200) return { outcome: 'delivered' };

      const { reason } = errorSchema.parse(JSON.parse(response.body));
      if (INVALID_TOKEN_REASONS.includes(reason)) return { outcome: 'invalid-token' };
      if (reason === 'ExpiredProviderToken') providerToken.clearValue();
      return {
        outcome: 'failed',
        reason: `APNs responded ${response.status} ${reason}`,
        retryAfterMs: parseRetryAfter(response.headers['retry-after']),
      };
    },
  };
}
