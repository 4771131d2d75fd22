import { generateKeyPairSync } from 'node:crypto';
import {
  createServer,
  type Http2ServerRequest,
  type Http2Session,
  type IncomingHttpHeaders,
} from 'node:http2';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { listenOnLoopback } from '../listenOnLoopback';
import type { FakeResponse } from './fakeResponse';

const ACCOUNT = { keyId: 'TESTKEY123', teamId: 'TESTTEAM12', bundleId: 'app.tinwire' };

/** A local HTTP/2 server that checks and answers requests as APNs documents. */
export async function startFakeApns() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const deliveries: { token: string; headers: IncomingHttpHeaders; payload: unknown }[] = [];
  /** Each of these answers one valid request in place of a delivery. */
  const queuedResponses: FakeResponse[] = [];
  const sessions = new Set<Http2Session>();

  async function isAuthorized(authorization = ''): Promise<boolean> {
    const options = { issuer: ACCOUNT.teamId, algorithms: ['ES256'], maxTokenAge: '1h' };
    return jwtVerify(authorization.replace('bearer ', ''), publicKey, options).then(
      ({ protectedHeader }) => protectedHeader.kid === ACCOUNT.keyId,
      () => false,
    );
  }

  async function handleRequest(request: Http2ServerRequest): Promise<FakeResponse> {
    const { headers } = request;
    const payload = await json(request);
    const token = /^\/3\/device\/([0-9a-f]+)$/.exec(request.url)?.[1];
    if (!(await isAuthorized(headers.authorization))) {
      return { status: 403, body: { reason: 'InvalidProviderToken' } };
    }
    if (headers['apns-topic'] !== ACCOUNT.bundleId) {
      return { status: 400, body: { reason: 'BadTopic' } };
    }
    if (!token) return { status: 400, body: { reason: 'BadDeviceToken' } };

    const queuedResponse = queuedResponses.shift();
    if (queuedResponse) return queuedResponse;
    deliveries.push({ token, headers, payload });
    return { status: 200 };
  }

  const server = createServer((request, response) => {
    void handleRequest(request).then(({ status, headers, body }) => {
      response.writeHead(status, headers).end(body ? JSON.stringify(body) : '');
    });
  });
  server.on('session', (session) => sessions.add(session));
  const url = await listenOnLoopback(server);

  function closeSessions(): void {
    for (const session of sessions) session.destroy();
  }

  return {
    options: {
      ...ACCOUNT,
      url,
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    },
    deliveries,
    queuedResponses,
    closeSessions,
    close() {
      closeSessions();
      server.close();
    },
  };
}
