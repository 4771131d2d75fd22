import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useClient } from '../api/client';
import { TRANSIENT_QUERY_OPTIONS } from '../api/queryClient';
import { useServices } from '../services/services';
import { usePushPermission } from './usePushPermission';

/** Keeps the phone's token on the server. As a query, it retries and repeats after a reconnect. */
export function usePushRegistration(): { hasFailed: boolean } {
  const { pushGateway } = useServices();
  const { api } = useClient();
  const { permission } = usePushPermission();

  const {
    data: registeredToken,
    isError,
    refetch,
  } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['push', 'token'],
    enabled: permission === 'granted',
    async queryFn() {
      const token = await pushGateway.getToken();
      await api.request('registerPushToken', { body: { token, platform: pushGateway.platform } });
      return token;
    },
  });

  // The token can change while a registration is still in flight.
  const [currentToken, setCurrentToken] = useState<string>();
  useEffect(() => pushGateway.onTokenChange(setCurrentToken), [pushGateway]);

  useEffect(() => {
    if (currentToken && registeredToken && currentToken !== registeredToken) {
      void refetch({ cancelRefetch: false });
    }
  }, [currentToken, registeredToken, refetch]);

  return { hasFailed: isError };
}
