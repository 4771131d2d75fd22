import { useQuery } from '@tanstack/react-query';
import type { Device } from '@tinwire/protocol';
import { useClient } from './client';
import { getDeviceKey } from './devices';
import { TRANSIENT_QUERY_OPTIONS } from './queryClient';

/** A script writes files without telling the server. */
const LISTING_REFETCH_INTERVAL_MS = 15_000;

/** Only the board knows its files. While it is offline, the last listing stays. */
export function useFiles({ id: deviceId, status }: Device, isVisible: boolean) {
  const { api } = useClient();
  return useQuery({
    queryKey: getDeviceKey(deviceId, 'files'),
    queryFn: ({ signal }) => api.request('listFiles', { params: { deviceId }, signal }),
    enabled: isVisible && status === 'online',
    staleTime: 0,
    refetchInterval: LISTING_REFETCH_INTERVAL_MS,
  });
}

export function useFileContent(deviceId: string, path: string) {
  const { api } = useClient();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    gcTime: 0,
    queryKey: getDeviceKey(deviceId, 'fileContent', path),
    queryFn: ({ signal }) =>
      api.download('downloadFile', { params: { deviceId }, query: { path }, signal }),
  });
}
