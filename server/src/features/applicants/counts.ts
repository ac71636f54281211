import type { Db } from '../../db/database';

/** How many applicants each job's list shows. A job without any is absent. */
export async function applicantCounts(db: Db, jobIds: string[]) {
  const rows = await db('applications')
    .join('users', 'users.id', 'applications.userId')
    .whereIn('jobId', jobIds)
    .whereNull('users.deletedAt')
    .groupBy('jobId')
    .select<{ jobId: string; count: number }[]>('jobId', db.raw('count(*)::int as count'));
  return new Map(rows.map(({ jobId, count }) => [jobId, count]));
}
