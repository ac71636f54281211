import compression from 'compression';
import cors from 'cors';
import express, { type Router } from 'express';
import type { Context } from '../context';
import { notFound } from './api-error';
import { apiRouter } from './api-router';
import { errorHandler } from './error-handler';
import { anonymousLimit } from './rate-limits';
import { requestLog } from './request-log';
import type { Route } from './route';
import { securityHeaders } from './security-headers';
import { webApp } from './web-app';

export function createApp(ctx: Context, routes: Route[], pages: ((ctx: Context) => Router)[]) {
  const { settings, log } = ctx;
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  // Answers are never stored, so hashing each one would be wasted work.
  app.set('etag', false);

  if (settings.logLevel === 'http') app.use(requestLog(log));
  // Any origin may call: a session is a bearer token, which a browser never adds by itself.
  app.use(securityHeaders(ctx), cors({ maxAge: 7200 }), compression());
  app.use(apiRouter(ctx, routes));
  if (settings.webDir !== undefined) app.use(webApp(settings.webDir));
  app.use(anonymousLimit(), ...pages.map((page) => page(ctx)));
  app.use(() => {
    throw notFound('route');
  });
  app.use(errorHandler(log));
  return app;
}
