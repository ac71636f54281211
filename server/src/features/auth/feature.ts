import { authApi } from '@hjs/domain/api/auth';
import { route } from '../../http/route';
import { idleCutOff } from '../../http/session';
import type { DueWork } from '../../scheduler/due-work';
import type { Feature } from '../feature';
import { CODE_RETENTION_MS } from './code-rules';
import { sendCode, signInWithCode } from './codes';
import { exchangeCode } from './issuer-client';
import { issuerDiscovery } from './issuers';
import { signInWithIdentity } from './platform';
import { endSessions } from './sessions';
import { signInRedirects } from './sign-in-redirects';

const signInCleanUp: DueWork = {
  name: 'sign-in clean-up',
  async run({ db, clock }) {
    const now = clock.now();
    const oldest = new Date(now.getTime() - CODE_RETENTION_MS);
    await db('signInCodes').where('createdAt', '<', oldest).delete();
    await db('rateCounters').where('resetsAt', '<', now).delete();
    await db('usedNonces').where('expiresAt', '<', now).delete();
    await db('sessions').where('lastUsedAt', '<=', idleCutOff(now)).delete();
    await db('orphanedSessions').where('lastUsedAt', '<=', idleCutOff(now)).delete();
  },
};

export const auth: Feature = {
  routes: [
    route(authApi.requestCode, ({ ctx, body }) => sendCode(ctx, body.email)),
    route(authApi.verify, ({ ctx, body }) => signInWithCode(ctx, body.email, body.code)),
    route(authApi.platform, ({ ctx, body }) => signInWithIdentity(ctx, body)),
    route(authApi.platformCode, async ({ ctx, body }) =>
      signInWithIdentity(ctx, await exchangeCode(ctx, body)),
    ),
    route(authApi.signOut, ({ ctx, user, sessionId }) =>
      ctx.db.transaction((trx) => endSessions(ctx, trx, { userId: user.id, only: sessionId })),
    ),
    route(authApi.signOutOthers, ({ ctx, user, sessionId }) =>
      ctx.db.transaction((trx) =>
        endSessions(ctx, trx, { userId: user.id, except: sessionId }, 'signed_out'),
      ),
    ),
  ],
  pages: signInRedirects,
  dueWork: [signInCleanUp, issuerDiscovery],
};
