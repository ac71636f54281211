import { z } from 'zod';
import { email, id, instant } from './fields';

export const inviteInput = z.object({
  email,
  jobId: id.nullish(),
  /** Off for a link that the recruiter will pass on themselves. */
  sendEmail: z.boolean().default(true),
});
export type InviteInput = z.infer<typeof inviteInput>;

export const createdInvite = z.object({
  token: z.string(),
  url: z.string(),
  expiresAt: z.iso.datetime(),
  /** False also when the mail server failed. The link works either way. */
  emailed: z.boolean(),
});
export type CreatedInvite = z.infer<typeof createdInvite>;

const waitingInvite = z.object({ id, jobTitle: z.string().nullable(), expiresAt: instant });

export const sentInvite = waitingInvite.extend({
  /** The address that was typed, or an applicant's name. Null where no address was kept. */
  to: z.string().nullable(),
});
export type SentInvite = z.infer<typeof sentInvite>;

export const receivedInvite = waitingInvite.extend({ token: z.string(), from: z.string() });
export type ReceivedInvite = z.infer<typeof receivedInvite>;

/** An applicant whom the recruiter has invited; with a `conversationId`, they already chat. */
export const applicantChat = z.object({ applicationId: id, conversationId: id.nullable() });
export type ApplicantChat = z.infer<typeof applicantChat>;

/** What a candidate can do about chat on one of their applications. */
export const applicationChat = z.object({
  invite: z.object({ token: z.string(), from: z.string() }).nullable(),
  conversationId: id.nullable(),
});
export type ApplicationChat = z.infer<typeof applicationChat>;
