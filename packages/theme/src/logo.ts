/**
 * The Tinwire mark: a T drawn as a circuit trace that ends in three solder pads.
 * Stroke `path` with round caps and no fill.
 */
export const logo = {
  viewBox: '0 0 64 64',
  strokeWidth: 5,
  path:
    'M19 16H45M32 16V42' +
    'M19 16a6.5 6.5 0 1 0-13 0a6.5 6.5 0 1 0 13 0' +
    'M58 16a6.5 6.5 0 1 0-13 0a6.5 6.5 0 1 0 13 0' +
    'M38.5 48.5a6.5 6.5 0 1 0-13 0a6.5 6.5 0 1 0 13 0',
} as const;
