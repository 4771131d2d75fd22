import { textSchema } from '@tinwire/protocol';
import { z } from 'zod';
import { ApiError } from '../../http/apiError';
import { MAX_REPLY_TOKENS } from './tokenBudget';

const TEMPERATURE = 0.2;
/** Far above what `MAX_REPLY_TOKENS` can hold. */
const MAX_REPLY_LENGTH = 32_000;
/** Some servers leave a reasoning model's notes in front of its answer. */
const REASONING_PATTERN = /^[^]*<\/think>/;
/** Quotes and lists nested 16 deep. A model that repeats a marker would overflow Markdown's parser. */
const DEEP_NESTING_PATTERN = /^( *(>|[-*+] |\d+\. )){16}/m;

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface LanguageModel {
  /** Rejects with an `ApiError` when the model declines, and with any other error when it fails. */
  generateReply(messages: PromptMessage[], signal: AbortSignal): Promise<string>;
}

interface ChatModelOptions {
  /** The base URL of the API, such as `http://localhost:11434/v1`. */
  url: string;
  model: string;
  apiKey?: string;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({
    content: textSchema.max(MAX_REPLY_LENGTH).nullish(),
    refusal: z.string().nullish(),
  }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

function parseReply(completion: unknown): string {
  const [{ message, finish_reason: finishReason }] = completionSchema.parse(completion).choices;
  if (message.refusal || finishReason === 'content_filter') {
    throw new ApiError('assistant-refused', 'The model refused to answer');
  }
  // A script that is cut off between two blocks would pass the checker.
  if (finishReason === 'length') throw new Error(`The reply exceeds ${MAX_REPLY_TOKENS} tokens`);
  const reply = message.content?.replace(REASONING_PATTERN, '').trim();
  if (!reply) throw new Error('The reply is empty');
  if (DEEP_NESTING_PATTERN.test(reply)) throw new Error('The reply is nested too deeply');
  return reply;
}

/** A client of the OpenAI-compatible chat API that llama.cpp, Ollama and vLLM share. */
export function createChatModel({ url, model, apiKey }: ChatModelOptions): LanguageModel {
  const endpointUrl = `${url.replace(/\/$/, '')}/chat/completions`;
  return {
    async generateReply(messages, signal) {
      const response = await fetch(endpointUrl, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
        },
        body: JSON.stringify({
          model,
          messages,
          temperature: TEMPERATURE,
          max_tokens: MAX_REPLY_TOKENS,
        }),
        redirect: 'error',
        signal,
      });
      if (response.ok) return parseReply(await response.json());
      await response.body?.cancel();
      if (response.status === 429) throw new ApiError('rate-limited', 'The model server is busy');
      throw new Error(`The model server responded with status ${response.status}`);
    },
  };
}
