/** Shares one result of `loadValue` between callers for `maxAgeMs`. A failure is not cached. */
export function createCachedValue<Value>(maxAgeMs: number, loadValue: () => Promise<Value>) {
  let cached: { value: Promise<Value>; expiresAt: number } | undefined;

  function clearValue(): void {
    cached = undefined;
  }

  function getValue(): Promise<Value> {
    if (!cached || Date.now() >= cached.expiresAt) {
      cached = { value: loadValue(), expiresAt: Date.now() + maxAgeMs };
      cached.value.catch(clearValue);
    }
    return cached.value;
  }

  return { getValue, clearValue };
}
