import { expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../testing/testWorkspace';
import { PersistedMap } from './persistedMap';

test('stores the last of several quick changes', async () => {
  const storage = createMemoryStorage();
  const map = new PersistedMap(storage, 'map/');

  ['a', 'ab', 'abc'].forEach((value) => map.set('key', value));

  await expect.poll(() => storage.getItem('map/key')).toBe('"abc"');
});

test('reports a write that the storage refuses', async () => {
  const storage = createMemoryStorage();
  vi.spyOn(storage, 'setItem').mockRejectedValue(new Error('Quota exceeded'));
  const map = new PersistedMap(storage, 'map/');

  map.set('key', 'value');

  await expect.poll(() => map.store.getState().hasWriteError).toBe(true);
});

test('repeats a refused write with the next change', async () => {
  const storage = createMemoryStorage();
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Quota exceeded'));
  const map = new PersistedMap(storage, 'map/');
  map.set('first', 1);
  await vi.waitUntil(() => map.store.getState().hasWriteError);

  map.set('second', 2);

  await expect.poll(() => storage.getItem('map/first')).toBe('1');
});
