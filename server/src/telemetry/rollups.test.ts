import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { rollUpPoints } from './rollups';

const server = await startTestServer();
afterAll(() => server.close());

test('a variable that is locked during the rollup keeps its current value', async () => {
  const user = await server.createUser();
  const device = await user.createDevice();
  await (await device.connect()).publishPoints({ key: 'temp', value: 21, ts: Date.now() });

  await server.database.runTransaction(async (transaction) => {
    await transaction.execute('SELECT FROM variables FOR UPDATE');
    await rollUpPoints(server.database);
  });

  const { body } = await user.request('GET', `${device.path}/variables`);
  expect(body).toMatchObject([{ lastValue: 21 }]);
});
