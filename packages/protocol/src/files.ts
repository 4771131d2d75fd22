import { z } from 'zod';
import { deviceParamsSchema, idSchema, textSchema, timestampSchema } from './common';
import type { Endpoint } from './endpoint';
import { fileNameSchema } from './fileName';
import { scriptSchema } from './scripts';

export const fileEntrySchema = z.object({
  path: textSchema,
  sizeBytes: z.int().nonnegative(),
  /** Null for a file written while the board's clock was unknown. */
  modifiedAt: timestampSchema.nullable(),
});
export type FileEntry = z.infer<typeof fileEntrySchema>;

const deviceFileSchema = fileEntrySchema.extend({ deviceId: idSchema });
export type DeviceFile = z.infer<typeof deviceFileSchema>;

const pathSchema = z.object({ path: fileNameSchema });

/** Each of these asks the board, and fails with `device-offline` when it is not connected. */
export const fileEndpoints = {
  listFiles: {
    method: 'GET',
    path: '/devices/:deviceId/files',
    params: deviceParamsSchema,
    response: z.object({
      files: z.array(deviceFileSchema),
      usedBytes: z.int(),
      totalBytes: z.int(),
    }),
  },
  /** Responds with application/octet-stream. */
  downloadFile: {
    method: 'GET',
    path: '/devices/:deviceId/files/content',
    params: deviceParamsSchema,
    query: pathSchema,
  },
  /** Fails with `not-text` for a file that is not UTF-8, and `too-large` past the script limit. */
  readTextFile: {
    method: 'GET',
    path: '/devices/:deviceId/files/text',
    params: deviceParamsSchema,
    query: pathSchema,
    response: z.object({ content: z.string() }),
  },
  /** Takes an application/octet-stream body. Progress arrives as `upload` events. */
  uploadFile: {
    method: 'PUT',
    path: '/devices/:deviceId/files/content',
    params: deviceParamsSchema,
    query: pathSchema.extend({ overwrite: z.stringbool().optional() }),
  },
  renameFile: {
    method: 'PATCH',
    path: '/devices/:deviceId/files',
    params: deviceParamsSchema,
    body: pathSchema.extend({ newPath: fileNameSchema }),
  },
  deleteFile: {
    method: 'DELETE',
    path: '/devices/:deviceId/files',
    params: deviceParamsSchema,
    query: pathSchema,
  },
  /** Checks the file and sends it as the board's active script. */
  activateFile: {
    method: 'POST',
    path: '/devices/:deviceId/files/activate',
    params: deviceParamsSchema,
    body: pathSchema,
    response: scriptSchema,
  },
} satisfies Record<string, Endpoint>;
