import type { Tokens, TokenStore } from '@tinwire/client';

const STORAGE_KEY = 'tinwire.tokens';

interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Both tokens share one entry, so an interrupted write cannot leave a mismatched pair. */
export function createTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    async loadTokens() {
      const json = await storage.getItem(STORAGE_KEY);
      return json === null ? null : (JSON.parse(json) as Tokens);
    },
    saveTokens: (tokens) => storage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
    clearTokens: () => storage.removeItem(STORAGE_KEY),
  };
}
