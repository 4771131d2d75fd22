import {
  type DriverErrorCode,
  formatValue,
  parseColorText,
  RuntimeError,
  type Value,
} from '@tinwire/language/board';

/** 0xRRGGBB. */
export type Color = number;

export const BLACK: Color = 0x000000;
const WHITE: Color = 0xffffff;

function joinChannels(channels: number[]): Color {
  return channels.reduce((color, channel) => (color << 8) | Math.round(channel), 0);
}

function isChannel(value: Value): value is number {
  return typeof value === 'number' && value >= 0 && value <= 0xff;
}

function findColor(value: Value): Color | undefined {
  if (typeof value === 'string') return parseColorText(value);
  if (typeof value === 'number') return (value & WHITE) === value ? value : undefined;
  if (Array.isArray(value) && value.length === 3 && value.every(isChannel)) {
    return joinChannels(value);
  }
  return undefined;
}

/** Takes a name, `"#RRGGBB"`, `"#RGB"`, `0xRRGGBB` or `[red, green, blue]`. */
export function parseColor(value: Value): Color {
  const color = findColor(value);
  if (color !== undefined) return color;
  throw new RuntimeError<DriverErrorCode>('invalid-color', { value: formatValue(value) });
}

/** The fully saturated colour at `hue` degrees: 0 is red, 120 green and 240 blue. */
export function convertHueToColor(hue: number): Color {
  const channels = [0, 120, 240].map((peakHue) => {
    const offset = Math.abs(hue - peakHue) % 360;
    const distance = Math.min(offset, 360 - offset);
    return 0xff * Math.min(1, Math.max(0, 2 - distance / 60));
  });
  return joinChannels(channels);
}
