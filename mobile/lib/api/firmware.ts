import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '../socket/useSocketEvent';
import { useClient } from './client';
import { getDeviceKey } from './devices';

function getUpdateKey(deviceId: string): unknown[] {
  return getDeviceKey(deviceId, 'update');
}

/** The update that a board is offered or is installing, kept current by the socket. */
export function useFirmwareUpdate(deviceId: string) {
  const { api } = useClient();
  const queryClient = useQueryClient();
  const queryKey = getUpdateKey(deviceId);
  useSocketEvent('update', (event) => {
    if (event.deviceId !== deviceId) return;
    // A response that is still on its way is older than this event.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, event.update);
  });
  return useQuery({
    queryKey,
    staleTime: 0,
    queryFn: ({ signal }) => api.request('getFirmwareUpdate', { params: { deviceId }, signal }),
  });
}

export function useStartFirmwareUpdate(deviceId: string) {
  const { api } = useClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.request('startFirmwareUpdate', { params: { deviceId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getUpdateKey(deviceId) }),
  });
}
