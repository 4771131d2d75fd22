import { hasReconnected } from '@tinwire/flasher';
import type { Device } from '@tinwire/protocol';

/**
 * Compares the account's devices with those at the start of a hand-over, and returns the one that
 * the computer is setting up. A working board that merely reconnects counts only if it is `deviceId`.
 */
export function findHandedOverDevice(
  initialDevices: Device[],
  devices: Device[],
  deviceId?: string,
): Device | undefined {
  const changedDevices = devices.filter((device) => {
    const initial = initialDevices.find(({ id }) => id === device.id);
    if (!initial) {
      return true;
    }
    const isAwaited = initial.status === 'provisioning' || device.id === deviceId;
    return isAwaited && hasReconnected(initial, device);
  });
  return changedDevices.find(({ status }) => status === 'online') ?? changedDevices[0];
}
