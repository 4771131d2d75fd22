export type ColorScheme = 'light' | 'dark';

const lightPalette = {
  background: '#F4EEE6',
  surface: '#FFFFFF',
  surfaceSecondary: '#ECE5DB',
  navigationBackground: '#FCF9F5',
  border: '#E4DBCF',
  /** Outlines of inputs, which need 3:1 against a surface. */
  borderStrong: '#978B7D',
  textPrimary: '#1D1A17',
  textSecondary: '#6A6056',
  accent: '#A8491F',
  onAccent: '#FFFFFF',
  statusSuccess: '#23733F',
  statusWarning: '#875D00',
  statusError: '#BE2630',
  chartBlue: '#1760BD',
  chartTeal: '#11707A',
  chartPurple: '#7046C4',
  /** The thumb of a toggle or a slider. */
  thumb: '#FFFFFF',
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Record<ColorName, string>;

const darkPalette: Palette = {
  background: '#191715',
  surface: '#282522',
  surfaceSecondary: '#131110',
  navigationBackground: '#201E1B',
  border: '#3B3732',
  borderStrong: '#7A7168',
  textPrimary: '#EEE7DF',
  textSecondary: '#A89E93',
  accent: '#E58A62',
  onAccent: '#1D1109',
  statusSuccess: '#5CBF7F',
  statusWarning: '#DFAE3B',
  statusError: '#F27F78',
  chartBlue: '#70AEF8',
  chartTeal: '#4FC7D1',
  chartPurple: '#BE98FA',
  thumb: '#FFFFFF',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

/** The terminal is dark in both colour schemes. */
export const terminalColors = {
  background: '#1D1A17',
  output: darkPalette.textPrimary,
  input: darkPalette.accent,
  system: darkPalette.chartTeal,
  error: darkPalette.statusError,
  timestamp: darkPalette.textSecondary,
};

export function getSyntaxColors(palette: Palette) {
  return {
    keyword: palette.accent,
    command: palette.chartBlue,
    literal: palette.chartPurple,
    string: palette.statusSuccess,
    argument: palette.textSecondary,
    comment: palette.textSecondary,
    text: palette.textPrimary,
  };
}

/** The opacity of a colour behind its own text or icon, as in badges and icon discs. */
const TINT_OPACITY = 0.12;

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` runs from 0 to 1. */
export function applyOpacity(color: string, opacity = TINT_OPACITY): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
