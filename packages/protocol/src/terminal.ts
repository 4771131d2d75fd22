import { z } from 'zod';
import {
  codedMessageSchema,
  deviceParamsSchema,
  idSchema,
  textSchema,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { MAX_TERMINAL_TEXT_LENGTH } from './limits';

/** A line as the board reports it: printed `text` (`out`), or a `message` of the runtime (`sys`). */
export const terminalOutputSchema = z.object({
  /** Absent while the board's clock is unknown. */
  ts: timestampSchema.optional(),
  direction: z.enum(['out', 'sys']),
  text: textSchema.max(MAX_TERMINAL_TEXT_LENGTH).optional(),
  message: codedMessageSchema.optional(),
  isError: z.boolean().optional(),
});
export type TerminalOutput = z.infer<typeof terminalOutputSchema>;

export const terminalLineSchema = z.object({
  /** Increases with each line. */
  id: z.int(),
  deviceId: idSchema,
  ts: timestampSchema,
  direction: z.enum(['in', 'out', 'sys']),
  /** For a line with a `message`, that message in English. */
  text: z.string(),
  message: codedMessageSchema.nullable(),
  isError: z.boolean(),
});
export type TerminalLine = z.infer<typeof terminalLineSchema>;

/** Commands are never queued: they fail with `device-offline` when the board is not connected. */
export const terminalEndpoints = {
  /** The last `TERMINAL_LINE_COUNT` lines, oldest first. */
  listTerminalLines: {
    method: 'GET',
    path: '/devices/:deviceId/terminal',
    params: deviceParamsSchema,
    response: z.array(terminalLineSchema),
  },
  /** The line and its result arrive as `terminal` events. */
  evaluateLine: {
    method: 'POST',
    path: '/devices/:deviceId/terminal',
    params: deviceParamsSchema,
    body: z.object({ text: textSchema.trim().min(1).max(MAX_TERMINAL_TEXT_LENGTH) }),
  },
  restartScript: {
    method: 'POST',
    path: '/devices/:deviceId/terminal/restart',
    params: deviceParamsSchema,
  },
  stopScript: {
    method: 'POST',
    path: '/devices/:deviceId/terminal/stop',
    params: deviceParamsSchema,
  },
} satisfies Record<string, Endpoint>;
