import { z } from 'zod';
import { deviceAlertSchema } from './alerts';
import { controlCommandSchema } from './appFrames';
import { codedMessageSchema, idSchema, sha256Schema, textSchema, timestampSchema } from './common';
import { scriptStateSchema } from './devices';
import { fileEntrySchema } from './files';
import { buildNameSchema } from './firmware';
import { MAX_POINTS_PER_FRAME, MAX_VARIABLE_COUNT } from './limits';
import { deployFailureSchema } from './scripts';
import { telemetryPointSchema } from './telemetry';
import { terminalOutputSchema } from './terminal';
import { variableDeclarationSchema } from './variables';

const sequenceNumberSchema = z.int().nonnegative();

/**
 * The answer to a request. `error.code` is a REST error code where one fits: `not-found`,
 * `invalid-path`, `file-exists`, `script-active`, `disk-full`, `device-busy`, `transfer-failed`.
 */
const deviceResponseSchema = z.object({
  type: z.literal('response'),
  requestId: textSchema.max(128),
  error: codedMessageSchema.optional(),
  /** Answers `file_list`. */
  listing: z
    .object({ files: z.array(fileEntrySchema), usedBytes: z.int(), totalBytes: z.int() })
    .optional(),
  /** Answers `file_read`. The last chunk carries the SHA-256 of the whole file. */
  chunk: z
    .object({ data: z.base64(), sizeBytes: z.int(), sha256: sha256Schema.optional() })
    .optional(),
});
export type DeviceResponse = z.infer<typeof deviceResponseSchema>;

/** Frames that a board sends on /ws/device. `hello` comes first. */
export const deviceFrameSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    protocolVersion: z.int(),
    firmwareVersion: textSchema.max(40),
    firmwareBuild: buildNameSchema.optional(),
    /** The latest deploy that the board received whole. The server does not send it again. */
    lastDeployId: idSchema.optional(),
  }),
  z.object({ type: z.literal('heartbeat') }),
  /** Every variable of the running script so far. It precedes the first point of a new key. */
  z.object({
    type: z.literal('declare_variables'),
    variables: z.array(variableDeclarationSchema).max(MAX_VARIABLE_COUNT),
  }),
  z.object({
    type: z.literal('telemetry'),
    sequenceNumber: sequenceNumberSchema,
    points: z.array(telemetryPointSchema).max(MAX_POINTS_PER_FRAME),
  }),
  deviceAlertSchema.extend({ type: z.literal('alert'), sequenceNumber: sequenceNumberSchema }),
  controlCommandSchema.extend({ type: z.literal('echo') }),
  z.object({ type: z.literal('terminal'), line: terminalOutputSchema }),
  /** The result of the latest deploy, repeated after each `hello`. No `failure` means running. */
  z.object({
    type: z.literal('deploy'),
    deployId: idSchema,
    failure: deployFailureSchema.optional(),
  }),
  /** Sent on each change and after each `hello`. */
  z.object({
    type: z.literal('script_status'),
    state: scriptStateSchema,
    path: textSchema.max(100).nullable(),
  }),
  deviceResponseSchema,
]);
export type DeviceFrame = z.infer<typeof deviceFrameSchema>;

const transferTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('file'), path: z.string(), overwrite: z.boolean() }),
  z.object({ kind: z.literal('script'), path: z.string(), deployId: idSchema }),
  z.object({
    kind: z.literal('firmware'),
    build: buildNameSchema,
    version: z.string(),
    signature: z.base64(),
  }),
]);
export type TransferTarget = z.infer<typeof transferTargetSchema>;

/** Requests that the board answers with a `response`. On the wire each also has a `requestId`. */
const deviceRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('file_list') }),
  z.object({ type: z.literal('file_read'), path: z.string(), offset: z.int() }),
  z.object({ type: z.literal('file_rename'), path: z.string(), newPath: z.string() }),
  z.object({ type: z.literal('file_delete'), path: z.string() }),
  /** Replaces an unfinished transfer to the same kind of target. A disconnect discards it too. */
  z.object({
    type: z.literal('transfer_start'),
    transferId: z.string(),
    target: transferTargetSchema,
    sizeBytes: z.int(),
    sha256: sha256Schema,
  }),
  z.object({
    type: z.literal('transfer_chunk'),
    transferId: z.string(),
    offset: z.int(),
    data: z.base64(),
  }),
  /** Verifies the SHA-256 and replaces the target atomically. A script then starts. */
  z.object({ type: z.literal('transfer_finish'), transferId: z.string() }),
  z.object({ type: z.literal('transfer_abort'), transferId: z.string() }),
  /** Answered on receipt. The result follows as `terminal` frames. */
  z.object({ type: z.literal('evaluate'), text: z.string(), expiresAt: timestampSchema }),
  z.object({ type: z.literal('restart_script'), expiresAt: timestampSchema }),
  z.object({ type: z.literal('stop_script'), expiresAt: timestampSchema }),
]);
export type DeviceRequest = z.infer<typeof deviceRequestSchema>;

/** From `startTs` until the next entry, local time is UTC plus `offsetMinutes`. */
const utcOffsetSchema = z.object({ startTs: timestampSchema, offsetMinutes: z.int() });
export type UtcOffset = z.infer<typeof utcOffsetSchema>;

/** Frames that the server sends on /ws/device. */
export const serverFrameSchema = z.union([
  z.object({
    type: z.literal('hello_ack'),
    serverTime: timestampSchema,
    utcOffsets: z.array(utcOffsetSchema),
  }),
  z.object({ type: z.literal('heartbeat_ack'), serverTime: timestampSchema }),
  /** The owner changed the time zone. */
  z.object({ type: z.literal('utc_offsets'), utcOffsets: z.array(utcOffsetSchema) }),
  /** The frame is committed, or is refused for good with the reason in the terminal. */
  z.object({ type: z.literal('ack'), sequenceNumber: sequenceNumberSchema }),
  controlCommandSchema.extend({ type: z.literal('set'), expiresAt: timestampSchema }),
  deviceRequestSchema.and(z.object({ requestId: z.string() })),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
