import { MemoryKeyValueStore, VirtualClock } from '@tinwire/simulator';
import { expect, test, vi } from 'vitest';
import { WearLimitedStore } from './wearLimitedStore';

/** Sets the key `count` to 1, 2 and so on up to `changeCount`, once every `periodMs`. */
function changeValue(changeCount, periodMs) {
  const clock = new VirtualClock();
  const onWrite = vi.fn();
  const flash = new MemoryKeyValueStore(new Map(), onWrite);
  const store = new WearLimitedStore(flash, clock);
  for (let count = 1; count <= changeCount; count++) {
    clock.advanceBySync(periodMs);
    store.set('count', String(count));
  }
  return { clock, onWrite, flash, store };
}

test('writes an occasional change at once', () => {
  expect(changeValue(1_000, 60_000).onWrite).toHaveBeenCalledTimes(1_000);
});

test('limits an hour of changes every 100 ms to fewer than 800 writes', () => {
  expect(changeValue(36_000, 100).onWrite.mock.calls.length).toBeLessThan(800);
});

test('returns a value that is not written yet', () => {
  expect(changeValue(1_000, 0).store.get('count')).toBe('1000');
});

test('writes the last value of a burst within 10 seconds', () => {
  const { clock, flash } = changeValue(1_000, 0);
  clock.advanceBySync(10_000);
  expect(flash.get('count')).toBe('1000');
});

test('writes everything on flush', () => {
  const { store, flash } = changeValue(1_000, 0);
  store.flush();
  expect(flash.get('count')).toBe('1000');
});
