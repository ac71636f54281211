import { z } from 'zod';
import { id, instant, listOf, page } from '../schemas/fields';
import {
  job,
  jobChanges,
  jobCount,
  jobDetail,
  jobInput,
  recruiterJob,
  recruiterJobParams,
} from '../schemas/job';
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
