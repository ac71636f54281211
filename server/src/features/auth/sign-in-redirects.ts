import { SIGN_IN_CALLBACK_PATH, SIGN_IN_START_PATH } from '@hjs/domain/api/auth';
import { LIMITS } from '@hjs/domain/limits';
import { APP_SCHEME, SIGN_IN_RETURN_PATH } from '@hjs/domain/links';
import { appPlatform, type AppPlatform } from '@hjs/domain/schemas/sign-in';
import { Router, urlencoded, type RequestHandler, type Response } from 'express';
import { buildAuthorizationUrl } from 'openid-client';
import { z } from 'zod';
import type { Context } from '../../context';
import { ApiError, parseInput } from '../../http/api-error';
import { callbackUrl, openClient } from './issuer-client';

// The server keeps nothing between these two stops, and hands a code only to the browser that
// signed in. So whoever starts a sign-in and has someone else finish it has nothing to collect.

const urlSafe = z.string().regex(/^[\w-]{1,128}$/);

const start = z.object({
  issuer: z.string(),
  platform: appPlatform,
  state: urlSafe,
  nonce: urlSafe,
  code_challenge: urlSafe,
});

const answer = z.object({
  // The issuer hands back `state` untouched, so it also carries the platform and the issuer.
  state: z
    .string()
    .transform((state) => state.split('.'))
    .pipe(z.tuple([appPlatform, z.string(), urlSafe])),
  code: z.string().max(LIMITS.identityTokenLength).optional(),
  error: z.string().optional(),
  iss: z.string().optional(),
});

const encode = (text: string) => Buffer.from(text).toString('base64url');

const BACKED_OUT = ['access_denied', 'user_cancelled_authorize'];

export function signInRedirects(ctx: Context) {
  /** To a fixed address, and in the fragment, which reaches no log and no Referer. */
  function returnToApp(res: Response, platform: AppPlatform, outcome: Record<string, string>) {
    const app = platform === 'web' ? `${ctx.settings.publicUrl}/app` : `${APP_SCHEME}:/`;
    res.redirect(303, `${app}${SIGN_IN_RETURN_PATH}#${new URLSearchParams(outcome).toString()}`);
  }

  const toIssuer: RequestHandler = async (req, res) => {
    const { issuer, platform, state, ...proofs } = parseInput(start, req.query);
    try {
      const { config } = await openClient(ctx, { issuer, platform });
      // Apple insists on a form, which also keeps the code out of the logs of any proxy.
      const byForm = config.serverMetadata().response_modes_supported?.includes('form_post');
      const address = buildAuthorizationUrl(config, {
        ...proofs,
        code_challenge_method: 'S256',
        scope: 'openid email',
        redirect_uri: callbackUrl(ctx),
        state: [platform, encode(issuer), state].join('.'),
        ...(byForm && { response_mode: 'form_post' }),
      });
      // Apple asks for %20 between scopes.
      res.redirect(303, address.href.replaceAll('+', '%20'));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      returnToApp(res, platform, { state, error: 'temporarily_unavailable' });
    }
  };

  const fromIssuer: RequestHandler = (req, res) => {
    const { code, error, iss, ...rest } = parseInput(answer, req.body ?? req.query);
    const [platform, asked, state] = rest.state;
    if (code && (iss === undefined || encode(iss) === asked)) {
      returnToApp(res, platform, { state, code });
      return;
    }
    const backedOut = BACKED_OUT.includes(error ?? '');
    returnToApp(res, platform, { state, error: backedOut ? 'access_denied' : 'server_error' });
  };

  return Router()
    .use([SIGN_IN_START_PATH, SIGN_IN_CALLBACK_PATH], (_req, res, next) => {
      res.setHeader('Cache-Control', 'no-store');
      next();
    })
    .get(SIGN_IN_START_PATH, toIssuer)
    .get(SIGN_IN_CALLBACK_PATH, fromIssuer)
    .post(SIGN_IN_CALLBACK_PATH, urlencoded({ limit: LIMITS.jsonBodyBytes }), fromIssuer);
}
