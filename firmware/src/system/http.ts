import type { HttpClient, HttpFailure, HttpRequest, HttpResult } from '@tinwire/device-runtime';
import { URL } from 'url';
import { httpExchange, system } from '../bindings';
import { clock, startPolling } from './clock';
import { encoding } from './encoding';
import { TaskQueue } from './taskQueue';

const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]+$/;
const LINE_BREAK_PATTERN = /[\r\n]/;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const METHOD_PRESERVING_STATUSES = [307, 308];
const MAX_REDIRECT_COUNT = 5;
/** A response is in memory as bytes, as text and as parsed JSON. */
const MEMORY_PER_RESPONSE_BYTE = 4;

type ExchangeResult =
  { status: number; body: string; location?: string } | { failure: HttpFailure };

/** Sends one request at a time, because a chip without PSRAM has no memory for more TLS sessions. */
export class QueuedHttpClient implements HttpClient {
  private readonly queue = new TaskQueue();

  sendRequest(request: HttpRequest): Promise<HttpResult> {
    const url = normalizeUrl(request.url);
    if (!url || !hasValidHeaders(request)) return Promise.resolve({ failure: 'invalid-request' });
    const deadlineMs = clock.getUptimeMs() + request.timeoutMs;
    return new Promise((resolve) => {
      const timer = clock.setTimeout(() => resolve({ failure: 'timeout' }), request.timeoutMs);
      void this.queue
        .run(() => followRedirects({ ...request, url }, deadlineMs))
        .then(resolve, () => resolve({ failure: 'unreachable' }))
        .then(() => timer.cancel());
    });
  }
}

/** Returns null unless the result is an http or https URL. */
function normalizeUrl(text: string, base?: string): string | null {
  try {
    const url = new URL(text, base);
    return url.protocol === 'http:' || url.protocol === 'https:' ? url.href : null;
  } catch {
    return null;
  }
}

function hasValidHeaders({ headers }: HttpRequest): boolean {
  return Object.entries(headers).every(
    ([name, value]) => HEADER_NAME_PATTERN.test(name) && !LINE_BREAK_PATTERN.test(value),
  );
}

async function followRedirects(request: HttpRequest, deadlineMs: number): Promise<HttpResult> {
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const timeoutMs = deadlineMs - clock.getUptimeMs();
    if (timeoutMs <= 0) return { failure: 'timeout' };
    const response = await runExchange({ ...request, timeoutMs });
    if ('failure' in response) return response;
    const { status, body, location } = response;
    if (!location || !REDIRECT_STATUSES.includes(status)) return { status, body };
    const url = normalizeUrl(location, request.url);
    if (!url) break;
    request = redirectRequest(request, status, url);
  }
  return { failure: 'unreachable' };
}

/** A script's headers often hold an API key, so another origin does not get them. */
function redirectRequest(request: HttpRequest, status: number, url: string): HttpRequest {
  const headers = new URL(url).origin === new URL(request.url).origin ? request.headers : {};
  if (METHOD_PRESERVING_STATUSES.includes(status)) return { ...request, url, headers };
  return { ...request, url, headers, method: 'GET', body: undefined };
}

async function runExchange(request: HttpRequest): Promise<ExchangeResult> {
  const memoryLimitBytes = system.getFreeMemoryBytes() / MEMORY_PER_RESPONSE_BYTE;
  const maxBodyBytes = Math.min(request.maxResponseBytes, memoryLimitBytes);
  try {
    httpExchange.create(request.url, request.method, request.timeoutMs, maxBodyBytes);
    for (const [name, value] of Object.entries(request.headers)) {
      httpExchange.setHeader(name, value);
    }
    httpExchange.start(encoding.encodeUtf8(request.body ?? ''));
    const outcome = await waitForOutcome();
    if (typeof outcome === 'string') return { failure: outcome };
    const location = httpExchange.getLocation();
    return {
      status: outcome,
      body: encoding.decodeUtf8(httpExchange.getBody()),
      location: location && encoding.decodeUtf8(location),
    };
  } finally {
    httpExchange.delete();
  }
}

function waitForOutcome(): Promise<number | HttpFailure> {
  return new Promise((resolve) => {
    const timer = startPolling(() => {
      const outcome = httpExchange.getOutcome();
      if (outcome === undefined) return;
      timer.cancel();
      resolve(outcome);
    });
  });
}
