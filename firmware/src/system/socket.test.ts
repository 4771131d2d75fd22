import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { socket, SocketState } from '../bindings';
import { openSocket } from './socket';

vi.mock('./clock', () => import('./testing/nodeModules'));
vi.mock('./encoding', () => import('./testing/nodeModules'));
vi.hoisted(() => vi.stubGlobal('native', () => vi.fn()));

beforeEach(() => {
  vi.useFakeTimers().resetAllMocks();
  socket.open.mockReturnValue({});
});
afterEach(() => void vi.useRealTimers());

function connectSocket(url = 'wss://tinwire.test/ws/device') {
  const events = [];
  const connection = openSocket({
    url,
    headers: { Authorization: 'Bearer token' },
    onOpen: () => events.push('open'),
    onMessage: (text) => events.push(text),
    onClose: () => events.push('close'),
  });
  return { connection, events };
}

test.each([
  ['wss://tinwire.test/ws/device', 443, true],
  ['wss://tinwire.test:8443/ws/device', 8443, true],
  ['ws://tinwire.test/ws/device', 80, false],
])('opens %s on port %i, with TLS %s', (url, port, isSecure) => {
  connectSocket(url);
  const headerLines = 'Authorization: Bearer token\r\n';
  expect(socket.open).toHaveBeenCalledWith(
    'tinwire.test',
    port,
    isSecure,
    '/ws/device',
    headerLines,
  );
});

test('delivers a message that arrived just before the connection ended', () => {
  socket.getState.mockReturnValueOnce(SocketState.open).mockReturnValue(SocketState.closed);
  socket.takeMessage.mockReturnValueOnce(Buffer.from('last'));
  const { events } = connectSocket();
  vi.advanceTimersByTime(1_000);
  expect(events).toEqual(['open', 'last', 'close']);
});

test('reports nothing after close', () => {
  socket.getState.mockReturnValue(SocketState.open);
  const { connection, events } = connectSocket();
  connection.close();
  vi.advanceTimersByTime(1_000);
  expect(events).toEqual([]);
});

test('frees the handle once when both sides close', () => {
  socket.getState.mockReturnValue(SocketState.closed);
  const { connection } = connectSocket();
  vi.advanceTimersByTime(1_000);
  connection.close();
  expect(socket.close).toHaveBeenCalledOnce();
});
