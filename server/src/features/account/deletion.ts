import { endOfLog } from '../../adapters/json-lines';
import { mailLogPath } from '../../adapters/mail';
import type { Context } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import { sharedApplicationsOf } from '../../db/tables/applications';
import { keyedHash } from '../../tokens';
import { endSessions } from '../auth/sessions';
import { hashAddress } from '../invites/policy';
import { refreshApps } from '../notifications/changes';
import { closeSomeJobs } from './leftover-jobs';
import { forgetMentions } from './mentions';

/**
 * Ends the account at once, and leaves the rest to the purge. Every feature passes over a user
 * with `deletedAt`. What is filed under the address goes now, before a new account can take it.
 */
export async function deleteAccount(ctx: Context, { id: userId, email }: UserRow) {
  const codesHash = await keyedHash(ctx, 'email', email);
  const invitesHash = await hashAddress(ctx, email);
  await ctx.db.transaction(async (trx) => {
    const recruiters = sharedApplicationsOf(trx, userId).groupBy('jobs.recruiterId');
    await refreshApps(ctx, trx, await recruiters.pluck<string[]>('jobs.recruiterId'));
    const active = trx('users').where({ id: userId, deletedAt: null });
    if ((await active.update({ deletedAt: ctx.clock.now() })) === 0) return;
    await endSessions(ctx, trx, { userId }, 'account_gone');
    await forgetMentions(trx, userId);
    await closeSomeJobs(trx, userId);
    await trx('identities').where({ userId }).delete();
    await trx('signInCodes').where({ emailHash: codesHash }).delete();
    await trx('invites').where({ emailHash: invitesHash }).delete();
    const mailLogEnd = endOfLog(mailLogPath(ctx.settings.dataDir));
    await trx('purges').insert({ userId, mailLogEnd });
  });
}
