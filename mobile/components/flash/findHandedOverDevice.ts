import type { Device } from '@tinwire/protocol';

/**
 * Compares the account's devices with those at the start of a hand-over, and returns the one that
 * the computer is setting up: a new one, or one that is online for the first time.
 */
export function findHandedOverDevice(
  initialDevices: Device[],
  devices: Device[],
): Device | undefined {
  const changedDevices = devices.filter((device) => {
    const initial = initialDevices.find(({ id }) => id === device.id);
    return !initial || (initial.status === 'provisioning' && device.status !== 'provisioning');
  });
  return changedDevices.find(({ status }) => status === 'online') ?? changedDevices[0];
}
