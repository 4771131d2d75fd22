/** The most that `toFixed` accepts. */
const MAX_FRACTION_DIGITS = 100;

/** The digits after the decimal point in the shortest notation of `value`. */
export function countFractionDigits(value: number): number {
  const [mantissa = '', exponent] = value.toExponential().split('e');
  const digitCount = (mantissa.split('.')[1]?.length ?? 0) - Number(exponent);
  return Math.min(Math.max(digitCount, 0), MAX_FRACTION_DIGITS);
}
