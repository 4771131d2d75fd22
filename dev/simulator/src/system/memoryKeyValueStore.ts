import type { KeyValueStore } from '@tinwire/device-runtime';

/** The limit of ESP-IDF's non-volatile storage. */
const MAX_KEY_LENGTH = 15;

export class MemoryKeyValueStore implements KeyValueStore {
  constructor(
    private readonly values = new Map<string, string>(),
    /** Called after each atomic change. */
    private readonly onWrite?: () => void,
  ) {}

  get(key: string): string | null {
    return this.values.get(key) ?? null;
  }

  set(key: string, value: string): void {
    if (key.length > MAX_KEY_LENGTH) {
      throw new RangeError(`key must have at most ${MAX_KEY_LENGTH} characters, got "${key}"`);
    }
    this.values.set(key, value);
    this.onWrite?.();
  }

  remove(key: string): void {
    if (this.values.delete(key)) this.onWrite?.();
  }
}
