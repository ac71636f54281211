import type { Role } from '@hjs/domain/schemas/user';
import type { Request, RequestHandler } from 'express';
import type { Context } from '../context';
import { hashToken } from '../tokens';
import { ApiError, forbidden, unauthenticated } from './api-error';
import { resumeSession, type Session } from './session';

const sessions = new WeakMap<Request, Session>();

export const sessionOf = (req: Request) => sessions.get(req);

/** A phone keeps its data and reminders when a session ends, but not when the account is gone. */
async function refusalOf({ db }: Context, token = '') {
  const orphan =
    token &&
    (await db('orphanedSessions')
      .where({ tokenHash: hashToken(token) })
      .first());
  return orphan
    ? new ApiError(401, 'account_gone', 'This account was deleted.')
    : unauthenticated();
}

export const authenticate =
  (ctx: Context): RequestHandler =>
  async (req, res, next) => {
    const token = /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
    const session = token === undefined ? null : await resumeSession(ctx, token);
    if (!session) {
      res.setHeader('WWW-Authenticate', 'Bearer');
      throw await refusalOf(ctx, token);
    }
    sessions.set(req, session);
    next();
  };

export const requireRole =
  (role: Role): RequestHandler =>
  (req, _res, next) => {
    if (sessionOf(req)?.user.role !== role) {
      throw forbidden(`Only a ${role} account can do this.`);
    }
    next();
  };
