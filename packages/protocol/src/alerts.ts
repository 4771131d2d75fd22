import { z } from 'zod';
import {
  codedMessageSchema,
  idSchema,
  messageParametersSchema,
  textSchema,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { MAX_ALERT_MESSAGE_LENGTH } from './limits';

/**
 * - `limit`: an `alert name > limit` line. Parameters: `operator`.
 * - `condition`: an `alert name` line on a bool.
 * - `sensor_fault`: three failed reads of the peripheral `key`, with `cause`.
 * - `script_failing`: three failed runs of a handler, with `cause`.
 * - `output_timeout`: `max_on_duration` turned the peripheral `key` off. Parameters: `durationMs`.
 */
const DEVICE_ALERT_KINDS = [
  'limit',
  'condition',
  'sensor_fault',
  'script_failing',
  'output_timeout',
] as const;

/** The server raises these: the first two from a failed deploy, the others from heartbeats. */
const SERVER_ALERT_KINDS = ['script_rolled_back', 'script_stopped', 'offline', 'online'] as const;

export const deviceAlertSchema = z.object({
  /** Chosen by the board and unique for it, also across restarts. A resent alert is stored once. */
  id: textSchema.min(1).max(64),
  kind: z.enum(DEVICE_ALERT_KINDS),
  key: textSchema.max(100),
  value: z.number().nullable(),
  limit: z.number().nullable(),
  /** The script's own text, or empty. */
  message: textSchema.max(MAX_ALERT_MESSAGE_LENGTH),
  parameters: messageParametersSchema,
  cause: codedMessageSchema.nullish(),
  ts: timestampSchema,
});
export type DeviceAlert = z.infer<typeof deviceAlertSchema>;

export const alertEventSchema = deviceAlertSchema.extend({
  id: idSchema,
  deviceId: idSchema,
  kind: z.enum([...DEVICE_ALERT_KINDS, ...SERVER_ALERT_KINDS]),
  read: z.boolean(),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;
export type AlertKind = AlertEvent['kind'];

const alertSummarySchema = z.object({
  deviceId: idSchema,
  totalCount: z.int(),
  unreadCount: z.int(),
  latestAlerts: z.array(alertEventSchema),
});
export type AlertSummary = z.infer<typeof alertSummarySchema>;

const pushTokenSchema = z.object({
  token: z.string().regex(/^[\w:.-]{1,1024}$/, 'must be an APNs or FCM device token'),
  platform: z.enum(['ios', 'android']),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

export const ALERT_PAGE_SIZE = 50;
/** The Android notification channel that the app creates and each push names. */
export const ALERT_CHANNEL_ID = 'alerts';

export const alertEndpoints = {
  /** One page, newest first. For the next page, pass the last alert's id as `beforeId`. */
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    query: z.object({ deviceId: idSchema.optional(), beforeId: idSchema.optional() }),
    response: z.array(alertEventSchema),
  },
  /** One entry for each board that has alerts. */
  listAlertSummaries: {
    method: 'GET',
    path: '/alerts/summary',
    response: z.array(alertSummarySchema),
  },
  /** Marks the listed alerts read, or every alert of the user when `alertIds` is absent. */
  markAlertsRead: {
    method: 'POST',
    path: '/alerts/read',
    body: z.object({ alertIds: z.array(idSchema).max(2_000).optional() }),
  },
  /** The token belongs to this session: it ends at sign-out, and moves when another registers it. */
  registerPushToken: { method: 'POST', path: '/push-token', body: pushTokenSchema },
  /** The platforms for which this server has push credentials. */
  getPushStatus: {
    method: 'GET',
    path: '/push-status',
    response: z.object({ platforms: z.array(pushTokenSchema.shape.platform) }),
  },
} satisfies Record<string, Endpoint>;
