import { startTestServer } from '@tinwire/server/testing';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { seedDevices } from './seedDevices';
import { prepareTestAccount } from './testAccount';

vi.mock('./seedDevices', () => ({ seedDevices: vi.fn() }));

let server;

beforeEach(async () => {
  seedDevices.mockReset();
  server = await startTestServer();
});
afterEach(() => server.close());

test('does not seed a complete account again', async () => {
  await prepareTestAccount(server.context);

  await prepareTestAccount(server.context);

  expect(seedDevices).toHaveBeenCalledTimes(1);
});

test('seeds again after an interrupted start', async () => {
  seedDevices.mockRejectedValueOnce(new Error('Interrupted'));
  await prepareTestAccount(server.context).catch(() => {});

  await prepareTestAccount(server.context);

  expect(seedDevices).toHaveBeenCalledTimes(2);
});
