import { OFFLINE_TIMEOUT_MS } from '@tinwire/protocol';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { connectBoard, startPeerServer, startTestServer } from '../testing';

const statusChanges = [];
const server = await startTestServer({
  configure: ({ presence }) =>
    presence.onStatusChange(async (change) => statusChanges.push(change)),
});
let user, device;

beforeEach(async () => {
  user = await server.createUser();
  device = await user.createDevice();
});
afterAll(() => server.close());

const getDevice = async () => (await user.request('GET', device.path)).body;

async function sendHeartbeat(board) {
  board.send({ type: 'heartbeat' });
  await board.waitForFrame('heartbeat_ack');
}

async function connectToServerThatStops() {
  const otherServer = await startPeerServer(server);
  await connectBoard(otherServer.url, device.token);
  await otherServer.stop();
}

test('hello makes a board online', async () => {
  await device.connect();
  expect((await getDevice()).status).toBe('online');
});

test("hello records the board's firmware", async () => {
  await device.connect({ firmwareVersion: '1.2.3', firmwareBuild: 's3-octal' });
  expect(await getDevice()).toMatchObject({
    firmwareVersion: '1.2.3',
    firmwareBuild: 's3-octal',
  });
});

test('heartbeats keep a board online', async () => {
  const board = await device.connect();
  for (let index = 0; index < 4; index++) {
    await sendHeartbeat(board);
    await server.advanceTime(OFFLINE_TIMEOUT_MS / 3);
  }
  expect((await getDevice()).status).toBe('online');
});

test('a heartbeat reaches the app', async () => {
  const app = await user.connectApp();
  await sendHeartbeat(await device.connect());
  expect(await app.waitForFrame('heartbeat')).toMatchObject({ deviceId: device.id });
});

test('a closed socket alone does not make a board offline', async () => {
  await (await device.connect()).close();
  await server.advanceTime(OFFLINE_TIMEOUT_MS / 2);
  expect((await getDevice()).status).toBe('online');
});

test('the app learns that a board is offline after 90 s without a heartbeat', async () => {
  await device.connect();
  const app = await user.connectApp();
  await server.advanceTime(OFFLINE_TIMEOUT_MS);
  expect(await app.waitForFrame('status')).toMatchObject({
    deviceId: device.id,
    status: 'offline',
  });
});

test('a board stays online when its server stops', async () => {
  await connectToServerThatStops();
  expect((await getDevice()).status).toBe('online');
});

test('a board that does not return after its server stopped becomes offline', async () => {
  await connectToServerThatStops();
  await server.advanceTime(OFFLINE_TIMEOUT_MS);
  expect((await getDevice()).status).toBe('offline');
});

test('a hook sees each change of status once', async () => {
  await device.connect();
  await device.connect();
  await server.advanceTime(OFFLINE_TIMEOUT_MS);
  await device.connect();
  const changes = statusChanges.filter(({ deviceId }) => deviceId === device.id);
  expect(changes.map(({ status }) => status)).toEqual(['online', 'offline', 'online']);
});
