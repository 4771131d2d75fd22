import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { parseEnvironment } from '../config';
import { createApnsSender } from './apnsSender';
import { createFcmSender, serviceAccountSchema } from './fcmSender';
import type { PushSender, PushSenders } from './pushSender';

const requiredSchema = z.string('must be set together with the other settings of its push service');

/** Reads the file that a setting names. A parser's own error could quote the key, so none is kept. */
function createKeyFileSchema<Key>(description: string, parseKey: (text: string) => Key) {
  return requiredSchema.transform((path, context) => {
    try {
      return parseKey(readFileSync(path, 'utf8'));
    } catch {
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

const apnsSettingsSchema = z.object({
  APNS_KEY_FILE: createKeyFileSchema('.p8 key file', (text) => {
    createPrivateKey(text);
    return text;
  }),
  APNS_KEY_ID: requiredSchema,
  APNS_TEAM_ID: requiredSchema,
  APNS_BUNDLE_ID: requiredSchema,
  APNS_URL: z.url().default('https://api.push.apple.com'),
});

const fcmSettingsSchema = z.object({
  FCM_SERVICE_ACCOUNT_FILE: createKeyFileSchema('service account key in JSON', (text) => {
    const serviceAccount = serviceAccountSchema.parse(JSON.parse(text));
    createPrivateKey(serviceAccount.private_key);
    return serviceAccount;
  }),
  FCM_URL: z.url().default('https://fcm.googleapis.com'),
});

function loadApnsSender(environment: NodeJS.ProcessEnv): PushSender {
  const settings = parseEnvironment(apnsSettingsSchema, environment);
  return createApnsSender({
    url: settings.APNS_URL,
    privateKey: settings.APNS_KEY_FILE,
    keyId: settings.APNS_KEY_ID,
    teamId: settings.APNS_TEAM_ID,
    bundleId: settings.APNS_BUNDLE_ID,
  });
}

function loadFcmSender(environment: NodeJS.ProcessEnv): PushSender {
  const settings = parseEnvironment(fcmSettingsSchema, environment);
  return createFcmSender({
    url: settings.FCM_URL,
    serviceAccount: settings.FCM_SERVICE_ACCOUNT_FILE,
  });
}

/** Creates a sender for each platform that has any setting. Throws if its others are not valid. */
export function loadPushSenders(environment: NodeJS.ProcessEnv): PushSenders {
  const hasAnySetting = ({ shape }: z.ZodObject) =>
    Object.keys(shape).some((name) => environment[name]?.trim());
  const senders: PushSenders = {};
  if (hasAnySetting(apnsSettingsSchema)) senders.ios = loadApnsSender(environment);
  if (hasAnySetting(fcmSettingsSchema)) senders.android = loadFcmSender(environment);
  return senders;
}
