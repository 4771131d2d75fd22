import { ECHO_TIMEOUT_MS } from '@tinwire/protocol';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../testing';

const server = await startTestServer();
const user = await server.createUser();
let app, board, device;

beforeEach(async () => {
  device = await user.createDevice();
  board = await device.connect();
  await board.declareVariables(
    { key: 'target', writable: true, min: 0, max: 100 },
    { key: 'temp' },
  );
  app = await user.connectApp();
});
afterAll(() => server.close());

const COMMAND = { key: 'target', value: 60, commandId: 'command-1' };
const sendSet = (fields) => app.send({ type: 'set', deviceId: device.id, ...COMMAND, ...fields });
const getTarget = async () =>
  (await user.request('GET', `${device.path}/variables`)).body[0].lastValue;

async function sendEcho(value) {
  board.send({ type: 'echo', ...COMMAND, value });
  await board.flush();
}

test('a set reaches the board', async () => {
  sendSet();
  const expectedFrame = { type: 'set', ...COMMAND, expiresAt: expect.any(Number) };
  expect(await board.waitForFrame('set')).toEqual(expectedFrame);
});

test('a set expires 5 s after its arrival', async () => {
  const sentAt = Date.now();
  sendSet();
  const { expiresAt } = await board.waitForFrame('set');
  expect(expiresAt - ECHO_TIMEOUT_MS).toSatisfy((ts) => ts >= sentAt && ts <= Date.now());
});

test('a set is not replayed to a board that was disconnected', async () => {
  await board.close();
  sendSet();
  await app.flush();
  const reconnectedBoard = await device.connect();
  await reconnectedBoard.flush();
  expect(reconnectedBoard.frames).toEqual([]);
});

test.each([
  [{ key: 'temp' }, 'Variable "temp" is not writable'],
  [{ key: 'missing' }, 'No variable with key "missing"'],
  [{ value: true }, 'value must be a number, got true'],
])('a set with %j is refused under its commandId', async (fields, message) => {
  sendSet(fields);
  expect(await app.waitForFrame('error')).toMatchObject({ message, commandId: COMMAND.commandId });
});

test("an echo carries the board's own value to the app", async () => {
  await sendEcho(55);
  expect(await app.waitForFrame('echo')).toMatchObject({ ...COMMAND, value: 55 });
});

test('an echo becomes the current value', async () => {
  await board.publishPoints({ key: 'target', value: 10, ts: Date.now() });
  await sendEcho(55);
  expect(await getTarget()).toBe(55);
});

test('a point after an echo replaces its value', async () => {
  await sendEcho(55);
  await board.publishPoints({ key: 'target', value: 0, ts: Date.now() });
  expect(await getTarget()).toBe(0);
});
