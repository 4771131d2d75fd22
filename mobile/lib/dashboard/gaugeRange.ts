import type { Variable } from '@tinwire/protocol';
import { findRoundNumberAbove } from '../findRoundNumberAbove';

/** The script's `min` and `max`. An end that it omits is a round number beyond `value`. */
export function getGaugeRange(
  { min, max, unit }: Pick<Variable, 'min' | 'max' | 'unit'>,
  value: number,
): { min: number; max: number } {
  const magnitude = Math.max(Math.abs(value), Math.abs(min ?? 0), Math.abs(max ?? 0));
  const limit = unit === '%' && magnitude <= 100 ? 100 : findRoundNumberAbove(magnitude);
  return { min: min ?? (value < 0 ? -limit : 0), max: max ?? limit };
}
