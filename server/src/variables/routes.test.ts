import { endpoints } from '@tinwire/protocol';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { MAX_STORED_VARIABLE_COUNT } from '../limits';
import { startTestServer } from '../testing';

const server = await startTestServer();
const user = await server.createUser();
let device, board;

beforeEach(async () => {
  device = await user.createDevice();
  board = await device.connect();
});
afterAll(() => server.close());

const listTiles = async () => (await user.request('GET', `${device.path}/tiles`)).body;
const listVariables = async () => (await user.request('GET', `${device.path}/variables`)).body;
const listTileKeys = async () => (await listTiles()).map((tile) => tile.variableKey);

async function requestFirstTile(method, body) {
  const [tile] = await listTiles();
  return user.request(method, `${device.path}/tiles/${tile.id}`, body);
}

test.each([
  ['a number', 'number', {}],
  ['a read-only bool', 'number', { type: 'bool' }],
  ['a string', 'number', { type: 'string' }],
  ['a writable bool', 'switch', { type: 'bool', writable: true }],
  ['a writable number with a range', 'slider', { writable: true, min: 0, max: 100 }],
  ['a position', 'map', { type: 'position' }],
])('gives %s a %s tile', async (_description, kind, declaration) => {
  await board.declareVariables({ key: 'reading', ...declaration });
  expect(await listTiles()).toMatchObject([{ variableKey: 'reading', kind, order: 0 }]);
});

test('lists a variable in the shape of the protocol', async () => {
  const ts = Date.now();
  await board.declareVariables({ key: 'temp', unit: '°C', min: 0, max: 50, staleAfterMs: 9000 });
  await board.publishPoints({ key: 'temp', value: 21.5, ts });
  expect(endpoints.listVariables.response.parse(await listVariables())).toMatchObject([
    { key: 'temp', unit: '°C', min: 0, max: 50, staleAfterMs: 9000, lastValue: 21.5, lastAt: ts },
  ]);
});

test('creates a tile for a point whose variable was never declared', async () => {
  await board.publishPoints({ key: 'temp', value: 21.5, ts: Date.now() });
  expect(await listTiles()).toMatchObject([{ variableKey: 'temp', kind: 'number' }]);
});

test('tells the app when a tile appears', async () => {
  const app = await user.connectApp();
  await board.declareVariables({ key: 'temp' });
  expect(await app.waitForFrame('changed')).toMatchObject({
    deviceId: device.id,
    resource: 'variables',
  });
});

test('appends new tiles after the existing ones', async () => {
  await board.declareVariables({ key: 'temp' });
  await board.declareVariables({ key: 'soil' }, { key: 'light' }, { key: 'temp' });
  expect(await listTileKeys()).toEqual(['temp', 'soil', 'light']);
});

test('stores a key that one frame declares twice once', async () => {
  await board.declareVariables({ key: 'temp' }, { key: 'temp', unit: '°C' });
  expect(await listVariables()).toMatchObject([{ key: 'temp', unit: '°C' }]);
});

test('keeps the chosen kind when the variable is declared again', async () => {
  await board.declareVariables({ key: 'temp' });
  await requestFirstTile('PATCH', { kind: 'chart' });
  await board.declareVariables({ key: 'temp', unit: '°F' });
  expect(await listTiles()).toMatchObject([{ kind: 'chart' }]);
});

test('turns the tile into a slider when its variable becomes a control', async () => {
  await board.declareVariables({ key: 'target' });
  await board.declareVariables({ key: 'target', writable: true, min: 0, max: 9, step: 0.5 });
  expect(await listTiles()).toMatchObject([{ kind: 'slider', step: 0.5 }]);
});

test('hides the previous value when the type of a variable changes', async () => {
  await board.publishPoints({ key: 'door', value: 1, ts: Date.now() });
  await board.declareVariables({ key: 'door', type: 'string' });
  expect(await listVariables()).toMatchObject([{ type: 'string', lastValue: null }]);
});

test('refuses a kind that does not fit the variable', async () => {
  await board.declareVariables({ key: 'temp' });
  const { body } = await requestFirstTile('PATCH', { kind: 'map' });
  expect(body.error.message).toBe('kind must be one of number, gauge, chart, got map');
});

test('puts the tiles that a new order omits after the listed ones', async () => {
  await board.declareVariables({ key: 'first' }, { key: 'second' }, { key: 'third' });
  const tiles = await listTiles();
  await user.request('PUT', `${device.path}/tiles/order`, { tileIds: [tiles[2].id] });
  expect(await listTileKeys()).toEqual(['third', 'first', 'second']);
});

test('removes the tile of a variable that the script no longer declares', async () => {
  await board.declareVariables({ key: 'old' });
  await board.declareVariables({ key: 'new' });
  await requestFirstTile('DELETE');
  expect(await listTileKeys()).toEqual(['new']);
});

test('refuses to remove the tile of a declared variable', async () => {
  await board.declareVariables({ key: 'temp' });
  expect((await requestFirstTile('DELETE')).status).toBe(409);
});

test('stores a point that arrives after its variable was removed', async () => {
  await board.publishPoints({ key: 'temp', value: 1, ts: Date.now() - 1 });
  await requestFirstTile('DELETE');
  await board.publishPoints({ key: 'temp', value: 2, ts: Date.now() });
  expect(await listVariables()).toMatchObject([{ key: 'temp', lastValue: 2 }]);
});

test('stops creating tiles at the limit', async () => {
  for (const prefix of ['first', 'second', 'third']) {
    await board.declareVariables(
      ...Array.from({ length: 90 }, (_, index) => ({ key: prefix + index })),
    );
  }
  expect(await listTiles()).toHaveLength(MAX_STORED_VARIABLE_COUNT);
});
