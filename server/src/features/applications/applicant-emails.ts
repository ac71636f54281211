import { countOf } from '@hjs/domain/format/words';
import { applicantsPath } from '@hjs/domain/links';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { DueWork } from '../../scheduler/due-work';
import { queueMail } from '../notifications/mail';
import { receivedBy } from './policy';

const MOST_JOBS_NAMED = 10;

interface JobCount {
  id: string;
  title: string;
  count: number;
}

/** It names no candidate, since it outlives their account. */
function wording({ settings }: Context, jobs: JobCount[]) {
  const total = jobs.reduce((sum, { count }) => sum + count, 0);
  const lines = jobs.slice(0, MOST_JOBS_NAMED).map(({ id, title, count }) => {
    const link = `${settings.publicUrl}/app${applicantsPath(id)}`;
    return `${title}: ${countOf(count, 'new applicant')}\n${link}`;
  });
  if (jobs.length > lines.length)
    lines.push(`And ${countOf(jobs.length - lines.length, 'more job')}.`);
  const text = [...lines, 'You get at most one email a day about new applicants.'].join('\n\n');
  return { subject: countOf(total, 'new applicant'), text };
}

/** Recruiters who have new applicants, and have had no such email for 24 hours. */
const dueRecruiters = (db: Db, now: Date) =>
  db('users')
    .whereIn(
      'id',
      db('applications')
        .join('jobs', 'jobs.id', 'jobId')
        .whereRaw('awaits_email')
        .select('recruiterId'),
    )
    .whereRaw('(applicants_emailed_at is null or applicants_emailed_at <= ?)', [
      new Date(now.getTime() - DAY_MS),
    ]);

const emailRecruiter = (ctx: Context, id: string) =>
  ctx.db.transaction(async (trx) => {
    const now = ctx.clock.now();
    if (!(await dueRecruiters(trx, now).where({ id }).forNoKeyUpdate().first('id'))) return;
    const taken = await trx('applications')
      .whereRaw('awaits_email')
      .whereIn('jobId', trx('jobs').where({ recruiterId: id }).select('id'))
      .update({ awaitsEmail: false }, 'id');
    const jobs = await receivedBy(trx, id)
      .whereRaw('applications.id = any(?)', [taken.map((row) => row.id)])
      .whereNull('lastSharedProfile')
      .clearSelect()
      .groupBy('jobs.id')
      .orderByRaw('count desc, jobs.title')
      .select<JobCount[]>('jobs.id', 'jobs.title', trx.raw('count(*)::int as count'));
    if (jobs.length === 0) return;
    await trx('users').where({ id }).update({ applicantsEmailedAt: now });
    await queueMail(ctx, trx, { userId: id, ...wording(ctx, jobs) });
  });

/** The first applicant is emailed within a minute, and later ones together a day after. */
export const applicantEmails: DueWork = {
  name: 'new applicant emails',
  async run(ctx) {
    for (const id of await dueRecruiters(ctx.db, ctx.clock.now()).pluck('id')) {
      await emailRecruiter(ctx, id);
    }
  },
};
