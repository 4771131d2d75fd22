import type { Position, VariableValue } from '@tinwire/protocol';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const RIDE_DURATION_MS = 64 * MINUTE_MS;
const RIDE_PERIOD_MS = 12 * HOUR_MS;
const HOME_POSITION: Position = { lat: 52.52, lon: 13.405 };
/** At the latitude of `HOME_POSITION`. */
const KILOMETRES_PER_DEGREE = { lat: 111, lon: 68 };
const WARMEST_HOUR = 14;
/** The simulated sensors know no time of day, so the history eases into their readings. */
const EASING_DURATION_MS = 3 * HOUR_MS;

/** The corners of a ride through the streets, in kilometres east and north of home. */
// prettier-ignore
const RIDE_CORNERS: [number, number][] = [
  [0, 0], [0.9, 0.15], [1, -0.6], [2.3, -0.4], [2.9, -1.1], [4.2, -0.9], [4.05, 0.1], [5, 0.3],
  [4.8, 1.5], [3.7, 1.3], [3.2, 2], [2.1, 1.8], [2.2, 1.1], [1.1, 0.9], [1, 1.5], [-0.2, 1.3],
];

function getAgeOfWarmestHour(): number {
  const ageMs = Date.now() - new Date().setHours(WARMEST_HOUR, 0, 0, 0);
  return ageMs < EASING_DURATION_MS ? ageMs + DAY_MS : ageMs;
}

/** The age of the latest hot afternoon in the greenhouse. */
export const HEAT_PEAK_AGE_MS = getAgeOfWarmestHour();

/** A variable's value `ageMs` ago. At age 0 it is close to what the simulated sensor reads. */
export type History = Record<string, (ageMs: number) => VariableValue>;

function computeWave(ageMs: number, periodMs: number): number {
  return Math.sin((2 * Math.PI * ageMs) / periodMs);
}

/** An irregular signal from -1 to 1. */
function computeRipple(ageMs: number): number {
  const periodsInMinutes = [7.3, 23, 71, 193];
  const sum = periodsInMinutes.reduce(
    (total, period) => total + computeWave(ageMs, period * MINUTE_MS),
    0,
  );
  return sum / periodsInMinutes.length;
}

/** Day and night with changing weather, from -1 to 1. */
function computeWeather(ageMs: number): number {
  const computeCycle = (periodMs: number) =>
    computeWave(ageMs - HEAT_PEAK_AGE_MS + periodMs / 4, periodMs);
  const easing = Math.min(1, ageMs / EASING_DURATION_MS);
  return (
    easing *
    (0.55 * computeCycle(DAY_MS) +
      0.25 * computeCycle(8.3 * DAY_MS) +
      0.1 * computeCycle(19 * DAY_MS))
  );
}

function roundToTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

export const GREENHOUSE_HISTORY: History = {
  temp: (ageMs) => roundToTenths(23.5 + 7.5 * computeWeather(ageMs) + 0.6 * computeRipple(ageMs)),
  humidity: (ageMs) => Math.round(58 - 16 * computeWeather(ageMs) + 4 * computeRipple(ageMs)),
  lights: (ageMs) => ageMs % DAY_MS < 14 * HOUR_MS,
  fan_speed: (ageMs) => (computeWeather(ageMs) > 0.6 ? 85 : 60),
  light: (ageMs) =>
    Math.max(0, Math.round(12_000 + 26_000 * computeWeather(ageMs) + 3000 * computeRipple(ageMs))),
  soil: (ageMs) => Math.round(38 + (22 * (ageMs % (2 * DAY_MS))) / (2 * DAY_MS)),
};

export const FREEZER_HISTORY: History = {
  temp(ageMs) {
    const doorAjarEffect = 7.7 * Math.exp(-(((ageMs - 4 * DAY_MS) / HOUR_MS) ** 2));
    return roundToTenths(-18.5 + 1.1 * computeWave(ageMs, 48 * MINUTE_MS) + doorAjarEffect);
  },
};

/** Each ride is a loop that ends where it starts. Every second one leads west instead of east. */
function computeRidePosition(ageMs: number): Position {
  const progress = (RIDE_CORNERS.length * (ageMs % RIDE_PERIOD_MS)) / RIDE_DURATION_MS;
  const [fromEast, fromNorth] = RIDE_CORNERS[Math.floor(progress)] ?? [0, 0];
  const [toEast, toNorth] = RIDE_CORNERS[Math.ceil(progress)] ?? [0, 0];
  const scale = Math.floor(ageMs / RIDE_PERIOD_MS) % 2 === 0 ? 1 : -0.7;
  const interpolate = (from: number, to: number) => scale * (from + (to - from) * (progress % 1));
  return {
    lat: HOME_POSITION.lat + interpolate(fromNorth, toNorth) / KILOMETRES_PER_DEGREE.lat,
    lon: HOME_POSITION.lon + interpolate(fromEast, toEast) / KILOMETRES_PER_DEGREE.lon,
  };
}

export const TRACKER_HISTORY: History = {
  speed: (ageMs) =>
    ageMs % RIDE_PERIOD_MS < RIDE_DURATION_MS ? Math.round(17 + 9 * computeRipple(ageMs)) : 0,
  position: computeRidePosition,
  battery: (ageMs) => Math.round(30 + ((52 + ageMs / (2 * HOUR_MS)) % 70)),
};

export const SIGN_HISTORY: History = {
  message: () => 'OPEN',
  brightness: (ageMs) => (ageMs % DAY_MS < 10 * HOUR_MS ? 40 : 15),
};
