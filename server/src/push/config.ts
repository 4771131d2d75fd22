import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { createApnsSender } from './apnsSender';
import { createFcmSender, serviceAccountSchema } from './fcmSender';
import type { PushSender, PushSenders } from './pushSender';

const apnsSettingsSchema = z.object({
  APNS_KEY_FILE: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_BUNDLE_ID: z.string(),
  APNS_URL: z.url().default('https://api.push.apple.com'),
});

const fcmSettingsSchema = z.object({
  FCM_SERVICE_ACCOUNT_FILE: z.string(),
  FCM_URL: z.url().default('https://fcm.googleapis.com'),
});

function loadApnsSender(environment: NodeJS.ProcessEnv): PushSender {
  const settings = apnsSettingsSchema.parse(environment);
  return createApnsSender({
    url: settings.APNS_URL,
    privateKey: readFileSync(settings.APNS_KEY_FILE, 'utf8'),
    keyId: settings.APNS_KEY_ID,
    teamId: settings.APNS_TEAM_ID,
    bundleId: settings.APNS_BUNDLE_ID,
  });
}

function loadFcmSender(environment: NodeJS.ProcessEnv): PushSender {
  const settings = fcmSettingsSchema.parse(environment);
  const keyFileText = readFileSync(settings.FCM_SERVICE_ACCOUNT_FILE, 'utf8');
  return createFcmSender({
    url: settings.FCM_URL,
    serviceAccount: serviceAccountSchema.parse(JSON.parse(keyFileText)),
  });
}

/** Creates a sender for each platform whose key file is set. Throws a ZodError for a missing setting. */
export function loadPushSenders(environment: NodeJS.ProcessEnv): PushSenders {
  const senders: PushSenders = {};
  if (environment.APNS_KEY_FILE) senders.ios = loadApnsSender(environment);
  if (environment.FCM_SERVICE_ACCOUNT_FILE) senders.android = loadFcmSender(environment);
  return senders;
}
