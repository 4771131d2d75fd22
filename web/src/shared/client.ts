import { QueryClient } from '@tanstack/react-query';
import { createClient, createTokenStore, isNetworkError } from '@tinwire/client';
import { WEB_CLIENT_ID } from '@tinwire/protocol';

const MAX_RETRY_COUNT = 2;

export const tokenStore = createTokenStore(localStorage);

export const client = createClient({
  serverUrl: location.origin,
  clientId: WEB_CLIENT_ID,
  tokenStore,
  // A reload drops the user's data from memory and shows the sign-in page.
  onSessionExpired: () => location.reload(),
});

void client.auth.revokePendingTokens();

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A paused query would show its skeleton for as long as the browser is offline.
      networkMode: 'always',
      retry: (failureCount, error) => isNetworkError(error) && failureCount < MAX_RETRY_COUNT,
    },
    // A command must fail while offline, instead of running when the connection returns.
    mutations: { networkMode: 'always' },
  },
});
