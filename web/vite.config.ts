import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createThemeCss, logo, palettes } from '@tinwire/theme';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const FAVICON_PATH = 'assets/favicon.svg';

const faviconSvg =
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${logo.viewBox}"><path d="${logo.path}" ` +
  `fill="none" stroke="${palettes.dark.accent}" stroke-width="${logo.strokeWidth}"/></svg>`;

/** Adds the design tokens and the favicon of packages/theme to each page. */
const themePlugin: Plugin = {
  name: 'tinwire-theme',
  generateBundle() {
    this.emitFile({ type: 'asset', fileName: FAVICON_PATH, source: faviconSvg });
  },
  transformIndexHtml: () => [
    { tag: 'style', children: createThemeCss(), injectTo: 'head' },
    { tag: 'link', attrs: { rel: 'icon', href: `/${FAVICON_PATH}` }, injectTo: 'head' },
  ],
};

const pagePaths = readdirSync(import.meta.dirname)
  .filter((filename) => filename.endsWith('.html'))
  .map((filename) => path.join(import.meta.dirname, filename));

export default defineConfig({
  plugins: [react(), themePlugin],
  // The server replaces this placeholder in each response.
  html: { cspNonce: 'CSP_NONCE' },
  build: {
    // The Content Security Policy allows no data: URLs.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1000,
    rolldownOptions: { input: pagePaths },
  },
});
