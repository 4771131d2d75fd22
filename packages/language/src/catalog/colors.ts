// Saturated values, because an LED shows the pale CSS colours of these names as nearly white.
export const NAMED_COLORS: Readonly<Record<string, number>> = {
  black: 0x000000,
  white: 0xffffff,
  gray: 0x808080,
  grey: 0x808080,
  red: 0xff0000,
  orange: 0xff6000,
  yellow: 0xffd000,
  green: 0x00ff00,
  cyan: 0x00ffff,
  blue: 0x0000ff,
  purple: 0x8000ff,
  magenta: 0xff00ff,
  pink: 0xff4080,
};

/** Converts a name, `#RRGGBB` or `#RGB` to 0xRRGGBB. */
export function parseColorText(rawText: string): number | undefined {
  const text = rawText.trim().toLowerCase();
  if (Object.hasOwn(NAMED_COLORS, text)) return NAMED_COLORS[text];
  const digits =
    /^#?([0-9a-f]{6})$/.exec(text)?.[1] ??
    /^#([0-9a-f]{3})$/.exec(text)?.[1]?.replace(/./g, '$&$&');
  return digits === undefined ? undefined : parseInt(digits, 16);
}
