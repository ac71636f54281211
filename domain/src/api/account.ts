import { z } from 'zod';
import { id } from '../schemas/fields';
import { profile } from '../schemas/profile';
import { accountChanges, user } from '../schemas/user';
import { endpoint } from './endpoint';

/** `profile` is null for a recruiter, and for a candidate before onboarding. */
const me = z.object({
  user,
  profile: profile.nullable(),
  /** Only after a restore: the links and applications that show others nothing until resumed. */
  pausedShares: z.array(id).optional(),
});
export type Me = z.infer<typeof me>;

export const accountApi = {
  me: endpoint({
    method: 'get',
    path: '/me',
    access: 'user',
    summary: 'Read the signed-in account',
    answer: me,
  }),
  update: endpoint({
    method: 'patch',
    path: '/me',
    access: 'user',
    summary: 'Change the time zone or the private phone number',
    body: accountChanges,
    answer: me,
  }),
  resumeSharing: endpoint({
    method: 'post',
    path: '/me/resume-sharing',
    access: 'candidate',
    summary: 'Resume the links and applications that a restore from a backup paused',
  }),
  remove: endpoint({
    method: 'delete',
    path: '/me',
    access: 'user',
    summary: 'Delete the account: all access ends at once, and its data is then erased',
    endsAccess: true,
  }),
};
