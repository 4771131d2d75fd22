import { afterEach, expect, test, vi } from 'vitest';
import { createClient } from './client';
import { createTokenStore } from './tokenStore';

const OLD_TOKENS = { accessToken: 'old-access', refreshToken: 'old-refresh' };
const TOKEN_RESPONSE = {
  access_token: 'new-access',
  refresh_token: 'new-refresh',
  token_type: 'Bearer',
  expires_in: 900,
};

const failNetwork = () => Promise.reject(new TypeError('Network request failed'));

/** A client whose access token has expired. `restartClient` returns another on the same storage. */
async function setUpClient() {
  const entries = new Map();
  const tokenStore = createTokenStore({
    getItem: (key) => entries.get(key) ?? null,
    setItem: (key, value) => void entries.set(key, value),
    removeItem: (key) => void entries.delete(key),
  });
  await tokenStore.saveTokens(OLD_TOKENS);

  const refreshEndpoint = vi.fn(() => Response.json(TOKEN_RESPONSE));
  const revokeEndpoint = vi.fn(() => Response.json({}));
  vi.stubGlobal('fetch', async (url, { headers, body }) => {
    if (url.endsWith('/oauth/token')) return refreshEndpoint();
    if (url.endsWith('/oauth/revoke')) {
      return revokeEndpoint(new URLSearchParams(body).get('token'));
    }
    return headers.Authorization === 'Bearer new-access'
      ? Response.json([])
      : Response.json({ error: { code: 'unauthorized', message: '' } }, { status: 401 });
  });

  const onSessionExpired = vi.fn();
  const restartClient = () =>
    createClient({
      serverUrl: 'https://tinwire.test',
      clientId: 'test',
      tokenStore,
      onSessionExpired,
    });
  return {
    ...restartClient(),
    restartClient,
    tokenStore,
    refreshEndpoint,
    revokeEndpoint,
    onSessionExpired,
  };
}

afterEach(() => vi.unstubAllGlobals());

test('a request that gets a 401 is repeated with a refreshed token', async () => {
  const { api } = await setUpClient();

  expect(await api.request('listDevices')).toEqual([]);
});

test('concurrent callers share one refresh', async () => {
  const { api, auth, refreshEndpoint } = await setUpClient();

  await Promise.all([
    api.request('listDevices'),
    api.request('listDevices'),
    auth.refreshAccessToken(OLD_TOKENS.accessToken),
  ]);

  expect(refreshEndpoint).toHaveBeenCalledOnce();
});

test('a 401 that arrives after the refresh causes no second one', async () => {
  const { api, auth, refreshEndpoint } = await setUpClient();
  await api.request('listDevices');

  expect(await auth.refreshAccessToken(OLD_TOKENS.accessToken)).toBe('new-access');
  expect(refreshEndpoint).toHaveBeenCalledOnce();
});

test('a rejected refresh token signs the user out', async () => {
  const { api, tokenStore, refreshEndpoint, onSessionExpired } = await setUpClient();
  refreshEndpoint.mockReturnValue(Response.json({ error: 'invalid_grant' }, { status: 400 }));

  await expect(api.request('listDevices')).rejects.toMatchObject({ code: 'unauthorized' });

  expect(onSessionExpired).toHaveBeenCalledOnce();
  expect(await tokenStore.loadTokens()).toBeNull();
});

test.each([
  ['a network error', failNetwork],
  ['a 503', () => new Response('Service Unavailable', { status: 503 })],
  ['a 429', () => new Response('', { status: 429 })],
  ['the page of a captive portal', () => new Response('<html></html>')],
])('%s during a refresh keeps the session', async (_cause, respond) => {
  const { api, tokenStore, refreshEndpoint, onSessionExpired } = await setUpClient();
  refreshEndpoint.mockImplementation(respond);

  await expect(api.request('listDevices')).rejects.toThrow();

  expect(onSessionExpired).not.toHaveBeenCalled();
  expect(await tokenStore.loadTokens()).toEqual(OLD_TOKENS);
});

test('a sign-out during a refresh revokes the new refresh token', async () => {
  const { auth, revokeEndpoint } = await setUpClient();

  await Promise.all([auth.refreshAccessToken(OLD_TOKENS.accessToken), auth.signOut()]);

  expect(revokeEndpoint).toHaveBeenCalledExactlyOnceWith('new-refresh');
});

test('a refresh that starts during a sign-out stores no tokens', async () => {
  const { auth, tokenStore } = await setUpClient();

  await Promise.allSettled([auth.signOut(), auth.refreshAccessToken(OLD_TOKENS.accessToken)]);

  expect(await tokenStore.loadTokens()).toBeNull();
});

test('a sign-out while offline deletes the tokens', async () => {
  const { auth, revokeEndpoint } = await setUpClient();
  revokeEndpoint.mockImplementation(failNetwork);

  await auth.signOut();

  await expect(auth.getAccessToken()).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a failed revocation is repeated after a restart', async () => {
  const { auth, restartClient, revokeEndpoint } = await setUpClient();
  revokeEndpoint.mockImplementationOnce(failNetwork);
  await auth.signOut();

  await restartClient().auth.revokePendingTokens();

  expect(revokeEndpoint.mock.calls).toEqual([['old-refresh'], ['old-refresh']]);
});

test('a successful revocation is not repeated', async () => {
  const { auth, revokeEndpoint } = await setUpClient();
  await auth.signOut();

  await auth.revokePendingTokens();

  expect(revokeEndpoint).toHaveBeenCalledOnce();
});
