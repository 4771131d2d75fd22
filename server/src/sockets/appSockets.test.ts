import { UNAUTHORIZED_CLOSE_CODE } from '@tinwire/protocol';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { APP_FRAME_RATE_LIMIT, MAX_APP_SOCKETS_PER_USER } from '../limits';
import { startTestServer } from '../testing';
import { TestAppSocket } from '../testing/testSockets';
import { AUTH_TIMEOUT_MS } from './appConnection';
import { CLOSE_CODES } from './frameSocket';

const server = await startTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});
afterAll(() => server.close());

test('sends an event to every socket of the user', async () => {
  const apps = [await user.connectApp(), await user.connectApp()];
  const device = await user.createDevice();
  await device.connect();
  for (const app of apps) {
    expect(await app.waitForFrame('status')).toMatchObject({ deviceId: device.id });
  }
});

test('closes a socket that never authenticates', async () => {
  const app = await new TestAppSocket(server.url).waitForOpen();
  await server.advanceTime(AUTH_TIMEOUT_MS);
  expect(await app.waitForClose()).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('answers an invalid frame with an error', async () => {
  const app = await user.connectApp();
  app.webSocket.send('not JSON');
  expect(await app.waitForFrame('error')).toMatchObject({ code: 'invalid-request' });
});

test('refuses frames past the rate limit', async () => {
  const app = await user.connectApp();
  for (let index = 0; index < 4 * APP_FRAME_RATE_LIMIT.burst; index++) app.send({ type: 'ping' });
  expect(await app.waitForFrame('error')).toMatchObject({ code: 'rate-limited' });
});

test('refuses sockets past the limit of an account', async () => {
  await Promise.all(Array.from({ length: MAX_APP_SOCKETS_PER_USER }, () => user.connectApp()));
  const app = await new TestAppSocket(server.url).waitForOpen();
  app.send({ type: 'auth', accessToken: user.accessToken });
  expect(await app.waitForClose()).toBe(CLOSE_CODES.policyViolation);
});
