import { computeNmeaChecksum } from '@tinwire/device-runtime';
import type { ReadQuantity } from '../readings';
import type { Part } from './part';

const MIN_SATELLITE_COUNT_FOR_FIX = 4;
const KILOMETERS_PER_NAUTICAL_MILE = 1.852;

function formatCoordinate(degrees: number, degreeDigits: number, hemispheres: string): string {
  const magnitude = Math.abs(degrees);
  const value = Math.floor(magnitude) * 100 + (magnitude % 1) * 60;
  const hemisphere = hemispheres.charAt(degrees < 0 ? 1 : 0);
  return `${value.toFixed(5).padStart(degreeDigits + 8, '0')},${hemisphere}`;
}

function formatSentence(body: string): string {
  return `$${body}*${computeNmeaChecksum(body).toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

export function createGps(pin: number, readQuantity: ReadQuantity): Part<'uart'> {
  function listSentences(): string[] {
    const satelliteCount = Math.round(readQuantity('satelliteCount'));
    if (satelliteCount < MIN_SATELLITE_COUNT_FOR_FIX) {
      return ['GNRMC,,V,,,,,,,,,,N', `GNGGA,,,,,,0,${satelliteCount},,,,,,,`];
    }
    const latitude = formatCoordinate(readQuantity('latitude'), 2, 'NS');
    const longitude = formatCoordinate(readQuantity('longitude'), 3, 'EW');
    const motion = `${(readQuantity('speed') / KILOMETERS_PER_NAUTICAL_MILE).toFixed(3)},${readQuantity('course').toFixed(1)}`;
    const altitude = readQuantity('altitude').toFixed(1);
    return [
      `GNRMC,,A,${latitude},${longitude},${motion},,,,A`,
      `GNGGA,,${latitude},${longitude},1,${satelliteCount},1.0,${altitude},M,,M,,`,
    ];
  }

  return { kind: 'uart', pin, emitText: () => listSentences().map(formatSentence).join('') };
}
