import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { startFakeFcm } from '@tinwire/dev-server';
import { afterAll, expect, test } from 'vitest';
import { createAlertFrame } from '../alerts/testing/alertFrame';
import { createTestDeployment, waitUntil } from '../testing';
import { createTemporaryDirectory } from '../testing/createTemporaryDirectory';

const fcm = await startFakeFcm();
const keyPath = path.join(await createTemporaryDirectory(), 'service-account.json');
await writeFile(keyPath, JSON.stringify(fcm.options.serviceAccount));
const deployment = await createTestDeployment({
  environment: { FCM_URL: fcm.options.url, FCM_SERVICE_ACCOUNT_FILE: keyPath },
});

afterAll(async () => {
  await deployment.close();
  fcm.close();
});

test('delivers the push of a server that was killed after storing the alert', async () => {
  const server = await deployment.startServer();
  const user = await deployment.createUser(server);
  await user.request('POST', '/push-token', { token: 'phone', platform: 'android' });
  const board = await (await user.createDevice()).connect();
  const missingResponse = new Promise(() => {});
  fcm.queuedResponses.push(missingResponse);
  await board.sendAndWaitForAck(createAlertFrame());
  await waitUntil(() => fcm.queuedResponses.length === 0);

  await server.stop('SIGKILL');
  await deployment.startServer();

  await expect.poll(() => fcm.deliveries, { timeout: 25_000 }).toMatchObject([{ token: 'phone' }]);
}, 90_000);
