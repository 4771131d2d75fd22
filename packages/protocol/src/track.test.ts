import { expect, test } from 'vitest';
import { filterTrackNoise, unwrapLongitudes } from './track';

const BERLIN = { lat: 52.52, lon: 13.405 };
const PARIS = { lat: 48.857, lon: 2.352 };
const METRES_PER_DEGREE = 111_195;

const moveNorth = (metres) => ({ ...BERLIN, lat: BERLIN.lat + metres / METRES_PER_DEGREE });
const createTrack = (positions, intervalMs = 1000) =>
  positions.map((position, index) => ({ ...position, ts: index * intervalMs }));

test('orders points by time', () => {
  const track = createTrack([BERLIN, moveNorth(10), moveNorth(20)]);
  expect(filterTrackNoise(track.toReversed())).toEqual(track);
});

test('drops a jump of more than 5 km in under 10 s', () => {
  expect(filterTrackNoise(createTrack([BERLIN, BERLIN, moveNorth(5010)], 9999))).toHaveLength(2);
});

test.each([
  [4990, 1000],
  [5010, 10_000],
])('keeps a move of %d m in %d ms', (metres, intervalMs) => {
  const track = createTrack([BERLIN, moveNorth(metres)], intervalMs);
  expect(filterTrackNoise(track)).toEqual(track);
});

test('drops positions at 0,0', () => {
  const track = createTrack([{ lat: 0, lon: 0 }, BERLIN], 60_000);
  expect(filterTrackNoise(track)).toMatchObject([BERLIN]);
});

test('keeps the rest of a track whose first point is bad', () => {
  expect(filterTrackNoise(createTrack([PARIS, BERLIN, BERLIN]))).toMatchObject([BERLIN, BERLIN]);
});

const DATE_LINE_TRACK = createTrack([179.999, -179.999].map((lon) => ({ lat: -16.8, lon })));

test('does not take the date line for a jump', () => {
  expect(filterTrackNoise(DATE_LINE_TRACK)).toEqual(DATE_LINE_TRACK);
});

test('crosses the date line the short way', () => {
  expect(unwrapLongitudes(DATE_LINE_TRACK)[1].lon).toBeCloseTo(180.001);
});
