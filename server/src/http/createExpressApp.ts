import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { ServerContext } from '../context';
import { getPageTexts } from '../pages/locale';
import { sendPage } from '../pages/page';
import { SECOND_MS } from '../runtime/clock';
import { ApiError } from './apiError';
import { createErrorHandler } from './errorHandler';

/** Records the route pattern and never the URL, whose query can hold a code or a reset token. */
function createRequestRecorder({ logger, metrics }: ServerContext): RequestHandler {
  return (request, response, next) => {
    const stopTimer = metrics.requestDuration.startTimer();
    response.on('close', () => {
      const route = (request.route as { path: string | string[] } | undefined)?.path ?? 'unmatched';
      const labels = {
        method: request.method,
        route: [route].flat().join(),
        status: response.statusCode,
      };
      const durationMs = Math.round(stopTimer(labels) * SECOND_MS);
      logger.info({ ...labels, durationMs }, 'Request handled');
    });
    next();
  };
}

/** A browser gets a page, and any other client an API error. */
const handleUnknownRoute: RequestHandler = (request, response) => {
  if (request.accepts('json', 'html') !== 'html') {
    throw new ApiError('not-found', `No route for ${request.method} ${request.path}`);
  }
  sendPage(response.status(404), { ...getPageTexts(request).notices.invalidLink, symbol: 'error' });
};

export function createExpressApp(context: ServerContext): Express {
  const { database, logger, router, settings } = context;
  const app = express();
  app.set('trust proxy', settings.trustedProxies ?? 'loopback');
  app.set('etag', false);
  app.use(createRequestRecorder(context));
  app.use(
    helmet({
      // A loopback or LAN address has no https to upgrade to.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
      // A sign-in pop-up returns its result through window.opener.
      crossOriginOpenerPolicy: false,
    }),
  );
  app.use(cors({ origin: settings.corsOrigins ?? false, exposedHeaders: ['Retry-After'] }));

  app.get('/health', async (_request, response) => {
    await database.execute('SELECT').catch(() => {
      throw new ApiError('service-unavailable', 'The database is unreachable');
    });
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });
  app.use(router);
  app.use(handleUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
