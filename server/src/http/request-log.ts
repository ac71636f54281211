import type { Request, RequestHandler } from 'express';
import type { Log } from '../log';

/** "GET /s/:token". The address itself can hold a token or a search, so it is never logged. */
export function routePattern(req: Request) {
  const { path } = (req.route ?? { path: '(no route)' }) as { path: string };
  return `${req.method} ${path}`;
}

export const requestLog =
  (log: Log): RequestHandler =>
  (req, res, next) => {
    const started = performance.now();
    res.on('finish', () => {
      const ms = Math.round(performance.now() - started);
      log.http(routePattern(req), { status: res.statusCode, ms });
    });
    next();
  };
