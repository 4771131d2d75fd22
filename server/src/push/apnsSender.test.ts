import { startFakeApns } from '@tinwire/dev-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApnsSender } from './apnsSender';
import { PUSH_MESSAGE } from './testing/pushMessage';

const TOKEN = 'ab12cd34';

async function startSender() {
  const apns = await startFakeApns();
  onTestFinished(apns.close);
  const sender = createApnsSender(apns.options);
  return { apns, sendPush: (token = TOKEN) => sender.sendPush(token, PUSH_MESSAGE) };
}

test('reports an accepted push as delivered', async () => {
  const { sendPush } = await startSender();
  expect(await sendPush()).toEqual({ outcome: 'delivered' });
});

test("sends the message in the service's format", async () => {
  const { apns, sendPush } = await startSender();
  await sendPush();
  expect(apns.deliveries[0]).toMatchObject({
    token: TOKEN,
    payload: {
      aps: { alert: { title: 'Garage freezer', body: 'Freezer is warm' } },
      deviceId: PUSH_MESSAGE.deviceId,
    },
  });
});

test('marks the push as an immediate alert', async () => {
  const { apns, sendPush } = await startSender();
  await sendPush();
  expect(apns.deliveries[0].headers).toMatchObject({
    'apns-push-type': 'alert',
    'apns-priority': '10',
  });
});

test('shares one provider token between concurrent pushes', async () => {
  const { apns, sendPush } = await startSender();
  await Promise.all([sendPush(), sendPush()]);
  expect(apns.deliveries[1].headers.authorization).toBe(apns.deliveries[0].headers.authorization);
});

test('signs a new provider token after ExpiredProviderToken', async () => {
  const { apns, sendPush } = await startSender();
  await sendPush();
  apns.queuedResponses.push({ status: 403, body: { reason: 'ExpiredProviderToken' } });
  await sendPush();
  await sendPush();
  expect(apns.deliveries[1].headers.authorization).not.toBe(
    apns.deliveries[0].headers.authorization,
  );
});

test('reports an unregistered token as invalid', async () => {
  const { apns, sendPush } = await startSender();
  apns.queuedResponses.push({ status: 410, body: { reason: 'Unregistered', timestamp: 1 } });
  expect(await sendPush()).toEqual({ outcome: 'invalid-token' });
});

test('reports a malformed token as invalid', async () => {
  const { sendPush } = await startSender();
  expect(await sendPush('not-hexadecimal')).toEqual({ outcome: 'invalid-token' });
});

test('reports an outage as a failure with its reason', async () => {
  const { apns, sendPush } = await startSender();
  apns.queuedResponses.push({ status: 503, body: { reason: 'ServiceUnavailable' } });
  expect(await sendPush()).toEqual({
    outcome: 'failed',
    reason: 'APNs responded 503 ServiceUnavailable',
  });
});

test('reconnects after APNs closes the connection', async () => {
  const { apns, sendPush } = await startSender();
  await sendPush();
  apns.closeSessions();
  expect(await vi.waitFor(sendPush, 10_000)).toEqual({ outcome: 'delivered' });
});

test('rejects when APNs is unreachable', async () => {
  const { apns, sendPush } = await startSender();
  apns.close();
  await expect(sendPush()).rejects.toThrow('ECONNREFUSED');
});
