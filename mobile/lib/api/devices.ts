import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import type { Device, EndpointRequest, endpoints } from '@tinwire/protocol';
import { useClient } from './client';

export const DEVICES_KEY = ['devices'];

type DeviceChanges = EndpointRequest<typeof endpoints.updateDevice>['body'];

/** The key of something that belongs to one device. A `changed` event invalidates `resource`. */
export function getDeviceKey(deviceId: string, ...resource: unknown[]): unknown[] {
  return ['device', deviceId, ...resource];
}

export function patchCachedDevice(
  queryClient: QueryClient,
  deviceId: string,
  changes: Partial<Device>,
): void {
  queryClient.setQueryData<Device[]>(DEVICES_KEY, (devices) =>
    devices?.map((device) => (device.id === deviceId ? { ...device, ...changes } : device)),
  );
}

function useDevicesOptions() {
  const { api } = useClient();
  return queryOptions({
    queryKey: DEVICES_KEY,
    queryFn: ({ signal }) => api.request('listDevices', { signal }),
  });
}

export function useDevices() {
  return useQuery(useDevicesOptions());
}

/** Its data is null for a device that is not in the account. */
export function useDevice(deviceId: string | undefined) {
  return useQuery({
    ...useDevicesOptions(),
    select: (devices) => devices.find((device) => device.id === deviceId) ?? null,
  });
}

export function useUpdateDevice(deviceId: string) {
  const { api } = useClient();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: `device/${deviceId}` },
    mutationFn: (body: DeviceChanges) =>
      api.request('updateDevice', { params: { deviceId }, body }),
    onSuccess: (device) => patchCachedDevice(queryClient, deviceId, device),
  });
}

/** `useDeletedDeviceCleanup` removes the rest of what this phone stores of the device. */
export function useDeleteDevice(deviceId: string) {
  const { api } = useClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.request('deleteDevice', { params: { deviceId } }),
    onSuccess: () => {
      queryClient.setQueryData<Device[]>(DEVICES_KEY, (devices) =>
        devices?.filter((device) => device.id !== deviceId),
      );
      queryClient.removeQueries({ queryKey: getDeviceKey(deviceId) });
      // Lists that span all devices, such as the alerts, have changed too.
      void queryClient.invalidateQueries();
    },
  });
}
