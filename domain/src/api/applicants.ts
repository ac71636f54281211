import { applicantList, applicantsQuery } from '../schemas/applicant';
import { endpoint } from './endpoint';

export const applicantsApi = {
  latest: endpoint({
    method: 'get',
    path: '/applicants',
    access: 'recruiter',
    summary: 'List the applicants to all your jobs, the latest first',
    query: applicantsQuery,
    answer: applicantList,
  }),
  ofJob: endpoint({
    method: 'get',
    path: '/jobs/:id/applicants',
    access: 'recruiter',
    summary: 'List the applicants to one of your jobs, the latest first',
    query: applicantsQuery,
    answer: applicantList,
  }),
};
