import type { Device } from '@tinwire/protocol';
import type { ColorName } from '../../constants/theme';
import { useIsOnline } from '../stores/connection';

const STATUS_COLORS = {
  online: 'statusSuccess',
  offline: 'textSecondary',
  provisioning: 'statusWarning',
  unknown: 'textSecondary',
} satisfies Record<string, ColorName>;

/** While the phone is offline, a cached `online` proves nothing and becomes `unknown`. */
export function useDeviceStatus(device: Device): {
  status: keyof typeof STATUS_COLORS;
  color: ColorName;
} {
  const isOnline = useIsOnline();
  const status = !isOnline && device.status === 'online' ? 'unknown' : device.status;
  return { status, color: STATUS_COLORS[status] };
}
