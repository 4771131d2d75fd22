import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { migrateDatabase } from '../migrate';
import { createScriptedDevice, receiveTransfer } from '../scripts/testing/scriptHelpers';
import { CLOSE_CODES } from '../sockets/frameSocket';
import {
  connectAppSocket,
  createAlertFrame,
  createTestDatabase,
  startPeerServer,
  startTestServer,
} from '../testing';
import { listRollupMismatches } from '../testing/storedTelemetry';
import { testLogger } from '../testing/testServer';
import { startPublishingBoards } from './testing/publishingBoards';
import { startDatabaseProxy } from './testing/tcpProxy';

const OUTAGE_DURATION_MS = 30_000;

const pushedDeviceIds = new Set();
const pushSenders = {
  android: {
    async sendPush(_token, { deviceId }) {
      pushedDeviceIds.add(deviceId);
      return { outcome: 'delivered' };
    },
  },
};

const testDatabase = await createTestDatabase();
await migrateDatabase(testDatabase.url, testLogger);
const proxy = await startDatabaseProxy(testDatabase.url);
const server = await startTestServer({ pushSenders, settings: { databaseUrl: proxy.url } });
const peer = await startPeerServer(server, { pushSenders });
const { database } = server;
const user = await server.createUser();
let app, boards, device, healthResponse, requestResponse;

// The connections first go silent, which loses the answers to commits, and are then reset.
beforeAll(async () => {
  await user.request('POST', '/push-token', { token: 'phone', platform: 'android' });
  app = await connectAppSocket(peer.url, user.accessToken);
  boards = await startPublishingBoards(user, [server.url]);
  device = await createScriptedDevice(user);
  await device.sendScript('print(1)');

  proxy.dropPackets();
  await sleep(OUTAGE_DURATION_MS / 2);
  proxy.resetConnections();
  healthResponse = await user.request('GET', '/health');
  requestResponse = await user.request('GET', '/devices');
  await sleep(OUTAGE_DURATION_MS / 2);
  proxy.resumeForwarding();
  await boards.stop();
}, 3 * OUTAGE_DURATION_MS);

afterAll(async () => {
  await Promise.all([server.close(), peer.close()]);
  await proxy.close();
  await testDatabase.drop();
});

describe('while the database is unreachable', () => {
  test('/health reports it', () => {
    expect(healthResponse.status).toBe(503);
  });

  test('a request fails as a server error, which does not sign the user out', () => {
    expect(requestResponse.status).toBe(500);
  });
});

describe('after 30 s without the database', () => {
  test('each point is stored once', async () => {
    expect(await boards.listStoredPoints(database)).toEqual(boards.listSentPoints());
  });

  test('each alert is stored once', async () => {
    expect(await boards.listStoredAlertIds(database)).toEqual(boards.listSentAlertIds());
  });

  test('rollups and current values agree with the raw points', async () => {
    expect(await listRollupMismatches(database)).toEqual([]);
  });

  test('a queued script reaches its board', async () => {
    expect(String((await receiveTransfer(await device.connect())).data)).toBe('print(1)');
  });

  test('an app that may have missed events is told to reconnect', async () => {
    expect(await app.waitForClose()).toBe(CLOSE_CODES.serviceRestart);
  });

  test('a new alert is pushed', async () => {
    await (await device.connect()).sendAndWaitForAck(createAlertFrame());
    await expect.poll(() => pushedDeviceIds, { timeout: 25_000 }).toContain(device.id);
  });

  test('events cross between the servers again', async () => {
    const newApp = await connectAppSocket(peer.url, user.accessToken);
    await (await device.connect()).publishPoints({ key: 'temp', value: 21, ts: Date.now() });
    expect(await newApp.waitForFrame('variable')).toMatchObject({ key: 'temp', value: 21 });
  });
});
