import { Position } from '@tinwire/language/board';

const KILOMETERS_PER_NAUTICAL_MILE = 1.852;

// Field indexes. Field 0 is the talker and the sentence type.
const RMC_INDEX = {
  status: 2,
  lat: 3,
  latHemisphere: 4,
  lon: 5,
  lonHemisphere: 6,
  knots: 7,
  course: 8,
};
const GGA_INDEX = { fixQuality: 6, satelliteCount: 7, altitude: 9 };
const VALID_STATUS = 'A';

/** From an RMC sentence. Every value is null without a fix. */
interface Motion {
  position: Position | null;
  speed: number | null;
  course: number | null;
}

/** From a GGA sentence. */
interface FixQuality {
  altitude: number | null;
  satelliteCount: number | null;
}

/** `body` is the text between `$` and `*`. */
export function computeNmeaChecksum(body: string): number {
  let checksum = 0;
  for (let index = 0; index < body.length; index++) checksum ^= body.charCodeAt(index);
  return checksum;
}

/** Returns the fields of `$body*checksum`, or null when the checksum is missing or wrong. */
export function splitSentence(sentence: string): string[] | null {
  const [body = '', checksum = ''] = sentence.slice(1).split('*');
  return computeNmeaChecksum(body) === parseInt(checksum, 16) ? body.split(',') : null;
}

function parseField(field = ''): number | null {
  const value = parseFloat(field);
  return Number.isFinite(value) ? value : null;
}

/** Converts degrees and minutes, written as `dddmm.mmmm`, to signed degrees. */
function parseCoordinate(field?: string, hemisphere?: string): number | null {
  const value = parseField(field);
  if (value === null) return null;
  const degrees = Math.floor(value / 100) + (value % 100) / 60;
  return hemisphere === 'S' || hemisphere === 'W' ? -degrees : degrees;
}

export function parseMotion(fields: string[]): Motion {
  const lat = parseCoordinate(fields[RMC_INDEX.lat], fields[RMC_INDEX.latHemisphere]);
  const lon = parseCoordinate(fields[RMC_INDEX.lon], fields[RMC_INDEX.lonHemisphere]);
  const knots = parseField(fields[RMC_INDEX.knots]);
  const hasFix = fields[RMC_INDEX.status] === VALID_STATUS && lat !== null && lon !== null;
  if (!hasFix) return { position: null, speed: null, course: null };
  return {
    position: new Position(lat, lon),
    speed: knots === null ? null : knots * KILOMETERS_PER_NAUTICAL_MILE,
    course: parseField(fields[RMC_INDEX.course]),
  };
}

export function parseFixQuality(fields: string[]): FixQuality {
  const hasFix = Boolean(parseField(fields[GGA_INDEX.fixQuality]));
  return {
    altitude: hasFix ? parseField(fields[GGA_INDEX.altitude]) : null,
    satelliteCount: parseField(fields[GGA_INDEX.satelliteCount]),
  };
}
