import type { TrackPoint } from './telemetry';
import type { Position } from './variables';

const EARTH_RADIUS_METRES = 6_371_000;
const MAX_JUMP_METRES = 5000;
const JUMP_WINDOW_MS = 10_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** The number of points at the start of a track that are searched for its first valid point. */
const START_SAMPLE_COUNT = 10;

/** The great-circle distance, by the haversine formula. */
export function computeDistanceMetres(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

function isJump(from: TrackPoint, to: TrackPoint): boolean {
  return (
    Math.abs(to.ts - from.ts) < JUMP_WINDOW_MS && computeDistanceMetres(from, to) > MAX_JUMP_METRES
  );
}

/** The first point has no predecessor to be checked against, so it must be near half of the sample. */
function findStartIndex(points: TrackPoint[]): number {
  const sample = points.slice(0, START_SAMPLE_COUNT);
  const startIndex = sample.findIndex((candidate) => {
    const jumpCount = sample.filter((point) => isJump(candidate, point)).length;
    const nearCount = sample.filter(
      (point) => computeDistanceMetres(candidate, point) <= MAX_JUMP_METRES,
    ).length;
    return jumpCount === 0 || nearCount >= sample.length / 2;
  });
  return Math.max(0, startIndex);
}

/**
 * Orders `points` by time and drops the noise: positions at 0,0, which a receiver reports before
 * its first fix, and jumps of more than 5 km in under 10 s.
 */
export function filterTrackNoise(points: readonly TrackPoint[]): TrackPoint[] {
  const fixes = points
    .filter(({ lat, lon }) => lat !== 0 || lon !== 0)
    .sort((first, second) => first.ts - second.ts);
  const track: TrackPoint[] = [];
  for (const point of fixes.slice(findStartIndex(fixes))) {
    const previous = track.at(-1);
    if (!previous || !isJump(previous, point)) track.push(point);
  }
  return track;
}

/** Adds whole turns to longitudes, so that a line across the date line takes the short way. */
export function unwrapLongitudes<Point extends Position>(points: readonly Point[]): Point[] {
  let previousLon = points[0]?.lon ?? 0;
  return points.map((point) => {
    previousLon = point.lon + 360 * Math.round((previousLon - point.lon) / 360);
    return { ...point, lon: previousLon };
  });
}
