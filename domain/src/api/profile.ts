import { profile, profileChanges, profileInput } from '../schemas/profile';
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
