import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { OFFLINE_TIMEOUT_MS } from '@tinwire/protocol';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import { PING_INTERVAL_MS } from '../sockets/appConnection';
import { CLOSE_CODES } from '../sockets/frameSocket';
import { connectAppSocket, connectBoard, startTestServer, waitUntil } from '../testing';
import { startTcpProxy } from './testing/tcpProxy';

/** Far more than the server's limit and the kernel's buffers together. */
const FLOOD_BYTES = 64 * 1024 * 1024;

const server = await startTestServer();
const user = await server.createUser();
let device, proxy;

beforeEach(async () => {
  device = await user.createDevice();
  proxy = await startTcpProxy(server.url);
});
afterEach(async () => {
  await proxy.close();
  await waitUntil(async () => (await countOpenSockets()) === 0);
});
afterAll(() => server.close());

async function countOpenSockets() {
  const { values } = await server.context.metrics.openSockets.get();
  return values.reduce((sum, { value }) => sum + value, 0);
}

describe('a half-open socket', () => {
  test('of a board is released when its heartbeats stop', async () => {
    await connectBoard(proxy.url, device.token);
    proxy.dropPackets();

    await server.advanceTime(OFFLINE_TIMEOUT_MS);

    await expect.poll(countOpenSockets).toBe(0);
  });

  test('of an app is released when its pings go unanswered', async () => {
    await connectAppSocket(proxy.url, user.accessToken);
    proxy.dropPackets();

    for (let index = 0; index < 3; index++) await server.advanceTime(PING_INTERVAL_MS);

    await expect.poll(countOpenSockets).toBe(0);
  });
});

describe('a board that connects twice', () => {
  let firstBoard, secondBoard;

  beforeEach(async () => {
    firstBoard = await connectBoard(proxy.url, device.token);
    secondBoard = await connectBoard(proxy.url, device.token);
  });

  test('loses its first connection', async () => {
    expect(await firstBoard.waitForClose()).toBe(CLOSE_CODES.replaced);
  });

  test('gets requests on the second after the first has closed', async () => {
    await waitUntil(async () => (await countOpenSockets()) === 1);
    void secondBoard.answerRequest('restart_script');

    expect((await user.request('POST', `${device.path}/terminal/restart`)).status).toBe(204);
  });
});

describe('a client that never reads', () => {
  let app;

  beforeEach(async () => {
    app = await user.connectApp();
    app.webSocket.pause();
  });
  afterEach(() => app.webSocket.terminate());

  async function floodUntilDisconnected(chunkBytes, sendChunk) {
    for (let sentBytes = 0; sentBytes < FLOOD_BYTES; sentBytes += chunkBytes) {
      if ((await countOpenSockets()) === 0) return;
      sendChunk();
      await waitForNextTurn();
    }
  }

  test('is disconnected before its events fill the memory', async () => {
    const event = { type: 'error', code: 'internal-error', message: 'x'.repeat(100_000) };

    await floodUntilDisconnected(100_000, () =>
      server.context.appSockets.publishEvents(user.id, event),
    );

    await expect.poll(countOpenSockets).toBe(0);
  });

  test('is disconnected before the answers to its pings fill the memory', async () => {
    const payload = Buffer.alloc(125);

    await floodUntilDisconnected(1000 * payload.length, () => {
      for (let index = 0; index < 1000; index++) app.webSocket.ping(payload);
    });

    await expect.poll(countOpenSockets).toBe(0);
  });
});
