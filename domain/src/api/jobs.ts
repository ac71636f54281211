import { job, jobChanges, jobDetail, jobInput } from '../schemas/job';
import { endpoint } from './endpoint';

export const jobsApi = {
  get: endpoint({
    method: 'get',
    path: '/jobs/:id',
    access: 'user',
    summary: 'Read a job; recruiters read only their own',
    answer: jobDetail,
  }),
  create: endpoint({
    method: 'post',
    path: '/jobs',
    access: 'recruiter',
    summary: 'Post a job',
    body: jobInput,
    answer: job,
    status: 201,
  }),
  update: endpoint({
    method: 'patch',
    path: '/jobs/:id',
    access: 'recruiter',
    summary: 'Edit, close or reopen a job',
    body: jobChanges,
    answer: job,
  }),
};
