import { z } from 'zod';
import {
  codedMessageSchema,
  deviceParamsSchema,
  idSchema,
  textSchema,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { fileNameSchema } from './fileName';

export const deployStateSchema = z.enum(['draft', 'sending', 'running', 'failed']);
export type DeployState = z.infer<typeof deployStateSchema>;

/**
 * What the board did after a failed deploy: it never left its previous script (`unchanged`),
 * returned to it (`rolled_back`), or holds its outputs in their safe state (`stopped`).
 */
export const deployRecoverySchema = z.enum(['unchanged', 'rolled_back', 'stopped']);
export type DeployRecovery = z.infer<typeof deployRecoverySchema>;

export const deployFailureSchema = z.object({
  error: codedMessageSchema,
  recovery: deployRecoverySchema,
});
export type DeployFailure = z.infer<typeof deployFailureSchema>;

export const scriptSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  filename: z.string(),
  content: z.string(),
  /** Increases with each save that changes `content`. */
  revision: z.int(),
  updatedAt: timestampSchema,
  lastCheck: z.enum(['unchecked', 'ok', 'errors']),
  /** `sending` while a send is pending. Otherwise the result of sending this `content`, if any. */
  deployState: deployStateSchema,
  deployFailure: deployFailureSchema.nullable(),
});
export type Script = z.infer<typeof scriptSchema>;

/** The text of one send. `running` means that it started; a later send may have replaced it. */
const scriptVersionSchema = z.object({
  id: idSchema,
  content: z.string(),
  sentAt: timestampSchema,
  state: z.enum(['sending', 'running', 'failed', 'cancelled']),
});
export type ScriptVersion = z.infer<typeof scriptVersionSchema>;

const scriptParamsSchema = deviceParamsSchema.extend({ scriptId: idSchema });

export const scriptEndpoints = {
  listScripts: {
    method: 'GET',
    path: '/devices/:deviceId/scripts',
    params: deviceParamsSchema,
    response: z.array(scriptSchema),
  },
  /**
   * Creates or updates the script named `filename`. `baseRevision` is the revision that the edit
   * started from, or null for a new script. Fails with `script-conflict` when the stored script has
   * another revision and other content, so repeating a save is harmless.
   */
  saveScript: {
    method: 'POST',
    path: '/devices/:deviceId/scripts',
    params: deviceParamsSchema,
    body: z.object({
      filename: fileNameSchema,
      content: textSchema,
      baseRevision: z.int().nullish(),
    }),
    response: scriptSchema,
  },
  /** Fails with `script-active` for the script that the board runs. */
  deleteScript: {
    method: 'DELETE',
    path: '/devices/:deviceId/scripts/:scriptId',
    params: scriptParamsSchema,
  },
  /** Supersedes the board's pending send. Fails with `script-conflict` if `revision` is outdated. */
  sendScript: {
    method: 'POST',
    path: '/devices/:deviceId/scripts/:scriptId/send',
    params: scriptParamsSchema,
    body: z.object({ revision: z.int() }),
    response: scriptSchema,
  },
  cancelSend: {
    method: 'DELETE',
    path: '/devices/:deviceId/scripts/:scriptId/send',
    params: scriptParamsSchema,
    response: scriptSchema,
  },
  /** Newest first. */
  listScriptVersions: {
    method: 'GET',
    path: '/devices/:deviceId/scripts/:scriptId/versions',
    params: scriptParamsSchema,
    response: z.array(scriptVersionSchema),
  },
} satisfies Record<string, Endpoint>;
