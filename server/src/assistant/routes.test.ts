import { CHAT_MESSAGE_COUNT, MAX_ASSISTANT_TEXT_LENGTH } from '@tinwire/protocol';
import { startSimulatedBoard } from '@tinwire/simulator';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { ASSISTANT_LIMIT } from '../limits';
import { saveScript } from '../scripts/saveScript';
import { sendScript } from '../scripts/sendScript';
import { startTestServer, waitUntil } from '../testing';
import { insertExchange } from './queries';

const NULL_CONDITION = 'if load_value("limit") > 1\n  print("high")\nend\n';

let server;
let user;
let device;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await server.createUser();
  device = await user.createDevice();
});
afterAll(() => server.close());

function askQuestion(fields = {}) {
  return user.request('POST', '/assistant', { mode: 'explain', text: 'sleep', ...fields });
}

function fixEditorScript(text) {
  const editorFields = { deviceId: device.id, filename: 'a.tin', script: 'sleep(2)' };
  return askQuestion({ mode: 'fix', text, ...editorFields });
}

async function fetchMessages() {
  return (await user.request('GET', '/assistant/messages')).body;
}

async function runScript(content) {
  const script = await saveScript(server.context, {
    deviceId: device.id,
    filename: 'main.tin',
    content,
  });
  await sendScript(server.context, user.id, script);
  const board = startSimulatedBoard({
    chip: 'S3',
    serverUrl: server.url,
    deviceToken: device.token,
  });
  onTestFinished(() => board.stop());
}

test('without a model, answers from the reference', async () => {
  expect((await askQuestion()).body).toMatchObject({
    source: 'reference',
    commands: expect.arrayContaining(['sleep']),
    verified: true,
  });
});

test("answers in the user's language", async () => {
  user = await server.createUser({ locale: 'de' });

  expect((await askQuestion()).body.text).toContain('Wartet vor der nächsten Zeile');
});

test("fixes the editor's unsaved script", async () => {
  expect((await fixEditorScript('Fix it')).body).toMatchObject({
    filename: 'a.tin',
    text: expect.stringContaining('sleep(2s)'),
  });
});

test("a pasted script is not offered as a replacement for the editor's", async () => {
  expect((await fixEditorScript('sleep(3)')).body).toMatchObject({
    filename: null,
    text: expect.stringContaining('sleep(3s)'),
  });
});

test('Fix quotes an error of the running script', async () => {
  await runScript(`every 100ms\n${NULL_CONDITION}end\n`);
  await waitUntil(
    async () => (await user.request('GET', device.path)).body.scriptState === 'failing',
  );

  const { body } = await askQuestion({ mode: 'fix', text: 'Why?', deviceId: device.id });

  expect(body.text).toMatch(/The board recently reported\W+Line 2: /);
});

test('Fix quotes the error of a failed send', async () => {
  await runScript(NULL_CONDITION);
  await waitUntil(async () =>
    (await user.request('GET', `${device.path}/scripts`)).body.some(
      ({ deployFailure }) => deployFailure,
    ),
  );

  const { body } = await askQuestion({
    mode: 'fix',
    text: 'Why?',
    deviceId: device.id,
    filename: 'main.tin',
  });

  expect(body.text).toMatch(/The board recently reported\W+Line 1: /);
});

test("another user's device is not found", async () => {
  user = await server.createUser();

  expect((await askQuestion({ deviceId: device.id })).status).toBe(404);
});

test.each([
  ['a blank question', { text: '  ' }],
  ['too long a question', { text: 'a'.repeat(MAX_ASSISTANT_TEXT_LENGTH + 1) }],
  ['an unknown mode', { mode: 'sing' }],
])('refuses %s', async (_, fields) => {
  expect((await askQuestion(fields)).body.error.code).toBe('invalid-request');
});

test('refuses the first question past the rate limit', async () => {
  const responses = await Promise.all(
    Array.from({ length: ASSISTANT_LIMIT.count + 1 }, () => askQuestion()),
  );

  expect(responses.map(({ status }) => status).filter((status) => status !== 200)).toEqual([429]);
});

test('stores the question and its answer', async () => {
  const { question, ...answer } = (await askQuestion({ deviceId: device.id })).body;

  expect(await fetchMessages()).toEqual([question, answer]);
});

test('keeps each answer next to its question when questions arrive together', async () => {
  await Promise.all(Array.from({ length: 5 }, () => askQuestion()));

  expect((await fetchMessages()).map(({ role }) => role)).toEqual(
    Array(5).fill(['user', 'assistant']).flat(),
  );
});

test('drops the oldest exchange from a full history', async () => {
  for (let index = 0; index < CHAT_MESSAGE_COUNT / 2; index++) {
    const message = { userId: user.id, mode: 'fix', chip: 'S3', text: `${index}`, createdAt: 0 };
    await insertExchange(
      server.database,
      { ...message, role: 'user' },
      { ...message, role: 'assistant' },
    );
  }

  await askQuestion();

  expect((await fetchMessages())[0]).toMatchObject({ role: 'user', text: '1' });
});

test("does not list another user's messages", async () => {
  await askQuestion();
  user = await server.createUser();

  expect(await fetchMessages()).toEqual([]);
});

test('clears the history', async () => {
  await askQuestion();

  await user.request('DELETE', '/assistant/messages');

  expect(await fetchMessages()).toEqual([]);
});

test("clearing a history leaves another user's", async () => {
  await askQuestion();

  await (await server.createUser()).request('DELETE', '/assistant/messages');

  expect(await fetchMessages()).toHaveLength(2);
});
