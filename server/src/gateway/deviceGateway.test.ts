import { MAX_FRAME_BYTES, MAX_POINTS_PER_FRAME, MAX_VARIABLE_COUNT } from '@tinwire/protocol';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { DEVICE_FRAME_RATE_LIMIT } from '../limits';
import { CLOSE_CODES } from '../sockets/frameSocket';
import { startTestServer } from '../testing';
import { TestBoard } from '../testing/testSockets';

let device, refusals;
const server = await startTestServer({
  configure: ({ gateway }) => gateway.onRefusal((message) => void refusals.push(message)),
});
const user = await server.createUser({ timeZone: 'Asia/Tokyo' });

beforeEach(async () => {
  device = await user.createDevice();
  refusals = [];
});
afterAll(() => server.close());

const openSocket = () => new TestBoard(server.url, device.token).waitForOpen();

describe('hello', () => {
  test("is answered with the server's time", async () => {
    const startTs = Date.now();
    const { helloAck } = await device.connect();
    expect(helloAck.serverTime).toBeGreaterThanOrEqual(startTs);
  });

  test("is answered with the offsets of the owner's time zone", async () => {
    const { helloAck } = await device.connect();
    expect(helloAck.utcOffsets).toMatchObject([{ offsetMinutes: 540 }]);
  });

  test('must be the first frame', async () => {
    const board = await openSocket();
    board.send({ type: 'heartbeat' });
    expect(await board.waitForClose()).toBe(CLOSE_CODES.policyViolation);
  });

  test('is refused with another protocol version', async () => {
    const board = await openSocket();
    board.send({ type: 'hello', protocolVersion: 2, firmwareVersion: '9.0.0' });
    await board.waitForClose();
    expect(refusals).toEqual([{ code: 'protocol-unsupported', parameters: { version: 2 } }]);
  });
});

describe('an invalid frame', () => {
  test.each([
    ['text that is not JSON', '{"type":'],
    ['null', 'null'],
    ['an unknown type', '{"type":"reboot"}'],
    ['deep nesting', '['.repeat(30_000) + ']'.repeat(30_000)],
  ])('leaves the socket open: %s', async (_description, text) => {
    const board = await device.connect();
    board.webSocket.send(text);
    await board.flush();
    expect(refusals).toMatchObject([{ code: 'frame-invalid' }]);
  });

  test('is acknowledged, so that the board stops resending it', async () => {
    const board = await device.connect();
    board.send({ type: 'alert', sequenceNumber: 7, message: 'a\0b' });
    expect(await board.waitForFrame('ack')).toEqual({ type: 'ack', sequenceNumber: 7 });
  });

  test('is reported once when it repeats', async () => {
    const board = await device.connect();
    for (let index = 0; index < 3; index++) await board.sendAndWaitForAck({ type: 'telemetry' });
    expect(refusals).toHaveLength(1);
  });
});

describe('a refusal names the limit of', () => {
  test('points in a frame', async () => {
    const point = { key: 'temp', value: 1, ts: Date.now() };
    await (await device.connect()).publishPoints(...Array(MAX_POINTS_PER_FRAME + 1).fill(point));
    expect(refusals[0].parameters.reason).toMatch(`<=${MAX_POINTS_PER_FRAME} items`);
  });

  test('variables in a script', async () => {
    const declarations = Array(MAX_VARIABLE_COUNT + 1).fill({ key: 'temp' });
    await (await device.connect()).declareVariables(...declarations);
    expect(refusals[0].parameters.reason).toMatch(`<=${MAX_VARIABLE_COUNT} items`);
  });

  test('bytes in a frame', async () => {
    const board = await device.connect();
    board.send('x'.repeat(MAX_FRAME_BYTES));
    await board.waitForClose();
    expect(refusals[0].parameters.reason).toBe('Max payload size exceeded');
  });

  test('frames a second', async () => {
    const board = await device.connect();
    for (let index = 0; index < 2 * DEVICE_FRAME_RATE_LIMIT.burst; index++) {
      board.send({ type: 'response', requestId: '' });
    }
    await board.waitForClose();
    expect(refusals).toMatchObject([{ code: 'frame-rate-exceeded' }]);
  });
});

describe('a request', () => {
  const sendRequest = (timeoutMs) =>
    server.context.gateway.sendRequest(device.id, { type: 'file_list' }, timeoutMs);

  test("resolves to the board's response", async () => {
    const listing = { files: [], usedBytes: 0, totalBytes: 1024 };
    void (await device.connect()).answerRequest('file_list', { listing });
    expect(await sendRequest()).toMatchObject({ listing });
  });

  test("fails with the board's error", async () => {
    const error = { code: 'disk-full', parameters: {} };
    void (await device.connect()).answerRequest('file_list', { error });
    await expect(sendRequest()).rejects.toMatchObject({ code: 'disk-full' });
  });

  test('fails for a board that is not connected', async () => {
    await expect(sendRequest()).rejects.toMatchObject({ code: 'device-offline' });
  });

  test('fails when the board disconnects before it answers', async () => {
    const board = await device.connect();
    void board.waitForFrame('file_list').then(() => board.close());
    await expect(sendRequest()).rejects.toMatchObject({ code: 'device-offline' });
  });

  test('times out when the board does not answer', async () => {
    await device.connect();
    await expect(sendRequest(1)).rejects.toMatchObject({ code: 'device-timeout' });
  });
});
