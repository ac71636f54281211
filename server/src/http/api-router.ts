import { isIdParam, takesIdempotencyKey, type Endpoint } from '@hjs/domain/api/endpoint';
import { LIMITS } from '@hjs/domain/limits';
import { id } from '@hjs/domain/schemas/fields';
import { json, Router, type Request, type RequestHandler } from 'express';
import type { Context } from '../context';
import { ApiError, diskFull, notFound, parseInput } from './api-error';
import { authenticate, requireRole, requireSession, sessionOf } from './authenticate';
import { createOnce } from './idempotency';
import { anonymousLimit, callerLimit, signInLimit } from './rate-limits';
import { sendJson } from './raw-json';
import type { Route } from './route';

const TOKEN = /^[\w-]{1,128}$/;

/** A parameter that cannot be an id or a token names nothing, so it never reaches a query. */
function checkedParams(req: Request) {
  const params: Record<string, string> = {};
  for (const [name, given] of Object.entries(req.params)) {
    const value = isIdParam(name) ? id.safeParse(given).data : TOKEN.exec(String(given))?.[0];
    if (value === undefined) throw notFound('record');
    params[name] = value;
  }
  return params;
}

/** A body of another type would be read as empty, and an update would succeed in doing nothing. */
const requireJson: RequestHandler = (req, _res, next) => {
  if (req.is('json') === false && req.headers['content-length'] !== '0') {
    throw new ApiError(415, 'unsupported_type', 'Send the body as application/json.');
  }
  next();
};

const requireDiskSpace =
  (ctx: Context): RequestHandler =>
  (_req, _res, next) => {
    if (ctx.disk.isLow()) throw diskFull();
    next();
  };

const respond =
  (ctx: Context, route: Route): RequestHandler =>
  async (req, res) => {
    const { query, body, answer, status = 200, transfer } = route.endpoint;
    res.setHeader('Cache-Control', 'no-store');
    const session = sessionOf(req);
    const request = {
      ctx,
      req,
      res,
      ...session,
      params: checkedParams(req),
      query: query && parseInput(query, req.query),
      body: body && parseInput(body, req.body ?? {}),
    };
    const outcome = await (session && takesIdempotencyKey(route.endpoint)
      ? createOnce(ctx, req, { userId: session.user.id, checkedBody: request.body }, () =>
          route.handle(request),
        )
      : route.handle(request));
    if (answer) sendJson(res.status(status), outcome);
    else if (transfer !== 'download') res.status(204).end();
  };

/** Every route runs the same steps: authenticate, limit, check the role, validate, act. */
export function apiRouter(ctx: Context, routes: Route[]) {
  const signedIn = [authenticate(ctx), callerLimit(), requireSession(ctx)];
  const anonymous = anonymousLimit();
  const signingIn = signInLimit(ctx);
  const readJson = [requireJson, json({ limit: LIMITS.jsonBodyBytes })];

  const guards = ({ access, path }: Endpoint) => {
    if (access === 'public')
      return path.startsWith('/auth/') ? [anonymous, signingIn] : [anonymous];
    return access === 'user' ? signedIn : [...signedIn, requireRole(access)];
  };

  const router = Router();
  for (const route of routes) {
    const { method, path, body, endsAccess } = route.endpoint;
    router[method](
      path,
      method === 'get' || endsAccess ? [] : [requireDiskSpace(ctx)],
      guards(route.endpoint),
      body ? readJson : [],
      respond(ctx, route),
    );
  }
  return router;
}
