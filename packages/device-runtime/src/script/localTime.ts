import type { ScriptWallClock } from './types';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** Shifts `ts` so that its UTC fields show the owner's clock. Null while the clock is unknown. */
export function getLocalMs(wallClock: ScriptWallClock, ts = wallClock.getTimestamp()) {
  return ts === null ? null : ts + wallClock.getUtcOffsetMs(ts);
}
