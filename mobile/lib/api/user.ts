import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { EndpointRequest, endpoints, User } from '@tinwire/protocol';
import { useClient } from './client';
import { TRANSIENT_QUERY_OPTIONS } from './queryClient';

const USER_KEY = ['user'];

type UserChanges = EndpointRequest<typeof endpoints.updateUser>['body'];

export function useUser() {
  const { api } = useClient();
  return useQuery({
    queryKey: USER_KEY,
    queryFn: ({ signal }) => api.request('getUser', { signal }),
  });
}

export function useUpdateUser() {
  const { api } = useClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: UserChanges) => api.request('updateUser', { body }),
    onSuccess(user) {
      // The response can arrive after a sign-out.
      if (queryClient.getQueryData<User>(USER_KEY)?.id !== user.id) return;
      queryClient.setQueryData(USER_KEY, user);
      // This also cancels a fetch that began before the update, and would restore the old values.
      void queryClient.invalidateQueries({ queryKey: USER_KEY });
    },
  });
}

export function useTimeZones() {
  const { api } = useClient();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['timeZones'],
    queryFn: ({ signal }) => api.request('listTimeZones', { signal }),
  });
}
