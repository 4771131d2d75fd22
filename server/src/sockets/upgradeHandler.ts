import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { ERROR_STATUSES, MAX_FRAME_BYTES } from '@tinwire/protocol';
import pLimit, { type LimitFunction } from 'p-limit';
import { WebSocketServer, type WebSocket } from 'ws';
import { parseBearerToken } from '../auth/tokens';
import type { ServerContext } from '../context';
import { authenticateDevice } from '../devices/deviceTokens';
import { ApiError } from '../http/apiError';
import { convertToApiError } from '../http/errorHandler';
import { SECOND_MS } from '../runtime/clock';
import { FrameSocket } from './frameSocket';

const WEB_SOCKET_OPTIONS = {
  noServer: true,
  clientTracking: false,
  maxPayload: MAX_FRAME_BYTES,
  // A half-open peer never answers the close frame.
  closeTimeout: 2 * SECOND_MS,
};

/**
 * A board that connects causes about ten queries. Admitting few at a time keeps the pool's queue
 * short when thousands return together, so that requests and commits do not wait behind them.
 */
const DEVICE_AUTHENTICATION_CONCURRENCY = 4;

function rejectUpgrade(socket: Duplex, { code, message }: ApiError): void {
  const status = ERROR_STATUSES[code];
  const body = JSON.stringify({ error: { code, message } });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => socket.destroy());
}

/** Returns the function that takes over the socket at `path`. */
async function authorizeUpgrade(
  { database, appSockets, gateway }: ServerContext,
  limitConcurrency: LimitFunction,
  path: string,
  request: IncomingMessage,
): Promise<(socket: FrameSocket) => void> {
  if (path === '/ws/app') return (socket) => appSockets.accept(socket);
  if (path !== '/ws/device') throw new ApiError('not-found', `No WebSocket at ${path}`);

  const token = parseBearerToken(request.headers.authorization);
  const identity = token && (await limitConcurrency(authenticateDevice, database, token));
  if (!identity) throw new ApiError('unauthorized', 'The device token is missing or revoked');
  return (socket) => gateway.accept(socket, identity);
}

function observeSocket({ logger, metrics }: ServerContext, path: string, webSocket: WebSocket) {
  metrics.openSockets.inc({ path });
  webSocket.on('close', () => metrics.openSockets.dec({ path }));
  webSocket.on('error', (error) => logger.debug({ error, path }, 'WebSocket failed'));
}

/** Routes HTTP upgrades to /ws/app and /ws/device. After `close`, they are refused with 503. */
export function createUpgradeHandler(context: ServerContext) {
  const webSocketServer = new WebSocketServer(WEB_SOCKET_OPTIONS);
  const limitConcurrency = pLimit(DEVICE_AUTHENTICATION_CONCURRENCY);

  async function handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer) {
    const [path = ''] = (request.url ?? '').split('?');
    const destroySocket = () => socket.destroy();
    socket.on('error', destroySocket);
    try {
      const acceptSocket = await authorizeUpgrade(context, limitConcurrency, path, request);
      socket.off('error', destroySocket);
      webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
        observeSocket(context, path, webSocket);
        acceptSocket(new FrameSocket(webSocket, socket));
      });
    } catch (error) {
      rejectUpgrade(socket, convertToApiError(error, context.logger));
    }
  }

  return { handleUpgrade, close: () => webSocketServer.close() };
}
