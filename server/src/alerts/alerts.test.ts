import { ALERT_PAGE_SIZE } from '@tinwire/protocol';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { DAY_MS } from '../runtime/clock';
import { startTestServer } from '../testing';
import { deleteOldAlerts } from './queries';
import { createAlertFrame } from './testing/alertFrame';

const server = await startTestServer();
let user;
let device;
let board;

beforeEach(async () => {
  user = await server.createUser();
  device = await user.createDevice();
  board = await device.connect();
});
afterAll(() => server.close());

function raiseAlert(fields?) {
  return board.sendAndWaitForAck(createAlertFrame(fields));
}

async function listAlerts(query = '') {
  return (await user.request('GET', `/alerts${query}`)).body;
}

test('stores an alert before acknowledging it', async () => {
  await raiseAlert();

  expect(await listAlerts()).toMatchObject([
    { deviceId: device.id, key: 'temp', value: 31.5, limit: 30, message: 'Too hot', read: false },
  ]);
});

test('sends an alert to the open app', async () => {
  const app = await user.connectApp();

  await raiseAlert();

  expect((await app.waitForFrame('alert')).alert).toEqual((await listAlerts())[0]);
});

test('stores a resent alert once', async () => {
  await raiseAlert({ id: 'a1' });
  await raiseAlert({ id: 'a1' });

  expect(await listAlerts()).toHaveLength(1);
});

test('keeps the original time of an alert that arrives late', async () => {
  const ts = Date.now() - DAY_MS;

  await raiseAlert({ ts });

  expect(await listAlerts()).toMatchObject([{ ts }]);
});

test('clamps a future time to the arrival time', async () => {
  await raiseAlert({ ts: Date.now() + DAY_MS });

  expect((await listAlerts())[0].ts).toBeLessThanOrEqual(server.clock.now());
});

test('adds the unit of the variable', async () => {
  await board.declareVariables({ key: 'temp', unit: '°C' });

  await raiseAlert();

  expect((await listAlerts())[0].parameters).toEqual({ operator: '>', unit: '°C' });
});

test('pages through alerts of the same time without a gap', async () => {
  for (let value = 0; value <= ALERT_PAGE_SIZE; value++) await raiseAlert({ value, ts: 1000 });

  const firstPage = await listAlerts();
  const secondPage = await listAlerts(`?beforeId=${firstPage.at(-1).id}`);

  expect(firstPage.at(-1).value).toBe(1);
  expect(secondPage).toMatchObject([{ value: 0 }]);
});

test('filters by board', async () => {
  const otherDevice = await user.createDevice();
  await raiseAlert();

  expect(await listAlerts(`?deviceId=${otherDevice.id}`)).toEqual([]);
});

test('a summary counts the unread alerts among all', async () => {
  for (const value of [1, 2, 3, 4]) await raiseAlert({ value });
  await user.request('POST', '/alerts/read', { alertIds: [(await listAlerts())[0].id] });

  const { body } = await user.request('GET', '/alerts/summary');

  expect(body).toMatchObject([{ totalCount: 4, unreadCount: 3 }]);
});

test('a summary holds the three latest alerts', async () => {
  for (const value of [1, 2, 3, 4]) await raiseAlert({ value });

  const { body } = await user.request('GET', '/alerts/summary');

  expect(body).toMatchObject([{ latestAlerts: [{ value: 4 }, { value: 3 }, { value: 2 }] }]);
});

test('marks every alert read', async () => {
  await raiseAlert();

  await user.request('POST', '/alerts/read', {});

  expect(await listAlerts()).toMatchObject([{ read: true }]);
});

test("does not list another user's alerts", async () => {
  await raiseAlert();
  const otherUser = await server.createUser();

  expect((await otherUser.request('GET', `/alerts?deviceId=${device.id}`)).body).toEqual([]);
});

test("does not mark another user's alerts read", async () => {
  await raiseAlert();
  const otherUser = await server.createUser();

  await otherUser.request('POST', '/alerts/read', { alertIds: [(await listAlerts())[0].id] });

  expect(await listAlerts()).toMatchObject([{ read: false }]);
});

test('keeps the newest alerts of a board when it has too many', async () => {
  for (const ts of [2000, 3000, 1000]) await raiseAlert({ ts });

  await deleteOldAlerts(server.database, 2);

  expect(await listAlerts()).toMatchObject([{ ts: 3000 }, { ts: 2000 }]);
});
