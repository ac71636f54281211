import type { Db } from '../../db/database';
import { liveApplications } from './policy';

/** How many applicants each job's list shows. A job without any is absent. */
export async function applicantCounts(db: Db, jobIds: string[]) {
  const rows = await liveApplications(db)
    .whereIn('jobId', jobIds)
    .groupBy('jobId')
    .select<{ jobId: string; count: number }[]>('jobId', db.raw('count(*)::int as count'));
  return new Map(rows.map(({ jobId, count }) => [jobId, count]));
}
