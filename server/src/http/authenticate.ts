import type { Role } from '@hjs/domain/schemas/user';
import type { Request, RequestHandler } from 'express';
import type { Context } from '../context';
import type { EndCause } from '../db/tables/accounts';
import { hashToken } from '../tokens';
import { ApiError, forbidden, unauthenticated } from './api-error';
import { resumeSession, type Session } from './session';

const sessions = new WeakMap<Request, Session>();

export const sessionOf = (req: Request) => sessions.get(req);

const ENDINGS: Record<EndCause, string> = {
  account_gone: 'This account was deleted.',
  signed_out: 'This device was signed out.',
};

/** A phone keeps its data and reminders when a session expires, but not after these endings. */
async function refusalOf({ db }: Context, token = '') {
  const orphan =
    token &&
    (await db('orphanedSessions')
      .where({ tokenHash: hashToken(token) })
      .first());
  return orphan ? new ApiError(401, orphan.cause, ENDINGS[orphan.cause]) : unauthenticated();
}

const tokenOf = (req: Request) => /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];

/** Finds the caller's session, if there is one. `requireSession` refuses the rest. */
export const authenticate =
  (ctx: Context): RequestHandler =>
  async (req, _res, next) => {
    const token = tokenOf(req);
    const session = token && (await resumeSession(ctx, token));
    if (session) sessions.set(req, session);
    next();
  };

export const requireSession =
  (ctx: Context): RequestHandler =>
  async (req, res, next) => {
    if (!sessions.has(req)) {
      res.setHeader('WWW-Authenticate', 'Bearer');
      throw await refusalOf(ctx, tokenOf(req));
    }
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
