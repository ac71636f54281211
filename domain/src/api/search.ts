import { searchParams, searchResults } from '../schemas/search';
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
