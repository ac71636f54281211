import { listOf } from '../schemas/fields';
import {
  experience,
  experienceChanges,
  experienceInput,
  profile,
  profileChanges,
  profileInput,
} from '../schemas/profile';
import { endpoint } from './endpoint';

export const profileApi = {
  save: endpoint({
    method: 'put',
    path: '/profile',
    access: 'candidate',
    summary: 'Create or save the profile; an omitted optional field keeps its value',
    body: profileInput,
    answer: profile,
  }),
  update: endpoint({
    method: 'patch',
    path: '/profile',
    access: 'candidate',
    summary: 'Change some fields of the profile',
    body: profileChanges,
    answer: profile,
  }),
};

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
