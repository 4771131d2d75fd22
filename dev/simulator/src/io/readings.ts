import type { Clock } from '@tinwire/device-runtime';
import { getRandomFraction, hashText, RANDOM_SEED } from './random';

/** A reading stays within `spread` of `mean`. */
interface Range {
  mean: number;
  spread: number;
}

/** What a simulated sensor can measure, in the units of the Tin method that reads it. */
const DEFAULT_RANGES = {
  temperature: { mean: 23.5, spread: 2.5 },
  humidity: { mean: 58, spread: 8 },
  pressure: { mean: 1012, spread: 4 },
  illuminance: { mean: 12_000, spread: 3000 },
  co2: { mean: 750, spread: 250 },
  voltage: { mean: 12.3, spread: 0.3 },
  current: { mean: 0.8, spread: 0.2 },
  distance: { mean: 90, spread: 60 },
  tilt: { mean: 4, spread: 3 },
  vibration: { mean: 0.04, spread: 0.02 },
  frequency: { mean: 24, spread: 2 },
  pinVoltage: { mean: 1.98, spread: 0.04 },
  latitude: { mean: 52.52, spread: 0.02 },
  longitude: { mean: 13.405, spread: 0.035 },
  altitude: { mean: 38, spread: 6 },
  speed: { mean: 17, spread: 6 },
  course: { mean: 180, spread: 170 },
  satelliteCount: { mean: 9, spread: 2 },
} satisfies Record<string, Range>;

export type Quantity = keyof typeof DEFAULT_RANGES;
export type ReadQuantity = (quantity: Quantity) => number;

type Signal = (uptimeMs: number) => number;

/** A sensor's name in the script says where it is mounted. */
const TEMPERATURE_RANGES_BY_NAME: [RegExp, Range][] = [
  [/freezer/, { mean: -18.5, spread: 1.2 }],
  [/fridge/, { mean: 4.5, spread: 1 }],
  [/oven/, { mean: 180, spread: 8 }],
];

const DRIFT_PERIOD_MS = 10 * 60_000;
const RIPPLE_PERIOD_MS = 45_000;
const RIPPLE_SHARE = 0.08;

/** Smooth value noise from -1 to 1. It uses only arithmetic, so every engine gives the same. */
function computeNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const fraction = position - index;
  const weight = fraction * fraction * (3 - 2 * fraction);
  const start = getRandomFraction(seed, index);
  const end = getRandomFraction(seed, index + 1);
  return (start + (end - start) * weight) * 2 - 1;
}

/** The measured quantities: each value depends only on the sensor's name and the time. */
export class Readings {
  private readonly signalsByName = new Map<string, Partial<Record<Quantity, Signal>>>();

  constructor(private readonly clock: Clock) {}

  setValue(name: string, quantity: Quantity, value: number): void {
    this.getSignals(name)[quantity] = () => value;
  }

  getValue(name: string, quantity: Quantity): number {
    const signals = this.getSignals(name);
    signals[quantity] ??= this.createSignal(name, quantity);
    return signals[quantity](this.clock.getUptimeMs());
  }

  private getSignals(name: string) {
    const signals = this.signalsByName.get(name) ?? {};
    this.signalsByName.set(name, signals);
    return signals;
  }

  private createSignal(name: string, quantity: Quantity): Signal {
    const { mean, spread } = findRange(name, quantity);
    const driftSeed = hashText(`${RANDOM_SEED}/${name}/${quantity}`);
    const rippleSeed = hashText(`${driftSeed}/ripple`);
    return (uptimeMs) => {
      const drift = computeNoise(driftSeed, uptimeMs / DRIFT_PERIOD_MS);
      const ripple = computeNoise(rippleSeed, uptimeMs / RIPPLE_PERIOD_MS);
      return mean + spread * (drift * (1 - RIPPLE_SHARE) + ripple * RIPPLE_SHARE);
    };
  }
}

function findRange(name: string, quantity: Quantity): Range {
  const match = TEMPERATURE_RANGES_BY_NAME.find(([pattern]) => pattern.test(name));
  return match && quantity === 'temperature' ? match[1] : DEFAULT_RANGES[quantity];
}
