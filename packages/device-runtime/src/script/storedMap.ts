import type { StoredValues } from './types';

/** A map that survives a power cut. It is stored as entries, so `__proto__` is an ordinary key. */
export class StoredMap<Item> {
  constructor(
    private readonly values: StoredValues,
    private readonly storeKey: 'controls' | 'alerts' | 'alertTimes' | 'saved',
  ) {}

  readAll(): Map<string, Item> {
    return new Map(this.values.get(this.storeKey) as [string, Item][] | undefined);
  }

  get(key: string): Item | undefined {
    return this.readAll().get(key);
  }

  /** Returns false, and changes nothing, when the store is full. */
  set(key: string, item: Item): boolean {
    return this.values.set(this.storeKey, [...this.readAll().set(key, item)]);
  }

  /** Writes only when there is something to remove. */
  removeWhere(isObsolete: (key: string) => boolean): void {
    const entries = [...this.readAll()];
    const remainingEntries = entries.filter(([key]) => !isObsolete(key));
    if (remainingEntries.length < entries.length) this.values.set(this.storeKey, remainingEntries);
  }
}
