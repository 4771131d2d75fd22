import { afterAll, expect, test } from 'vitest';
import { DAY_MS } from '../runtime/clock';
import { startTestServer } from '../testing';
import { listStoredPoints } from '../testing/storedTelemetry';
import { dropExpiredHistory } from './retention';

const server = await startTestServer();
const user = await server.createUser();
const device = await user.createDevice();
const board = await device.connect();
afterAll(() => server.close());

const cleanUpTs = Date.now() + 10 * DAY_MS;
await board.publishPoints(
  { key: 'door', value: 'open', ts: cleanUpTs - 32 * DAY_MS },
  { key: 'temp', value: 32, ts: cleanUpTs - 32 * DAY_MS },
  { key: 'temp', value: 30, ts: cleanUpTs - 30 * DAY_MS },
);
await dropExpiredHistory(server.database, cleanUpTs);

test('raw points are kept for 30 days', async () => {
  expect(await listStoredPoints(server.database, device.id)).toMatchObject([{ value: 30 }]);
});

test('hourly rollups outlast the raw points', async () => {
  const query = `key=temp&startTs=${cleanUpTs - 40 * DAY_MS}&endTs=${cleanUpTs}`;
  const { body } = await user.request('GET', `${device.path}/telemetry?${query}`);
  expect(body.buckets).toMatchObject([{ mean: 32 }, { mean: 30 }]);
});

test('a current value outlasts its raw point', async () => {
  const { body } = await user.request('GET', `${device.path}/variables`);
  expect(body[0]).toMatchObject({ key: 'door', lastValue: 'open' });
});
