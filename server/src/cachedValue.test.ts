import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createCachedValue } from './cachedValue';

const MAX_AGE_MS = 1000;

let cachedValue, loadValue;

beforeEach(() => {
  vi.useFakeTimers();
  loadValue = vi.fn().mockResolvedValue('new');
  cachedValue = createCachedValue(MAX_AGE_MS, loadValue);
});
afterEach(() => vi.useRealTimers());

test.each([
  [MAX_AGE_MS - 1, 'old'],
  [MAX_AGE_MS, 'new'],
])('after %i ms, returns the %s value', async (ageMs, expectedValue) => {
  loadValue.mockResolvedValueOnce('old');
  await cachedValue.getValue();

  vi.advanceTimersByTime(ageMs);

  expect(await cachedValue.getValue()).toBe(expectedValue);
});

test('loads again after a failure', async () => {
  loadValue.mockRejectedValueOnce(new Error('The database is unreachable'));
  await cachedValue.getValue().catch(() => {});

  expect(await cachedValue.getValue()).toBe('new');
});
