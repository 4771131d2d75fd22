import { useQuery } from '@tanstack/react-query';
import { client } from './client';

export const DEVICES_QUERY_KEY = ['devices'];

export function useDevices() {
  return useQuery({
    queryKey: DEVICES_QUERY_KEY,
    queryFn: ({ signal }) => client.api.request('listDevices', { signal }),
  });
}
