import { z } from 'zod';
import { deviceParamsSchema, idSchema, textSchema, timestampSchema } from './common';
import type { Endpoint } from './endpoint';
import { buildNameSchema, chipSchema, psramModeSchema } from './firmware';
import { MAX_DEVICE_NAME_LENGTH } from './limits';
import { variableSchema } from './variables';

/** Accepts any letter case and the usual separators, and yields 12 uppercase hex digits. */
export const macSchema = z
  .string()
  .transform((mac) => mac.replace(/[\s:.-]/g, '').toUpperCase())
  .pipe(z.string().regex(/^[0-9A-F]{12}$/, 'must be 12 hexadecimal digits'));

export const deviceNameSchema = textSchema.trim().min(1).max(MAX_DEVICE_NAME_LENGTH);

export const deviceStatusSchema = z.enum(['provisioning', 'online', 'offline']);
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

export const scriptStateSchema = z.enum(['none', 'running', 'stopped', 'failing']);
export type ScriptState = z.infer<typeof scriptStateSchema>;

const deviceSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  mac: z.string(),
  name: z.string(),
  chip: chipSchema,
  flashMb: z.int(),
  psramMb: z.int(),
  psramMode: psramModeSchema.nullable(),
  /** Empty until the board first connects. */
  firmwareVersion: z.string(),
  firmwareBuild: buildNameSchema.nullable(),
  activeScriptId: idSchema.nullable(),
  /** The file that the board reports as its active script. */
  scriptName: z.string().nullable(),
  scriptState: scriptStateSchema,
  status: deviceStatusSchema,
  lastSeenAt: timestampSchema.nullable(),
  /** The time of the latest `hello`, by which set-up recognises that a known board is back. */
  connectedAt: timestampSchema.nullable(),
  alertsMuted: z.boolean(),
  offlineAlertsEnabled: z.boolean(),
  /** The first three declared variables whose tiles are not maps, for the board's card. */
  previewVariables: z.array(variableSchema),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceEndpoints = {
  listDevices: { method: 'GET', path: '/devices', response: z.array(deviceSchema) },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    body: z.object({
      mac: macSchema,
      name: deviceNameSchema.optional(),
      chip: chipSchema,
      flashMb: z.int().min(1).max(256),
      psramMb: z.int().min(0).max(256),
      psramMode: psramModeSchema.nullish(),
    }),
    response: z.object({ device: deviceSchema, deviceToken: z.string() }),
  },
  getDevice: {
    method: 'GET',
    path: '/devices/:deviceId',
    params: deviceParamsSchema,
    response: deviceSchema,
  },
  updateDevice: {
    method: 'PATCH',
    path: '/devices/:deviceId',
    params: deviceParamsSchema,
    body: z
      .object({
        name: deviceNameSchema,
        alertsMuted: z.boolean(),
        offlineAlertsEnabled: z.boolean(),
      })
      .partial(),
    response: deviceSchema,
  },
  deleteDevice: { method: 'DELETE', path: '/devices/:deviceId', params: deviceParamsSchema },
} satisfies Record<string, Endpoint>;
