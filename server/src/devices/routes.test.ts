import { endpoints } from '@tinwire/protocol';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { MAX_DEVICE_COUNT } from '../limits';
import { connectBoard, startTestServer } from '../testing';

const BOARD = { mac: 'A0B1C2D3E4F5', chip: 'C3', flashMb: 4, psramMb: 0 };

const server = await startTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});
afterAll(() => server.close());

const registerBoard = async (fields, owner = user) =>
  (await owner.request('POST', '/devices', { ...BOARD, ...fields })).body;
const listDevices = async () => (await user.request('GET', '/devices')).body;

describe('registering a board', () => {
  test('names it after its chip and MAC by default', async () => {
    const { device } = endpoints.registerDevice.response.parse(await registerBoard());
    expect(device).toMatchObject({ name: 'ESP32-C3 E4F5', status: 'provisioning' });
  });

  test.each(['a0:b1:c2:d3:e4:f5', 'A0-B1-C2-D3-E4-F5', ' a0b1.c2d3.e4f5 '])(
    'reuses the record of the known MAC "%s"',
    async (mac) => {
      const { device } = await registerBoard({ name: 'Greenhouse' });
      await registerBoard({ mac });
      expect(await listDevices()).toMatchObject([{ id: device.id, name: 'Greenhouse' }]);
    },
  );

  test('keeps the tiles of a known board', async () => {
    const device = await user.createDevice(BOARD);
    await (await device.connect()).declareVariables({ key: 'temp' });
    await registerBoard();
    expect((await user.request('GET', `${device.path}/tiles`)).body).toHaveLength(1);
  });

  test("does not touch another user's board with the same MAC", async () => {
    await registerBoard({ name: 'Mine' });
    await registerBoard({ name: 'Theirs' }, await server.createUser());
    expect(await listDevices()).toMatchObject([{ name: 'Mine' }]);
  });

  test.each([
    [{ mac: 'A0B1C2' }, 'mac: must be 12 hexadecimal digits'],
    [{ name: ' ' }, 'name: Too small'],
    [{ name: 'x'.repeat(41) }, 'name: Too big'],
    [{ name: 'a\0b' }, 'name: must not contain NUL'],
    [{ chip: 'S2' }, 'chip: Invalid option'],
  ])('names the invalid field of %j', async (fields, expectedMessage) => {
    expect((await registerBoard(fields)).error.message).toContain(expectedMessage);
  });

  test('is refused when the account is full', async () => {
    await server.database.execute(
      `INSERT INTO devices (owner_id, mac, name, chip, flash_mb, psram_mb)
       SELECT $1, index, 'Board', 'C3', 4, 0 FROM generate_series(1, $2) AS index`,
      [user.id, MAX_DEVICE_COUNT],
    );
    expect((await registerBoard()).error.code).toBe('limit-reached');
  });
});

describe('the previous token of a reflashed board', () => {
  test('works until the new one connects', async () => {
    const { deviceToken } = await registerBoard();
    await registerBoard();
    await expect(connectBoard(server.url, deviceToken)).resolves.toHaveProperty('helloAck');
  });

  test('is refused once the new one has connected', async () => {
    const { deviceToken } = await registerBoard();
    await connectBoard(server.url, (await registerBoard()).deviceToken);
    await expect(connectBoard(server.url, deviceToken)).rejects.toThrow('401');
  });
});

test('a change of one field leaves the others as they are', async () => {
  const device = await user.createDevice({ name: 'Freezer' });
  const { body } = await user.request('PATCH', device.path, { alertsMuted: true });
  expect(body).toMatchObject({ name: 'Freezer', alertsMuted: true, offlineAlertsEnabled: true });
});

test("a rename reaches the user's other sessions", async () => {
  const device = await user.createDevice();
  const app = await (await server.signIn(user)).connectApp();
  await user.request('PATCH', device.path, { name: 'Cellar' });
  expect(await app.waitForFrame('changed')).toMatchObject({
    deviceId: device.id,
    resource: 'device',
  });
});

test('an id in capitals names the same board', async () => {
  const device = await user.createDevice();
  const app = await user.connectApp();
  await user.request('PATCH', `/devices/${device.id.toUpperCase()}`, { name: 'Cellar' });
  expect(await app.waitForFrame('changed')).toMatchObject({ deviceId: device.id });
});

test('the list previews the first three tiles that are not maps', async () => {
  const board = await (await user.createDevice()).connect();
  const readings = ['temp', 'soil', 'light', 'wind'].map((key) => ({ key }));
  await board.declareVariables({ key: 'location', type: 'position' }, ...readings);
  const [{ previewVariables }] = await listDevices();
  expect(previewVariables).toMatchObject(readings.slice(0, 3));
});

test('a variable that the script no longer declares is not previewed', async () => {
  const board = await (await user.createDevice()).connect();
  await board.declareVariables({ key: 'wave' });
  await board.declareVariables({ key: 'temp' });
  const [{ previewVariables }] = await listDevices();
  expect(previewVariables).toMatchObject([{ key: 'temp' }]);
});
