import { z } from 'zod';
import { LIMITS } from '../limits';
import { id, instant, listOf, requiredText } from '../schemas/fields';
import { endpoint } from './endpoint';

const block = z.object({
  recruiterId: id,
  name: z.string().nullable(),
  organization: z.string().nullable(),
  blockedAt: instant,
});
export type Block = z.infer<typeof block>;

export const reportReason = requiredText(LIMITS.notesLength, 'Say what is wrong.');

const reportInput = z
  .object({ jobId: id.optional(), conversationId: id.optional(), reason: reportReason })
  .refine(({ jobId, conversationId }) => !jobId !== !conversationId, {
    path: ['jobId'],
    error: 'Send either a jobId or a conversationId.',
  });
export type ReportInput = z.infer<typeof reportInput>;

export const moderationApi = {
  blocks: endpoint({
    method: 'get',
    path: '/blocks',
    access: 'candidate',
    summary: 'List blocked recruiters, last blocked first',
    answer: listOf(block),
  }),
  block: endpoint({
    method: 'put',
    path: '/blocks/:recruiterId',
    access: 'candidate',
    summary: 'Block a recruiter, and revoke the share links sent to them in chat',
    endsAccess: true,
  }),
  unblock: endpoint({
    method: 'delete',
    path: '/blocks/:recruiterId',
    access: 'candidate',
    summary: 'Unblock a recruiter, who again sees the conversation and any applications',
  }),
  report: endpoint({
    method: 'post',
    path: '/reports',
    access: 'candidate',
    summary: 'Report a job or a conversation to the operator',
    body: reportInput,
    answer: z.object({ id }),
    status: 201,
  }),
};
