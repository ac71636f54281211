import { APP_SCHEME } from '@hjs/domain/links';
import { Router } from 'express';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import { html } from '../../http/html';
import { sendPage, type Page } from '../../http/page';
import { findInvite, requireUsable } from './policy';
import { invitation, LANDING_PATH } from './wording';

const title = 'Invitation to chat';

async function landingPage(ctx: Context, token: string): Promise<Page> {
  const invite = requireUsable(await findInvite(ctx.db, token), ctx.clock.now());
  const job = await ctx.db('jobs').where('id', invite.jobId).first('title');
  const content = html`<section class="card">
    <h2>${invitation(invite, job?.title)}</h2>
    <p>Ask about the role, the unit, the schedule or the pay. The conversation is private.</p>
    <a class="button primary" href="${APP_SCHEME}://invite/${token}">Open in the app</a>
    <a class="button" href="/app/invite/${token}">Continue in the browser</a>
  </section>`;
  return { title, heading: title, content };
}

const closedPage = ({ message }: ApiError): Page => ({
  title,
  heading: 'This invite cannot be opened',
  content: html`<section class="card">
    <h2>${message}</h2>
    <p>If you accepted it, the conversation is in your Inbox. If not, ask for a new link.</p>
    <a class="button primary" href="/app/">Back</a>
  </section>`,
});

/** Mail scanners open links, so this only looks at the invite. */
export const landingPages = (ctx: Context) =>
  Router().get(`${LANDING_PATH}/:token`, async (req, res) => {
    try {
      sendPage(res, await landingPage(ctx, req.params.token));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      sendPage(res.status(error.status), closedPage(error));
    }
  });

/** The files with which iOS and Android let the app open invite links itself. */
export function appLinkFiles({ settings: { iosAppId, androidApp } }: Context) {
  const router = Router();
  if (iosAppId) {
    const details = [{ appIDs: [iosAppId], components: [{ '/': `${LANDING_PATH}/*` }] }];
    router.get('/.well-known/apple-app-site-association', (_req, res) => {
      res.json({ applinks: { details } });
    });
  }
  if (androidApp) {
    const target = {
      namespace: 'android_app',
      package_name: androidApp.packageName,
      sha256_cert_fingerprints: androidApp.fingerprints,
    };
    router.get('/.well-known/assetlinks.json', (_req, res) => {
      res.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
  }
  return router;
}
