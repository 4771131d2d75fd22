import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { openWorkspace } from '@tinwire/editor';
import { useEffect } from 'react';
import { useClient } from '../api/client';
import { useUser } from '../api/user';

/** Loads the signed-in user's drafts, and delivers their queued sends whichever screen is open. */
export function useUserWorkspace(): void {
  const client = useClient();
  const queryClient = useQueryClient();
  const userId = useUser().data?.id;

  useEffect(() => {
    if (userId === undefined) return;
    return openWorkspace({ userId, client, queryClient, storage: AsyncStorage });
  }, [userId, client, queryClient]);
}
