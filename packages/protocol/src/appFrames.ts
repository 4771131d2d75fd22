import { z } from 'zod';
import { alertEventSchema } from './alerts';
import { idSchema, textSchema, timestampSchema } from './common';
import { deviceStatusSchema } from './devices';
import { firmwareUpdateSchema } from './firmware';
import { deployFailureSchema, deployStateSchema } from './scripts';
import { telemetryPointSchema } from './telemetry';
import { terminalLineSchema } from './terminal';
import { controlValueSchema, variableKeySchema } from './variables';

/** Closes a socket whose token is missing, expired or revoked. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

export const controlCommandSchema = z.object({
  key: variableKeySchema,
  value: controlValueSchema,
  commandId: textSchema.min(1).max(64),
});

/** Frames that the app sends on /ws/app. `auth` comes first. */
export const appFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), accessToken: z.string() }),
  z.object({ type: z.literal('ping') }),
  controlCommandSchema.extend({ type: z.literal('set'), deviceId: idSchema }),
]);
export type AppFrame = z.infer<typeof appFrameSchema>;

const deviceEventSchema = z.object({ deviceId: idSchema });

/** Events that the server sends on /ws/app. A frame is one event or an array of them. */
export const appEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth_ack') }),
  z.object({ type: z.literal('pong'), serverTime: timestampSchema }),
  /** A refused frame. `commandId` identifies a refused `set`. */
  z.object({
    type: z.literal('error'),
    code: z.string(),
    message: z.string(),
    commandId: z.string().optional(),
  }),
  deviceEventSchema.extend({ type: z.literal('variable'), ...telemetryPointSchema.shape }),
  deviceEventSchema.extend({ type: z.literal('heartbeat'), ts: timestampSchema }),
  deviceEventSchema.extend({ type: z.literal('echo'), ...controlCommandSchema.shape }),
  deviceEventSchema.extend({ type: z.literal('terminal'), line: terminalLineSchema }),
  deviceEventSchema.extend({
    type: z.literal('deploy'),
    scriptId: idSchema,
    state: deployStateSchema,
    errorLine: z.int().nullable(),
    failure: deployFailureSchema.nullable(),
  }),
  deviceEventSchema.extend({
    type: z.literal('status'),
    status: deviceStatusSchema,
    lastSeenAt: timestampSchema.nullable(),
  }),
  deviceEventSchema.extend({ type: z.literal('alert'), alert: alertEventSchema }),
  deviceEventSchema.extend({ type: z.literal('update'), update: firmwareUpdateSchema }),
  deviceEventSchema.extend({
    type: z.literal('upload'),
    path: z.string(),
    sentBytes: z.int(),
    sizeBytes: z.int(),
  }),
  /** The resource was created, changed or deleted: fetch it again. `variables` includes tiles. */
  deviceEventSchema.extend({
    type: z.literal('changed'),
    resource: z.enum(['device', 'variables', 'scripts', 'files']),
  }),
]);
export type AppEvent = z.infer<typeof appEventSchema>;
