import type { SavedJob } from '@hjs/domain/api/jobs';
import type { List } from '@hjs/domain/schemas/fields';
import type { Db } from '../../db/database';
import { readPage } from '../../db/paging';
import { shownJobs } from '../../db/tables/jobs';
import { notBarred } from '../../db/tables/moderation';
import { presentJob } from './presenter';

export async function listSavedJobs(db: Db, userId: string, page: number): Promise<List<SavedJob>> {
  const query = shownJobs<{ markedAt: Date }>(db, 'markedAt')
    .join('savedJobs', 'jobs.id', 'savedJobs.jobId')
    .where({ userId })
    .whereRaw(notBarred('?'), [userId])
    .orderBy([{ column: 'markedAt', order: 'desc' }, 'jobId']);
  const { items, ...paging } = await readPage(query, page);
  return {
    items: items.map((row) => ({ job: presentJob(row), savedAt: row.markedAt.toISOString() })),
    ...paging,
  };
}

export const savedJobIds = (db: Db, userId: string): Promise<string[]> =>
  db('savedJobs')
    .join('jobs', 'jobs.id', 'jobId')
    .where({ userId })
    .whereRaw(notBarred('?'), [userId])
    .pluck('jobId');

export async function unsaveJob(db: Db, userId: string, jobId: string) {
  await db('savedJobs').where({ userId, jobId }).delete();
}
