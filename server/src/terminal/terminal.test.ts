import { ECHO_TIMEOUT_MS, TERMINAL_LINE_COUNT } from '@tinwire/protocol';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { TRIM_INTERVAL_MS } from './registerTerminal';

const server = await startTestServer();
const user = await server.createUser();
let device;
let board;

beforeEach(async () => {
  device = await user.createDevice();
  board = await device.connect();
});
afterAll(() => server.close());

async function listLines() {
  return (await user.request('GET', `${device.path}/terminal`)).body;
}

/** Returns the request that the board received and the response that the app received. */
async function sendCommand(pathSuffix, requestType, body?) {
  const [request, response] = await Promise.all([
    board.answerRequest(requestType),
    user.request('POST', `${device.path}/terminal${pathSuffix}`, body),
  ]);
  return { request, response };
}

async function printNumbers(count) {
  for (let number = 1; number <= count; number++) {
    board.send({ type: 'terminal', line: { direction: 'out', text: String(number) } });
  }
  await board.flush();
}

test('sends a printed line to the app', async () => {
  const app = await user.connectApp();

  await printNumbers(1);

  expect((await app.waitForFrame('terminal')).line).toMatchObject({ direction: 'out', text: '1' });
});

test('stores the English text beside a coded message', async () => {
  const message = { code: 'script-started', parameters: { path: 'main.tin' } };
  board.send({ type: 'terminal', line: { direction: 'sys', message } });
  await board.flush();

  expect(await listLines()).toMatchObject([{ message, text: expect.stringContaining('main.tin') }]);
});

test('lists the last 500 lines, oldest first', async () => {
  await printNumbers(TERMINAL_LINE_COUNT + 2);

  const lines = await listLines();

  expect([lines.length, lines[0].text, lines.at(-1).text]).toEqual([500, '3', '502']);
});

test('deletes the lines before the last 500', async () => {
  await printNumbers(TERMINAL_LINE_COUNT + 2);

  await server.advanceTime(TRIM_INTERVAL_MS);

  const statement = 'SELECT FROM terminal_lines WHERE device_id = $1';
  expect(await server.database.execute(statement, [device.id])).toBe(TERMINAL_LINE_COUNT);
});

test('passes a typed line to the board', async () => {
  const { request } = await sendCommand('', 'evaluate', { text: ' get_status() ' });

  expect(request.text).toBe('get_status()');
});

test('logs a typed line', async () => {
  await sendCommand('', 'evaluate', { text: ' get_status() ' });

  expect(await listLines()).toMatchObject([{ direction: 'in', text: 'get_status()' }]);
});

describe.each([
  ['/restart', 'restart_script'],
  ['/stop', 'stop_script'],
])('%s', (pathSuffix, requestType) => {
  test('reaches the board with an expiry time', async () => {
    const { request } = await sendCommand(pathSuffix, requestType);

    expect(request.expiresAt).toBeLessThanOrEqual(server.clock.now() + ECHO_TIMEOUT_MS);
  });

  test('succeeds when the board answers', async () => {
    expect((await sendCommand(pathSuffix, requestType)).response.status).toBe(204);
  });
});

test('does not queue a command for an offline board', async () => {
  const { path } = await user.createDevice();

  const { body } = await user.request('POST', `${path}/terminal/restart`);

  expect(body.error.code).toBe('device-offline');
});

test("shows the server's refusal of a frame", async () => {
  board.send({ type: 'telemetry', points: 'none' });

  await expect
    .poll(listLines)
    .toMatchObject([{ isError: true, message: { code: 'frame-invalid' } }]);
});
