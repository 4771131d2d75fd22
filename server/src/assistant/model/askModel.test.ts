import { FAULTY_REPLIES, startScriptedModel } from '@tinwire/dev-server';
import { ASSISTANT_TIMEOUT_MS } from '@tinwire/protocol';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer, waitUntil } from '../../testing';
import { formatScript } from '../markdown';
import { loadLanguageModel } from './config';

const VALID_REPLY = 'Here it is.\n\n```tin\nsleep(1s)\n```';
const INVALID_REPLY = '```tin\nsleep(1)\n```';

let model;
let server;
let user;

beforeAll(async () => {
  model = await startScriptedModel();
  server = await startTestServer({ languageModel: loadLanguageModel(model.environment) });
});
beforeEach(async () => {
  user = await server.createUser();
});
afterAll(async () => {
  await server.close();
  model.close();
});

function askQuestion(fields = {}) {
  return user.request('POST', '/assistant', { mode: 'write', text: 'Wait a second', ...fields });
}

async function askUntilDeadline(requestCount) {
  const response = askQuestion();
  await waitUntil(() => model.requests.length === requestCount);
  await server.advanceTime(ASSISTANT_TIMEOUT_MS);
  return response;
}

test("returns the model's answer with its commands", async () => {
  model.setReplies(VALID_REPLY);

  expect((await askQuestion()).body).toMatchObject({
    text: VALID_REPLY,
    commands: ['sleep'],
    source: 'model',
    verified: true,
  });
});

test("leaves out a model's reasoning", async () => {
  model.setReplies(`<think>Perhaps \`delay(1)\`?</think>\n${VALID_REPLY}`);

  expect((await askQuestion()).body.text).toBe(VALID_REPLY);
});

test.each([
  ["user's language", 'Deutsch'],
  ['chip', 'ESP32-C6'],
  ['script', 'print("unsaved")'],
])('tells the model the %s', async (_description, expectedText) => {
  user = await server.createUser({ locale: 'de' });
  const device = await user.createDevice({ chip: 'C6' });
  model.setReplies(VALID_REPLY);

  await askQuestion({ deviceId: device.id, filename: 'a.tin', script: 'print("unsaved")' });

  expect(model.requests[0].messages[0].content).toContain(expectedText);
});

test('sends the conversation about the same board only', async () => {
  const device = await user.createDevice();
  model.setReplies(VALID_REPLY, VALID_REPLY, VALID_REPLY);
  await askQuestion({ text: 'First', deviceId: device.id });
  await askQuestion({ text: 'Unrelated' });

  await askQuestion({ text: 'Second', deviceId: device.id });

  expect(model.requests[2].messages.slice(1).map(({ content }) => content)).toEqual([
    'First',
    VALID_REPLY,
    'Second',
  ]);
});

test("hands the checker's errors back to the model", async () => {
  model.setReplies(INVALID_REPLY, VALID_REPLY);

  await askQuestion();

  expect(model.requests[1].messages.slice(-2)).toEqual([
    { role: 'assistant', content: INVALID_REPLY },
    { role: 'user', content: expect.stringContaining('Line 1: This needs a unit of time') },
  ]);
});

test('returns the answer that the second repair gets right', async () => {
  model.setReplies(INVALID_REPLY, FAULTY_REPLIES.madeUpCommand, VALID_REPLY);

  expect((await askQuestion()).body).toMatchObject({ text: VALID_REPLY, verified: true });
});

test('returns an unverified answer after two repairs', async () => {
  model.setReplies(INVALID_REPLY, INVALID_REPLY, FAULTY_REPLIES.madeUpCommand, VALID_REPLY);

  expect((await askQuestion()).body).toMatchObject({
    verified: false,
    unknownCommands: ['breathe_led'],
  });
});

test('gives up on a slow model within 30 s', async () => {
  model.setReplies(FAULTY_REPLIES.slow);

  expect(await askUntilDeadline(1)).toMatchObject({
    status: 504,
    body: { error: { code: 'assistant-timeout' } },
  });
});

test('returns the unverified answer when the deadline passes during a repair', async () => {
  model.setReplies(INVALID_REPLY, FAULTY_REPLIES.slow, VALID_REPLY);

  expect((await askUntilDeadline(2)).body).toMatchObject({ text: INVALID_REPLY, verified: false });
});

test.each([
  ['refusal', 'assistant-refused'],
  ['filtered', 'assistant-refused'],
  ['malformed', 'assistant-unavailable'],
  ['truncated', 'assistant-unavailable'],
  ['loading', 'assistant-unavailable'],
  ['rateLimited', 'rate-limited'],
])('reports the reply "%s" as %s', async (replyName, expectedCode) => {
  model.setReplies(FAULTY_REPLIES[replyName]);

  expect((await askQuestion()).body.error.code).toBe(expectedCode);
});

test.each([' ', 'a\0b', '>'.repeat(16)])(
  'reports the unusable text %j as assistant-unavailable',
  async (reply) => {
    model.setReplies(reply);

    expect((await askQuestion()).body.error.code).toBe('assistant-unavailable');
  },
);

test('stores nothing of a question that failed', async () => {
  model.setReplies(FAULTY_REPLIES.refusal);

  await askQuestion();

  expect((await user.request('GET', '/assistant/messages')).body).toEqual([]);
});

test.each([
  ['whole', 1, 'a.tin'],
  ['in part', 5000, null],
])(
  'for a script that the model saw %s (%i lines), the file to replace is %s',
  async (_, lineCount, expectedFilename) => {
    const device = await user.createDevice();
    const script = 'sleep(1)\n'.repeat(lineCount);
    model.setReplies(VALID_REPLY);

    const { body } = await askQuestion({
      mode: 'fix',
      deviceId: device.id,
      filename: 'a.tin',
      script,
    });

    expect(body.filename).toBe(expectedFilename);
  },
);

test('offers no replacement when the repair saw only part of the script', async () => {
  const device = await user.createDevice();
  const script = 'sleep(1)\n'.repeat(300);
  model.setReplies(formatScript('sleep(2)\n'.repeat(350)), VALID_REPLY);

  const { body } = await askQuestion({
    mode: 'fix',
    deviceId: device.id,
    filename: 'a.tin',
    script,
  });

  expect(body).toMatchObject({ text: VALID_REPLY, filename: null });
});
