import { once } from 'node:events';
import {
  connect,
  type ClientHttp2Session,
  type IncomingHttpHeaders,
  type OutgoingHttpHeaders,
} from 'node:http2';
import { text } from 'node:stream/consumers';
import { PUSH_REQUEST_TIMEOUT_MS } from './pushSender';

/** Posts over one long-lived HTTP/2 session, which is opened on demand and again after a failure. */
export function createHttp2Client(origin: string) {
  let currentSession: ClientHttp2Session | undefined;

  function getSession(): ClientHttp2Session {
    if (!currentSession || currentSession.closed || currentSession.destroyed) {
      currentSession = connect(origin);
      // A session error also fails the session's open requests, which report it.
      currentSession.on('error', () => {});
      currentSession.unref();
    }
    return currentSession;
  }

  async function postRequest(path: string, requestHeaders: OutgoingHttpHeaders, body: string) {
    const session = getSession();
    const signal = AbortSignal.timeout(PUSH_REQUEST_TIMEOUT_MS);
    try {
      const stream = session.request(
        { ':method': 'POST', ':path': path, ...requestHeaders },
        { signal },
      );
      stream.end(body);
      const [headers] = (await once(stream, 'response', { signal })) as [IncomingHttpHeaders];
      return { status: Number(headers[':status']), headers, body: await text(stream) };
    } catch (error) {
      // The connection may be half-open, so the next request must not reuse it.
      session.close();
      throw error;
    }
  }

  return { postRequest };
}
