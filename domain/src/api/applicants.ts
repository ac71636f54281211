import { z } from 'zod';
import { applicant } from '../schemas/applicant';
import { listOf, page } from '../schemas/fields';
import { endpoint } from './endpoint';

export const applicantsApi = {
  latest: endpoint({
    method: 'get',
    path: '/applicants',
    access: 'recruiter',
    summary: 'List the applicants to all your jobs, the latest first',
    query: z.object({ page }),
    answer: listOf(applicant),
  }),
  ofJob: endpoint({
    method: 'get',
    path: '/jobs/:id/applicants',
    access: 'recruiter',
    summary: 'List the applicants to one of your jobs, the latest first',
    query: z.object({ page }),
    answer: listOf(applicant),
  }),
};
