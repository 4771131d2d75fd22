import { appendReadings, coarsenHistory, roundMean, summarizeRange } from './buckets';

const HISTORY = {
  startTs: 0,
  endTs: 1500,
  bucketMs: 1000,
  buckets: [
    { ts: 0, min: 8, mean: 10, max: 12, count: 3 },
    { ts: 1000, min: 30, mean: 30, max: 30, count: 1 },
  ],
};

test('the average weights each bucket by its number of points', () => {
  expect(summarizeRange(HISTORY, HISTORY)).toEqual({ min: 8, mean: 15, max: 30, count: 4 });
});

test('a summary leaves out the buckets outside its range', () => {
  expect(summarizeRange(HISTORY, { startTs: 1000, endTs: 1500 }).min).toBe(30);
});

test('a range without buckets has no summary', () => {
  expect(summarizeRange(HISTORY, { startTs: 5000, endTs: 6000 })).toBeNull();
});

test('a live value joins the bucket that is still open', () => {
  const { buckets } = appendReadings(HISTORY, [{ value: 40, ts: 1800 }]);
  expect(buckets.at(-1)).toEqual({ ts: 1000, min: 30, mean: 35, max: 40, count: 2 });
});

test('a live bool starts a later bucket as 1', () => {
  const { buckets } = appendReadings(HISTORY, [{ value: true, ts: 2400 }]);
  expect(buckets.at(-1)).toMatchObject({ ts: 2000, mean: 1 });
});

test('a live value that the history already covers is not counted twice', () => {
  expect(appendReadings(HISTORY, [{ value: 30, ts: 1200 }])).toEqual(HISTORY);
});

test('coarser buckets keep the extremes', () => {
  expect(coarsenHistory(HISTORY, 2).buckets).toMatchObject([{ ts: 0, min: 8, max: 30 }]);
});

test('a mean is no more precise than its values', () => {
  expect(roundMean({ min: 17.2, mean: 23.14159, max: 29.8 })).toBe(23.1);
});
