import { listOf } from '../schemas/fields';
import { jobCount, recruiterJob, recruiterJobParams } from '../schemas/job';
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
  closing: endpoint({
    method: 'get',
    path: '/recruiter/jobs/closing',
    access: 'recruiter',
    summary: 'Count your jobs that are about to close by themselves',
    answer: jobCount,
  }),
  keep: endpoint({
    method: 'post',
    path: '/recruiter/jobs/keep',
    access: 'recruiter',
    summary: 'Keep open all your jobs that are about to close, and count them',
    answer: jobCount,
  }),
};
