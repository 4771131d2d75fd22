import { listTimeTicks } from './timeTicks';

const HOUR_MS = 3_600_000;
const getLocalTs = (text) => new Date(text).getTime();

test('ticks fall on round local times', () => {
  const range = { startTs: getLocalTs('2027-01-07T11:06'), endTs: getLocalTs('2027-01-08T01:00') };
  expect(listTimeTicks(range, 4 * HOUR_MS)).toEqual(
    ['2027-01-07T12:00', '2027-01-07T18:00', '2027-01-08T00:00'].map(getLocalTs),
  );
});

test('ticks stay evenly spaced across the end of a month', () => {
  const range = { startTs: getLocalTs('2026-12-28T06:00'), endTs: getLocalTs('2027-01-05T06:00') };
  const ticks = listTimeTicks(range, 30 * HOUR_MS);
  expect(ticks.slice(1).map((ts, index) => (ts - ticks[index]) / HOUR_MS)).toEqual([48, 48, 48]);
});
