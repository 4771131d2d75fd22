import { isDigit, isNameCharacter, skipWhile } from './characters';
import type { ScanResult } from './token';

/** In descending order of length. */
export const DURATION_UNITS = [
  { symbol: 'h', milliseconds: 3_600_000 },
  { symbol: 'min', milliseconds: 60_000 },
  { symbol: 's', milliseconds: 1000 },
  { symbol: 'ms', milliseconds: 1 },
] as const;

/** Drops the binary rounding error of a product, so that `1.1h` is a whole number of milliseconds. */
const DURATION_PRECISION = 15;

/** Scans the number, duration or time of day at `start`. */
export function scanNumber(line: string, start: number): ScanResult {
  const integerEnd = skipWhile(line, start, isDigit);
  if (line.charAt(integerEnd) === ':' && isDigit(line.charAt(integerEnd + 1))) {
    return scanTime(line, start);
  }

  const decimalEnd = skipExponent(line, skipFraction(line, integerEnd));
  const end = skipWhile(line, decimalEnd, isNameCharacter);
  const suffix = line.slice(decimalEnd, end).toLowerCase();
  const unit = DURATION_UNITS.find(({ symbol }) => symbol === suffix);
  // Number() also reads 0x3C and 0b101, and gives NaN for any other suffix.
  const amount = Number(line.slice(start, unit ? decimalEnd : end));
  const value = unit
    ? Number((amount * unit.milliseconds).toPrecision(DURATION_PRECISION))
    : amount;
  if (!Number.isFinite(value)) return { kind: 'invalid-number', value: '', end };
  return { kind: unit ? 'duration' : 'number', value, end };
}

function skipFraction(line: string, index: number): number {
  const hasFraction = line.charAt(index) === '.' && isDigit(line.charAt(index + 1));
  return hasFraction ? skipWhile(line, index + 1, isDigit) : index;
}

function skipExponent(line: string, index: number): number {
  if (line.charAt(index).toLowerCase() !== 'e') return index;
  const sign = line.charAt(index + 1);
  const digitsStart = sign === '+' || sign === '-' ? index + 2 : index + 1;
  return isDigit(line.charAt(digitsStart)) ? skipWhile(line, digitsStart, isDigit) : index;
}

function scanTime(line: string, start: number): ScanResult {
  const end = skipWhile(
    line,
    start,
    (character) => character === ':' || isNameCharacter(character),
  );
  const minuteStart = line.indexOf(':', start) + 1;
  const hour = Number(line.slice(start, minuteStart - 1));
  const minute = Number(line.slice(minuteStart, end));
  if (end - minuteStart === 2 && hour < 24 && minute < 60) {
    return { kind: 'time', value: hour * 60 + minute, end };
  }
  return { kind: 'invalid-time', value: '', end };
}
