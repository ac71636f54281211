import { course, courseChanges, courseInput } from '../schemas/course';
import { listOf } from '../schemas/fields';
import { endpoint } from './endpoint';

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
