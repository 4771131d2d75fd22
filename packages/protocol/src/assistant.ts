import { z } from 'zod';
import { idSchema, textSchema, timestampSchema } from './common';
import type { Endpoint } from './endpoint';
import { MAX_ASSISTANT_TEXT_LENGTH, MAX_SCRIPT_BYTES } from './limits';

const assistantModeSchema = z.enum(['write', 'explain', 'fix']);
export type AssistantMode = z.infer<typeof assistantModeSchema>;

const answerSourceSchema = z.enum(['model', 'reference']);

const chatMessageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  deviceId: idSchema.nullable(),
  role: z.enum(['user', 'assistant']),
  mode: assistantModeSchema,
  text: z.string(),
  commands: z.array(z.string()),
  source: answerSourceSchema.nullable(),
  verified: z.boolean(),
  unknownCommands: z.array(z.string()),
  createdAt: timestampSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const assistantEndpoints = {
  askAssistant: {
    method: 'POST',
    path: '/assistant',
    body: z.object({
      mode: assistantModeSchema,
      text: textSchema.trim().min(1).max(MAX_ASSISTANT_TEXT_LENGTH),
      deviceId: idSchema.nullish(),
      /** The editor's unsaved text. When absent, the board's active script is used. */
      script: textSchema.max(MAX_SCRIPT_BYTES).optional(),
    }),
    response: z.object({
      text: z.string(),
      commands: z.array(z.string()),
      source: answerSourceSchema,
    }),
  },
  listChatMessages: {
    method: 'GET',
    path: '/assistant/messages',
    response: z.array(chatMessageSchema),
  },
  deleteChatMessages: { method: 'DELETE', path: '/assistant/messages' },
} satisfies Record<string, Endpoint>;
