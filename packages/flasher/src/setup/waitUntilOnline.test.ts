import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { waitUntilOnline } from './waitUntilOnline';

const NEW_DEVICE = { id: 'device-1', status: 'provisioning', connectedAt: null };
const ONLINE_DEVICE = { ...NEW_DEVICE, status: 'online', connectedAt: 1_000 };

beforeEach(() => void vi.useFakeTimers({ now: 0 }).setTimerTickMode('nextTimerAsync'));
afterEach(() => void vi.useRealTimers());

function waitForDevice(device, request) {
  return waitUntilOnline({ request }, device, () => {});
}

test('times out after 120 s', async () => {
  const result = waitForDevice(NEW_DEVICE, async () => NEW_DEVICE);

  await expect(result).rejects.toMatchObject({ code: 'online-timeout' });
  expect(Date.now()).toBe(120_000);
});

test('accepts a board that connects in the last second', async () => {
  const request = async () => (Date.now() > 119_000 ? ONLINE_DEVICE : NEW_DEVICE);
  expect(await waitForDevice(NEW_DEVICE, request)).toBe(ONLINE_DEVICE);
});

test('does not count the connection from before the reset', async () => {
  const result = waitForDevice(ONLINE_DEVICE, async () => ONLINE_DEVICE);
  await expect(result).rejects.toMatchObject({ code: 'online-timeout' });
});

test('keeps polling after a failed request', async () => {
  const request = vi.fn(async () => ONLINE_DEVICE).mockRejectedValueOnce(new Error('offline'));
  expect(await waitForDevice(NEW_DEVICE, request)).toBe(ONLINE_DEVICE);
});
