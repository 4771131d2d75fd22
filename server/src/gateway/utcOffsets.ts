import { tzOffset } from '@date-fns/tz';
import type { UtcOffset } from '@tinwire/protocol';
import { DAY_MS, MINUTE_MS } from '../runtime/clock';

/** A board that loses the server keeps local time for this long. */
const HORIZON_MS = 3 * 365 * DAY_MS;
const SCAN_STEP_MS = 7 * DAY_MS;

/** Saves the scan when thousands of boards reconnect together. */
const offsetsByTimeZone = new Map<string, UtcOffset[]>();

function getOffsetMinutes(timeZone: string, ts: number): number {
  return tzOffset(timeZone, new Date(ts));
}

/** Finds the first minute after `startTs` that has the offset of `endTs`. */
function findTransition(timeZone: string, startTs: number, endTs: number): UtcOffset {
  const offsetMinutes = getOffsetMinutes(timeZone, endTs);
  let lowMinute = startTs / MINUTE_MS;
  let highMinute = endTs / MINUTE_MS;
  while (highMinute - lowMinute > 1) {
    const minute = Math.floor((lowMinute + highMinute) / 2);
    if (getOffsetMinutes(timeZone, minute * MINUTE_MS) === offsetMinutes) highMinute = minute;
    else lowMinute = minute;
  }
  return { startTs: highMinute * MINUTE_MS, offsetMinutes };
}

function scanUtcOffsets(timeZone: string, startTs: number): UtcOffset[] {
  const offsets = [{ startTs, offsetMinutes: getOffsetMinutes(timeZone, startTs) }];
  for (let ts = startTs; ts < startTs + HORIZON_MS; ts += SCAN_STEP_MS) {
    if (getOffsetMinutes(timeZone, ts + SCAN_STEP_MS) !== offsets.at(-1)?.offsetMinutes) {
      offsets.push(findTransition(timeZone, ts, ts + SCAN_STEP_MS));
    }
  }
  return offsets;
}

/** Lists the offset since the start of yesterday and each transition of the coming years. */
export function listUtcOffsets(ownerTimeZone: string | null, now: number): UtcOffset[] {
  const timeZone = ownerTimeZone ?? 'UTC';
  const startTs = (Math.floor(now / DAY_MS) - 1) * DAY_MS;
  const cachedOffsets = offsetsByTimeZone.get(timeZone);
  if (cachedOffsets?.[0]?.startTs === startTs) return cachedOffsets;
  const offsets = scanUtcOffsets(timeZone, startTs);
  offsetsByTimeZone.set(timeZone, offsets);
  return offsets;
}
