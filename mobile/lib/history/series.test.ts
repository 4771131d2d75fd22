import { buildSeries, findNearestPoint } from './series';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const OPTIONS = { resolutionMs: MINUTE_MS, staleAfterMs: null };

function createHistory(bucketIndexes, { bucketMs = MINUTE_MS, count = 60 } = {}) {
  const buckets = bucketIndexes.map((index) => ({
    ts: index * bucketMs,
    min: 20,
    mean: 20,
    max: 20,
    count,
  }));
  return { bucketMs, buckets, startTs: 0, endTs: buckets.at(-1).ts + bucketMs };
}

test('a one-second spike survives the merging of 30 days', () => {
  const history = createHistory([...Array(720).keys()], { bucketMs: HOUR_MS, count: 3600 });
  history.buckets[333].max = 95;

  const points = buildSeries(history, { ...OPTIONS, resolutionMs: 5 * HOUR_MS }).flat();

  expect(points).toHaveLength(144);
  expect(points.filter(({ max }) => max === 95)).toHaveLength(1);
});

test('the line breaks across an outage', () => {
  const series = buildSeries(createHistory([0, 1, 2, 30, 31]), OPTIONS);
  expect(series.map((segment) => segment.length)).toEqual([3, 2]);
});

test('the line of a value that is published every ten minutes is continuous', () => {
  expect(buildSeries(createHistory([0, 10, 20, 30], { count: 1 }), OPTIONS)).toHaveLength(1);
});

test('a gap within stale_after is no outage', () => {
  const options = { ...OPTIONS, staleAfterMs: HOUR_MS };
  expect(buildSeries(createHistory([0, 1, 2, 30, 31]), options)).toHaveLength(1);
});

test('a hold reads the nearest point that is in view', () => {
  const series = [[{ ts: 95 }, { ts: 130 }], [{ ts: 190 }]];
  expect(findNearestPoint(series, 101, { startTs: 100, endTs: 200 })).toEqual({ ts: 130 });
});
