import { expect, test } from 'vitest';
import { thinTrack } from './thinTrack';

const createTrack = (length, getLat) =>
  Array.from({ length }, (_, index) => ({ lat: getLat(index), lon: index / 1000, ts: index }));

test('leaves a short track as it is', () => {
  const track = createTrack(10, () => 50);
  expect(thinTrack(track, 10)).toEqual(track);
});

test('keeps both ends', () => {
  const thinnedTrack = thinTrack(createTrack(5000, Math.sin), 20);
  expect([thinnedTrack[0].ts, thinnedTrack.at(-1).ts]).toEqual([0, 4999]);
});

test('keeps a short detour from a straight road', () => {
  const track = createTrack(5000, (index) => (index === 3217 ? 50.001 : 50));
  expect(thinTrack(track, 10)).toContain(track[3217]);
});

test('stays within a count that is small for the track', () => {
  expect(thinTrack(createTrack(50_000, Math.sin), 10)).toHaveLength(10);
});
