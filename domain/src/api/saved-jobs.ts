import { z } from 'zod';
import { id, instant, listOf, page } from '../schemas/fields';
import { job } from '../schemas/job';
import { endpoint } from './endpoint';

const savedJob = z.object({ job, savedAt: instant });
export type SavedJob = z.infer<typeof savedJob>;

export const savedJobsApi = {
  list: endpoint({
    method: 'get',
    path: '/saved-jobs',
    access: 'candidate',
    summary: 'List saved jobs, closed ones included, last saved first',
    query: z.object({ page }),
    answer: listOf(savedJob),
  }),
  ids: endpoint({
    method: 'get',
    path: '/saved-job-ids',
    access: 'candidate',
    summary: 'List the ids of all saved jobs',
    answer: listOf(id),
  }),
  save: endpoint({
    method: 'put',
    path: '/saved-jobs/:jobId',
    access: 'candidate',
    summary: 'Save a job for later; saving it again changes nothing',
  }),
  unsave: endpoint({
    method: 'delete',
    path: '/saved-jobs/:jobId',
    access: 'candidate',
    summary: 'Remove a job from the saved jobs',
  }),
};
