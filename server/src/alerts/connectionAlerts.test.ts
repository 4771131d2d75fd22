import { OFFLINE_ALERT_DELAY_MS, OFFLINE_TIMEOUT_MS } from '@tinwire/protocol';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../runtime/clock';
import { connectBoard, startTestServer, waitUntil } from '../testing';
import { countBlockedQueries } from '../testing/countBlockedQueries';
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

/** The first step lets the server mark the board offline. */
async function advanceWithoutHeartbeat(durationMs) {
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
  await advanceWithoutHeartbeat(OFFLINE_ALERT_DELAY_MS);

  expect(await listAlertKinds()).toEqual(['offline']);
});

test('alerts again when that board is back', async () => {
  await advanceWithoutHeartbeat(OFFLINE_ALERT_DELAY_MS);

  await device.connect();

  expect(await listAlertKinds()).toEqual(['offline', 'online']);
});

test('alerts again for a board that is back while its offline alert is being stored', async () => {
  const { database } = server;
  let connecting;
  await database.runTransaction(async (transaction) => {
    await transaction.execute('LOCK alerts IN SHARE MODE');
    await server.advanceTime(OFFLINE_TIMEOUT_MS);
    await server.advanceTime(OFFLINE_ALERT_DELAY_MS);
    await waitUntil(async () => (await countBlockedQueries(database)) === 1);
    connecting = device.connect();
    await waitUntil(async () => (await countBlockedQueries(database)) === 2);
  });
  await connecting;

  expect(await listAlertKinds()).toEqual(['offline', 'online']);
});

test('raises nothing for a board that is back within five minutes', async () => {
  await advanceWithoutHeartbeat(4 * MINUTE_MS);

  await device.connect();
  await server.advanceTime(MINUTE_MS);

  expect(await listAlertKinds()).toEqual([]);
});

test('raises nothing for a board that has these alerts turned off', async () => {
  await user.request('PATCH', device.path, { offlineAlertsEnabled: false });

  await advanceWithoutHeartbeat(OFFLINE_ALERT_DELAY_MS);

  expect(await listAlertKinds()).toEqual([]);
});

test('raises nothing for a server outage', async () => {
  expect(await listAlertKindsAfterOutage()).toEqual([]);
});

test('lets a board reconnect when its alert became due during a server outage', async () => {
  await advanceWithoutHeartbeat(OFFLINE_ALERT_DELAY_MS - MINUTE_MS / 2);

  expect(await listAlertKindsAfterOutage()).toEqual([]);
});
