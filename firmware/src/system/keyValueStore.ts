import type { KeyValueStore } from '@tinwire/device-runtime';
import keyValue from 'embedded:storage/key-value';
import { encoding } from './encoding';

/** Values are NVS blobs, because an NVS string has at most 4,000 bytes. */
export function openKeyValueStore(): KeyValueStore {
  const domain = keyValue.open({ path: 'tinwire', format: 'buffer' });
  return {
    get(key) {
      const buffer = domain.read(key);
      return buffer ? encoding.decodeUtf8(buffer) : null;
    },
    set: (key, value) => domain.write(key, encoding.encodeUtf8(value)),
    remove: (key) => domain.delete(key),
  };
}
