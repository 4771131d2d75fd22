import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { httpExchange } from '../bindings';
import { QueuedHttpClient } from './http';

vi.mock('./clock', () => import('./testing/nodeModules'));
vi.mock('./encoding', () => import('./testing/nodeModules'));
vi.mock('../bindings', () => ({
  system: { getFreeMemoryBytes: () => 8_000 },
  httpExchange: {
    create: vi.fn(),
    setHeader: vi.fn(),
    start: vi.fn(),
    getOutcome: vi.fn(() => 200),
    getLocation: vi.fn(),
    getBody: () => Buffer.from('body'),
    delete: vi.fn(),
  },
}));

let client;
beforeEach(() => {
  vi.useFakeTimers().resetAllMocks();
  client = new QueuedHttpClient();
});
afterEach(() => void vi.useRealTimers());

async function sendRequest(fields) {
  const limits = { timeoutMs: 1_000, maxResponseBytes: 16_384 };
  const request = { method: 'GET', url: 'https://a.test/old', headers: {}, ...limits, ...fields };
  const result = client.sendRequest(request);
  await vi.advanceTimersByTimeAsync(request.timeoutMs);
  return result;
}

function redirectOnce(location) {
  httpExchange.getOutcome.mockReturnValueOnce(302);
  httpExchange.getLocation.mockReturnValueOnce(Buffer.from(location));
}

test('returns the response of an exchange', async () => {
  expect(await sendRequest()).toEqual({ status: 200, body: 'body' });
});

test.each([
  { url: 'a.test' },
  { url: 'ftp://a.test' },
  { headers: { 'Api Key': 'secret' } },
  { headers: { Key: 'secret\r\nOther: 1' } },
])('refuses the request %j', async (fields) => {
  expect(await sendRequest(fields)).toEqual({ failure: 'invalid-request' });
});

test('limits a response to a quarter of the free memory', async () => {
  await sendRequest();
  expect(httpExchange.create.mock.lastCall.at(-1)).toBe(2_000);
});

test('follows the redirect of a POST with a GET', async () => {
  redirectOnce('/new');
  await sendRequest({ method: 'POST', body: '{}' });
  expect(httpExchange.create.mock.lastCall.slice(0, 2)).toEqual(['https://a.test/new', 'GET']);
});

test('sends no headers to another origin after a redirect', async () => {
  redirectOnce('https://b.test/');
  await sendRequest({ headers: { Key: 'secret' } });
  expect(httpExchange.setHeader).toHaveBeenCalledOnce();
});

test('fails on a redirect loop', async () => {
  httpExchange.getOutcome.mockReturnValue(302);
  httpExchange.getLocation.mockReturnValue(Buffer.from('/old'));
  expect(await sendRequest()).toEqual({ failure: 'unreachable' });
});

test('starts no second exchange while one that timed out still runs', async () => {
  httpExchange.getOutcome.mockReturnValue(undefined);
  await sendRequest();
  expect(await sendRequest()).toEqual({ failure: 'timeout' });
  expect(httpExchange.create).toHaveBeenCalledOnce();
});

test('frees an exchange that could not start', async () => {
  httpExchange.start.mockImplementationOnce(() => {
    throw new Error('ESP_ERR_NO_MEM');
  });
  expect(await sendRequest()).toEqual({ failure: 'unreachable' });
  expect(httpExchange.delete).toHaveBeenCalledOnce();
});
