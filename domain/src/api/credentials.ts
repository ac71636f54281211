import {
  course,
  courseChanges,
  courseInput,
  credential,
  credentialChanges,
  credentialDemand,
  credentialInput,
  credentialViewers,
} from '../schemas/credential';
import { listOf } from '../schemas/fields';
import { endpoint } from './endpoint';

export const credentialsApi = {
  list: endpoint({
    method: 'get',
    path: '/credentials',
    access: 'candidate',
    summary: 'List all your credentials, soonest expiry first',
    answer: listOf(credential),
  }),
  get: endpoint({
    method: 'get',
    path: '/credentials/:id',
    access: 'candidate',
    summary: 'Read a credential',
    answer: credential,
  }),
  create: endpoint({
    method: 'post',
    path: '/credentials',
    access: 'candidate',
    summary: 'Add a license or certification',
    body: credentialInput,
    answer: credential,
    status: 201,
  }),
  update: endpoint({
    method: 'patch',
    path: '/credentials/:id',
    access: 'candidate',
    summary: 'Edit or renew a credential; a new expiry date arms its reminders again',
    body: credentialChanges,
    answer: credential,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/credentials/:id',
    access: 'candidate',
    summary: 'Delete a credential, which also leaves applications and share links',
  }),
  viewers: endpoint({
    method: 'get',
    path: '/credentials/:id/viewers',
    access: 'candidate',
    summary: 'List the share links and recruiters that see a credential',
    answer: credentialViewers,
  }),
  demand: endpoint({
    method: 'get',
    path: '/credential-demand',
    access: 'candidate',
    summary: 'Count the matches and open applications that need each credential, held or not',
    answer: credentialDemand,
  }),
};

export const coursesApi = {
  list: endpoint({
    method: 'get',
    path: '/courses',
    access: 'candidate',
    summary: 'List all your continuing education courses, newest first',
    answer: listOf(course),
  }),
  create: endpoint({
    method: 'post',
    path: '/courses',
    access: 'candidate',
    summary: 'Log a course, and name the credentials that it counts for',
    body: courseInput,
    answer: course,
    status: 201,
  }),
  update: endpoint({
    method: 'patch',
    path: '/courses/:id',
    access: 'candidate',
    summary: 'Edit a course',
    body: courseChanges,
    answer: course,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/courses/:id',
    access: 'candidate',
    summary: 'Delete a course',
  }),
};
