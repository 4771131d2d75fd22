import { createFcmError, startFakeFcm } from '@tinwire/dev-server';
import { expect, onTestFinished, test } from 'vitest';
import { createFcmSender } from './fcmSender';
import { PUSH_MESSAGE } from './testing/pushMessage';

async function startSender() {
  const fcm = await startFakeFcm();
  onTestFinished(fcm.close);
  const sender = createFcmSender(fcm.options);
  return { fcm, sendPush: () => sender.sendPush('token-1', PUSH_MESSAGE) };
}

test('reports an accepted push as delivered', async () => {
  const { sendPush } = await startSender();
  expect(await sendPush()).toEqual({ outcome: 'delivered' });
});

test("sends the message in the service's format", async () => {
  const { fcm, sendPush } = await startSender();
  await sendPush();
  expect(fcm.deliveries[0]).toMatchObject({
    token: 'token-1',
    notification: { title: 'Garage freezer', body: 'Freezer is warm' },
    data: { deviceId: PUSH_MESSAGE.deviceId },
  });
});

test('sends with high priority', async () => {
  const { fcm, sendPush } = await startSender();
  await sendPush();
  expect(fcm.deliveries[0]).toMatchObject({ android: { priority: 'HIGH' } });
});

test('shares one access token between concurrent pushes', async () => {
  const { fcm, sendPush } = await startSender();
  await Promise.all([sendPush(), sendPush()]);
  expect(fcm.accessTokens.size).toBe(1);
});

test('fetches a new access token after a 401', async () => {
  const { fcm, sendPush } = await startSender();
  await sendPush();
  fcm.accessTokens.clear();
  const results = [await sendPush(), await sendPush()];
  expect(results).toMatchObject([{ outcome: 'failed' }, { outcome: 'delivered' }]);
});

test.each([
  ['UNREGISTERED', 'invalid-token', createFcmError(404, 'UNREGISTERED')],
  ['a malformed token', 'invalid-token', createFcmError(400, 'INVALID_ARGUMENT', 'message.token')],
  ['a malformed payload', 'failed', createFcmError(400, 'INVALID_ARGUMENT', 'message.data')],
  ['SENDER_ID_MISMATCH', 'failed', createFcmError(403, 'SENDER_ID_MISMATCH')],
  ['UNAVAILABLE', 'failed', createFcmError(503, 'UNAVAILABLE')],
])('reports %s as %s', async (_description, expectedOutcome, response) => {
  const { fcm, sendPush } = await startSender();
  fcm.queuedResponses.push(response);
  expect((await sendPush()).outcome).toBe(expectedOutcome);
});

test('reads Retry-After in seconds', async () => {
  const { fcm, sendPush } = await startSender();
  fcm.queuedResponses.push({
    ...createFcmError(429, 'QUOTA_EXCEEDED'),
    headers: { 'retry-after': '90' },
  });
  expect(await sendPush()).toMatchObject({ retryAfterMs: 90_000 });
});

test('reads Retry-After as an HTTP date', async () => {
  const { fcm, sendPush } = await startSender();
  const retryDate = new Date(Date.now() + 3_600_000).toUTCString();
  fcm.queuedResponses.push({ status: 503, headers: { 'retry-after': retryDate } });
  expect((await sendPush()).retryAfterMs / 60_000).toBeCloseTo(60, 0);
});
