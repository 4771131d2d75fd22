import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '@tinwire/client';
import { clearWorkspaceDevice, getWorkspace, useIsWorkspaceOpen } from '@tinwire/editor';
import { useEffect } from 'react';
import { useClient } from '../api/client';
import { useDevices } from '../api/devices';
import { clearDeviceReadings } from '../stores/readings';

/** In a query key, each of these is followed by a device id. */
const DEVICE_KEY_PREFIXES = ['device', 'scripts', 'terminal'];

function listStoredDeviceIds(
  queryClient: QueryClient,
  { drafts, submissions, commandHistories }: ReturnType<typeof getWorkspace>,
): Set<string> {
  const queries = DEVICE_KEY_PREFIXES.flatMap((prefix) =>
    queryClient.getQueryCache().findAll({ queryKey: [prefix] }),
  );
  return new Set([
    ...queries.map(({ queryKey }) => String(queryKey[1])),
    ...[...drafts.getValues(), ...submissions.getValues()].map(({ deviceId }) => deviceId),
    ...Object.keys(commandHistories.store.getState().entries),
  ]);
}

function clearDeviceData(queryClient: QueryClient, deviceId: string): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(deviceId) });
  clearDeviceReadings(deviceId);
  clearWorkspaceDevice(deviceId);
}

/** Removes what this phone stores of a deleted device, whichever phone deleted it. */
export function useDeletedDeviceCleanup(): void {
  const { api } = useClient();
  const queryClient = useQueryClient();
  const { data: devices } = useDevices();
  const workspace = useIsWorkspaceOpen() ? getWorkspace() : null;

  useEffect(() => {
    if (!devices || !workspace) return;
    for (const deviceId of listStoredDeviceIds(queryClient, workspace)) {
      if (devices.some(({ id }) => id === deviceId)) continue;
      // The cached list may predate the device, and a deleted draft cannot be restored.
      api.request('getDevice', { params: { deviceId } }).catch((error: unknown) => {
        if (hasErrorCode(error, 'not-found')) clearDeviceData(queryClient, deviceId);
      });
    }
  }, [api, queryClient, devices, workspace]);
}
