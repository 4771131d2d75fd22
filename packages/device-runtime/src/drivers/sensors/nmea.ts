import { Position } from '@tinwire/language/board';

const KILOMETERS_PER_NAUTICAL_MILE = 1.852;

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
  const lat = parseCoordinate(fields[3], fields[4]);
  const lon = parseCoordinate(fields[5], fields[6]);
  const knots = parseField(fields[7]);
  const hasFix = fields[2] === 'A' && lat !== null && lon !== null;
  if (!hasFix) return { position: null, speed: null, course: null };
  return {
    position: new Position(lat, lon),
    speed: knots === null ? null : knots * KILOMETERS_PER_NAUTICAL_MILE,
    course: parseField(fields[8]),
  };
}

export function parseFixQuality(fields: string[]): FixQuality {
  const hasFix = Boolean(parseField(fields[6]));
  return { altitude: hasFix ? parseField(fields[9]) : null, satelliteCount: parseField(fields[7]) };
}
