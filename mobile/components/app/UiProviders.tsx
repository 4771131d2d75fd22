import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { palettes, type Palette } from '@tinwire/theme';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useScheme } from '../../constants/theme';
import { SheetHost, ToastHost } from '../ui';

function createNavigationTheme(baseTheme: Theme, palette: Palette): Theme {
  return {
    ...baseTheme,
    fonts: { ...baseTheme.fonts, medium: { fontFamily: 'System', fontWeight: '500' } },
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.navigationBackground,
      text: palette.textPrimary,
      border: palette.border,
      notification: palette.accent,
    },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, palettes.light),
  dark: createNavigationTheme(DarkTheme, palettes.dark),
};

/** What navigators, gestures, sheets and toasts need above them. */
export function UiProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEMES[useScheme()]}>
          <SheetHost>{children}</SheetHost>
          <ToastHost />
          <StatusBar style="auto" />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
