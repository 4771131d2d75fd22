import { palettes, type ColorScheme, type Palette } from '@tinwire/theme';
import { useColorScheme, type StyleSheet } from 'react-native';

export {
  ANIMATION_DURATION_MS,
  applyOpacity,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  type ColorName,
} from '@tinwire/theme';

export function useScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet for each colour scheme, and returns the hook that picks the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets = { light: buildStyles(palettes.light), dark: buildStyles(palettes.dark) };
  return function useStyles() {
    return styleSheets[useScheme()];
  };
}
