import { listOf } from '../schemas/fields';
import {
  savedSearch,
  savedSearchChanges,
  savedSearchDetail,
  savedSearchInput,
} from '../schemas/search';
import { endpoint } from './endpoint';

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
    summary: 'Read a saved search, with the jobs that it last announced',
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
  remove: endpoint({
    method: 'delete',
    path: '/saved-searches/:id',
    access: 'candidate',
    summary: 'Delete a saved search',
  }),
};
