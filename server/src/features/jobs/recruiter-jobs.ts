import type { List } from '@hjs/domain/schemas/fields';
import type { RecruiterJob, RecruiterJobParams } from '@hjs/domain/schemas/job';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { readPage } from '../../db/paging';
import type { UserRow } from '../../db/tables/accounts';
import { liveApplications } from '../../db/tables/applications';
import { shownJobs, type JobRow } from '../../db/tables/jobs';
import { closesOn, isClosingSoon } from './closing-soon';
import { presentJob } from './presenter';
import { matchesKeyword } from './terms/keyword-sql';

/** How many applicants each job's list shows. A job without any is absent. */
export async function applicantCounts(db: Db, jobIds: string[]) {
  const rows = await liveApplications(db)
    .whereIn('jobId', jobIds)
    .groupBy('jobId')
    .select<{ jobId: string; count: number }[]>('jobId', db.raw('count(*)::int as count'));
  return new Map(rows.map(({ jobId, count }) => [jobId, count]));
}

export async function listRecruiterJobs(
  ctx: Context,
  recruiter: UserRow,
  { status, keyword, hasApplicants, page }: RecruiterJobParams,
): Promise<List<RecruiterJob>> {
  const { db } = ctx;
  const jobs = shownJobs<Pick<JobRow, 'closedBy'>>(db, 'closedBy')
    .where({ recruiterId: recruiter.id })
    .where(status === 'closing' ? isClosingSoon(ctx, recruiter) : db.raw('status = ?', [status]))
    .orderBy('postedAt', 'desc')
    .orderBy('id');
  if (hasApplicants) {
    jobs.whereIn(
      'id',
      liveApplications(db).where('jobs.recruiterId', recruiter.id).select('jobId'),
    );
  }
  jobs.where(matchesKeyword(db, keyword));

  const { items, ...next } = await readPage(jobs, page);
  const counts = await applicantCounts(
    db,
    items.map(({ id }) => id),
  );
  return {
    items: items.map((row) => {
      const job = presentJob(row);
      return {
        ...job,
        applicantCount: counts.get(row.id) ?? 0,
        closedBy: row.closedBy,
        closesOn: closesOn(ctx, recruiter, job),
      };
    }),
    ...next,
  };
}
