import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { startFakeFcm } from '../../../dev/server/src/push/fakeFcm';
import { createAlertFrame } from '../alerts/testing/alertFrame';
import { createTestDeployment, waitUntil } from '../testing';

const fcm = await startFakeFcm();
const keyDirectory = await mkdtemp(path.join(tmpdir(), 'tinwire-fcm-'));
const keyPath = path.join(keyDirectory, 'service-account.json');
await writeFile(keyPath, JSON.stringify(fcm.options.serviceAccount));
const deployment = await createTestDeployment({
  environment: { FCM_URL: fcm.options.url, FCM_SERVICE_ACCOUNT_FILE: keyPath },
});

afterAll(async () => {
  await deployment.close();
  fcm.close();
  await rm(keyDirectory, { recursive: true });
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
