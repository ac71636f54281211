import { z } from 'zod';
import { ruleCounts } from '../schemas/brief-rules';
import { feed, matchesQuery, matchList, nearbyJob, suggestion } from '../schemas/feed';
import { id, listOf, page } from '../schemas/fields';
import { job } from '../schemas/job';
import { endpoint } from './endpoint';

export const feedApi = {
  get: endpoint({
    method: 'get',
    path: '/feed',
    access: 'candidate',
    summary: 'Read the latest brief, best match first',
    answer: feed,
  }),
  refresh: endpoint({
    method: 'post',
    path: '/feed/refresh',
    access: 'candidate',
    summary: "Rebuild today's brief from the jobs that are open now",
    answer: feed,
  }),
  suggestions: endpoint({
    method: 'get',
    path: '/feed/suggestions',
    access: 'candidate',
    summary: 'List up to three changes of preferences that would add jobs to the brief',
    answer: listOf(suggestion),
  }),
  matches: endpoint({
    method: 'get',
    path: '/matches',
    access: 'candidate',
    summary: 'List every match, or only the new ones',
    query: matchesQuery,
    answer: matchList,
  }),
  nearby: endpoint({
    method: 'get',
    path: '/feed/nearby',
    access: 'candidate',
    summary: 'List the jobs within the commute that state neither a specialty nor a shift',
    query: z.object({ page }),
    answer: listOf(nearbyJob),
  }),
  ruleCounts: endpoint({
    method: 'get',
    path: '/feed/rule-counts',
    access: 'candidate',
    summary: 'Count the matches that each brief rule takes away, or would',
    query: z.object({ jobId: id.optional() }),
    answer: ruleCounts,
  }),
  openings: endpoint({
    method: 'get',
    path: '/jobs/:id/openings',
    access: 'candidate',
    summary: "List a job's open look-alikes, newest first",
    query: z.object({ page }),
    answer: listOf(job),
  }),
};

export const hiddenJobsApi = {
  list: endpoint({
    method: 'get',
    path: '/hidden-jobs',
    access: 'candidate',
    summary: 'List the hidden jobs, the last hidden first',
    query: z.object({ page }),
    answer: listOf(job),
  }),
  get: endpoint({
    method: 'get',
    path: '/hidden-jobs/:jobId',
    access: 'candidate',
    summary: 'Tell whether a job, or a look-alike of it, is hidden from briefs',
    answer: z.object({ hidden: z.boolean() }),
  }),
  hide: endpoint({
    method: 'put',
    path: '/hidden-jobs/:jobId',
    access: 'candidate',
    summary: 'Hide a job and its look-alikes from this and later briefs',
  }),
  unhide: endpoint({
    method: 'delete',
    path: '/hidden-jobs/:jobId',
    access: 'candidate',
    summary: 'Let a hidden job and its look-alikes into briefs again',
  }),
};
