import { join } from 'node:path';
import compression from 'compression';
import cors from 'cors';
import express, { Router } from 'express';
import type { Context } from '../context';
import { notFound } from './api-error';
import { apiRouter } from './api-router';
import { errorHandler } from './error-handler';
import { withFairShare } from './fair-share';
import { anonymousLimit } from './rate-limits';
import { requestLog } from './request-log';
import type { Route } from './route';
import { securityHeaders } from './security-headers';

/** The app's web build under /app/. Any path that is not one of its files opens the app. */
function webApp(webDir: string) {
  const router = Router();
  router.get('/', (_req, res) => {
    res.redirect('/app/');
  });
  // The names in these folders hold a hash of their content.
  for (const folder of ['_expo', 'assets']) {
    const options = { immutable: true, maxAge: '1y', fallthrough: false };
    router.use(`/app/${folder}`, express.static(join(webDir, folder), options));
  }
  router.use('/app', express.static(webDir));
  router.get('/app/{*screen}', (_req, res) => {
    res.sendFile('index.html', { root: webDir });
  });
  return router;
}

interface AppParts {
  routes: Route[];
  /** Public pages and files for browsers, outside the JSON API. */
  pages: ((ctx: Context) => Router)[];
  /** Other servers that the web app may connect to. */
  origins: (ctx: Context) => Iterable<string>;
}

export function createApp(ctx: Context, { routes, pages, origins }: AppParts) {
  const { settings, log } = ctx;
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  // Answers are never stored, so hashing each one would be wasted work.
  app.set('etag', false);

  if (settings.logLevel === 'http') app.use(requestLog(log));
  // Any origin may call: a session is a bearer token, which a browser never adds by itself.
  app.use(
    securityHeaders(ctx, () => origins(ctx)),
    cors({ maxAge: 7200 }),
    compression(),
  );
  app.use(apiRouter(ctx, withFairShare(ctx.database, routes)));
  if (settings.webDir !== undefined) app.use(webApp(settings.webDir));
  app.use(anonymousLimit(), ...pages.map((page) => page(ctx)));
  app.use(() => {
    throw notFound('route');
  });
  app.use(errorHandler(log));
  return app;
}
