import { UNAUTHORIZED_CLOSE_CODE } from '@tinwire/protocol';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS } from '../runtime/clock';
import { startTestServer } from '../testing';
import { createOAuthFlow, postForm } from '../testing/oauthFlow';
import { AUTHORIZATION_CODE_LIFETIME_MS } from './authorizationCodes';
import { deleteExpiredCredentials } from './expiry';
import { ACCESS_TOKEN_LIFETIME_MS, SESSION_IDLE_LIFETIME_MS } from './sessions';

const GRANTED = { access_token: expect.any(String) };
const REJECTED = { error: 'invalid_grant' };

const server = await startTestServer();
const flow = createOAuthFlow(server.url);
let user;

beforeEach(async () => {
  user = await server.createUser();
});
afterAll(() => server.close());

describe('authorization code', () => {
  test.each([
    ['code_verifier', 'x'.repeat(43)],
    ['code_verifier', ''],
    ['client_id', 'tinwire-web'],
  ])('is rejected with %s "%s"', async (name, value) => {
    const code = await flow.requestCode(user);
    expect(await flow.exchangeCode(code, { [name]: value })).toMatchObject(REJECTED);
  });

  test('is rejected with another redirect', async () => {
    const code = await flow.requestCode(user);
    const result = await flow.exchangeCode(code, { redirect_uri: 'tinwire://other' });
    expect(result.error).toBe('invalid_request');
  });

  test('works once when it is exchanged twice at the same time', async () => {
    const code = await flow.requestCode(user);
    const results = await Promise.all([flow.exchangeCode(code), flow.exchangeCode(code)]);
    expect(results.filter((result) => result.access_token)).toHaveLength(1);
  });

  test('expires', async () => {
    const code = await flow.requestCode(user);
    await server.advanceTime(AUTHORIZATION_CODE_LIFETIME_MS);
    expect(await flow.exchangeCode(code)).toMatchObject(REJECTED);
  });
});

describe('refresh token', () => {
  test('is replaced by each refresh', async () => {
    const tokens = await flow.refreshTokens(user.refreshToken);
    expect(tokens.refresh_token).not.toContain(user.refreshToken);
  });

  test('has a successor that is accepted', async () => {
    const tokens = await flow.refreshTokens(user.refreshToken);
    expect(await flow.refreshTokens(tokens.refresh_token)).toMatchObject(GRANTED);
  });

  test('can be presented again long after its response was lost', async () => {
    await flow.refreshTokens(user.refreshToken);
    await server.advanceTime(60 * DAY_MS);
    await deleteExpiredCredentials(server.database, server.clock.now());
    const tokens = await flow.refreshTokens(user.refreshToken);
    expect(await flow.refreshTokens(tokens.refresh_token)).toMatchObject(GRANTED);
  });

  test('ends its session when it is reused after its successor', async () => {
    const second = await flow.refreshTokens(user.refreshToken);
    const third = await flow.refreshTokens(second.refresh_token);
    expect(await flow.refreshTokens(user.refreshToken)).toMatchObject(REJECTED);
    expect(await flow.refreshTokens(third.refresh_token)).toMatchObject(REJECTED);
  });

  test('is rejected for another client', async () => {
    const result = await flow.refreshTokens(user.refreshToken, { client_id: 'tinwire-web' });
    expect(result).toMatchObject(REJECTED);
  });

  test('cannot be replaced by an access token', async () => {
    expect(await flow.refreshTokens(user.accessToken)).toMatchObject(REJECTED);
  });

  test('expires when the session stays unused', async () => {
    await server.advanceTime(SESSION_IDLE_LIFETIME_MS);
    expect(await flow.refreshTokens(user.refreshToken)).toMatchObject(REJECTED);
  });
});

test('an access token expires', async () => {
  await server.advanceTime(ACCESS_TOKEN_LIFETIME_MS);
  expect((await user.request('GET', '/me')).status).toBe(401);
});

test('a token request without a body is an invalid request', async () => {
  const response = await fetch(`${server.url}/oauth/token`, { method: 'POST' });
  expect(await response.json()).toMatchObject({ error: 'invalid_request' });
});

describe('sign-out', () => {
  const revokeToken = (token) => postForm(`${server.url}/oauth/revoke`, { token });

  test('closes the socket of the session', async () => {
    const app = await user.connectApp();
    await revokeToken(user.refreshToken);
    expect(await app.waitForClose()).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  test("leaves the user's other sessions signed in", async () => {
    const otherSession = await server.signIn(user);
    await revokeToken(user.refreshToken);
    expect((await otherSession.request('GET', '/me')).status).toBe(200);
  });

  test('succeeds for an unknown token', async () => {
    expect((await revokeToken('unknown')).status).toBe(200);
  });
});
