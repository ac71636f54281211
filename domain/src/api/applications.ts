import { z } from 'zod';
import {
  applicant,
  applicantList,
  applicantsQuery,
  application,
  applicationChanges,
  applicationDetail,
  applicationList,
  applyInput,
  applyPreferences,
  disclosure,
  externalInput,
  interview,
  interviewChanges,
  interviewInput,
  lookAlikeApplication,
  upcomingQuery,
} from '../schemas/application';
import { listOf } from '../schemas/fields';
import { jobFit } from '../schemas/job-fit';
import { endpoint } from './endpoint';

export const applicationsApi = {
  list: endpoint({
    method: 'get',
    path: '/applications',
    access: 'candidate',
    summary: 'List all your applications, the latest first',
    answer: applicationList,
  }),
  get: endpoint({
    method: 'get',
    path: '/applications/:id',
    access: 'candidate',
    summary: 'Read an application with what was sent, its history and its interviews',
    answer: applicationDetail,
  }),
  preferences: endpoint({
    method: 'get',
    path: '/apply-preferences',
    access: 'candidate',
    summary: 'Read what you last chose to send with an application',
    answer: applyPreferences,
  }),
  fit: endpoint({
    method: 'get',
    path: '/jobs/:id/fit',
    access: 'candidate',
    summary: 'Hold the certifications that a job asks for against your credentials',
    answer: jobFit,
  }),
  lookAlikes: endpoint({
    method: 'get',
    path: '/jobs/:id/look-alike-applications',
    access: 'candidate',
    summary: 'List your applications to other postings of a job, through any recruiter',
    answer: listOf(lookAlikeApplication),
  }),
  preview: endpoint({
    method: 'post',
    path: '/applications/preview',
    access: 'candidate',
    summary: 'See what the recruiter would get; nothing is stored',
    body: applyInput,
    answer: disclosure,
  }),
  apply: endpoint({
    method: 'post',
    path: '/applications',
    access: 'candidate',
    summary: 'Apply to a job; 409 already_applied or terms_changed, 410 job_closed',
    storesKey: true,
    body: applyInput,
    answer: application,
    status: 201,
  }),
  addExternal: endpoint({
    method: 'post',
    path: '/applications/external',
    access: 'candidate',
    summary: 'Track an application made outside the app',
    body: externalInput,
    answer: application,
    status: 201,
  }),
  update: endpoint({
    method: 'patch',
    path: '/applications/:id',
    access: 'user',
    summary:
      "Change an application; the job's recruiter sets only its status and gets an applicant",
    body: applicationChanges,
    answer: z.union([application, applicant]),
  }),
  remove: endpoint({
    method: 'delete',
    path: '/applications/:id',
    access: 'candidate',
    summary: 'Delete an application; one to a job of ours is withdrawn and can be restored',
  }),
  restore: endpoint({
    method: 'post',
    path: '/applications/:id/restore',
    access: 'candidate',
    summary: 'Bring back a deleted application with the status that it had',
    answer: application,
  }),
};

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

export const interviewsApi = {
  upcoming: endpoint({
    method: 'get',
    path: '/interviews/upcoming',
    access: 'candidate',
    summary: 'List your interviews of the next 14 days, or `days`, the soonest first',
    query: upcomingQuery,
    answer: listOf(interview),
  }),
  create: endpoint({
    method: 'post',
    path: '/applications/:id/interviews',
    access: 'candidate',
    summary: 'Log an interview; an application that was applied becomes interviewing',
    body: interviewInput,
    answer: interview,
    status: 201,
  }),
  update: endpoint({
    method: 'patch',
    path: '/interviews/:id',
    access: 'candidate',
    summary: 'Edit an interview',
    body: interviewChanges,
    answer: interview,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/interviews/:id',
    access: 'candidate',
    summary: 'Delete an interview',
  }),
};
