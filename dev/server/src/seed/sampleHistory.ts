import type { Position, VariableValue } from '@tinwire/protocol';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const RIDE_DURATION_MS = 80 * MINUTE_MS;
const RIDE_PERIOD_MS = 12 * HOUR_MS;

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
  return 0.75 * computeWave(ageMs, DAY_MS) + 0.25 * computeWave(ageMs, 8.3 * DAY_MS);
}

function roundToTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

export const GREENHOUSE_HISTORY: History = {
  temp: (ageMs) => roundToTenths(23.5 + 7.5 * computeWeather(ageMs) + computeRipple(ageMs)),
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

/** Each ride is a loop that ends where it starts. */
function computeRidePosition(ageMs: number): Position {
  const angle = 2 * Math.PI * Math.min(1, (ageMs % RIDE_PERIOD_MS) / RIDE_DURATION_MS);
  const heading = 2.4 * Math.floor(ageMs / RIDE_PERIOD_MS) + 0.3 * angle;
  const distance = Math.sin(angle / 2) * (1 + 0.12 * Math.sin(5 * angle));
  return {
    lat: 52.52 + 0.05 * distance * Math.cos(heading),
    lon: 13.405 + 0.08 * distance * Math.sin(heading),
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
