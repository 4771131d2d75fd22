import { UNAUTHORIZED_CLOSE_CODE } from '@tinwire/protocol';
import { startSimulatedBoard } from '@tinwire/simulator';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createAlertFrame } from '../alerts/testing/alertFrame';
import { insertExchange } from '../assistant/queries';
import { DAY_MS } from '../runtime/clock';
import { rollUpPoints } from '../telemetry/rollups';
import { startTestServer, waitUntil } from '../testing';

const ACCOUNT_TABLES = [
  'authorization_codes',
  'password_links',
  'push_tokens',
  'session_tokens',
  'sessions',
  'users',
];
/** Their rows belong to no user, or are gone within seconds. */
const TRANSIENT_TABLES = ['deleted_variables', 'rate_limits', 'rollup_queue'];

let server;
let user;
let device;
let board;

beforeEach(async () => {
  server = await startTestServer();
  user = await server.createUser();
  device = await user.createDevice();
  await fillAccountTables();
  await fillDeviceTables();
});
afterEach(() => server.close());

async function fillAccountTables() {
  await user.request('POST', '/push-token', { token: 'phone', platform: 'ios' });
  await user.request('POST', '/me/password-link');
  await server.database.execute(
    "INSERT INTO authorization_codes VALUES ('', $1, '', '', '', '', 0)",
    [user.id],
  );
}

async function fillDeviceTables() {
  const simulatedBoard = startSimulatedBoard({
    chip: 'S3',
    serverUrl: server.url,
    deviceToken: device.token,
  });
  await waitUntil(async () => (await listFilledTables()).includes('terminal_lines'));
  simulatedBoard.stop();

  board = await device.connect();
  await board.sendAndWaitForAck(createAlertFrame());
  await board.publishPoints({ key: 'temp', value: 1, ts: Date.now() + DAY_MS });
  await rollUpPoints(server.database);
  await storeChatMessages(device.id);
  await server.database.execute(
    "INSERT INTO firmware_updates VALUES ($1, 'done', '1.0.0', '1.1.0', 100, NULL, 0)",
    [device.id],
  );
}

function storeChatMessages(deviceId) {
  const message = { userId: user.id, deviceId, mode: 'fix', chip: 'S3', text: 'Hi', createdAt: 0 };
  return insertExchange(
    server.database,
    { ...message, role: 'user' },
    { ...message, role: 'assistant' },
  );
}

async function listTables() {
  const rows = await server.database.queryRows(
    `SELECT relname AS name FROM pg_class
     WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p') AND NOT relispartition
       AND relname <> 'migrations'
     ORDER BY relname`,
  );
  return rows.map(({ name }) => name);
}

async function listFilledTables() {
  const filledTables = [];
  for (const table of await listTables()) {
    const row = await server.database.queryOptionalRow(`SELECT FROM ${table} LIMIT 1`);
    if (row) filledTables.push(table);
  }
  return filledTables;
}

test('these tests put a row into every table', async () => {
  const coveredTables = [...(await listFilledTables()), ...TRANSIENT_TABLES];

  expect((await listTables()).filter((table) => !coveredTables.includes(table))).toEqual([]);
});

test("deleting a board leaves only the account's own rows", async () => {
  await user.request('DELETE', device.path);

  await expect.poll(listFilledTables).toEqual(ACCOUNT_TABLES);
});

test('deleting an account leaves no row in any table', async () => {
  await storeChatMessages(null);

  await user.request('DELETE', '/me');

  await expect.poll(listFilledTables).toEqual([]);
});

test("deleting an account closes the board's socket", async () => {
  await user.request('DELETE', '/me');

  expect(await board.waitForClose()).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test("deleting an account closes the app's socket", async () => {
  const appSocket = await user.connectApp();

  await user.request('DELETE', '/me');

  expect(await appSocket.waitForClose()).toBe(UNAUTHORIZED_CLOSE_CODE);
});
