import { afterAll, expect, test } from 'vitest';
import { MAX_JSON_BODY_BYTES } from '../limits';
import { startTestServer } from '../testing';

const PREVIEW_ORIGIN = 'http://localhost:8081';

const server = await startTestServer({
  settings: { corsOrigins: [PREVIEW_ORIGIN] },
  configure: ({ router }) =>
    router.get('/failing', () => {
      throw new Error('internal detail');
    }),
});
const user = await server.createUser();
afterAll(() => server.close());

test('answers /health without a token', async () => {
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' });
});

test.each(['/unknown', '/devices/not-an-id'])('answers %s with not-found', async (path) => {
  const { status, body } = await user.request('GET', path);
  expect([status, body.error.code]).toEqual([404, 'not-found']);
});

test('answers a mistyped address in a browser with a page', async () => {
  const { status, headers } = await fetch(`${server.url}/edtor`, {
    headers: { accept: 'text/html' },
  });
  expect([status, headers.get('content-type')]).toEqual([404, 'text/html; charset=utf-8']);
});

test('refuses a body that is not JSON', async () => {
  const response = await fetch(`${server.url}/me`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${user.accessToken}`, 'content-type': 'application/json' },
    body: '{"locale":',
  });
  expect((await response.json()).error.code).toBe('invalid-request');
});

test('names the limit when a body is too large', async () => {
  const { body } = await user.request('PATCH', '/me', { padding: 'x'.repeat(MAX_JSON_BODY_BYTES) });
  expect(body.error).toEqual({
    code: 'too-large',
    message: `The body must be at most ${MAX_JSON_BODY_BYTES} bytes`,
  });
});

test('hides the cause of an internal error', async () => {
  expect((await user.request('GET', '/failing')).body.error).toEqual({
    code: 'internal-error',
    message: 'The server could not complete the request',
  });
});

test.each([
  [PREVIEW_ORIGIN, PREVIEW_ORIGIN],
  ['https://example.com', null],
])('answers the origin %s with the CORS header %s', async (origin, expectedHeader) => {
  const { headers } = await fetch(`${server.url}/health`, { headers: { origin } });
  expect(headers.get('access-control-allow-origin')).toBe(expectedHeader);
});
