import type { Role } from '../schemas/user';

/** In the order of the Tracker's groups. */
export const APPLICATION_STATUSES = [
  'applied',
  'interviewing',
  'offer',
  'hired',
  'saved',
  'rejected',
  'withdrawn',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

const LABELS: Record<ApplicationStatus, string> = {
  applied: 'Applied',
  interviewing: 'Interviewing',
  offer: 'Offer',
  hired: 'Hired',
  saved: 'Saved',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
};

export const applicationStatusLabel = (status: ApplicationStatus) => LABELS[status];

/** Only the candidate sets or leaves these. */
export const isCandidateOnly = (status: ApplicationStatus) =>
  status === 'withdrawn' || status === 'saved';

export const statusesFor = (role: Role) =>
  APPLICATION_STATUSES.filter((status) => role === 'candidate' || !isCandidateOnly(status));

export const needsConfirmation = (status: ApplicationStatus) =>
  status === 'hired' || status === 'withdrawn';

/** Deleting withdraws an application, unless its outcome is already decided. */
export const statusAfterDeleting = (status: ApplicationStatus): ApplicationStatus =>
  status === 'hired' || status === 'rejected' ? status : 'withdrawn';

export const statusAfterInterview = (status: ApplicationStatus): ApplicationStatus =>
  status === 'applied' ? 'interviewing' : status;
