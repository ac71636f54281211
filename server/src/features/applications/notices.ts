import { randomUUID } from 'node:crypto';
import { applicantsPath, applicationPath } from '@hjs/domain/links';
import { applicationStatusLabel } from '@hjs/domain/rules/application-status';
import type { JobRow } from '../../db/tables/jobs';
import type { UserNotice } from '../notifications/notify';
import type { ReceivedRow } from './policy';

/** It names nobody: it shows on a lock screen, and outlives the candidate's account. */
export const newApplicantNotice = (applicationId: string, job: JobRow): UserNotice => ({
  userId: job.recruiterId,
  kind: 'application',
  key: `application:${job.recruiterId}:${applicationId}`,
  title: 'New applicant',
  body: `Someone applied to ${job.title}.`,
  url: applicantsPath(job.id),
});

export function statusNotice({ id, userId, status, jobTitle, terms }: ReceivedRow): UserNotice {
  const job = [jobTitle, terms?.facility].filter(Boolean).join(' at ');
  return {
    userId,
    kind: 'application',
    key: `application:${id}:${randomUUID()}`,
    title: 'Your application has an update',
    body: `${job}: ${applicationStatusLabel(status)}`,
    url: applicationPath(id),
    email: true,
  };
}
