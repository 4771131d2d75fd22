import * as openid from 'openid-client';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { postForm } from '../testing/oauthFlow';
import { createRequester } from '../testing/testUser';

const server = await startTestServer();
const { email, password } = await server.createUser();
afterAll(() => server.close());

const fetchUser = (tokens) => createRequester(server.url, tokens.access_token)('GET', '/me');

async function signIn(clientId = 'tinwire-mobile', redirectUri = 'tinwire://auth') {
  const config = await openid.discovery(new URL(server.url), clientId, {}, openid.None(), {
    algorithm: 'oauth2',
    execute: [openid.allowInsecureRequests],
  });
  const pkceCodeVerifier = openid.randomPKCECodeVerifier();
  const expectedState = openid.randomState();
  const authorizationUrl = openid.buildAuthorizationUrl(config, {
    redirect_uri: redirectUri,
    code_challenge: await openid.calculatePKCECodeChallenge(pkceCodeVerifier),
    code_challenge_method: 'S256',
    state: expectedState,
  });
  const { headers } = await postForm(authorizationUrl, { email, password });
  const callbackUrl = new URL(headers.get('location'));
  const checks = { pkceCodeVerifier, expectedState };
  return { config, tokens: await openid.authorizationCodeGrant(config, callbackUrl, checks) };
}

test('openid-client signs in as the phone', async () => {
  const { tokens } = await signIn();
  expect((await fetchUser(tokens)).body.email).toBe(email);
});

test.each(['/editor', '/flash'])('openid-client signs in as the page %s', async (path) => {
  const { tokens } = await signIn('tinwire-web', server.url + path);
  expect((await fetchUser(tokens)).body.email).toBe(email);
});

test('openid-client refreshes its tokens', async () => {
  const { config, tokens } = await signIn();
  const refreshedTokens = await openid.refreshTokenGrant(config, tokens.refresh_token);
  expect((await fetchUser(refreshedTokens)).body.email).toBe(email);
});

test.each(['refresh_token', 'access_token'])('openid-client signs out by its %s', async (name) => {
  const { config, tokens } = await signIn();
  await openid.tokenRevocation(config, tokens[name]);
  expect((await fetchUser(tokens)).status).toBe(401);
});
