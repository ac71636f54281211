import { listOf } from '../schemas/fields';
import { recruiterJob, recruiterJobParams } from '../schemas/recruiter-job';
import { endpoint } from './endpoint';

export const recruiterJobsApi = {
  list: endpoint({
    method: 'get',
    path: '/recruiter/jobs',
    access: 'recruiter',
    summary: 'List your open or closed jobs, newest first, with their applicant counts',
    query: recruiterJobParams,
    answer: listOf(recruiterJob),
  }),
};
