import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { listenOnLoopback } from '../listenOnLoopback';

const MODEL_NAME = 'scripted';
const API_KEY = 'scripted-key';

const requestSchema = z.object({
  model: z.literal(MODEL_NAME),
  messages: z.array(
    z.object({ role: z.enum(['system', 'user', 'assistant']), content: z.string() }),
  ),
  max_tokens: z.int(),
});

interface ModelResponse {
  status: number;
  body: unknown;
}

/** A string is the text of a normal reply. A promise delays the response. */
type ScriptedReply = string | ModelResponse | Promise<string | ModelResponse>;

function createCompletion(message: object, finishReason = 'stop'): ModelResponse {
  const choice = {
    index: 0,
    message: { role: 'assistant', ...message },
    finish_reason: finishReason,
  };
  return { status: 200, body: { object: 'chat.completion', model: MODEL_NAME, choices: [choice] } };
}

function createErrorResponse(status: number, message: string): ModelResponse {
  return { status, body: { error: { code: status, message } } };
}

/** One reply for each failure mode of a model. */
export const FAULTY_REPLIES = {
  madeUpCommand: 'This makes the LED breathe.\n\n```tin\nevery 2s\n  breathe_led(4)\nend\n```',
  slow: new Promise<never>(() => {}),
  refusal: createCompletion({ content: null, refusal: 'I cannot help with that.' }),
  filtered: createCompletion({ content: '' }, 'content_filter'),
  truncated: createCompletion({ content: '```tin\nprint(1)\n' }, 'length'),
  malformed: { status: 200, body: { choices: [] } },
  rateLimited: createErrorResponse(429, 'Too many requests'),
  loading: createErrorResponse(503, 'Loading model'),
} satisfies Record<string, ScriptedReply>;

/** A local server with the OpenAI-compatible chat API, which gives prepared replies in order. */
export async function startScriptedModel() {
  const requests: z.infer<typeof requestSchema>[] = [];
  let replies: ScriptedReply[] = [];

  async function createResponse(request: IncomingMessage): Promise<ModelResponse> {
    if (request.method !== 'POST' || request.url !== '/v1/chat/completions') {
      return createErrorResponse(404, 'Not found');
    }
    if (request.headers.authorization !== `Bearer ${API_KEY}`) {
      return createErrorResponse(401, 'Invalid API key');
    }
    const { data, error } = requestSchema.safeParse(await json(request));
    if (error) return createErrorResponse(400, error.message);
    requests.push(data);
    const reply = await (replies.shift() ?? createErrorResponse(500, 'No reply is prepared'));
    return typeof reply === 'string' ? createCompletion({ content: reply }) : reply;
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const { status, body } = await createResponse(request);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  }

  const server = createServer((request, response) => void handleRequest(request, response));
  const url = await listenOnLoopback(server);
  return {
    /** The settings that point the server at this model. */
    environment: {
      ASSISTANT_URL: `${url}/v1`,
      ASSISTANT_MODEL: MODEL_NAME,
      ASSISTANT_API_KEY: API_KEY,
    },
    /** The requests since the last `setReplies`. */
    requests,
    setReplies(...newReplies: ScriptedReply[]) {
      replies = newReplies;
      requests.length = 0;
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}

export type ScriptedModel = Awaited<ReturnType<typeof startScriptedModel>>;
