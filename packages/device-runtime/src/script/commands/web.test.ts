import { evaluateExpression, getOutput, nodeHttpClient, startSimulation } from '@tinwire/simulator';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test } from 'vitest';

const BODIES = {
  '/weather': '{"main": {"temp": 21.5}, "__proto__": {"a": 1}}',
  '/text': 'Grüße',
  '/large': 'x'.repeat(20_000),
  '/deep': '['.repeat(5_000) + ']'.repeat(5_000),
};

const server = createServer(async (request, response) => {
  const { url, method, headers } = request;
  if (url === '/silent') return;
  if (url === '/echo') {
    return response.end(JSON.stringify({ method, headers, body: await readText(request) }));
  }
  response.writeHead(url in BODIES ? 200 : 404).end(BODIES[url]);
});
const options = { http: nodeHttpClient, durationMs: 10 };
let origin;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test('fetch_text gives the body', async () => {
  expect(await evaluateExpression(`fetch_text("${origin}/text")`, options)).toBe('Grüße');
});

test('fetch_json gives maps whose keys are all ordinary', async () => {
  expect(await evaluateExpression(`fetch_json("${origin}/weather")`, options)).toBe(
    '{main: {temp: 21.5}, __proto__: {a: 1}}',
  );
});

test('headers reach the server', async () => {
  const expression = `fetch_json("${origin}/echo", headers: {"X-Key": "k1"}).headers["x-key"]`;
  expect(await evaluateExpression(expression, options)).toBe('k1');
});

test('post_json sends its value as JSON', async () => {
  const source = `let echo = post_json("${origin}/echo", {temp: 21.456, tags: [null]})
    print(echo.method, echo.headers["content-type"], echo.body)`;
  expect(await getOutput(source, options)).toEqual([
    'POST application/json {"temp":21.456,"tags":[null]}',
  ]);
});

test('post_json gives an answer that is not JSON as text', async () => {
  expect(await evaluateExpression(`post_json("${origin}/text", {})`, options)).toBe('Grüße');
});

test.each([
  ['an error status', '"ORIGIN/absent"', 'response-status'],
  ['a response over 16 KB', '"ORIGIN/large"', 'response-too-large'],
  ['a response that is not JSON', '"ORIGIN/text"', 'response-not-json'],
  ['deeply nested JSON', '"ORIGIN/deep"', 'response-not-json'],
  ['an address without a scheme', '"weather"', 'request-invalid'],
  ['a line break in a header', '"ORIGIN/echo", headers: {a: "1\\nb: 2"}', 'request-invalid'],
])('%s gives null with a warning', async (_cause, values, code) => {
  const source = `print(fetch_json(${values.replace('ORIGIN', origin)}))`;
  const { events } = await startSimulation(source, options);
  expect(events).toMatchObject([{ type: 'warning', code, line: 1 }, { text: 'null' }]);
});

test('a server that never answers gives null with a warning', async () => {
  const http = {
    sendRequest: (request) => nodeHttpClient.sendRequest({ ...request, timeoutMs: 20 }),
  };
  const { events } = await startSimulation(`print(fetch_text("${origin}/silent"))`, {
    ...options,
    http,
  });
  expect(events).toMatchObject([
    { code: 'request-timeout', parameters: { seconds: 10 } },
    { text: 'null' },
  ]);
});

test('a request without a network gives null with a warning', async () => {
  const { events } = await startSimulation(`print(fetch_text("${origin}/text"))`, {
    durationMs: 10,
  });
  expect(events).toMatchObject([{ code: 'request-unreachable' }, { text: 'null' }]);
});

test('a pending request suspends only its own task', async () => {
  const source = `every 1h\nprint(fetch_text("${origin}/text"))\nend\nevery 1h\nprint("other")\nend`;
  expect(await getOutput(source, options)).toEqual(['other', 'Grüße']);
});
