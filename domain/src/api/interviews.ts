import { listOf } from '../schemas/fields';
import { interview, interviewChanges, interviewInput, upcomingQuery } from '../schemas/interview';
import { endpoint } from './endpoint';

export const interviewsApi = {
  upcoming: endpoint({
    method: 'get',
    path: '/interviews/upcoming',
    access: 'candidate',
    summary: 'List your interviews of the next 14 days, or `days`, the soonest first',
    query: upcomingQuery,
    answer: listOf(interview),
  }),
  create: endpoint({
    method: 'post',
    path: '/applications/:id/interviews',
    access: 'candidate',
    summary: 'Log an interview; an application that was applied becomes interviewing',
    body: interviewInput,
    answer: interview,
    status: 201,
  }),
  update: endpoint({
    method: 'patch',
    path: '/interviews/:id',
    access: 'candidate',
    summary: 'Edit an interview',
    body: interviewChanges,
    answer: interview,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/interviews/:id',
    access: 'candidate',
    summary: 'Delete an interview',
  }),
};
