import { listOf } from '../schemas/fields';
import { job } from '../schemas/job';
import { searchParams } from '../schemas/search';
import { endpoint } from './endpoint';

export const searchApi = {
  jobs: endpoint({
    method: 'get',
    path: '/jobs',
    access: 'user',
    summary: "Search open jobs: the candidate's role first, then newest; recruiters find their own",
    query: searchParams,
    answer: listOf(job),
  }),
};
