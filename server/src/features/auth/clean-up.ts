import type { DueWork } from '../../scheduler/due-work';
import { CODE_RETENTION_MS } from './codes';
import { idleCutOff } from './sessions';

export const signInCleanUp: DueWork = {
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
