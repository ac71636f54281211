import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { endSessions } from '../auth/sessions';
import { findUserByEmail } from '../auth/users';
import { announceChange, cutOff } from './effects';

type ListedRecruiter = Pick<UserRow, 'id' | 'email' | 'name' | 'organization' | 'suspendedAt'> &
  Record<'openJobs' | 'reports' | 'blocks', number>;

export const listRecruiters = (db: Db) =>
  db('users')
    .where({ role: 'recruiter', deletedAt: null })
    .orderBy('email')
    .select<ListedRecruiter[]>(
      db.raw(`
        id, email, name, organization, suspended_at,
        (select count(*) from jobs where recruiter_id = users.id and status = 'open') as open_jobs,
        (select count(*) from reports where recruiter_id = users.id) as reports,
        (select count(*) from blocks where recruiter_id = users.id) as blocks`),
    );

/** Suspends or reinstates, and tells whether that changed anything. */
export const setSuspended = (ctx: Context, email: string, suspended: boolean) =>
  ctx.db.transaction(async (trx) => {
    const user = await findUserByEmail(trx, email).forNoKeyUpdate();
    if (user?.role !== 'recruiter') {
      throw new Error(`No recruiter has the address ${email}. See list-recruiters.`);
    }
    if ((user.suspendedAt !== null) === suspended) return false;
    await trx('users')
      .where({ id: user.id })
      .update({ suspendedAt: suspended ? ctx.clock.now() : null });
    if (suspended) {
      await endSessions(ctx, trx, { userId: user.id }, 'signed_out');
      await cutOff(ctx, trx, { recruiterId: user.id });
    }
    await announceChange(ctx, trx, { recruiterId: user.id });
    return true;
  });
