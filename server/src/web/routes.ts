import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express, { Router } from 'express';

const PAGE_NAMES = ['editor', 'flash'];

/** Must equal `html.cspNonce` in web/vite.config.ts. */
const NONCE_PLACEHOLDER = 'CSP_NONCE';

/** CodeMirror inserts a style element at run time, so styles need a nonce. Scripts do not. */
function createContentSecurityPolicy(styleNonce: string): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'self' 'nonce-${styleNonce}'`,
    "font-src 'self'",
    "img-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Serves the browser editor and the browser flasher from `webDirectory`, the output of Vite. */
export function createWebRouter(webDirectory: string): Router {
  const router = Router();

  router.get('/', (_request, response) => response.redirect('/editor'));

  for (const pageName of PAGE_NAMES) {
    router.get(`/${pageName}`, async (_request, response) => {
      const html = await readFile(path.join(webDirectory, `${pageName}.html`), 'utf8');
      const nonce = randomBytes(16).toString('base64');
      response
        .set('Content-Security-Policy', createContentSecurityPolicy(nonce))
        .set('Cache-Control', 'no-store')
        .send(html.replaceAll(NONCE_PLACEHOLDER, nonce));
    });
  }

  // Asset file names contain a content hash.
  router.use(
    '/assets',
    express.static(path.join(webDirectory, 'assets'), { immutable: true, maxAge: '1y' }),
  );

  return router;
}
