import { z } from 'zod';
import { id, listOf } from '../schemas/fields';
import { applicantChat, applicationChat, createdInvite, inviteInput } from '../schemas/invite';
import { endpoint } from './endpoint';

export const invitesApi = {
  create: endpoint({
    method: 'post',
    path: '/invites',
    access: 'recruiter',
    summary: 'Make a one-time link that starts a conversation, and email it',
    body: inviteInput,
    answer: createdInvite,
    status: 201,
  }),
  accept: endpoint({
    method: 'post',
    path: '/invites/:token/accept',
    access: 'candidate',
    summary: 'Use up an invite; one sent to another address needs `confirm`',
    body: z.object({ confirm: z.boolean().optional() }),
    answer: z.object({ conversationId: id }),
    worksOnce: true,
  }),
  inviteApplicant: endpoint({
    method: 'post',
    path: '/applications/:id/invite',
    access: 'recruiter',
    summary: 'Invite an applicant to chat, unless they are invited or chatting already',
    answer: applicantChat,
    status: 201,
  }),
  applicantChats: endpoint({
    method: 'get',
    path: '/jobs/:id/applicant-chats',
    access: 'recruiter',
    summary: 'List a job’s applicants who are invited or chatting',
    answer: listOf(applicantChat),
  }),
  applicationChat: endpoint({
    method: 'get',
    path: '/applications/:id/invite',
    access: 'candidate',
    summary: 'Read the waiting invite from an application’s recruiter, or the conversation',
    answer: applicationChat,
  }),
};
