import { fontSize } from '@tinwire/theme';
import type { TextStyle } from 'react-native';

/**
 * JetBrains Mono Regular after `pyftsubset --unicodes='*' --layout-features-=calt`. The original
 * draws `>=` as `≥`, and React Native's renderer ignores `fontVariant: ['no-contextual']`.
 */
export const CODE_FONT_FAMILY = 'JetBrainsMono-NoLigatures';

/** Caps the font scale in bars and segments, whose text cannot wrap. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const typography = {
  largeTitle: { fontSize: fontSize.xxl, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: fontSize.xl, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  headline: { fontSize: fontSize.lg, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: fontSize.md, lineHeight: 21 },
  label: { fontSize: fontSize.md, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: fontSize.sm, lineHeight: 18 },
  captionEmphasized: { fontSize: fontSize.sm, lineHeight: 18, fontWeight: '600' },
  footnote: { fontSize: fontSize.xs, lineHeight: 15 },
  code: { fontFamily: CODE_FONT_FAMILY, fontSize: fontSize.sm, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
