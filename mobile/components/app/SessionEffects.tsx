import { useAccountSync } from '../../lib/auth/useAccountSync';
import { useDeletedDeviceCleanup } from '../../lib/devices/useDeletedDeviceCleanup';
import { useUserWorkspace } from '../../lib/editor/useUserWorkspace';
import { useIncomingAlerts } from '../../lib/push/useIncomingAlerts';
import { usePushRegistration } from '../../lib/push/usePushRegistration';
import { useCacheUpdates } from '../../lib/socket/useCacheUpdates';
import { useSocketConnection } from '../../lib/socket/useSocketConnection';
import { PushPermissionPrompt } from '../alerts/PushPermissionPrompt';

/** The background work of a signed-in user, whichever screen is open. */
export function SessionEffects() {
  useSocketConnection();
  useCacheUpdates();
  useAccountSync();
  useUserWorkspace();
  useDeletedDeviceCleanup();
  usePushRegistration();
  useIncomingAlerts();
  return <PushPermissionPrompt />;
}
