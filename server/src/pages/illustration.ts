import { logo } from '@tinwire/theme';
import { html, type Html } from './html';

const SYMBOL_PATHS = {
  logo: logo.path,
  success: 'M13 34l13 13 25-29',
  error: 'M32 12v25M32 51v.5',
  mail: 'M12 14h40a5 5 0 0 1 5 5v26a5 5 0 0 1-5 5H12a5 5 0 0 1-5-5V19a5 5 0 0 1 5-5zM9 18l23 18 23-18',
};

export type IllustrationSymbol = keyof typeof SYMBOL_PATHS;

/** The traces left of the chip. Each ends in a solder pad at `x`, `y`. */
const TRACES = [
  { path: 'M150 48h-26l-24-24H66', x: 66, y: 24 },
  { path: 'M150 62h-48l-10-10H22', x: 22, y: 52 },
  { path: 'M150 78H84', x: 84, y: 78 },
  { path: 'M150 92h-30l-18 18H70L54 94H38', x: 38, y: 94 },
];

/** Draws `symbol` on a chip with circuit traces on both sides. */
export function renderIllustration(symbol: IllustrationSymbol): Html {
  const traces = TRACES.map(
    ({ path, x, y }) => html`<path d="${path}" /><circle cx="${x}" cy="${y}" r="5" />`,
  );
  return html`<svg class="illustration ${symbol}" viewBox="0 0 360 140" aria-hidden="true">
    <g class="traces">${traces}</g>
    <g class="traces" transform="rotate(180 180 70)">${traces}</g>
    <rect class="chip" x="140" y="30" width="80" height="80" rx="20" />
    <svg x="154" y="44" width="52" height="52" viewBox="${logo.viewBox}">
      <path class="symbol" d="${SYMBOL_PATHS[symbol]}" stroke-width="${logo.strokeWidth}" />
    </svg>
  </svg>`;
}
