import type { Position } from '@tinwire/language/board';
import { MS_PER_DAY } from '../localTime';

/** 1 January 2000, whose noon is the J2000 epoch, in days since 1970. */
const J2000_DAY_INDEX = 10_957;
const AXIAL_TILT_DEGREES = 23.4397;
const PERIHELION_LONGITUDE_DEGREES = 282.9372;
const PERIHELION_DEGREES_PER_DAY = 4.70935e-5;
/** The sun's centre when its upper edge touches the horizon, with refraction. */
const HORIZON_ALTITUDE_DEGREES = -0.833;

const computeSine = (degrees: number) => Math.sin((degrees * Math.PI) / 180);
const computeCosine = (degrees: number) => Math.cos((degrees * Math.PI) / 180);

/**
 * The sunrise equation, good to about two minutes. `dayIndex` counts days since 1970.
 * Returns epoch milliseconds, or null during polar day and polar night.
 */
export function computeSunEventTs(
  event: 'sunrise' | 'sunset',
  dayIndex: number,
  { lat, lon }: Position,
): number | null {
  const meanNoon = dayIndex - J2000_DAY_INDEX - lon / 360;
  const anomaly = 357.5291 + 0.98560028 * meanNoon;
  const centre = 1.9148 * computeSine(anomaly) + 0.02 * computeSine(2 * anomaly);
  const perihelion = PERIHELION_LONGITUDE_DEGREES + PERIHELION_DEGREES_PER_DAY * meanNoon;
  const longitude = anomaly + centre + perihelion;
  const transit = meanNoon + 0.0053 * computeSine(anomaly) - 0.0069 * computeSine(2 * longitude);

  const sinDeclination = computeSine(longitude) * computeSine(AXIAL_TILT_DEGREES);
  const cosDeclination = Math.sqrt(1 - sinDeclination ** 2);
  const cosHourAngle =
    (computeSine(HORIZON_ALTITUDE_DEGREES) - computeSine(lat) * sinDeclination) /
    (computeCosine(lat) * cosDeclination);
  if (Math.abs(cosHourAngle) > 1) return null;

  const halfDaylight = Math.acos(cosHourAngle) / (2 * Math.PI);
  const daysAfterEpoch = event === 'sunrise' ? transit - halfDaylight : transit + halfDaylight;
  return (J2000_DAY_INDEX + 0.5 + daysAfterEpoch) * MS_PER_DAY;
}
