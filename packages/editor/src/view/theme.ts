import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import {
  applyOpacity,
  getSyntaxColors,
  MIN_TOUCH_TARGET,
  palettes,
  radius,
  spacing,
  type ColorScheme,
  type Palette,
} from '@tinwire/theme';

const CODE_FONT_FAMILY = "'JetBrains Mono', monospace";
const TEXT_FONT_FAMILY = "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif";

/** On a phone, expo-font registers each weight as a family of its own. */
const BOLD_FONT = {
  fontFamily: `'JetBrains Mono Bold', ${CODE_FONT_FAMILY}`,
  fontWeight: '700',
  fontSynthesis: 'none',
};

function createTextRules(palette: Palette, fontSize: number) {
  return {
    '&': {
      height: '100%',
      fontSize: `${fontSize}px`,
      fontVariantLigatures: 'none',
      color: palette.textPrimary,
      backgroundColor: palette.surface,
    },
    '&.cm-focused': { outline: 'none' },
    '.cm-scroller': {
      fontFamily: CODE_FONT_FAMILY,
      lineHeight: '1.6',
      overscrollBehavior: 'contain',
    },
    '.cm-content': { padding: `${spacing.sm}px 0 ${spacing.xxl}px`, caretColor: palette.accent },
    '.cm-line': {
      padding: `0 ${spacing.xs}px 0 calc(${spacing.xs}px + var(--wrap-indent, 0px))`,
      textIndent: 'calc(-1 * var(--wrap-indent, 0px))',
    },
    '.cm-content ::selection': { backgroundColor: applyOpacity(palette.accent, 0.25) },
    '.cm-snippetField': { backgroundColor: applyOpacity(palette.accent) },
    '.cm-placeholder': { color: palette.textSecondary, textIndent: '0' },
    '.cm-gutters': {
      border: 'none',
      color: palette.textSecondary,
      backgroundColor: palette.surface,
    },
    '.cm-lineNumbers .cm-gutterElement': { minWidth: '34px', padding: `0 ${spacing.sm}px` },
    '.cm-activeLine, .cm-activeLineGutter': { backgroundColor: 'transparent' },
    '&.cm-focused .cm-activeLine, &.cm-focused .cm-activeLineGutter': {
      backgroundColor: applyOpacity(palette.accent, 0.07),
    },
  };
}

function createSyntaxRules(palette: Palette) {
  const rules = Object.entries(getSyntaxColors(palette)).map(
    ([kind, color]) => [`.tin-${kind}`, { color, ...(kind === 'keyword' && BOLD_FONT) }] as const,
  );
  return Object.fromEntries(rules);
}

function createDiagnosticRules(palette: Palette) {
  const createUnderline = (color: string) => ({
    backgroundImage: 'none',
    textDecorationLine: 'underline',
    textDecorationStyle: 'wavy',
    textDecorationColor: color,
    textUnderlineOffset: '3px',
  });
  return {
    '.cm-lintRange-error': createUnderline(palette.statusError),
    '.cm-lintRange-warning': createUnderline(palette.statusWarning),
    '.cm-scroller .tin-error-line': { backgroundColor: applyOpacity(palette.statusError, 0.1) },
    '.cm-gutters .tin-error-line': { color: palette.statusError },
    '.cm-diagnostic': { padding: `${spacing.sm}px ${spacing.md}px`, borderLeft: 'none' },
  };
}

function createPopupRules(palette: Palette) {
  const list = '.cm-tooltip.cm-tooltip-autocomplete > ul';
  return {
    '.cm-tooltip': {
      overflow: 'hidden',
      border: `1px solid ${palette.border}`,
      borderRadius: `${radius.md}px`,
      backgroundColor: palette.surface,
      boxShadow: '0 8px 24px rgb(0 0 0 / 18%)',
      fontFamily: TEXT_FONT_FAMILY,
    },
    '.cm-tooltip-autocomplete.cm-tooltip-below': { marginTop: `${spacing.xs}px` },
    [list]: {
      minWidth: '260px',
      maxHeight: `${4.5 * MIN_TOUCH_TARGET}px`,
      fontFamily: CODE_FONT_FAMILY,
    },
    [`${list} > li`]: {
      display: 'flex',
      alignItems: 'center',
      minHeight: '30px',
      padding: `0 ${spacing.md}px`,
    },
    [`${list} > li[aria-selected]`]: {
      color: palette.textPrimary,
      backgroundColor: applyOpacity(palette.accent),
    },
    '@media (pointer: coarse)': { [`${list} > li`]: { minHeight: `${MIN_TOUCH_TARGET}px` } },
    '.cm-completionMatchedText': { ...BOLD_FONT, textDecoration: 'none' },
    '.cm-completionDetail': {
      marginLeft: 'auto',
      paddingLeft: `${spacing.lg}px`,
      color: palette.textSecondary,
      fontFamily: TEXT_FONT_FAMILY,
      fontStyle: 'normal',
    },
  };
}

export function createEditorTheme(colorScheme: ColorScheme, fontSize: number): Extension {
  const palette = palettes[colorScheme];
  return EditorView.theme(
    {
      ...createTextRules(palette, fontSize),
      ...createSyntaxRules(palette),
      ...createDiagnosticRules(palette),
      ...createPopupRules(palette),
    },
    { dark: colorScheme === 'dark' },
  );
}
