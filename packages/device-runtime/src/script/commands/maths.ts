import { expectNumber, roundToDecimals, type Value } from '@tinwire/language/board';
import type { Commands } from './types';

export const MATHS_COMMANDS = {
  abs: ([value]) => Math.abs(value),
  round: ([value, decimals]) => roundToDecimals(value, decimals),
  floor: ([value]) => Math.floor(value),
  ceil: ([value]) => Math.ceil(value),
  min: ([values]) => reduceNumbers(values.flat(), Math.min),
  max: ([values]) => reduceNumbers(values.flat(), Math.max),
  clamp: ([value, min, max]) => Math.min(Math.max(value, min), max),
  sqrt: ([value]) => Math.sqrt(value),
  pow: ([base, exponent]) => base ** exponent,
  sin: ([angle]) => Math.sin(angle),
  cos: ([angle]) => Math.cos(angle),
  random: ([min, max], { host }) => min + host.hardware.getRandom() * (max - min),
  map_range: ([value, fromMin, fromMax, toMin, toMax]) =>
    toMin + ((value - fromMin) * (toMax - toMin)) / (fromMax - fromMin),
  compute_mean([list]) {
    const sum = reduceNumbers(list, (left, right) => left + right);
    return sum === null ? null : sum / list.length;
  },
} satisfies Partial<Commands>;

/** Gives `null` when there are no values, or one of them is missing. */
function reduceNumbers(values: Value[], combine: (left: number, right: number) => number) {
  if (values.length === 0 || values.includes(null)) return null;
  return values.map(expectNumber).reduce((left, right) => combine(left, right));
}
