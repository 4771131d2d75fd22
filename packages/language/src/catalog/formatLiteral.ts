import { DURATION_UNITS } from '../lexer/scanNumber';
import type { ParameterDefinition } from './types';

/** Writes a value of `parameter` as a script would: `5min`, `0x76`, `"up"`. */
export function formatLiteral(
  value: number | string | boolean,
  parameter: Pick<ParameterDefinition, 'name' | 'type'>,
): string {
  if (typeof value !== 'number') return JSON.stringify(value);
  if (parameter.name === 'address') return `0x${value.toString(16).toUpperCase().padStart(2, '0')}`;
  if (parameter.type !== 'duration') return String(value);
  const unit = DURATION_UNITS.find(({ milliseconds }) => value !== 0 && value % milliseconds === 0);
  return unit ? `${value / unit.milliseconds}${unit.symbol}` : `${value}ms`;
}
