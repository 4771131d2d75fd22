import { ASSISTANT_TIMEOUT_MS, endpoints } from '@tinwire/protocol';
import { listAnswerCommands, verifyAnswer } from '@tinwire/reference/answers';
import type { Response } from 'express';
import type { ServerContext } from '../context';
import { RateLimiter } from '../database/rateLimiter';
import { ApiError } from '../http/apiError';
import { ASSISTANT_LIMIT } from '../limits';
import { SECOND_MS, type Clock } from '../runtime/clock';
import { askModel } from './model/askModel';
import type { LanguageModel } from './model/languageModel';
import { loadQuestion } from './loadQuestion';
import { deleteMessages, insertExchange, listMessages } from './queries';
import { explainFromReference } from './reference/explain';
import { fixFromReference } from './reference/fix';
import { writeFromReference } from './reference/write';

/** Leaves time for the response to reach the app before its own timeout. */
const MODEL_TIMEOUT_MS = ASSISTANT_TIMEOUT_MS - 2 * SECOND_MS;

/** Applying quick fixes takes about as long as this many checks of the script. */
const CHECKS_PER_QUESTION = 10;

const REFERENCE_HANDLERS = {
  write: writeFromReference,
  explain: explainFromReference,
  fix: fixFromReference,
};

/** Aborts at the deadline, or as soon as the client stops waiting. */
function createDeadlineSignal(clock: Clock, response: Response): AbortSignal {
  const controller = new AbortController();
  // Clock has no one-shot timer, so the abort cancels this one after its first run.
  const cancelTimer = clock.setInterval(
    () => Promise.resolve(controller.abort()),
    MODEL_TIMEOUT_MS,
  );
  controller.signal.addEventListener('abort', cancelTimer);
  response.once('close', () => controller.abort());
  return controller.signal;
}

export function registerAssistantRoutes(context: ServerContext, model?: LanguageModel): void {
  const { api, checkLimiter, clock, database, logger } = context;
  const limiter = new RateLimiter(database, 'assistant', ASSISTANT_LIMIT);

  async function enforceRateLimit(userId: string): Promise<void> {
    const { isAllowed, retryAfterMs } = await limiter.consume(userId);
    if (isAllowed) return;
    const message = `An account may ask ${ASSISTANT_LIMIT.count} questions a minute`;
    throw new ApiError('rate-limited', message, retryAfterMs);
  }

  api.register(endpoints.askAssistant, async ({ userId, body, response }) => {
    const signal = createDeadlineSignal(clock, response);
    await enforceRateLimit(userId);
    const question = await loadQuestion(context, userId, body);
    const { mode, chip, script } = question;
    if (script) await checkLimiter.consume(userId, CHECKS_PER_QUESTION * script.content.length);

    const { text, filename } = model
      ? await askModel(model, question, { signal, logger })
      : REFERENCE_HANDLERS[mode](question);
    const source = model ? 'model' : 'reference';
    const commands = listAnswerCommands(text, script?.content);
    const { verified, unknownCommands } = verifyAnswer({ text, commands }, chip);

    const shared = { userId, deviceId: body.deviceId ?? null, mode, chip, createdAt: clock.now() };
    return insertExchange(
      database,
      { ...shared, role: 'user', text: question.text },
      { ...shared, role: 'assistant', text, commands, source, filename, verified, unknownCommands },
    );
  });

  api.register(endpoints.listChatMessages, ({ userId }) => listMessages(database, userId));

  api.register(endpoints.deleteChatMessages, ({ userId }) => deleteMessages(database, userId));
}
