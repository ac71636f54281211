import { listOf } from '../schemas/fields';
import {
  savedSearch,
  savedSearchChanges,
  savedSearchDetail,
  savedSearchInput,
  searchParams,
  searchResults,
  seenJobs,
} from '../schemas/search';
import { endpoint } from './endpoint';

export const searchApi = {
  jobs: endpoint({
    method: 'get',
    path: '/jobs',
    access: 'user',
    summary: 'Search open jobs, best match first; recruiters find their own',
    query: searchParams,
    answer: searchResults,
  }),
};

export const savedSearchesApi = {
  list: endpoint({
    method: 'get',
    path: '/saved-searches',
    access: 'candidate',
    summary: 'List saved searches, last saved first',
    answer: listOf(savedSearch),
  }),
  get: endpoint({
    method: 'get',
    path: '/saved-searches/:id',
    access: 'candidate',
    summary: 'Read a saved search, with the jobs that are new to its owner',
    answer: savedSearchDetail,
  }),
  create: endpoint({
    method: 'post',
    path: '/saved-searches',
    access: 'candidate',
    summary: 'Save a search; its present matches count as seen',
    body: savedSearchInput,
    answer: savedSearch,
    status: 201,
  }),
  update: endpoint({
    method: 'patch',
    path: '/saved-searches/:id',
    access: 'candidate',
    summary: 'Edit a saved search',
    body: savedSearchChanges,
    answer: savedSearch,
  }),
  markSeen: endpoint({
    method: 'put',
    path: '/saved-searches/:id/seen',
    access: 'candidate',
    summary: 'Record that these new jobs of a saved search were shown',
    body: seenJobs,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/saved-searches/:id',
    access: 'candidate',
    summary: 'Delete a saved search',
  }),
};
