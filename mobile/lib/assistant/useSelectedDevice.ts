import type { Device } from '@tinwire/protocol';
import { useExchanges } from '../api/assistant';
import { useDevices } from '../api/devices';
import { useComposerStore } from './composer';

/** The chosen device, or else that of the latest question, or else the first. */
export function useSelectedDevice(): Device | undefined {
  const { data: devices = [] } = useDevices();
  const latestDeviceId = useExchanges().data?.at(-1)?.question.deviceId;
  const deviceId = useComposerStore((state) => state.deviceId) ?? latestDeviceId;
  return devices.find(({ id }) => id === deviceId) ?? devices[0];
}
