import { QueryClient } from '@tanstack/react-query';
import { createClient, createTokenStore, isNetworkError } from '@tinwire/client';
import { WEB_CLIENT_ID } from '@tinwire/protocol';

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
    queries: { retry: (failureCount, error) => isNetworkError(error) && failureCount < 2 },
    // A command must fail while offline, instead of running when the connection returns.
    mutations: { networkMode: 'always' },
  },
});
