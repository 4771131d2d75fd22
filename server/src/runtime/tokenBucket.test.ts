import { expect, test } from 'vitest';
import { TokenBucket } from './tokenBucket';

function createEmptyBucket() {
  const bucket = new TokenBucket({ perSecond: 10, burst: 50 });
  bucket.tryConsume(50, 1000);
  return bucket;
}

test('refills at its rate', () => {
  const bucket = createEmptyBucket();
  expect([bucket.tryConsume(5, 1500), bucket.tryConsume(1, 1500)]).toEqual([true, false]);
});

test('holds no more than its burst', () => {
  expect(createEmptyBucket().tryConsume(51, 1_000_000)).toBe(false);
});

test('keeps refilling after the clock is set back', () => {
  const bucket = createEmptyBucket();
  bucket.tryConsume(1, 0);
  expect(bucket.tryConsume(1, 100)).toBe(true);
});
