import { z } from 'zod';

/** Epoch milliseconds. Every time in the protocol has this form. */
export const timestampSchema = z.int().nonnegative();

export const idSchema = z.guid().toLowerCase();
export const sha256Schema = z.hash('sha256');

/** A string that PostgreSQL can store: no NUL and no unpaired surrogate. */
export const textSchema = z
  .string()
  .refine((text) => !/[\0\uD800-\uDFFF]/u.test(text), 'must not contain NUL or a lone surrogate');

export const deviceParamsSchema = z.object({ deviceId: idSchema });

export const messageParametersSchema = z.record(
  textSchema.max(40),
  z.union([textSchema.max(1_000), z.number()]),
);
export type MessageParameters = z.infer<typeof messageParametersSchema>;

/** A message that the reader's app translates. `line` is the script line that caused it. */
export const codedMessageSchema = z.object({
  code: textSchema.max(60),
  parameters: messageParametersSchema,
  line: z.int().positive().optional(),
});
export type CodedMessage = z.infer<typeof codedMessageSchema>;
