const ROUND_FACTORS = [1, 2, 5];

/** The first of 1, 2, 5, 10, 20, ... that is above `value`. */
export function findRoundNumberAbove(value: number): number {
  const power = 10 ** Math.floor(Math.log10(Math.max(value, 1)));
  return power * (ROUND_FACTORS.find((factor) => factor * power > value) ?? 10);
}
