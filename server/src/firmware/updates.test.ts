import { generateKeyPairSync } from 'node:crypto';
import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import { releaseSimulatedBuild } from '@tinwire/dev-server';
import { startSimulatedBoard } from '@tinwire/simulator';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE_MS } from '../runtime/clock';
import { startTestServer } from '../testing';
import { createTemporaryDirectory } from '../testing/createTemporaryDirectory';

const firmwareDirectory = await createTemporaryDirectory();
const server = await startTestServer({ settings: { firmwareDirectory } });

function releaseFirmware({ signingKey, ...fields } = {}) {
  const firmware = { build: 'c3', version: '1.10.0', ...fields };
  return releaseSimulatedBuild(firmwareDirectory, firmware, signingKey);
}

beforeEach(async () => {
  server.clock.offsetMs = 0;
  await releaseFirmware();
});
afterAll(() => server.close());

async function createDevice() {
  const user = await server.createUser();
  const device = await user.createDevice({ chip: 'C3', psramMb: 0, psramMode: null });
  const fetchBody = async (path) => (await user.request('GET', path)).body;
  return {
    ...device,
    user,
    fetchDevice: () => fetchBody(device.path),
    startUpdate: () => user.request('POST', `${device.path}/update`),
    expectUpdate: (fields) =>
      expect.poll(() => fetchBody(`${device.path}/update`)).toMatchObject(fields),
  };
}

async function advanceServerTime(durationMs) {
  server.clock.offsetMs += durationMs;
  await server.clock.runRepeatedTasks(MINUTE_MS);
}

describe('with a test socket as the board', () => {
  async function connectDevice(hello) {
    const device = await createDevice();
    const board = await device.connect({ firmwareBuild: 'c3', firmwareVersion: '1.9.0', ...hello });
    onTestFinished(() => board.close());
    return { ...device, board };
  }

  test('offers a version that is newer in numeric order', async () => {
    const device = await connectDevice();
    await device.expectUpdate({ state: 'available', version: '1.10.0' });
  });

  test.each([
    ['the same version', { firmwareVersion: '1.10.0' }],
    ['a newer version', { firmwareVersion: '2.0.0' }],
    ['another build', { firmwareBuild: 'c6' }],
    ['no build name', { firmwareBuild: undefined }],
  ])('sends nothing to a board with %s', async (_description, hello) => {
    const device = await connectDevice(hello);
    expect((await device.startUpdate()).body).toMatchObject({ state: 'current' });
  });

  test('refuses to update a board that is offline', async () => {
    const device = await createDevice();
    expect((await device.startUpdate()).body.error.code).toBe('device-offline');
  });

  test('sends no second transfer when an update is started twice', async () => {
    const { board, startUpdate } = await connectDevice();
    await Promise.all([startUpdate(), startUpdate()]);
    await board.answerRequest('transfer_start');
    await board.waitForFrame('transfer_chunk');
    expect(board.frames.filter(({ type }) => type === 'transfer_start')).toEqual([]);
  });

  test('fails an update when the board disconnects', async () => {
    const device = await connectDevice();
    await device.startUpdate();
    await device.board.answerRequest('transfer_start');
    await device.board.close();
    await device.expectUpdate({ state: 'failed', error: { code: 'firmware-interrupted' } });
  });

  test('fails an update that has made no progress for 2 minutes', async () => {
    const device = await connectDevice();
    await device.startUpdate();
    await advanceServerTime(2 * MINUTE_MS);
    await device.expectUpdate({ state: 'failed', error: { code: 'firmware-interrupted' } });
  });

  test('replaces a failure with the offer of a later release', async () => {
    const device = await connectDevice();
    await device.startUpdate();
    await advanceServerTime(2 * MINUTE_MS);
    await releaseFirmware({ version: '1.11.0' });
    await device.expectUpdate({ state: 'available', version: '1.11.0' });
  });
});

describe('with a simulated board', () => {
  async function startDevice() {
    const device = await createDevice();
    const connection = { serverUrl: server.url, deviceToken: device.token };
    const board = startSimulatedBoard({ chip: 'C3', firmwareVersion: '1.9.0', ...connection });
    onTestFinished(() => board.stop());
    await expect.poll(() => device.fetchDevice()).toMatchObject({ scriptState: 'running' });
    return { ...device, board };
  }

  test('tells the app each state of an update', async () => {
    const device = await startDevice();
    const app = await device.user.connectApp();
    await device.startUpdate();
    const lastFrame = await app.waitForFrame('update', ({ update }) => update.state === 'done');
    const states = [...app.frames, lastFrame].flatMap(({ update }) => update?.state ?? []);
    expect([...new Set(states)]).toEqual(['sending', 'restarting', 'done']);
  });

  test("stores the new version as the board's", async () => {
    const device = await startDevice();
    await device.startUpdate();
    await device.expectUpdate({ state: 'done' });
    expect(await device.fetchDevice()).toMatchObject({ firmwareVersion: '1.10.0' });
  });

  test('stops reporting success after 10 minutes', async () => {
    const device = await startDevice();
    await device.startUpdate();
    await device.expectUpdate({ state: 'done' });
    server.clock.offsetMs += 10 * MINUTE_MS;
    await device.expectUpdate({ state: 'current' });
  });

  test('reports that the board refused an image signed with another key', async () => {
    await releaseFirmware({
      signingKey: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey,
    });
    const device = await startDevice();
    await device.startUpdate();
    await device.expectUpdate({ state: 'failed', error: { code: 'firmware-signature-invalid' } });
  });

  test('reports that the board refused an image that is corrupt on the server', async () => {
    const { images } = await releaseFirmware();
    await appendFile(join(firmwareDirectory, images.at(-1).filename), 'corruption');
    const device = await startDevice();
    await device.startUpdate();
    await device.expectUpdate({ state: 'failed', error: { code: 'firmware-signature-invalid' } });
  });

  test('reports a rollback when the new firmware crashes', async () => {
    await releaseFirmware({ defect: 'crashes-at-boot' });
    const device = await startDevice();
    await device.startUpdate();
    await device.expectUpdate({ state: 'rolled_back', version: '1.10.0' });
  });

  test('updates at the second attempt after a power cut during the transfer', async () => {
    const device = await startDevice();
    device.board.onFlashWrite = () => device.board.stop();
    await device.startUpdate();
    await device.expectUpdate({ state: 'failed', error: { code: 'firmware-interrupted' } });
    const app = await device.user.connectApp();
    device.board.onFlashWrite = null;
    device.board.powerOn();
    await app.waitForFrame('terminal');
    await device.startUpdate();
    await device.expectUpdate({ state: 'done' });
  });

  test('fails an update when the board is not back after 7 minutes', async () => {
    await releaseFirmware({ defect: 'cannot-connect' });
    const device = await startDevice();
    await device.startUpdate();
    await device.expectUpdate({ state: 'restarting' });
    await advanceServerTime(7 * MINUTE_MS);
    await device.expectUpdate({ state: 'failed', error: { code: 'firmware-no-reconnect' } });
  });
});
