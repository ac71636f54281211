import type { Context } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import type { PurgeRow } from '../../db/tables/purges';
import { describeError } from '../../log';
import type { DueWork } from '../../scheduler/due-work';
import { emptyFileTrash } from '../files/clean-up';
import { disposeOfJobs } from './leftover-jobs';
import { eraseLogLines } from './log-lines';
import { forgetMentions } from './mentions';

const ACCOUNTS_PER_LOOK = 200;

/** Every step can be repeated. The logs go first, because the user's rows tell their lines. */
async function purge(ctx: Context, user: UserRow & PurgeRow) {
  await eraseLogLines(ctx, user, user.mailLogEnd);
  await disposeOfJobs(ctx, user.id);
  await ctx.db.transaction(async (trx) => {
    const row = () => trx('users').where({ id: user.id });
    // Another process is at work on this account, and will finish it.
    if (!(await row().forUpdate().skipLocked().first('id'))) return;
    if (await trx('jobs').where({ recruiterId: user.id }).first('id')) return;
    await forgetMentions(trx, user.id);
    await row().delete();
  });
}

export const accountPurge: DueWork = {
  name: 'account purge',
  async run(ctx) {
    const users = await ctx
      .db('purges')
      .join('users', 'users.id', 'userId')
      .orderBy('deletedAt')
      .limit(ACCOUNTS_PER_LOOK)
      .select<(UserRow & PurgeRow)[]>('*');
    for (const user of users) {
      await purge(ctx, user).catch((error: unknown) =>
        ctx.log.error('A purge failed, and will be tried again', describeError(error)),
      );
    }
    if (users.length > 0) await emptyFileTrash(ctx);
  },
};
