import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { findUserByEmail } from '../account/queries';
import { SIGN_IN_LIMIT_PER_EMAIL_AND_ADDRESS } from '../limits';
import { startTestServer } from '../testing';
import { createOAuthFlow, getRedirectParameters, postForm } from '../testing/oauthFlow';

const server = await startTestServer();
const { buildAuthorizeUrl } = createOAuthFlow(server.url);
afterAll(() => server.close());

const openPage = (parameters, headers) =>
  fetch(buildAuthorizeUrl(parameters), { headers, redirect: 'manual' });

describe('authorization request', () => {
  test.each([
    { redirect_uri: 'tinwire://auth/extra' },
    { redirect_uri: 'https://example.com/' },
    { client_id: 'tinwire-web' },
    { client_id: 'unknown' },
  ])('shows an error and does not redirect for %j', async (parameters) => {
    const response = await openPage(parameters);
    expect(response.status).toBe(400);
    expect(await response.text()).toContain('This link doesn’t work');
  });

  test.each([
    [{ code_challenge: '' }, 'invalid_request'],
    [{ code_challenge_method: 'plain' }, 'invalid_request'],
    [{ response_type: 'token' }, 'unsupported_response_type'],
  ])('returns %j to the client as %s', async (parameters, error) => {
    const response = await openPage({ ...parameters, state: 'a b&c' });
    expect(getRedirectParameters(response)).toMatchObject({ error, state: 'a b&c' });
  });

  test.each([
    ['pt-BR', 'de', 'pt'],
    ['ja fr', 'de', 'fr'],
    ['', 'ja, en;q=0.5, es-MX;q=0.8', 'es'],
    ['ja', 'ko', 'en'],
  ])(
    'with ui_locales "%s" and Accept-Language "%s" is in %s',
    async (uiLocales, header, locale) => {
      const response = await openPage({ ui_locales: uiLocales }, { 'accept-language': header });
      expect(await response.text()).toContain(`<html lang="${locale}">`);
    },
  );
});

describe('sign-in', () => {
  const signIn = ({ email, password }, headers) =>
    postForm(buildAuthorizeUrl(), { email, password }, headers);

  async function exhaustAttempts(user) {
    for (let attempt = 0; attempt < SIGN_IN_LIMIT_PER_EMAIL_AND_ADDRESS.count; attempt++) {
      await signIn({ ...user, password: 'wrong' });
    }
  }

  test('accepts an email with capitals and a trailing space', async () => {
    const user = await server.createUser({ email: 'grace@example.com' });
    expect((await signIn({ ...user, email: 'Grace@Example.com ' })).status).toBe(303);
  });

  test('accepts a password whose accents are encoded differently', async () => {
    const user = await server.createUser({ password: 'crème brûlée'.normalize('NFC') });
    expect((await signIn({ ...user, password: user.password.normalize('NFD') })).status).toBe(303);
  });

  test.each([
    ['a wrong password', { password: 'wrong' }],
    ['an unknown email', { email: 'nobody@example.com' }],
  ])('does not say which field is incorrect for %s', async (_description, fields) => {
    const response = await signIn({ ...(await server.createUser()), ...fields });
    expect(response.status).toBe(400);
    expect(await response.text()).toContain('The email or password is incorrect.');
  });

  test('shows typed markup as text', async () => {
    const response = await signIn({ email: '"><script>', password: 'secret' });
    expect(await response.text()).toContain('value="&quot;&gt;&lt;script&gt;"');
  });

  test('does not send the password back', async () => {
    const response = await signIn({ email: 'nobody@example.com', password: 'my-secret' });
    expect(await response.text()).not.toContain('my-secret');
  });

  test('refuses even the right password after too many attempts', async () => {
    const user = await server.createUser();
    await exhaustAttempts(user);
    const response = await signIn(user);
    expect(response.status).toBe(429);
    expect(await response.text()).toContain('Try again in 15 min.');
  });

  test("is not blocked by another address's attempts", async () => {
    const user = await server.createUser();
    await exhaustAttempts(user);
    expect((await signIn(user, { 'x-forwarded-for': '192.0.2.7' })).status).toBe(303);
  });
});

describe('sign-up', () => {
  const FIELDS = { displayName: 'Ada', email: 'ada@example.com', password: 'correct horse' };
  const signUp = (fields, parameters) =>
    postForm(buildAuthorizeUrl({ prompt: 'create', ...parameters }), { ...FIELDS, ...fields });

  test('returns to the app with a code', async () => {
    const response = await signUp({ email: 'first@example.com' });
    expect(response.headers.get('location')).toMatch(/^tinwire:\/\/auth\?code=/);
  });

  test('gives the account the language of the page', async () => {
    await signUp({ email: 'jürgen@example.de' }, { ui_locales: 'de-AT' });
    const user = await findUserByEmail(server.database, 'jürgen@example.de');
    expect(user.locale).toBe('de');
  });

  test.each([
    [{ password: 'short' }, 'Use 8 to 256 characters.'],
    [{ email: 'ada@example' }, 'Enter an email address'],
    [{ email: 'eve,ada@example.com' }, 'Enter an email address'],
    [{ email: 'a\0@example.com' }, 'Enter an email address'],
    [{ displayName: '  ' }, 'Enter a name'],
  ])('explains why it refuses %j', async (fields, expectedText) => {
    expect(await (await signUp(fields)).text()).toContain(expectedText);
  });

  test('refuses an email that has an account', async () => {
    const { email } = await server.createUser();
    const response = await signUp({ email: email.toUpperCase() });
    expect(await response.text()).toContain('This email already has an account.');
  });

  test('creates no account when it is closed', async () => {
    const settings = { databaseUrl: server.databaseUrl, isSignUpClosed: true };
    const closedServer = await startTestServer({ settings });
    onTestFinished(() => closedServer.close());
    const url = createOAuthFlow(closedServer.url).buildAuthorizeUrl({ prompt: 'create' });
    expect((await postForm(url, FIELDS)).status).toBe(403);
    expect(await findUserByEmail(server.database, FIELDS.email)).toBeUndefined();
  });
});
