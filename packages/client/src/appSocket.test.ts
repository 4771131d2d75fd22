import { UNAUTHORIZED_CLOSE_CODE } from '@tinwire/protocol';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { AppSocket } from './appSocket';

let connections;

class FakeWebSocket extends EventTarget {
  sentFrames = [];

  constructor() {
    super();
    connections.push(this);
  }

  send(text) {
    this.sentFrames.push(JSON.parse(text));
  }

  close() {}

  receiveFrame(frame) {
    this.onmessage({ data: JSON.stringify(frame) });
  }

  async acceptConnection() {
    this.onopen();
    await vi.advanceTimersByTimeAsync(0);
    this.receiveFrame([{ type: 'auth_ack' }, { type: 'pong', serverTime: 0 }]);
  }

  dropConnection(code = 1006) {
    this.onclose();
    this.dispatchEvent(Object.assign(new Event('close'), { code }));
  }
}

function startSocket() {
  const auth = {
    getAccessToken: async () => 'access',
    refreshAccessToken: vi.fn(async () => 'new-access'),
  };
  const socket = new AppSocket('https://tinwire.test', auth);
  socket.start();
  return { socket, auth };
}

/** Drops the latest connection, and returns the time on the fake clock until the next attempt. */
function measureReconnectDelay() {
  const droppedAt = Date.now();
  connections.at(-1).dropConnection();
  vi.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

beforeEach(() => {
  connections = [];
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', FakeWebSocket);
  vi.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
  vi.restoreAllMocks();
});

test('the reconnect delay doubles up to 15 s', () => {
  startSocket();

  const delaysMs = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('jitter shortens the delay by up to half', () => {
  Math.random.mockReturnValue(0);
  startSocket();

  expect(measureReconnectDelay()).toBe(250);
});

test('a working connection resets the backoff', async () => {
  startSocket();
  Array.from({ length: 4 }, measureReconnectDelay);

  await connections.at(-1).acceptConnection();

  expect(measureReconnectDelay()).toBe(500);
});

test('checkConnection skips the backoff', () => {
  const { socket } = startSocket();
  connections[0].dropConnection();

  socket.checkConnection();

  expect(connections).toHaveLength(2);
});

test('a connection that does not answer a ping is replaced', async () => {
  const { socket } = startSocket();
  await connections[0].acceptConnection();

  socket.checkConnection();
  vi.advanceTimersByTime(8500);

  expect(connections).toHaveLength(2);
});

test('one quick reconnect is not reported as an outage', async () => {
  const { socket } = startSocket();
  await connections[0].acceptConnection();
  const statuses = [];
  socket.subscribeToStatus((status) => statuses.push(status));

  measureReconnectDelay();
  await connections[1].acceptConnection();

  expect(statuses).toEqual(['connecting', 'connected']);
});

test('a stopped socket does not reconnect', () => {
  const { socket } = startSocket();
  connections[0].dropConnection();

  socket.stop();
  vi.advanceTimersByTime(60_000);

  expect(connections).toHaveLength(1);
});

test('a refused token starts the refresh that REST calls share', async () => {
  const { auth } = startSocket();
  await connections[0].acceptConnection();

  connections[0].dropConnection(UNAUTHORIZED_CLOSE_CODE);

  expect(auth.refreshAccessToken).toHaveBeenCalledExactlyOnceWith('access');
});

test('a frame sent without a connection is not replayed', async () => {
  const { socket } = startSocket();

  socket.send({ type: 'set', deviceId: 'device', key: 'pump', value: true, commandId: '1' });
  await connections[0].acceptConnection();

  expect(connections[0].sentFrames.map(({ type }) => type)).toEqual(['auth', 'ping']);
});

test('an unknown event does not hide the others of its frame', async () => {
  const { socket } = startSocket();
  await connections[0].acceptConnection();
  const listener = vi.fn();
  socket.subscribe('pong', listener);

  connections[0].receiveFrame([{ type: 'future_event' }, { type: 'pong', serverTime: 7 }]);

  expect(listener).toHaveBeenCalledExactlyOnceWith({ type: 'pong', serverTime: 7 });
});
