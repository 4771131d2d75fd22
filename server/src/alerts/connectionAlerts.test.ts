import { OFFLINE_ALERT_DELAY_MS, OFFLINE_TIMEOUT_MS } from '@tinwire/protocol';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../runtime/clock';
import { connectBoard, startTestServer } from '../testing';
import { waitForDueJobs } from '../testing/waitForDueJobs';

let server;
let user;
let device;

beforeEach(async () => {
  server = await startTestServer();
  user = await server.createUser();
  device = await user.createDevice();
  await (await device.connect()).close();
});
afterEach(() => server.close());

/** The server marks the board offline on the way. */
async function staySilent(durationMs) {
  await server.advanceTime(OFFLINE_TIMEOUT_MS);
  await server.advanceTime(durationMs - OFFLINE_TIMEOUT_MS);
  await waitForDueJobs(server.database);
}

async function listAlertKinds({ database } = server) {
  await waitForDueJobs(database);
  const rows = await database.queryRows('SELECT kind FROM alerts ORDER BY creation_order');
  return rows.map(({ kind }) => kind);
}

/** Stops the server for an hour, lets the board reconnect a minute later, and lists the alerts. */
async function listAlertKindsAfterOutage() {
  const { clock, databaseUrl } = server;
  await server.stop();
  clock.offsetMs += HOUR_MS;
  const restartedServer = await startTestServer({ settings: { databaseUrl }, clock });
  await restartedServer.advanceTime(MINUTE_MS);
  await waitForDueJobs(restartedServer.database);
  await connectBoard(restartedServer.url, device.token);
  return listAlertKinds(restartedServer).finally(() => restartedServer.close());
}

test('alerts when a board has been silent for five minutes', async () => {
  await staySilent(OFFLINE_ALERT_DELAY_MS);

  expect(await listAlertKinds()).toEqual(['offline']);
});

test('alerts again when that board is back', async () => {
  await staySilent(OFFLINE_ALERT_DELAY_MS);

  await device.connect();

  expect(await listAlertKinds()).toEqual(['offline', 'online']);
});

test('raises nothing for a board that is back within five minutes', async () => {
  await staySilent(4 * MINUTE_MS);

  await device.connect();
  await server.advanceTime(MINUTE_MS);

  expect(await listAlertKinds()).toEqual([]);
});

test('raises nothing for a board that has these alerts turned off', async () => {
  await user.request('PATCH', device.path, { offlineAlertsEnabled: false });

  await staySilent(OFFLINE_ALERT_DELAY_MS);

  expect(await listAlertKinds()).toEqual([]);
});

test('raises nothing for a server outage', async () => {
  expect(await listAlertKindsAfterOutage()).toEqual([]);
});

test('lets a board reconnect when its alert became due during a server outage', async () => {
  await staySilent(OFFLINE_ALERT_DELAY_MS - MINUTE_MS / 2);

  expect(await listAlertKindsAfterOutage()).toEqual([]);
});
