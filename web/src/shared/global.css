:root {
  --font-code: 'JetBrains Mono', monospace;
  --border: 1px solid var(--color-border);
  --control-height: 36px;
  --transition-duration: 180ms;
}

@media (pointer: coarse) {
  :root {
    --control-height: 44px;
  }
}

@media (prefers-reduced-motion: reduce) {
  :root {
    --transition-duration: 0ms;
  }
}

* {
  box-sizing: border-box;
  scrollbar-width: thin;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text-primary);
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
  font-size: var(--font-size-md);
  line-height: 1.4;
}

h1,
h2,
h3,
p,
pre {
  margin: 0;
}

code,
pre {
  font-family: var(--font-code);
  font-variant-ligatures: none;
}

button,
input {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  text-align: start;
}

button:enabled {
  cursor: pointer;
}

input:where(:not([type='checkbox'], [type='radio'])) {
  min-width: 0;
  min-height: var(--control-height);
  padding: 0 var(--spacing-md);
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-md);
  background: var(--color-surface);
}

::placeholder {
  color: var(--color-text-secondary);
}

:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 1px;
}
