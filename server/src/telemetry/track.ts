import { filterTrackNoise, MAX_TRACK_POINT_COUNT, type TrackPoint } from '@tinwire/protocol';
import type { RawPoint } from './rawPoints';
import { thinTrack } from './thinTrack';

/** More than a day at 1 Hz. A denser track is also thinned while it is read, to bound memory. */
const MAX_BUFFERED_POINT_COUNT = 100_000;

function simplifyTrack(points: TrackPoint[]): TrackPoint[] {
  return thinTrack(filterTrackNoise(points), MAX_TRACK_POINT_COUNT);
}

export async function buildTrack(pages: AsyncIterable<RawPoint[]>): Promise<TrackPoint[]> {
  let points: TrackPoint[] = [];
  for await (const page of pages) {
    for (const { ts, value } of page) {
      if (typeof value === 'object') points.push({ lat: value.lat, lon: value.lon, ts });
    }
    if (points.length > MAX_BUFFERED_POINT_COUNT) points = simplifyTrack(points);
  }
  return simplifyTrack(points);
}
