import type { KeyValueStore } from '../../hardware/system';

/** One JSON value in flash. */
export class StoredRecord<Value> {
  constructor(
    private readonly store: KeyValueStore,
    private readonly key: string,
  ) {}

  get(): Value | undefined {
    const json = this.store.get(this.key);
    return json === null ? undefined : (JSON.parse(json) as Value);
  }

  /** Writes nothing when the value is unchanged. */
  set(value: Value): void {
    const json = JSON.stringify(value);
    if (json !== this.store.get(this.key)) this.store.set(this.key, json);
  }

  remove(): void {
    this.store.remove(this.key);
  }
}
