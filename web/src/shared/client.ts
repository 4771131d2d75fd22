import { QueryClient } from '@tanstack/react-query';
import { createClient, isNetworkError, type Tokens, type TokenStore } from '@tinwire/client';
import { WEB_CLIENT_ID } from '@tinwire/protocol';

const TOKENS_KEY = 'tinwire.tokens';

export const tokenStore: TokenStore = {
  loadTokens() {
    return Promise.resolve(JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null') as Tokens | null);
  },
  saveTokens(tokens) {
    return Promise.resolve(localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)));
  },
  clearTokens() {
    return Promise.resolve(localStorage.removeItem(TOKENS_KEY));
  },
};

export const client = createClient({
  serverUrl: location.origin,
  clientId: WEB_CLIENT_ID,
  tokenStore,
  // A reload drops the user's data from memory and shows the sign-in page.
  onSessionExpired: () => location.reload(),
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: (failureCount, error) => isNetworkError(error) && failureCount < 2 },
    // A command must fail while offline, instead of running when the connection returns.
    mutations: { networkMode: 'always' },
  },
});
