import WiFi from 'embedded:network/interface/wifi';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { wifi } from '../bindings';
import { WifiStation } from './wifi';

vi.mock('embedded:network/interface/wifi', () => ({ default: vi.fn() }));
vi.mock('./clock', () => import('./testing/nodeModules'));
vi.mock('./encoding', () => import('./testing/nodeModules'));
vi.hoisted(() => vi.stubGlobal('native', () => vi.fn()));

const CREDENTIALS = { ssid: Buffer.from('Home'), password: Buffer.from('correct horse') };
const Connection = { disconnected: 200, associated: 400, hasIpAddress: 500 };

class FakeInterface {
  connect = vi.fn();
  disconnect = vi.fn();

  constructor({ onChanged }) {
    this.onChanged = onChanged;
  }
}

let station;
let networkInterface;
beforeEach(() => {
  vi.useFakeTimers().resetAllMocks();
  WiFi.mockImplementation(FakeInterface);
  station = new WifiStation();
  [networkInterface] = WiFi.mock.instances;
});
afterEach(() => void vi.useRealTimers());

/** Returns the result of an attempt in which the interface reaches `connection`. */
async function joinNetwork(connection) {
  const result = station.joinNetwork(CREDENTIALS);
  await vi.advanceTimersByTimeAsync(1_000);
  networkInterface.connection = connection;
  networkInterface.onChanged();
  await vi.runAllTimersAsync();
  return result;
}

test('is connected once it has an IP address', async () => {
  expect(await joinNetwork(Connection.hasIpAddress)).toBe('connected');
});

test('fails an attempt that gets no IP address', async () => {
  expect(await joinNetwork(Connection.associated)).toBe('failed');
});

test('reports the reason of a disconnect', async () => {
  wifi.getFailure.mockReturnValue('wrong-password');
  expect(await joinNetwork(Connection.disconnected)).toBe('wrong-password');
});

test('fails an attempt that the SDK refuses', async () => {
  networkInterface.connect.mockImplementation(() => {
    throw new Error('connect failed');
  });
  const result = station.joinNetwork(CREDENTIALS);

  await vi.advanceTimersByTimeAsync(1_000);

  expect(await result).toBe('failed');
});

test('does not connect when it is told to leave at the start of an attempt', async () => {
  void station.joinNetwork(CREDENTIALS);
  await vi.advanceTimersByTimeAsync(1);

  station.leaveNetwork();
  await vi.runAllTimersAsync();

  expect(networkInterface.connect).not.toHaveBeenCalled();
});
