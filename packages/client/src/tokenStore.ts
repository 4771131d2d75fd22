const TOKENS_KEY = 'tinwire.tokens';
const REVOCATIONS_KEY = 'tinwire.pendingRevocations';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
  /** The refresh tokens of sessions that were signed out, until the server has revoked them. */
  loadPendingRevocations(): Promise<string[]>;
  savePendingRevocations(refreshTokens: string[]): Promise<void>;
}

interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null> | string | null;
  setItem: (key: string, value: string) => Promise<void> | void;
  removeItem: (key: string) => Promise<void> | void;
}

/** Both tokens share one entry, so an interrupted write cannot leave a mismatched pair. */
export function createTokenStore(storage: KeyValueStorage): TokenStore {
  async function readEntry<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;
  }

  async function writeEntry(key: string, value: unknown): Promise<void> {
    await (value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value)));
  }

  return {
    loadTokens: () => readEntry<Tokens>(TOKENS_KEY),
    saveTokens: (tokens) => writeEntry(TOKENS_KEY, tokens),
    clearTokens: () => writeEntry(TOKENS_KEY, null),
    loadPendingRevocations: async () => (await readEntry<string[]>(REVOCATIONS_KEY)) ?? [],
    savePendingRevocations: (refreshTokens) => writeEntry(REVOCATIONS_KEY, refreshTokens),
  };
}
