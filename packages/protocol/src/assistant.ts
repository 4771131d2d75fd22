import { z } from 'zod';
import { idSchema, textSchema, timestampSchema } from './common';
import type { Endpoint } from './endpoint';
import { fileNameSchema } from './fileName';
import { chipSchema } from './firmware';
import { MAX_ASSISTANT_TEXT_LENGTH, MAX_SCRIPT_BYTES } from './limits';

const assistantModeSchema = z.enum(['write', 'explain', 'fix']);
export type AssistantMode = z.infer<typeof assistantModeSchema>;

const chatMessageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  deviceId: idSchema.nullable(),
  role: z.enum(['user', 'assistant']),
  mode: assistantModeSchema,
  /** The chip that the answer's scripts are for. */
  chip: chipSchema,
  /** Markdown in an answer. */
  text: z.string(),
  commands: z.array(z.string()),
  /** Null in a question. */
  source: z.enum(['model', 'reference']).nullable(),
  /** In mode `fix`, the script that the answer corrects. Otherwise a name for its new script. */
  filename: z.string().nullable(),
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
      /** The name of `script`. Defaults to that of the board's active script. */
      filename: fileNameSchema.optional(),
    }),
    /** The stored answer, with the stored question. */
    response: chatMessageSchema.extend({ question: chatMessageSchema }),
  },
  /** Oldest first. Each question is followed by its answer. */
  listChatMessages: {
    method: 'GET',
    path: '/assistant/messages',
    response: z.array(chatMessageSchema),
  },
  deleteChatMessages: { method: 'DELETE', path: '/assistant/messages' },
} satisfies Record<string, Endpoint>;
