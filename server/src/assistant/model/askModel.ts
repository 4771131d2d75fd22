import { listAnswerCommands, verifyAnswer } from '@tinwire/reference/answers';
import type { Logger } from 'pino';
import { ApiError } from '../../http/apiError';
import type { Answer, Question } from '../types';
import type { LanguageModel } from './languageModel';
import { buildPrompt, createRepairMessages, type Prompt } from './prompt';
import { MAX_PROMPT_TOKENS } from './tokenBudget';

const MAX_REPAIR_COUNT = 2;

/** Returns the model's answer after up to two repairs. It may still fail verification. */
export async function askModel(
  model: LanguageModel,
  question: Question,
  { signal, logger }: { signal: AbortSignal; logger: Logger },
): Promise<Answer> {
  async function requestReply({ messages }: Prompt): Promise<string> {
    try {
      return await model.generateReply(messages, signal);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      if (signal.aborted) {
        throw new ApiError('assistant-timeout', 'The model did not reply in time');
      }
      logger.warn({ error }, 'Language model request failed');
      throw new ApiError('assistant-unavailable', 'The model gave no usable reply');
    }
  }

  const { mode, chip, script } = question;
  let prompt = buildPrompt(question);
  if (!prompt) {
    throw new ApiError('too-large', `text does not fit a prompt of ${MAX_PROMPT_TOKENS} tokens`);
  }

  let text = await requestReply(prompt);
  for (let repairCount = 0; repairCount < MAX_REPAIR_COUNT; repairCount++) {
    const commands = listAnswerCommands(text, script?.content);
    const verification = verifyAnswer({ text, commands }, chip);
    if (verification.verified) break;
    const repairPrompt = buildPrompt(question, createRepairMessages(text, verification));
    if (!repairPrompt) break;
    // An answer with a warning is of more use than the error of a failed repair.
    const repairedText = await requestReply(repairPrompt).catch(() => undefined);
    if (!repairedText) break;
    prompt = repairPrompt;
    text = repairedText;
  }

  // A script that the model saw only in part must not be offered as a replacement.
  const isReplacement = mode === 'fix' && !prompt.isScriptTruncated;
  return { text, filename: isReplacement ? script?.filename : null };
}
