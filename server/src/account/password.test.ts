import { UNAUTHORIZED_CLOSE_CODE } from '@tinwire/protocol';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { verifyPassword } from '../auth/passwords';
import { startTestServer } from '../testing';
import { createOAuthFlow, postForm } from '../testing/oauthFlow';
import { PASSWORD_LINK_LIFETIME_MS } from './passwordLinks';

vi.mock('../auth/passwords', { spy: true });

const NEW_PASSWORD = 'a new password';

const emails = [];
const server = await startTestServer({ mailer: { sendMail: async (email) => emails.push(email) } });
const flow = createOAuthFlow(server.url);
let user;

beforeEach(async () => {
  user = await server.createUser();
});
afterAll(() => server.close());

async function canSignIn(password) {
  const response = await postForm(flow.buildAuthorizeUrl(), { email: user.email, password });
  return response.status === 303;
}

const createChangeLink = async () => (await user.request('POST', '/me/password-link')).body.url;

describe('changing the password', () => {
  const changePassword = async (password = user.password) =>
    postForm(await createChangeLink(), { email: user.email, password, newPassword: NEW_PASSWORD });

  test('starts with the email filled in', async () => {
    const response = await fetch(await createChangeLink());
    expect(await response.text()).toContain(`value="${user.email}"`);
  });

  test('makes the new password valid', async () => {
    await changePassword();
    expect(await canSignIn(NEW_PASSWORD)).toBe(true);
  });

  test('makes the old password invalid', async () => {
    await changePassword();
    expect(await canSignIn(user.password)).toBe(false);
  });

  test('needs the current password', async () => {
    await changePassword('wrong');
    expect(await canSignIn(NEW_PASSWORD)).toBe(false);
  });

  test('keeps the session that asked for it', async () => {
    await changePassword();
    expect((await user.request('GET', '/me')).status).toBe(200);
  });

  test('ends the other sessions', async () => {
    const otherSession = await server.signIn(user);
    await changePassword();
    expect((await otherSession.request('GET', '/me')).status).toBe(401);
  });

  test("closes the other sessions' sockets", async () => {
    const app = await (await server.signIn(user)).connectApp();
    await changePassword();
    expect(await app.waitForClose()).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  test('revokes a code that the old password obtained', async () => {
    const code = await flow.requestCode(user);
    await changePassword();
    expect(await flow.exchangeCode(code)).toMatchObject({ error: 'invalid_grant' });
  });

  test('revokes a sign-in that was verifying the old password', async () => {
    verifyPassword.mockImplementationOnce(async () => {
      await changePassword();
      return true;
    });
    const code = await flow.requestCode(user);
    expect(await flow.exchangeCode(code)).toMatchObject({ error: 'invalid_grant' });
  });
});

describe('resetting the password', () => {
  const requestReset = (email) => postForm(`${server.url}/account/forgot-password`, { email });

  async function receiveEmail() {
    await requestReset(user.email);
    return vi.waitUntil(() => emails.find(({ to }) => to === user.email), 20_000);
  }

  const receiveLink = async () => (await receiveEmail()).text.match(/http\S+/)[0];

  test('sets the password through the emailed link', async () => {
    await postForm(await receiveLink(), { password: NEW_PASSWORD });
    expect(await canSignIn(NEW_PASSWORD)).toBe(true);
  });

  test('ends every session', async () => {
    await postForm(await receiveLink(), { password: NEW_PASSWORD });
    expect((await user.request('GET', '/me')).status).toBe(401);
  });

  test("writes the email in the user's language", async () => {
    await user.request('PATCH', '/me', { locale: 'fr' });
    expect((await receiveEmail()).subject).toBe('Réinitialisez votre mot de passe Tinwire');
  });

  test('accepts a link once', async () => {
    const link = await receiveLink();
    await postForm(link, { password: NEW_PASSWORD });
    await postForm(link, { password: 'another password' });
    expect(await canSignIn(NEW_PASSWORD)).toBe(true);
  });

  test('keeps the link valid when the new password is too short', async () => {
    const link = await receiveLink();
    await postForm(link, { password: 'short' });
    expect((await postForm(link, { password: NEW_PASSWORD })).status).toBe(200);
  });

  test('refuses an expired link', async () => {
    const link = await receiveLink();
    await server.advanceTime(PASSWORD_LINK_LIFETIME_MS);
    expect(await (await fetch(link)).text()).toContain('This link has expired');
  });

  test('refuses the token of a change link', async () => {
    const { search } = new URL(await createChangeLink());
    await postForm(`${server.url}/account/reset-password${search}`, { password: NEW_PASSWORD });
    expect(await canSignIn(NEW_PASSWORD)).toBe(false);
  });

  test('does not reveal whether an email has an account', async () => {
    const knownPage = await (await requestReset(user.email)).text();
    const unknownPage = await (await requestReset('nobody@example.com')).text();
    expect(unknownPage).toBe(knownPage);
  });

  test('says so when the server sends no email', async () => {
    const otherServer = await startTestServer({ settings: { databaseUrl: server.databaseUrl } });
    onTestFinished(() => otherServer.close());
    const response = await fetch(`${otherServer.url}/account/forgot-password`);
    expect(await response.text()).toContain('This server sends no email');
  });
});
