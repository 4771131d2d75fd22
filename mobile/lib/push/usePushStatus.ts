import { useQuery } from '@tanstack/react-query';
import { useClient } from '../api/client';
import { useServices } from '../services/services';
import { usePushPermission } from './usePushPermission';
import { usePushRegistration } from './usePushRegistration';

type PushStatus = 'on' | 'notAsked' | 'denied' | 'unsupportedByServer' | 'unregistered';

/** Whether an alert reaches this phone while the app is closed, and if not, why. */
export function usePushStatus(): PushStatus | undefined {
  const { pushGateway } = useServices();
  const { api } = useClient();
  const { permission } = usePushPermission();
  const { hasFailed } = usePushRegistration();
  const { data: server } = useQuery({
    queryKey: ['push', 'server'],
    queryFn: ({ signal }) => api.request('getPushStatus', { signal }),
  });

  if (server && !server.platforms.includes(pushGateway.platform)) return 'unsupportedByServer';
  if (permission === undefined) return undefined;
  if (permission === 'granted') return hasFailed ? 'unregistered' : 'on';
  return permission === 'denied' ? 'denied' : 'notAsked';
}
