import { useEffect } from 'react';
import { useClient } from '../api/client';
import { useIsOnline } from '../stores/connection';
import { useSessionStore } from './session';

const RETRY_INTERVAL_MS = 30_000;

/** Ends on the server, with their push tokens, the sessions that were signed out offline. */
export function usePendingRevocations(): void {
  const { auth } = useClient();
  const isOnline = useIsOnline();
  const isSignedIn = useSessionStore((state) => state.isSignedIn);

  useEffect(() => {
    if (!isOnline) return;
    async function revokeTokens(): Promise<void> {
      const isComplete = await auth.revokePendingTokens();
      if (isComplete) clearInterval(timer);
    }
    const timer = setInterval(() => void revokeTokens(), RETRY_INTERVAL_MS);
    void revokeTokens();
    return () => clearInterval(timer);
  }, [auth, isOnline, isSignedIn]);
}
