// The limits that no feature's own tests reach. Their values are lowered, so that it takes few calls.

import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { MAX_DOWNLOAD_BYTES, MAX_FORM_BODY_BYTES } from './limits';
import { createAlertFrame, startTestServer } from './testing';
import { createOAuthFlow, postForm } from './testing/oauthFlow';
import { waitForDueJobs } from './testing/waitForDueJobs';

const ALLOWED_COUNT = vi.hoisted(() => 3);

vi.mock('./limits', async (importOriginal) => {
  const rateLimit = { perSecond: 0, burst: ALLOWED_COUNT };
  const windowLimit = { count: ALLOWED_COUNT, windowMs: 60_000 };
  return {
    ...(await importOriginal()),
    POINT_RATE_LIMIT: rateLimit,
    ALERT_RATE_LIMIT: rateLimit,
    TERMINAL_LINE_RATE_LIMIT: rateLimit,
    REQUEST_LIMIT: windowLimit,
    CHECKED_CHARACTER_LIMIT: { ...windowLimit, count: 100 },
    SIGN_IN_LIMIT_PER_EMAIL: windowLimit,
    FORM_LIMIT_PER_ADDRESS: windowLimit,
    RESET_EMAIL_LIMIT: windowLimit,
  };
});

const sendMail = vi.fn();
const server = await startTestServer({ mailer: { sendMail } });
const signInUrl = createOAuthFlow(server.url).buildAuthorizeUrl();
let user;

beforeEach(async () => {
  user = await server.createUser();
  await server.database.execute('DELETE FROM rate_limits');
});
afterAll(() => server.close());

/** Calls `operation` once more than is allowed, and returns the last result. */
async function exceedLimit(operation) {
  for (let index = 0; index < ALLOWED_COUNT; index++) await operation(index);
  return operation(ALLOWED_COUNT);
}

const createProxyHeaders = (index) => ({ 'x-forwarded-for': `192.0.2.${index}` });

test.each([
  ['point-rate-exceeded', { type: 'telemetry', points: [{ key: 'a', value: 1, ts: Date.now() }] }],
  ['alert-rate-exceeded', createAlertFrame()],
  ['line-rate-exceeded', { type: 'terminal', line: { direction: 'out', text: 'Hello' } }],
])("%s reaches the board's terminal", async (expectedCode, frame) => {
  const app = await user.connectApp();
  const board = await (await user.createDevice()).connect();

  await exceedLimit((sequenceNumber) => board.send({ ...frame, sequenceNumber }));

  const { line } = await app.waitForFrame('terminal', (event) => event.line.isError);
  expect(line.message.code).toBe(expectedCode);
});

test('an alert past the limit is dropped', async () => {
  const board = await (await user.createDevice()).connect();

  await exceedLimit(() => board.sendAndWaitForAck(createAlertFrame()));

  expect((await user.request('GET', '/alerts')).body).toHaveLength(ALLOWED_COUNT);
});

test('a request past the limit of an account is told when to try again', async () => {
  const { status, headers } = await exceedLimit(() => user.request('GET', '/me'));

  expect([status, headers.has('retry-after')]).toEqual([429, true]);
});

test('saves and sends share a limit of checked characters', async () => {
  const device = await user.createDevice();
  const script = { filename: 'main.tin', content: '#'.repeat(60) };
  const { body } = await user.request('POST', `${device.path}/scripts`, script);

  const { status } = await user.request('POST', `${device.path}/scripts/${body.id}/send`, body);

  expect(status).toBe(429);
});

test("the assistant's checks count towards that limit", async () => {
  const question = { mode: 'fix', text: 'Fix it', script: '#'.repeat(60) };

  expect((await user.request('POST', '/assistant', question)).status).toBe(429);
});

test('sign-in attempts for one email are limited across addresses', async () => {
  const fields = { email: user.email, password: 'wrong' };

  const response = await exceedLimit((index) =>
    postForm(signInUrl, fields, createProxyHeaders(index)),
  );

  expect(response.status).toBe(429);
});

test('sign-in attempts from one address are limited across emails', async () => {
  const response = await exceedLimit((index) =>
    postForm(signInUrl, { email: `maker${index}@example.com`, password: 'wrong' }),
  );

  expect(response.status).toBe(429);
});

test('sign-in attempts from one IPv6 network are limited across its addresses', async () => {
  const response = await exceedLimit((index) =>
    postForm(
      signInUrl,
      { email: `maker${index}@example.com`, password: 'wrong' },
      { 'x-forwarded-for': `2001:db8::${index}` },
    ),
  );

  expect(response.status).toBe(429);
});

test('reset emails to one account are limited', async () => {
  await exceedLimit(async (index) => {
    const url = `${server.url}/account/forgot-password`;
    await postForm(url, { email: user.email }, createProxyHeaders(index));
    await waitForDueJobs(server.database);
  });

  expect(sendMail).toHaveBeenCalledTimes(ALLOWED_COUNT);
});

test('a form past the size limit is refused', async () => {
  const response = await postForm(signInUrl, { password: 'x'.repeat(MAX_FORM_BODY_BYTES) });

  expect(response.status).toBe(413);
});

test('a download past the size limit is refused at its first chunk', async () => {
  const device = await user.createDevice();
  const chunk = { data: 'AAAA', sizeBytes: MAX_DOWNLOAD_BYTES + 1 };
  void (await device.connect()).answerRequest('file_read', { chunk });

  const { status } = await user.request('GET', `${device.path}/files/content?path=log.csv`);

  expect(status).toBe(413);
});
