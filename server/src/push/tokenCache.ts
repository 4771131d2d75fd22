/** Shares one bearer token between concurrent requests, and creates a new one after `maxAgeMs`. */
export function createTokenCache(maxAgeMs: number, createToken: () => Promise<string>) {
  let cached: { token: Promise<string>; expiresAt: number } | undefined;

  function clearToken(): void {
    cached = undefined;
  }

  function getToken(): Promise<string> {
    if (!cached || Date.now() >= cached.expiresAt) {
      cached = { token: createToken(), expiresAt: Date.now() + maxAgeMs };
      cached.token.catch(clearToken);
    }
    return cached.token;
  }

  return { getToken, clearToken };
}
