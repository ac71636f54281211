import { authApi } from '@hjs/domain/api/auth';
import { LIMITS } from '@hjs/domain/limits';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { signInCleanUp } from './clean-up';
import { sendCode, signInWithCode } from './codes';
import { issuerDiscovery } from './issuers';
import { signInWithIdentity } from './platform';
import { endSessions } from './sessions';

export const auth: Feature = {
  routes: [
    route(authApi.requestCode, async ({ ctx, body }) => {
      await sendCode(ctx, body.email);
      return { expiresInMinutes: LIMITS.codeMinutes };
    }),
    route(authApi.verify, ({ ctx, body }) => signInWithCode(ctx, body.email, body.code)),
    route(authApi.platform, ({ ctx, body }) => signInWithIdentity(ctx, body)),
    route(authApi.signOut, ({ ctx, user, sessionId }) =>
      ctx.db.transaction((trx) => endSessions(ctx, trx, { userId: user.id, sessionId })),
    ),
  ],
  dueWork: [signInCleanUp, issuerDiscovery],
};
