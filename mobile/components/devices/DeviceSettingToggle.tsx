import type { Device } from '@tinwire/protocol';
import { useUpdateDevice } from '../../lib/api/devices';
import { showErrorToast } from '../../lib/errors';
import { Toggle } from '../ui';

export interface DeviceSettingProps {
  device: Device;
  setting: 'alertsMuted' | 'offlineAlertsEnabled';
}

/** Shows the new value while it is being saved. */
export function DeviceSettingToggle({
  device,
  setting,
  label,
}: DeviceSettingProps & { label: string }) {
  const update = useUpdateDevice(device.id);
  const pendingValue = update.isPending ? update.variables[setting] : undefined;
  return (
    <Toggle
      label={label}
      value={pendingValue ?? device[setting]}
      onChange={(value) => update.mutate({ [setting]: value }, { onError: showErrorToast })}
    />
  );
}
