import { calendarApi } from '@hjs/domain/api/calendar';
import { Router } from 'express';
import type { Context } from '../../context';
import { UNLISTED_HEADERS } from '../../http/page';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { calendarOf } from './events';
import { ensureLink, findLink, findLinkOwner, revokeLink } from './links';

/** Reads the link anew each time, so a revoke holds from the next request on. */
const pages = (ctx: Context) =>
  Router().get('/calendar/:token.ics', async (req, res) => {
    const owner = await findLinkOwner(ctx.db, req.params.token);
    res.set(UNLISTED_HEADERS);
    if (owner) res.type('text/calendar').send(await calendarOf(ctx, owner));
    else res.status(404).type('text').send('This link is no longer active.');
  });

export const calendar: Feature = {
  routes: [
    route(calendarApi.get, async ({ ctx, user }) => ({ link: await findLink(ctx, user.id) })),
    route(calendarApi.create, ({ ctx, user }) => ensureLink(ctx, user.id)),
    route(calendarApi.revoke, ({ ctx, user }) => revokeLink(ctx.db, user.id)),
  ],
  pages,
};
