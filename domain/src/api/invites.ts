import { z } from 'zod';
import { id, listOf, page } from '../schemas/fields';
import {
  applicantChat,
  applicationChat,
  createdInvite,
  inviteInput,
  receivedInvite,
  sentInvite,
} from '../schemas/invite';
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
  sent: endpoint({
    method: 'get',
    path: '/invites',
    access: 'recruiter',
    summary: 'List your invites that wait to be accepted, the latest first',
    query: z.object({ page }),
    answer: listOf(sentInvite),
  }),
  cancel: endpoint({
    method: 'post',
    path: '/invites/:id/cancel',
    access: 'recruiter',
    summary: 'End a waiting invite, so that its link no longer works',
  }),
  received: endpoint({
    method: 'get',
    path: '/received-invites',
    access: 'candidate',
    summary: 'List the waiting invites from the recruiters of your applications',
    answer: listOf(receivedInvite),
  }),
  dismiss: endpoint({
    method: 'delete',
    path: '/received-invites/:id',
    access: 'candidate',
    summary: 'Take an invite out of your Inbox; it stays on the application',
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
