import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { DEVICES_KEY, getDeviceKey, patchCachedDevice } from '../api/devices';
import { setServerTime } from '../clock';
import { confirmCommand, failCommand } from '../stores/controlCommands';
import { recordReading } from '../stores/readings';
import { useSocketEvent } from './useSocketEvent';

/** Applies the socket's events to the cached data. */
export function useCacheUpdates(): void {
  const queryClient = useQueryClient();

  async function refetchQueries(queryKey?: QueryKey): Promise<void> {
    // Invalidation alone would reuse a first fetch that began before the change.
    await queryClient.cancelQueries({ queryKey, type: 'active' });
    await queryClient.invalidateQueries({ queryKey });
  }

  // Events that occurred between two connections are lost.
  useSocketEvent('auth_ack', () => void refetchQueries());
  useSocketEvent('pong', ({ serverTime }) => setServerTime(serverTime));
  useSocketEvent('variable', recordReading);
  useSocketEvent('echo', confirmCommand);
  useSocketEvent('error', ({ commandId }) => failCommand(commandId, 'unconfirmed'));
  useSocketEvent('heartbeat', ({ deviceId, ts }) =>
    patchCachedDevice(queryClient, deviceId, { lastSeenAt: ts }),
  );
  useSocketEvent('status', ({ deviceId, status, lastSeenAt }) => {
    patchCachedDevice(queryClient, deviceId, { status, lastSeenAt });
    void refetchQueries(DEVICES_KEY);
  });
  useSocketEvent('changed', ({ deviceId, resource }) => {
    void refetchQueries(getDeviceKey(deviceId, resource));
    // A device includes its first variables.
    if (resource === 'device' || resource === 'variables') {
      void refetchQueries(DEVICES_KEY);
    }
  });
}
