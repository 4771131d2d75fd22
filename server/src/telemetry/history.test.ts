import { MAX_BUCKET_COUNT } from '@tinwire/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../runtime/clock';
import { chooseBucketWidth } from './history';

const NOW = Date.parse('2025-06-01T12:34:56Z');

test('no range touches more than 1,000 buckets', () => {
  const ages = fc.integer({ min: 0, max: 20 * DAY_MS });
  const windows = fc
    .double({ min: 0, max: 11, noNaN: true })
    .map((power) => Math.ceil(10 ** power));
  fc.assert(
    fc.property(ages, windows, (ageMs, windowMs) => {
      const endTs = NOW - ageMs;
      const startTs = endTs - windowMs;
      const bucketMs = chooseBucketWidth({ startTs, endTs }, NOW);
      const bucketCount = Math.floor(endTs / bucketMs) - Math.floor(startTs / bucketMs) + 1;
      expect(bucketCount).toBeLessThanOrEqual(MAX_BUCKET_COUNT);
    }),
  );
});

test('a range older than the raw points uses hours', () => {
  const startTs = NOW - 40 * DAY_MS;
  expect(chooseBucketWidth({ startTs, endTs: startTs + MINUTE_MS }, NOW)).toBe(HOUR_MS);
});
