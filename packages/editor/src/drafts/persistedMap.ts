import { createStore, type StoreApi } from 'zustand';

/** The part of AsyncStorage's interface that drafts need. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

interface PersistedMapState<Value> {
  entries: Record<string, Value>;
  /** True while an entry exists only in memory because the storage refused it. */
  hasWriteError: boolean;
}

/**
 * An observable map that writes each change to storage at once. Each entry has a storage key of its
 * own, so a keystroke serializes one draft, and two browser tabs cannot overwrite each other's
 * unrelated entries.
 */
export class PersistedMap<Value> {
  readonly store: StoreApi<PersistedMapState<Value>> = createStore<PersistedMapState<Value>>(
    () => ({ entries: {}, hasWriteError: false }),
  );
  private readonly unwrittenKeys = new Set<string>();
  private isWriting = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  /** Reads one entry from storage. A `storageKey` of another map is ignored. */
  async loadEntry(storageKey: string): Promise<void> {
    if (!storageKey.startsWith(this.keyPrefix)) return;
    const json = await this.storage.getItem(storageKey);
    const value = json === null ? undefined : (JSON.parse(json) as Value);
    this.updateState(storageKey.slice(this.keyPrefix.length), value);
  }

  get(key: string): Value | undefined {
    return this.store.getState().entries[key];
  }

  getValues(): Value[] {
    return Object.values(this.store.getState().entries);
  }

  set(key: string, value: Value): void {
    this.updateState(key, value);
    void this.persistEntry(key);
  }

  delete(key: string): void {
    this.updateState(key, undefined);
    void this.persistEntry(key);
  }

  clear(): void {
    Object.keys(this.store.getState().entries).forEach((key) => this.delete(key));
  }

  private updateState(key: string, value: Value | undefined): void {
    const { [key]: _previousValue, ...entries } = this.store.getState().entries;
    if (value !== undefined) entries[key] = value;
    this.store.setState({ entries });
  }

  /** Changes made while a write is in flight are coalesced into the next write. */
  private async persistEntry(changedKey: string): Promise<void> {
    this.unwrittenKeys.add(changedKey);
    if (this.isWriting) return;

    this.isWriting = true;
    const failedKeys = new Set<string>();
    for (const key of this.unwrittenKeys) {
      this.unwrittenKeys.delete(key);
      failedKeys.delete(key);
      await this.writeEntry(key).catch(() => failedKeys.add(key));
    }
    this.isWriting = false;

    // The next change retries these.
    failedKeys.forEach((key) => this.unwrittenKeys.add(key));
    this.store.setState({ hasWriteError: failedKeys.size > 0 });
  }

  private async writeEntry(key: string): Promise<void> {
    const value = this.get(key);
    if (value === undefined) await this.storage.removeItem(this.keyPrefix + key);
    else await this.storage.setItem(this.keyPrefix + key, JSON.stringify(value));
  }
}
