import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { listenOnLoopback } from '../listenOnLoopback';
import type { FakeResponse } from './fakeResponse';

const PROJECT_ID = 'tinwire-dev';
const CLIENT_EMAIL = 'push@tinwire-dev.example';

export interface FcmMessage {
  token: string;
  notification: { title: string; body: string };
  data: Record<string, string>;
}

/** An error in the format of FCM HTTP v1. `field` names the invalid part of the request. */
export function createFcmError(status: number, errorCode: string, field?: string): FakeResponse {
  const details: object[] = [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
  ];
  if (field) {
    details.push({
      '@type': 'type.googleapis.com/google.rpc.BadRequest',
      fieldViolations: [{ field }],
    });
  }
  return { status, body: { error: { code: status, details } } };
}

/** A local server that answers as Google's token endpoint and FCM HTTP v1 document. */
export async function startFakeFcm() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessTokens = new Set<string>();
  const deliveries: FcmMessage[] = [];
  const events = new EventEmitter<{ delivery: [FcmMessage] }>();
  /** Each of these answers one valid request in place of a delivery. A promise delays the answer. */
  const queuedResponses: (FakeResponse | Promise<FakeResponse>)[] = [];

  async function issueAccessToken(request: IncomingMessage): Promise<FakeResponse> {
    const assertion = new URLSearchParams(await text(request)).get('assertion') ?? '';
    try {
      await jwtVerify(assertion, publicKey, {
        issuer: CLIENT_EMAIL,
        audience: `${url}/token`,
        requiredClaims: ['scope', 'iat', 'exp'],
      });
    } catch {
      return { status: 400, body: { error: 'invalid_grant' } };
    }
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    return {
      status: 200,
      body: { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 },
    };
  }

  async function handleRequest(request: IncomingMessage): Promise<FakeResponse> {
    if (request.url === '/token') return issueAccessToken(request);
    if (request.url !== `/v1/projects/${PROJECT_ID}/messages:send`) return { status: 404 };
    if (!accessTokens.has(request.headers.authorization?.replace('Bearer ', '') ?? '')) {
      return { status: 401, body: { error: { code: 401, status: 'UNAUTHENTICATED' } } };
    }
    const { message } = (await json(request)) as { message: FcmMessage };

    const queuedResponse = queuedResponses.shift();
    if (queuedResponse) return queuedResponse;
    deliveries.push(message);
    events.emit('delivery', message);
    return { status: 200, body: { name: `projects/${PROJECT_ID}/messages/${deliveries.length}` } };
  }

  const server = createServer((request, response) => {
    void handleRequest(request).then(({ status, headers, body }) => {
      response.writeHead(status, headers).end(JSON.stringify(body));
    });
  });
  const url = await listenOnLoopback(server);
  const serviceAccount = {
    project_id: PROJECT_ID,
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    token_uri: `${url}/token`,
  };

  return {
    options: { url, serviceAccount },
    accessTokens,
    deliveries,
    events,
    queuedResponses,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
