import { SIGN_IN_CALLBACK_PATH, SIGN_IN_START_PATH } from '@hjs/domain/api/auth';
import { SIGN_IN_RETURN_PATH } from '@hjs/domain/links';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Context } from '../context';

const POPUP_PATHS = [SIGN_IN_START_PATH, SIGN_IN_CALLBACK_PATH, `/app${SIGN_IN_RETURN_PATH}`];

/** Platform sign-in runs in a popup, whose last page must still reach the app that opened it. */
function openerPolicy({ settings }: Context, path: string) {
  if (settings.issuers.length === 0) return 'same-origin';
  if (POPUP_PATHS.includes(path)) return 'unsafe-none';
  return path.startsWith('/app/') ? 'same-origin-allow-popups' : 'same-origin';
}

export function securityHeaders(ctx: Context, origins: () => Iterable<string>): RequestHandler {
  const { publicUrl } = ctx.settings;
  const secure = publicUrl.startsWith('https:');
  const otherOrigins = () => [publicUrl.replace(/^http/, 'ws'), ...origins()].join(' ');
  const headers = helmet({
    crossOriginOpenerPolicy: false,
    // A plain-http installation must stay reachable from a phone on the same network.
    strictTransportSecurity: secure,
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Blobs are photos and documents that the user picked or downloaded.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', otherOrigins],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
  return (req, res, next) => {
    res.setHeader('Cross-Origin-Opener-Policy', openerPolicy(ctx, req.path));
    headers(req, res, next);
  };
}
