import { z } from 'zod';
import { feed, suggestion } from '../schemas/feed';
import { listOf } from '../schemas/fields';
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
};

export const hiddenJobsApi = {
  get: endpoint({
    method: 'get',
    path: '/hidden-jobs/:jobId',
    access: 'candidate',
    summary: 'Tell whether a job is hidden from briefs',
    answer: z.object({ hidden: z.boolean() }),
  }),
  hide: endpoint({
    method: 'put',
    path: '/hidden-jobs/:jobId',
    access: 'candidate',
    summary: 'Hide a job from this and later briefs',
  }),
  unhide: endpoint({
    method: 'delete',
    path: '/hidden-jobs/:jobId',
    access: 'candidate',
    summary: 'Let a hidden job into briefs again',
  }),
};
