import { randomBytes } from 'node:crypto';
import { writeSimulatedFirmware } from '@tinwire/dev-server';
import { UNAUTHORIZED_CLOSE_CODE } from '@tinwire/protocol';
import { startSimulatedBoard } from '@tinwire/simulator';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createScriptedDevice } from '../scripts/testing/scriptHelpers';
import { CLOSE_CODES } from '../sockets/frameSocket';
import { connectAppSocket, connectBoard, startPeerServer, startTestServer } from '../testing';
import { createTemporaryDirectory } from '../testing/createTemporaryDirectory';
import { postForm } from '../testing/oauthFlow';

const SCRIPT = `
control level = create_slider(0, min: 0, max: 100, step: 5)
every 1s
  publish_value("answer", 42)
  alert level > 50, "Too high"
end`;

const firmwareDirectory = await createTemporaryDirectory();
await writeSimulatedFirmware(firmwareDirectory, ['s3-octal']);
const appServer = await startTestServer({ settings: { firmwareDirectory } });
const boardServer = await startPeerServer(appServer);
let app, device, user;

beforeEach(async () => {
  user = await appServer.createUser();
  device = await createScriptedDevice(user);
  app = await user.connectApp();
});
afterAll(async () => {
  await boardServer.close();
  await appServer.close();
});

describe('with the board on another server, the app', () => {
  let board;

  beforeEach(async () => {
    await device.sendScript(SCRIPT);
    board = startSimulatedBoard({
      chip: device.chip,
      serverUrl: boardServer.url,
      deviceToken: device.token,
      firmwareVersion: '0.9.0',
    });
    await app.waitForFrame('variable', ({ key }) => key === 'level');
  });
  afterEach(() => board.stop());

  function setLevel(value) {
    app.send({ type: 'set', deviceId: device.id, key: 'level', value, commandId: 'tap' });
  }

  async function waitForOutput() {
    return (await app.waitForFrame('terminal', ({ line }) => line.direction === 'out')).line.text;
  }

  test('sees it come online', async () => {
    expect(await app.waitForFrame('status')).toMatchObject({ status: 'online' });
  });

  test('gets its values', async () => {
    expect((await app.waitForFrame('variable', ({ key }) => key === 'answer')).value).toBe(42);
  });

  test('gets the echo of a control', async () => {
    setLevel(20);
    expect(await app.waitForFrame('echo')).toMatchObject({ value: 20, commandId: 'tap' });
  });

  test('gets its alerts', async () => {
    setLevel(60);
    expect((await app.waitForFrame('alert')).alert.message).toBe('Too high');
  });

  test('sends it a script', async () => {
    await device.sendScript('print("new script")');
    expect(await waitForOutput()).toBe('new script');
  });

  test('evaluates a line in its terminal', async () => {
    await user.request('POST', `${device.path}/terminal`, { text: 'print(6 * 7)' });
    expect(await waitForOutput()).toBe('42');
  });

  test('round-trips a file that is larger than a notification', async () => {
    const content = randomBytes(50_000);
    const filePath = `${device.path}/files/content?path=photo.jpg`;
    await user.request('PUT', filePath, content);
    expect(content.equals((await user.request('GET', filePath)).body)).toBe(true);
  });

  test('updates its firmware', async () => {
    await user.request('POST', `${device.path}/update`);
    await app.waitForFrame('update', ({ update }) => update.state === 'done');
    expect((await user.request('GET', device.path)).body.firmwareVersion).toBe('1.0.0');
  });
});

describe('a board on another server', () => {
  let board;

  beforeEach(async () => {
    board = await connectBoard(boardServer.url, device.token);
    await app.waitForFrame('status');
  });

  test('gets a new time zone', async () => {
    await user.request('PATCH', '/me', { timeZone: 'Asia/Tokyo' });
    const { utcOffsets } = await board.waitForFrame('utc_offsets');
    expect(utcOffsets).toMatchObject([{ offsetMinutes: 540 }]);
  });

  test('loses its connection when it connects to this one', async () => {
    await device.connect();
    expect(await board.waitForClose()).toBe(CLOSE_CODES.replaced);
  });

  test('is disconnected when it is deleted', async () => {
    await user.request('DELETE', device.path);
    expect(await board.waitForClose()).toBe(UNAUTHORIZED_CLOSE_CODE);
  });
});

test('signing out closes the socket on another server', async () => {
  const remoteApp = await connectAppSocket(boardServer.url, user.accessToken);
  await postForm(`${appServer.url}/oauth/revoke`, { token: user.refreshToken });
  expect(await remoteApp.waitForClose()).toBe(UNAUTHORIZED_CLOSE_CODE);
});
