import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createScriptedDevice, receiveTransfer } from '../scripts/testing/scriptHelpers';
import { createTestDeployment } from '../testing';
import { listRollupMismatches } from '../testing/storedTelemetry';
import { startPublishingBoards } from './testing/publishingBoards';

const LOAD_DURATION_MS = 1000;

const deployment = await createTestDeployment();
const { database } = deployment;
afterAll(() => deployment.close());

describe('after kill -9 under load', () => {
  let boards, scriptedDevice;

  beforeAll(async () => {
    const server = await deployment.startServer();
    const user = await deployment.createUser(server);
    boards = await startPublishingBoards(user, [server.url]);
    scriptedDevice = await createScriptedDevice(user);
    await scriptedDevice.sendScript('print(1)');
    await (await scriptedDevice.connect()).answerRequest('transfer_start');
    await sleep(LOAD_DURATION_MS);

    await server.stop('SIGKILL');
    await deployment.startServer({ port: server.port });
    await boards.stop();
  });

  test('each point is stored once', async () => {
    expect(await boards.listStoredPoints(database)).toEqual(boards.listSentPoints());
  });

  test('each alert is stored once', async () => {
    expect(await boards.listStoredAlertIds(database)).toEqual(boards.listSentAlertIds());
  });

  test('rollups and current values agree with the raw points', async () => {
    expect(await listRollupMismatches(database)).toEqual([]);
  });

  test('a script whose transfer was interrupted reaches its board', async () => {
    const { data } = await receiveTransfer(await scriptedDevice.connect());
    expect(String(data)).toBe('print(1)');
  });
});
