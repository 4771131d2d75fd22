import {
  endpoints,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
} from '@tinwire/protocol';
import { hasErrorCode } from './apiError';
import type { Auth } from './auth';
import { fetchBytes, parseJsonBytes, type RequestOptions } from './http';

const TRANSFER_TIMEOUT_MS = 10 * 60_000;

type Endpoints = typeof endpoints;
type EndpointName = keyof Endpoints;
type ApiRequest<Name extends EndpointName> = EndpointRequest<Endpoints[Name]> & RequestOptions;

/** The request may be omitted for an endpoint without params, query or body. */
type RequestArguments<Name extends EndpointName> =
  RequestOptions extends ApiRequest<Name>
    ? [request?: RequestOptions]
    : [request: ApiRequest<Name>];

interface UntypedRequest extends RequestOptions {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

/** Calls the protocol's `endpoints` by name. After a 401 it refreshes the token and retries once. */
export class Api {
  private readonly serverUrl: string;
  private readonly auth: Auth;

  constructor(serverUrl: string, auth: Auth) {
    this.serverUrl = serverUrl;
    this.auth = auth;
  }

  request<Name extends EndpointName>(
    name: Name,
    ...request: RequestArguments<Name>
  ): Promise<EndpointResponse<Endpoints[Name]>>;
  async request(name: EndpointName, request: UntypedRequest = {}): Promise<unknown> {
    const endpoint: Endpoint = endpoints[name];
    const bytes = await this.sendRequest(endpoint, request);
    return endpoint.response?.parse(parseJsonBytes(bytes));
  }

  /** For an endpoint whose response is not JSON. */
  download<Name extends EndpointName>(
    name: Name,
    request: ApiRequest<Name>,
  ): Promise<Uint8Array<ArrayBuffer>>;
  download(name: EndpointName, request: UntypedRequest): Promise<Uint8Array<ArrayBuffer>> {
    return this.sendRequest(endpoints[name], { timeoutMs: TRANSFER_TIMEOUT_MS, ...request });
  }

  /** Resolves once the board has the file. The socket reports progress as `upload` events. */
  async uploadFile(request: ApiRequest<'uploadFile'> & { body: Uint8Array }): Promise<void> {
    await this.sendRequest(endpoints.uploadFile, { timeoutMs: TRANSFER_TIMEOUT_MS, ...request });
  }

  private async sendRequest(
    endpoint: Endpoint,
    { params, query, body, ...options }: UntypedRequest,
  ) {
    const url = this.serverUrl + formatPath(endpoint.path, params) + formatQuery(query);
    const content = encodeBody(body);
    const sendWithToken = (accessToken: string) =>
      fetchBytes(url, {
        ...options,
        method: endpoint.method,
        headers: { ...content.headers, Authorization: `Bearer ${accessToken}` },
        body: content.body,
      });

    const accessToken = await this.auth.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
      return sendWithToken(await this.auth.refreshAccessToken(accessToken));
    }
  }
}

function formatPath(template: string, params: UntypedRequest['params'] = {}): string {
  return template.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}

function formatQuery(query: UntypedRequest['query'] = {}): string {
  const entries = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]): [string, string] => [name, String(value)]);
  return entries.length > 0 ? `?${new URLSearchParams(entries).toString()}` : '';
}

function encodeBody(body: unknown) {
  if (body === undefined) {
    return {};
  }
  return body instanceof Uint8Array
    ? { headers: { 'Content-Type': 'application/octet-stream' }, body: new Uint8Array(body) }
    : { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}
