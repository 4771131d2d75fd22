import {
  appFrameSchema,
  deviceFrameSchema,
  endpoints,
  PROTOCOL_VERSION,
  UNAUTHORIZED_CLOSE_CODE,
} from '@tinwire/protocol';
import { afterAll, describe, expect, test } from 'vitest';
import { createScriptedDevice, receiveTransfer } from '../scripts/testing/scriptHelpers';
import { connectBoard, createAlertFrame, startTestServer } from '../testing';
import { buildSampleRequest } from '../testing/sampleRequests';
import { TestAppSocket } from '../testing/testSockets';
import { createRequester } from '../testing/testUser';

const server = await startTestServer();
afterAll(() => server.close());

const owner = await server.createUser();
const device = await createScriptedDevice(owner);
const board = await device.connect();
const script = await device.sendScript('print("private")');
const { deployId } = await receiveTransfer(board);
await board.declareVariables({ key: 'temp', writable: true });
await board.publishPoints({ key: 'removable', value: 1, ts: Date.now() });
await board.sendAndWaitForAck(createAlertFrame());
await owner.request('POST', '/assistant', { mode: 'fix', text: 'Fix it', deviceId: device.id });

const readAsOwner = async (path) => (await owner.request('GET', path)).body;
const [, tile] = await readAsOwner(`${device.path}/tiles`);
const [alert] = await readAsOwner('/alerts');
const OWNER_IDS = {
  deviceId: device.id,
  scriptId: script.id,
  tileId: tile.id,
  tileIds: [tile.id],
  alertIds: [alert.id],
};

/** Everything that the owner can see, and every frame that has reached the board. */
async function readOwnerState() {
  await board.flush();
  const devicePaths = ['', '/variables', '/tiles', '/scripts', '/terminal', '/update'].map(
    (suffix) => device.path + suffix,
  );
  const paths = ['/me', '/alerts', '/assistant/messages', ...devicePaths];
  return { responses: await Promise.all(paths.map(readAsOwner)), frames: [...board.frames] };
}

const initialOwnerState = await readOwnerState();
const routes = Object.values(endpoints);
const listFrameTypes = (schema) => schema.options.map(({ shape }) => shape.type.value);

describe.each([
  ['no token', undefined],
  ["a board's token", device.token],
  ['a refresh token', owner.refreshToken],
])('with %s', (_description, token) => {
  test.each(routes)('$method $path is unauthorized', async (endpoint) => {
    const sendRequest = createRequester(server.url, token);
    expect((await sendRequest(...buildSampleRequest(endpoint, OWNER_IDS))).status).toBe(401);
  });
});

describe("with another user's token", async () => {
  let otherUser = await server.createUser();

  async function requestAsOtherUser(endpoint, ids = OWNER_IDS) {
    const response = await otherUser.request(...buildSampleRequest(endpoint, ids));
    if (endpoint === endpoints.deleteUser) otherUser = await server.createUser();
    return response;
  }

  test.each(routes.filter(({ path }) => path.includes(':deviceId')))(
    '$method $path does not find the board',
    async (endpoint) => {
      const { status, body } = await requestAsOtherUser(endpoint);
      expect([status, body.error.message]).toEqual([404, `No device with id ${device.id}`]);
    },
  );

  test.each(routes.filter(({ path }) => /:deviceId.*:/.test(path)))(
    "$method $path does not find the resource under that user's own board",
    async (endpoint) => {
      const { id: deviceId } = await otherUser.createDevice();
      expect((await requestAsOtherUser(endpoint, { ...OWNER_IDS, deviceId })).status).toBe(404);
    },
  );

  test.each(routes.filter(({ path }) => !path.includes(':deviceId')))(
    "$method $path returns none of the owner's data",
    async (endpoint) => {
      const { error, ...data } = (await requestAsOtherUser(endpoint)).body;
      expect(JSON.stringify(data)).not.toMatch(new RegExp(`${owner.id}|${device.id}`));
    },
  );

  test.each(routes.filter(({ method }) => method !== 'GET'))(
    '$method $path changes nothing for the owner',
    async (endpoint) => {
      const { id: deviceId } = await otherUser.createDevice();
      await requestAsOtherUser(endpoint, { ...OWNER_IDS, deviceId });
      await requestAsOtherUser(endpoint);
      expect(await readOwnerState()).toEqual(initialOwnerState);
    },
  );
});

describe('on /ws/app', async () => {
  const otherUser = await server.createUser();
  const fields = { accessToken: '', deviceId: device.id, key: 'temp', value: 1, commandId: 'tap' };

  test.each(listFrameTypes(appFrameSchema))('%s with no token closes the socket', async (type) => {
    const app = await new TestAppSocket(server.url).waitForOpen();
    app.send(appFrameSchema.parse({ ...fields, type }));
    expect(await app.waitForClose()).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  test.each(listFrameTypes(appFrameSchema))(
    '%s from another user changes nothing for the owner',
    async (type) => {
      const app = await otherUser.connectApp();
      app.send(appFrameSchema.parse({ ...fields, type }));
      await app.flush();
      expect(await readOwnerState()).toEqual(initialOwnerState);
    },
  );

  test("a board's events do not reach another user", async () => {
    const app = await otherUser.connectApp();
    const foreignDevice = await (await server.createUser()).createDevice();
    await (await foreignDevice.connect()).publishPoints({ key: 'temp', value: 1, ts: Date.now() });
    await app.flush();
    expect(app.frames).toEqual([]);
  });
});

describe('on /ws/device', async () => {
  const otherUser = await server.createUser();
  const fields = {
    ...createAlertFrame(),
    deployId,
    protocolVersion: PROTOCOL_VERSION,
    firmwareVersion: '2.0.0',
    sequenceNumber: 0,
    variables: [],
    points: [{ key: 'temp', value: 2, ts: Date.now() }],
    commandId: 'tap',
    requestId: 'request',
    line: { direction: 'out', text: 'Hello' },
    state: 'stopped',
    path: 'main.tin',
  };

  test.each([
    ['no token', ''],
    ["a user's token", owner.accessToken],
  ])('a connection with %s is refused', async (_description, token) => {
    await expect(connectBoard(server.url, token)).rejects.toThrow('401');
  });

  test.each(listFrameTypes(deviceFrameSchema))(
    "%s from another user's board changes nothing for the owner",
    async (type) => {
      const otherBoard = await (await otherUser.createDevice()).connect();
      otherBoard.send({ ...deviceFrameSchema.parse({ ...fields, type }), ...OWNER_IDS });
      await otherBoard.flush();
      expect(await readOwnerState()).toEqual(initialOwnerState);
    },
  );
});
