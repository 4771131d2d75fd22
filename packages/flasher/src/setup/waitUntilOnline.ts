import type { Api } from '@tinwire/client';
import type { Device } from '@tinwire/protocol';
import { FlashError } from '../flashError';
import { sleep } from '../sleep';

const ONLINE_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 1_000;
const POLL_TIMEOUT_MS = 5_000;

/** A board that was just reset still has the status `online`, until its heartbeat is missed. */
function hasReconnected(before: Device, after: Device): boolean {
  return after.status === 'online' && after.connectedAt !== before.connectedAt;
}

/** Returns the device once it has made a newer connection than the one that `device` shows. */
export async function waitUntilOnline(
  api: Api,
  device: Device,
  onPoll: (remainingMs: number) => void,
): Promise<Device> {
  const deadlineTs = Date.now() + ONLINE_TIMEOUT_MS;
  const request = { params: { deviceId: device.id }, timeoutMs: POLL_TIMEOUT_MS };
  while (Date.now() < deadlineTs) {
    onPoll(deadlineTs - Date.now());
    await sleep(POLL_INTERVAL_MS);
    // A failed poll says nothing about the board.
    const current = await api.request('getDevice', request).catch(() => null);
    if (current && hasReconnected(device, current)) return current;
  }
  throw new FlashError('online-timeout');
}
