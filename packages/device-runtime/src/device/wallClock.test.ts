import { VirtualClock } from '@tinwire/simulator';
import { expect, test } from 'vitest';
import { WallClock } from './wallClock';

function createWallClockAt(ts) {
  const wallClock = new WallClock(new VirtualClock());
  wallClock.setTime(ts);
  return wallClock;
}

test('has no timestamp before the server gives the time', () => {
  expect(new WallClock(new VirtualClock()).getTimestamp()).toBeNull();
});

test('catches up when it is behind the server', () => {
  const wallClock = createWallClockAt(50_000);
  wallClock.setTime(51_000, 20);
  expect(wallClock.getTimestamp()).toBe(51_000);
});

test('goes back when it is ahead by more than the round trip', () => {
  const wallClock = createWallClockAt(50_000);
  wallClock.setTime(49_000, 20);
  expect(wallClock.getTimestamp()).toBe(49_020);
});

test('is not set back by a reply that arrives late', () => {
  const wallClock = createWallClockAt(50_000);
  wallClock.setTime(40_000, 10_000);
  expect(wallClock.getTimestamp()).toBe(50_000);
});
