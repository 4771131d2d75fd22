import { createThemeCss } from '@tinwire/theme';

export const PAGE_CSS = `${createThemeCss()}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--color-background);
  color: var(--color-text-primary);
  font: var(--font-size-lg)/1.4 -apple-system, BlinkMacSystemFont, Roboto, Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--spacing-lg);
  max-width: 420px;
  margin: 0 auto;
  padding: clamp(0px, 25vh - 170px, 96px) var(--spacing-lg) var(--spacing-xxl);
}
header { text-align: center; margin-bottom: var(--spacing-sm); }
h1 { font-size: var(--font-size-xxl); line-height: 1.2; letter-spacing: -0.02em; text-wrap: balance; }
header p { margin-top: var(--spacing-sm); color: var(--color-text-secondary); text-wrap: balance; }
header p, footer, .banner { font-size: var(--font-size-md); }

.illustration { display: block; width: 100%; margin-bottom: var(--spacing-sm); fill: none; stroke-linecap: round; stroke-linejoin: round; }
.illustration .traces { stroke: color-mix(in srgb, var(--color-accent) 28%, var(--color-background)); stroke-width: 2; }
.illustration circle { fill: var(--color-background); }
.illustration .chip { fill: var(--color-accent); }
.illustration.success .chip { fill: var(--color-status-success); }
.illustration.error .chip { fill: var(--color-text-secondary); }
.illustration .symbol { stroke: var(--color-on-accent); }

form {
  display: grid;
  gap: var(--spacing-lg);
  padding: var(--spacing-xl) var(--spacing-lg) var(--spacing-lg);
  background: var(--color-surface);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-xl);
}
.field { display: grid; gap: 6px; }
label { font-size: var(--font-size-md); font-weight: 600; }
input {
  width: 100%;
  min-height: 50px;
  padding: 0 var(--spacing-md);
  font: inherit;
  color: inherit;
  background: var(--color-navigation-background);
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-md);
  caret-color: var(--color-accent);
}
input[aria-invalid='true'] { border-color: var(--color-status-error); outline-color: var(--color-status-error); }
.field p { font-size: var(--font-size-sm); color: var(--color-text-secondary); }
.field p:empty { display: none; }
input[aria-invalid='true'] + p { color: var(--color-status-error); font-weight: 600; }

:focus-visible { outline: 2px solid var(--color-accent); outline-offset: 2px; }
input:focus-visible { outline-offset: -1px; }
a, .button { display: inline-flex; align-items: center; justify-content: center; text-align: center; text-decoration: none; }
a { min-height: 44px; padding: 0 var(--spacing-xs); color: var(--color-accent); font-weight: 600; border-radius: var(--radius-sm); }
a:hover:not(.button) { text-decoration: underline; }
.button {
  min-height: 50px;
  padding: var(--spacing-sm) var(--spacing-lg);
  font: inherit;
  font-weight: 600;
  color: var(--color-on-accent);
  background: var(--color-accent);
  border: 0;
  border-radius: var(--radius-lg);
  cursor: pointer;
}
.button:hover { filter: brightness(1.08); }
a:active, .button:active { opacity: 0.75; }
form .button { margin-top: var(--spacing-xs); }
form a { margin: calc(-1 * var(--spacing-sm)) 0; font-size: var(--font-size-md); }

.banner {
  padding: var(--spacing-md);
  font-weight: 600;
  color: var(--color-status-error);
  background: color-mix(in srgb, var(--color-status-error) 8%, transparent);
  border-radius: var(--radius-md);
}
footer { text-align: center; color: var(--color-text-secondary); }
`;
