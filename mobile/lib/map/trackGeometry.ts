import { computeDistanceMetres, unwrapLongitudes, type Position } from '@tinwire/protocol';

const METRES_PER_DEGREE = 111_195;

/** About 200 m, so that a board that stands still is shown with its surroundings. */
const MIN_SPAN_DEGREES = 0.002;
const MARGIN_FACTOR = 1.35;

/** The centre and extent of a map that shows all of `track`, the short way around the globe. */
export function getTrackRegion(track: readonly Position[]) {
  const positions = unwrapLongitudes(track);
  const measureAxis = (degrees: number[], maxSpan: number) => {
    const min = Math.min(...degrees);
    const max = Math.max(...degrees);
    const span = Math.max((max - min) * MARGIN_FACTOR, MIN_SPAN_DEGREES);
    return { center: (min + max) / 2, span: Math.min(span, maxSpan) };
  };
  const latAxis = measureAxis(
    positions.map(({ lat }) => lat),
    180,
  );
  const lonAxis = measureAxis(
    positions.map(({ lon }) => lon),
    360,
  );
  return {
    latitude: latAxis.center,
    longitude: wrapLongitude(lonAxis.center),
    latitudeDelta: latAxis.span,
    longitudeDelta: lonAxis.span,
  };
}

function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** `track` on a plane, in metres east and south of its centre, with the extent that shows it all. */
export function projectTrack(track: readonly Position[]) {
  const region = getTrackRegion(track);
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos((region.latitude * Math.PI) / 180);
  return {
    points: track.map(({ lat, lon }) => ({
      x: wrapLongitude(lon - region.longitude) * metresPerLonDegree,
      y: (region.latitude - lat) * METRES_PER_DEGREE,
    })),
    width: region.longitudeDelta * metresPerLonDegree,
    height: region.latitudeDelta * METRES_PER_DEGREE,
  };
}

export function computeTrackMetres(track: readonly Position[]): number {
  return track.reduce(
    (sum, position, index) => sum + computeDistanceMetres(track[index - 1] ?? position, position),
    0,
  );
}

/** Metres below one kilometre, and kilometres from there. */
export function convertDistance(metres: number): { amount: number; unit: string } {
  return metres < 1000
    ? { amount: Math.round(metres), unit: 'm' }
    : { amount: Math.round(metres / 100) / 10, unit: 'km' };
}
