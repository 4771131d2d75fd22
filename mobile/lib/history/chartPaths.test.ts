import { buildChartPaths } from './chartPaths';

const VIEWPORT = { startTs: 0, endTs: 10 };
const FIRST = { ts: 0, minY: 60, meanY: 50, maxY: 40 };
const LAST = { ts: 10, minY: 30, meanY: 20, maxY: 5 };

test('the band runs along the maxima and back along the minima', () => {
  expect(buildChartPaths([[FIRST, LAST]], VIEWPORT, 100, false).band).toBe(
    'M0 40L100 5L100 30L0 60Z',
  );
});

test('a stepped line holds each value until the next', () => {
  expect(buildChartPaths([[FIRST, LAST]], VIEWPORT, 100, true).line).toBe('M0 50L100 50L100 20h0');
});

test('no line joins two segments', () => {
  expect(buildChartPaths([[FIRST], [LAST]], VIEWPORT, 100, false).line).toBe('M0 50h0M100 20h0');
});
