import type { KeyValueStore } from '../../hardware/system';
import type { StoredValues } from '../../script/types';
import { StoredRecord } from './storedRecord';

const MAX_JSON_LENGTH = 8 * 1024;

export function createScriptValues(store: KeyValueStore): StoredValues {
  const getRecord = (key: string) => new StoredRecord<unknown>(store, `tin.${key}`);
  return {
    get: (key) => getRecord(key).get(),
    set(key, value) {
      if (JSON.stringify(value).length > MAX_JSON_LENGTH) return false;
      getRecord(key).set(value);
      return true;
    },
  };
}
