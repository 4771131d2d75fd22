import { useAccountSync } from '../../lib/auth/useAccountSync';
import { useCacheUpdates } from '../../lib/socket/useCacheUpdates';
import { useSocketConnection } from '../../lib/socket/useSocketConnection';

/** The background work of a signed-in user, whichever screen is open. */
export function SessionEffects() {
  useSocketConnection();
  useCacheUpdates();
  useAccountSync();
  return null;
}
