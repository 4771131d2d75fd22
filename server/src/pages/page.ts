import { createHash } from 'node:crypto';
import { ERROR_STATUSES } from '@tinwire/protocol';
import { palettes } from '@tinwire/theme';
import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Logger } from 'pino';
import { convertToApiError } from '../http/errorHandler';
import { Html, html } from './html';
import { renderIllustration, type IllustrationSymbol } from './illustration';
import { getPageTexts, selectLocale } from './locale';
import { PAGE_CSS } from './styles';

const STYLE_ELEMENT = new Html(`<style>${PAGE_CSS}</style>`);

// There is no `form-action`, because browsers also apply it to the redirect back into the app.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(PAGE_CSS).digest('base64')}'`,
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

interface Page {
  title: string;
  text: string;
  symbol?: IllustrationSymbol;
  content?: Html | false;
  footer?: Html | false;
}

/** Links to another hosted page and carries the query along. A null removes a parameter. */
export function buildPageLink(
  request: Request,
  path: string,
  changes: Record<string, string | null> = {},
): string {
  const query = new URLSearchParams(request.originalUrl.replace(/^[^?]*/, ''));
  for (const [name, value] of Object.entries(changes)) {
    if (value === null) query.delete(name);
    else query.set(name, value);
  }
  return `${path}?${query.toString()}`;
}

export function sendPage(response: Response, page: Page): void {
  const document = html`<!doctype html>
    <html lang="${selectLocale(response.req)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          name="theme-color"
          content="${palettes.dark.background}"
          media="(prefers-color-scheme: dark)"
        />
        <meta name="theme-color" content="${palettes.light.background}" />
        <title>${page.title}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <main>
          <header>
            ${renderIllustration(page.symbol ?? 'logo')}
            <h1>${page.title}</h1>
            <p>${page.text}</p>
          </header>
          ${page.content} ${page.footer && html`<footer>${page.footer}</footer>`}
        </main>
      </body>
    </html>`;
  response
    .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'Cache-Control': 'no-store' })
    .send(document.markup);
}

/** Shows a failure as a page, where the API would answer with JSON. */
export function createPageErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { code } = convertToApiError(error, logger);
    const { notices } = getPageTexts(request);
    const notice = code === 'internal-error' ? notices.serverError : notices.invalidLink;
    sendPage(response.status(ERROR_STATUSES[code]), { ...notice, symbol: 'error' });
  };
}
