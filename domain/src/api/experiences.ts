import { experience, experienceChanges, experienceInput } from '../schemas/experience';
import { listOf } from '../schemas/fields';
import { endpoint } from './endpoint';

export const experiencesApi = {
  list: endpoint({
    method: 'get',
    path: '/experiences',
    access: 'candidate',
    summary: 'List your positions, the current ones first',
    answer: listOf(experience),
  }),
  create: endpoint({
    method: 'post',
    path: '/experiences',
    access: 'candidate',
    summary: 'Add a position',
    body: experienceInput,
    answer: experience,
    status: 201,
  }),
  update: endpoint({
    method: 'patch',
    path: '/experiences/:id',
    access: 'candidate',
    summary: 'Edit a position',
    body: experienceChanges,
    answer: experience,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/experiences/:id',
    access: 'candidate',
    summary: 'Delete a position',
  }),
};
