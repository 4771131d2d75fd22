import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Api } from './api';

const api = new Api('https://tinwire.test', { getAccessToken: async () => 'access' });

function waitForAbort(_url, { signal }) {
  return new Promise((_resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

async function getDownloadUrl(deviceId, path) {
  await api.download('downloadFile', { params: { deviceId }, query: { path } });
  return new URL(fetch.mock.lastCall[0]);
}

beforeEach(() => {
  const fetchMock = vi.fn(async () => new Response(''));
  vi.stubGlobal('fetch', fetchMock);
});
afterEach(() => vi.unstubAllGlobals());

test('a path parameter is percent-encoded', async () => {
  const { pathname } = await getDownloadUrl('a/b', 'log.txt');

  expect(pathname).toContain('/a%2Fb/');
});

test('a query parameter keeps its reserved characters', async () => {
  const { searchParams } = await getDownloadUrl('device', 'a&b #1+2.txt');

  expect(searchParams.get('path')).toBe('a&b #1+2.txt');
});

test('the error page of a proxy becomes service-unavailable', async () => {
  fetch.mockResolvedValue(new Response('<html>Bad Gateway</html>', { status: 502 }));

  await expect(api.request('listDevices')).rejects.toMatchObject({ code: 'service-unavailable' });
});

test('a request without a response fails after timeoutMs', async () => {
  fetch.mockImplementation(waitForAbort);

  const response = api.request('listDevices', { timeoutMs: 1 });

  await expect(response).rejects.toMatchObject({ code: 'timeout' });
});

test('an abort by the caller is not reported as a network error', async () => {
  fetch.mockImplementation(waitForAbort);

  const response = api.request('listDevices', { signal: AbortSignal.abort() });

  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
});
