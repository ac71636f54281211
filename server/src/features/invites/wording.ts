import { LIMITS } from '@hjs/domain/limits';
import type { Settings } from '../../settings';
import type { Sender } from './policy';

export const LANDING_PATH = '/i';

export const inviteUrl = ({ publicUrl }: Settings, token: string) =>
  `${publicUrl}${LANDING_PATH}/${token}`;

/** "Sam Okafor of Harbor Staffing" */
export const describeSender = ({ name, organization }: Sender) =>
  [name ?? 'A recruiter', organization].filter(Boolean).join(' of ');

export const invitation = (sender: Sender, jobTitle: string | undefined) =>
  `${describeSender(sender)} invited you to chat${jobTitle ? ` about ${jobTitle}` : ''}.`;

/** The key of the notification that tells an applicant of an invite. */
export const inviteNoticeKey = (recruiterId: string, inviteId: string) =>
  `invite:${recruiterId}:${inviteId}`;

export const inviteMail = (sender: Sender, jobTitle: string | undefined, url: string) => ({
  subject: `${describeSender(sender)} invited you to chat`,
  text: [
    invitation(sender, jobTitle),
    url,
    `The link works once, for ${LIMITS.inviteDays} days. If you did not expect it, ignore this email.`,
  ].join('\n\n'),
});
