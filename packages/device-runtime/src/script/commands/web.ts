import {
  formatValue,
  MAX_STRING_LENGTH,
  parseJson,
  RuntimeError,
  stringifyJson,
  type MapValue,
  type Value,
} from '@tinwire/language/board';
import type { HttpFailure, HttpResult } from '../../hardware/system';
import { describeError } from '../errors';
import type { CommandContext, Commands } from './types';

const REQUEST_TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = MAX_STRING_LENGTH;
const URL_PATTERN = /^https?:\/\/./i;

interface WebRequest {
  url: string;
  headers: MapValue | null;
  /** Makes the request a POST. */
  jsonBody?: string;
  /** Returns undefined for a response in the wrong format. */
  parseBody: (body: string) => Value | undefined;
}

export const WEB_COMMANDS = {
  fetch_text: ([url, headers], context) =>
    sendRequest({ url, headers, parseBody: String }, context),
  fetch_json: ([url, headers], context) =>
    sendRequest({ url, headers, parseBody: parseJson }, context),
  post_json([url, body, headers], context) {
    // Many webhooks answer "ok" or nothing, which is a success and so must not give `null`.
    const parseBody = (text: string) => parseJson(text) ?? text;
    return sendRequest({ url, headers, jsonBody: stringifyJson(body), parseBody }, context);
  },
} satisfies Partial<Commands>;

/** A failed request gives `null`. The warning omits the URL, which often holds an API key. */
async function sendRequest(request: WebRequest, context: CommandContext): Promise<Value> {
  const { host, scheduler } = context;
  const line = scheduler.runningLine;
  const url = request.url.trim();
  const result: HttpResult = URL_PATTERN.test(url)
    ? await host.hardware.http.sendRequest({
        method: request.jsonBody === undefined ? 'GET' : 'POST',
        url,
        headers: createHeaders(request),
        body: request.jsonBody,
        timeoutMs: REQUEST_TIMEOUT_MS,
        maxResponseBytes: MAX_RESPONSE_BYTES,
      })
    : { failure: 'invalid-request' };
  try {
    return readResult(result, request);
  } catch (error) {
    if (!scheduler.isStopped) host.reportWarning(describeError(error, line));
    return null;
  }
}

function createHeaders({ headers, jsonBody }: WebRequest): Record<string, string> {
  const entries = new Map(jsonBody === undefined ? [] : [['content-type', 'application/json']]);
  headers?.forEach((value, name) => entries.set(name.toLowerCase(), formatValue(value)));
  return Object.fromEntries(entries);
}

function readResult(result: HttpResult, { parseBody }: WebRequest): Value {
  if ('failure' in result) throw createFailureError(result.failure);
  const { status, body } = result;
  if (status < 200 || status > 299) throw new RuntimeError('response-status', { status });
  const value = parseBody(body);
  if (value === undefined) throw new RuntimeError('response-not-json');
  return value;
}

function createFailureError(failure: HttpFailure): RuntimeError {
  switch (failure) {
    case 'invalid-request':
      return new RuntimeError('request-invalid');
    case 'unreachable':
      return new RuntimeError('request-unreachable');
    case 'timeout':
      return new RuntimeError('request-timeout', { seconds: REQUEST_TIMEOUT_MS / 1000 });
    case 'response-too-large':
      return new RuntimeError('response-too-large', { maxKb: MAX_RESPONSE_BYTES / 1024 });
  }
}
