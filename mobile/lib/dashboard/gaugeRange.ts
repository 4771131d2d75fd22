import type { Variable } from '@tinwire/protocol';

const ROUND_FACTORS = [1, 2, 5];

/** The first of 1, 2, 5, 10, 20, ... that is above `magnitude`. */
function findRoundLimit(magnitude: number): number {
  const power = 10 ** Math.floor(Math.log10(Math.max(magnitude, 1)));
  return power * (ROUND_FACTORS.find((factor) => factor * power > magnitude) ?? 10);
}

/** The script's `min` and `max`. An end that it omits is a round number beyond `value`. */
export function getGaugeRange(
  { min, max, unit }: Pick<Variable, 'min' | 'max' | 'unit'>,
  value: number,
): { min: number; max: number } {
  const magnitude = Math.max(Math.abs(value), Math.abs(min ?? 0), Math.abs(max ?? 0));
  const limit = unit === '%' && magnitude <= 100 ? 100 : findRoundLimit(magnitude);
  return { min: min ?? (value < 0 ? -limit : 0), max: max ?? limit };
}
