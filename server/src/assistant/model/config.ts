import { z } from 'zod';
import { parseEnvironment } from '../../config';
import { createChatModel, type LanguageModel } from './languageModel';

const environmentSchema = z
  .object({
    ASSISTANT_URL: z
      .url({ protocol: /^https?$/, error: 'must be a URL such as http://localhost:11434/v1' })
      .optional(),
    ASSISTANT_MODEL: z.string().default(''),
    ASSISTANT_API_KEY: z.string().optional(),
  })
  .refine((settings) => Boolean(settings.ASSISTANT_URL) === Boolean(settings.ASSISTANT_MODEL), {
    path: ['ASSISTANT_MODEL'],
    error: 'must be set together with ASSISTANT_URL',
  });

/** Returns undefined when ASSISTANT_URL is unset. There is no default address. */
export function loadLanguageModel(environment: NodeJS.ProcessEnv): LanguageModel | undefined {
  const settings = parseEnvironment(environmentSchema, environment);
  if (!settings.ASSISTANT_URL) return undefined;
  return createChatModel({
    url: settings.ASSISTANT_URL,
    model: settings.ASSISTANT_MODEL,
    apiKey: settings.ASSISTANT_API_KEY,
  });
}
