import { expect, test } from 'vitest';
import { applyOpacity, palettes } from './colors';

const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accent',
  'statusSuccess',
  'statusWarning',
  'statusError',
  'chartBlue',
  'chartTeal',
  'chartPurple',
];
const BACKGROUND_COLORS = ['background', 'surface', 'surfaceSecondary', 'navigationBackground'];

function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground, background) {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'])('every %s text colour reaches 4.5:1 on every background', (scheme) => {
  const palette = palettes[scheme];
  for (const text of TEXT_COLORS) {
    for (const background of BACKGROUND_COLORS) {
      const contrast = computeContrast(palette[text], palette[background]);
      expect(contrast, `${text} on ${background}`).toBeGreaterThanOrEqual(4.5);
    }
  }
});

test('pads a low opacity to two hex digits', () => {
  expect(applyOpacity('#A8491F', 0.04)).toBe('#A8491F0a');
});
