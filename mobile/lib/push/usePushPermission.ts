import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { TRANSIENT_QUERY_OPTIONS } from '../api/queryClient';
import { useServices } from '../services/services';

/** The system does not tell "never asked" from "denied", so the app remembers how it last asked. */
const LAST_REQUEST_KEY = 'tinwire.pushRequest';

/** `postponed` means that the user closed the app's explanation before the system's dialog. */
type PushPermission = 'undetermined' | 'postponed' | 'denied' | 'granted';

export function usePushPermission() {
  const { pushGateway } = useServices();

  // It is read again on each return to the app, since it can change in the system settings.
  const query = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['push', 'permission'],
    networkMode: 'always',
    staleTime: 0,
    async queryFn(): Promise<PushPermission> {
      if (await pushGateway.hasPermission()) return 'granted';
      const lastRequest = await AsyncStorage.getItem(LAST_REQUEST_KEY);
      if (lastRequest === null) return 'undetermined';
      return lastRequest === 'postponed' ? 'postponed' : 'denied';
    },
  });

  const request = useMutation({
    async mutationFn(outcome: 'requested' | 'postponed') {
      await AsyncStorage.setItem(LAST_REQUEST_KEY, outcome);
      if (outcome === 'requested') await pushGateway.requestPermission();
    },
    onSettled: () => query.refetch(),
  });

  return {
    permission: query.data,
    /** Shows the system's dialog, or its settings once the user has declined the dialog. */
    enableNotifications: () =>
      query.data === 'denied' ? void Linking.openSettings() : request.mutate('requested'),
    postponeRequest: () => request.mutate('postponed'),
  };
}
