import { createFcmError, startFakeFcm } from '@tinwire/dev-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createAlertFrame } from '../alerts/testing/alertFrame';
import { deleteExpiredCredentials } from '../auth/expiry';
import { SESSION_IDLE_LIFETIME_MS } from '../auth/sessions';
import { SECOND_MS } from '../runtime/clock';
import { startTestServer } from '../testing';
import { postForm } from '../testing/oauthFlow';
import { waitForDueJobs } from '../testing/waitForDueJobs';
import { createFcmSender } from './fcmSender';

const fcm = await startFakeFcm();
const server = await startTestServer({ pushSenders: { android: createFcmSender(fcm.options) } });
let user;
let device;
let board;

beforeEach(async () => {
  fcm.deliveries.length = 0;
  user = await server.createUser();
  device = await user.createDevice({ name: 'Greenhouse' });
  board = await device.connect();
  await registerToken(user, 'phone');
});
afterAll(async () => {
  await server.close();
  fcm.close();
});

function registerToken(session, token, platform = 'android') {
  return session.request('POST', '/push-token', { token, platform });
}

async function raiseAlert(fields?) {
  await board.sendAndWaitForAck(createAlertFrame(fields));
  await waitForDueJobs(server.database);
}

async function advanceSeconds(seconds) {
  await server.advanceTime(seconds * SECOND_MS);
  await waitForDueJobs(server.database);
}

function listPushedTokens() {
  return fcm.deliveries.map(({ token }) => token).sort();
}

test('identifies the board', async () => {
  await raiseAlert();

  expect(fcm.deliveries).toMatchObject([
    { notification: { title: 'Greenhouse' }, data: { deviceId: device.id } },
  ]);
});

test("carries the script's message", async () => {
  await raiseAlert();

  expect(fcm.deliveries[0].notification.body).toBe('Too hot\nTemp 31.5, above 30');
});

test("formats a push in the user's language", async () => {
  await user.request('PATCH', '/me', { locale: 'de' });

  await raiseAlert({ message: '' });

  expect(fcm.deliveries[0].notification.body).toBe('Grenzwert erreicht\nTemp 31,5, über 30');
});

test('pushes to each phone of the user', async () => {
  await registerToken(await server.signIn(user), 'tablet');

  await raiseAlert();

  expect(listPushedTokens()).toEqual(['phone', 'tablet']);
});

test('pushes a resent alert once', async () => {
  await raiseAlert({ id: 'a1' });
  await raiseAlert({ id: 'a1' });

  expect(listPushedTokens()).toEqual(['phone']);
});

describe('the alert of a muted board', () => {
  beforeEach(async () => {
    await user.request('PATCH', device.path, { alertsMuted: true });
    await raiseAlert();
  });

  test('is not pushed', () => {
    expect(listPushedTokens()).toEqual([]);
  });

  test('is stored', async () => {
    expect((await user.request('GET', '/alerts')).body).toHaveLength(1);
  });
});

test('retries after the push service fails', async () => {
  fcm.queuedResponses.push(createFcmError(503, 'UNAVAILABLE'));
  await raiseAlert();

  await advanceSeconds(5);

  expect(listPushedTokens()).toEqual(['phone']);
});

test('waits as long as Retry-After asks', async () => {
  const headers = { 'retry-after': '60' };
  fcm.queuedResponses.push({ ...createFcmError(429, 'QUOTA_EXCEEDED'), headers });
  await raiseAlert();

  await advanceSeconds(30);
  expect(listPushedTokens()).toEqual([]);

  await advanceSeconds(30);
  expect(listPushedTokens()).toEqual(['phone']);
});

test('stops pushing to a token that the service rejects', async () => {
  fcm.queuedResponses.push(createFcmError(404, 'UNREGISTERED'));
  await raiseAlert();

  await raiseAlert();

  expect(listPushedTokens()).toEqual([]);
});

test('replaces the token of a phone when it changes', async () => {
  await registerToken(user, 'renewed');

  await raiseAlert();

  expect(listPushedTokens()).toEqual(['renewed']);
});

test('stops pushing to a phone that moved to another account', async () => {
  await registerToken(await server.createUser(), 'phone');

  await raiseAlert();

  expect(listPushedTokens()).toEqual([]);
});

test('stops pushing to a phone that signed out', async () => {
  await postForm(`${server.url}/oauth/revoke`, { token: user.refreshToken });

  await raiseAlert();

  expect(listPushedTokens()).toEqual([]);
});

test('keeps pushing to a phone whose app is never opened', async () => {
  await deleteExpiredCredentials(server.database, Date.now() + 2 * SESSION_IDLE_LIFETIME_MS);

  await raiseAlert();

  expect(listPushedTokens()).toEqual(['phone']);
});

test('lists only the platforms that have credentials', async () => {
  expect((await user.request('GET', '/push-status')).body).toEqual({ platforms: ['android'] });
});
