import { id } from '@hjs/domain/schemas/fields';
import { Router, type Request, type Response } from 'express';
import type { Context } from '../../context';
import { html } from '../../http/html';
import { sendPage, type Page } from '../../http/page';
import { hashToken, keyedHash } from '../../tokens';
import { findActiveUser } from '../auth/users';
import { readSettings, saveSettings } from './settings';

const PATH = '/unsubscribe';

const signatureOf = (ctx: Context, userId: string) => keyedHash(ctx, 'unsubscribe', userId);

export const unsubscribeUrlOf = async (ctx: Context, userId: string) =>
  `${ctx.settings.publicUrl}${PATH}/${userId}/${await signatureOf(ctx, userId)}`;

const title = 'Email settings';

const ASK: Page = {
  title,
  heading: 'Stop these emails?',
  content: html`<form class="card" method="post">
    <p>
      You will get no more emails, not even before a license or certification expires. Sign-in codes
      and notifications in the app still come.
    </p>
    <button class="button primary">Unsubscribe</button>
  </form>`,
};

const DONE: Page = {
  title,
  heading: 'You are unsubscribed',
  content: html`<section class="card">
    <p>To get emails again, turn them on in the app, under Profile, then Notifications.</p>
  </section>`,
};

const UNKNOWN: Page = {
  title,
  heading: 'This link does not work',
  content: html`<section class="card">
    <p>You can turn emails off in the app, under Profile, then Notifications.</p>
  </section>`,
};

type Link = Request<{ userId: string; signature: string }>;

async function userOf(ctx: Context, { params }: Link) {
  const userId = id.safeParse(params.userId).data;
  if (userId === undefined) return undefined;
  // Comparing hashes keeps the time taken from telling how much of a guess was right.
  const isSigned = hashToken(params.signature) === hashToken(await signatureOf(ctx, userId));
  return isSigned ? findActiveUser(ctx.db, userId) : undefined;
}

/** Mail scanners open links, so only a POST unsubscribes: a mail app's (RFC 8058) or the form's. */
export function unsubscribePages(ctx: Context) {
  const answer =
    (pageFor: (userId: string) => Promise<Page>) => async (req: Link, res: Response) => {
      const user = await userOf(ctx, req);
      if (user) sendPage(res, await pageFor(user.id));
      else sendPage(res.status(404), UNKNOWN);
    };
  const path = `${PATH}/:userId/:signature`;
  return Router()
    .get(
      path,
      answer(async (userId) => ((await readSettings(ctx.db, userId)).email ? ASK : DONE)),
    )
    .post(
      path,
      answer((userId) => saveSettings(ctx, userId, { email: false }).then(() => DONE)),
    );
}
