import { getSyntaxColors, palettes, terminalColors, type Palette } from './colors';
import { fontSize, radius, spacing } from './dimensions';

function formatProperties(prefix: string, tokens: Record<string, string | number>): string {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const kebabName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
      return `--${prefix}-${kebabName}:${typeof value === 'number' ? `${value}px` : value};`;
    })
    .join('');
}

function formatPalette(palette: Palette): string {
  return formatProperties('color', palette) + formatProperties('syntax', getSyntaxColors(palette));
}

/**
 * The tokens as CSS custom properties that follow the system's colour scheme, such as
 * `--color-text-primary`, `--syntax-keyword`, `--terminal-input`, `--spacing-lg`, `--radius-lg`
 * and `--font-size-md`.
 */
export function createThemeCss(): string {
  const sharedProperties =
    formatProperties('terminal', terminalColors) +
    formatProperties('spacing', spacing) +
    formatProperties('radius', radius) +
    formatProperties('font-size', fontSize);
  return (
    `:root{color-scheme:light dark;${sharedProperties}${formatPalette(palettes.light)}}` +
    `@media (prefers-color-scheme:dark){:root{${formatPalette(palettes.dark)}}}`
  );
}
