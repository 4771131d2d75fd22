import { palettes, type ColorScheme, type Palette } from '@tinwire/theme';
import { Appearance, type StyleSheet } from 'react-native';
import { create } from 'zustand';

export {
  ANIMATION_DURATION_MS,
  applyOpacity,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  type ColorName,
} from '@tinwire/theme';

/** One subscription serves every component, so that all of them change in the same render. */
const useAppearanceStore = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearanceStore.setState({ colorScheme }));

export function useScheme(): ColorScheme {
  return useAppearanceStore(({ colorScheme }) => (colorScheme === 'dark' ? 'dark' : 'light'));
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
