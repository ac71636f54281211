import type { ApplicationDetail } from '@hjs/domain/schemas/application';
import type { Db } from '../../db/database';
import { found } from '../../http/api-error';
import { presentInterview } from '../interviews/presenter';
import { interviewsOf } from '../interviews/service';
import { presentJob } from '../jobs/presenter';
import { trackedBy } from './policy';
import { presentApplication } from './presenter';

export async function readDetail(db: Db, userId: string, id: string): Promise<ApplicationDetail> {
  const row = found(await trackedBy(db, userId).where({ id }).first(), 'application');
  const job = row.jobId && (await db('jobs').where({ id: row.jobId }).first());
  return {
    ...presentApplication(row),
    job: job ? presentJob(job) : null,
    history: row.history,
    interviews: (await interviewsOf(db, id)).map(presentInterview),
  };
}
