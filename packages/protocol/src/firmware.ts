import { z } from 'zod';
import { codedMessageSchema, deviceParamsSchema, sha256Schema } from './common';
import type { Endpoint } from './endpoint';

export const CHIPS = ['S3', 'P4', 'C6', 'C3', 'CLASSIC', 'S3_NOPSRAM'] as const;
export const chipSchema = z.enum(CHIPS);
export type Chip = z.infer<typeof chipSchema>;

export const CHIP_NAMES: Record<Chip, string> = {
  S3: 'ESP32-S3',
  P4: 'ESP32-P4',
  C6: 'ESP32-C6',
  C3: 'ESP32-C3',
  CLASSIC: 'ESP32',
  S3_NOPSRAM: 'ESP32-S3',
};

export const psramModeSchema = z.enum(['quad', 'octal']);
export type PsramMode = z.infer<typeof psramModeSchema>;

export const BUILD_NAMES = [
  'classic',
  's3-quad',
  's3-octal',
  's3-nopsram',
  'c3',
  'c6',
  'p4',
] as const;
export const buildNameSchema = z.enum(BUILD_NAMES);
export type BuildName = z.infer<typeof buildNameSchema>;

/** One region of flash. No image covers the file partition, so reflashing keeps a board's files. */
const firmwareImageSchema = z.object({
  role: z.enum(['bootloader', 'partition-table', 'ota-data', 'app']),
  filename: z.string(),
  offset: z.int().nonnegative(),
  sizeBytes: z.int().positive(),
  sha256: sha256Schema,
});
export type FirmwareImage = z.infer<typeof firmwareImageSchema>;

export const firmwareBuildSchema = z.object({
  name: buildNameSchema,
  version: z.string(),
  images: z.array(firmwareImageSchema),
  /** Base64. Covers the build name, the version and the SHA-256 of the app image. */
  signature: z.base64(),
});
export type FirmwareBuild = z.infer<typeof firmwareBuildSchema>;

/** The file in FIRMWARE_DIRECTORY that lists its builds. */
export const FIRMWARE_INDEX_FILENAME = 'index.json';
export const firmwareIndexSchema = z.array(firmwareBuildSchema);

export const firmwareUpdateSchema = z.object({
  state: z.enum(['current', 'available', 'sending', 'restarting', 'done', 'failed', 'rolled_back']),
  /** The version on offer or being installed. */
  version: z.string().nullable(),
  progress: z.int().min(0).max(100),
  error: codedMessageSchema.nullable(),
});
export type FirmwareUpdate = z.infer<typeof firmwareUpdateSchema>;

export const firmwareEndpoints = {
  listFirmwareBuilds: { method: 'GET', path: '/firmware', response: firmwareIndexSchema },
  /** Responds with application/octet-stream. */
  downloadFirmwareImage: {
    method: 'GET',
    path: '/firmware/:filename',
    params: z.object({ filename: z.string() }),
  },
  getFirmwareUpdate: {
    method: 'GET',
    path: '/devices/:deviceId/update',
    params: deviceParamsSchema,
    response: firmwareUpdateSchema,
  },
  startFirmwareUpdate: {
    method: 'POST',
    path: '/devices/:deviceId/update',
    params: deviceParamsSchema,
    response: firmwareUpdateSchema,
  },
} satisfies Record<string, Endpoint>;
