import type { Role } from '../schemas/user';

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

/** The order of the Tracker's groups: an offer waits for an answer, so it comes first. */
export const TRACKER_ORDER: readonly ApplicationStatus[] = [
  'offer',
  ...APPLICATION_STATUSES.filter((status) => status !== 'offer'),
];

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

/** Only the candidate sets or leaves these, and they share nothing with the recruiter. */
export const isCandidateOnly = (status: ApplicationStatus) =>
  status === 'withdrawn' || status === 'saved';

/** Such a change gives the recruiter access again, so the candidate is asked first. */
export const resumesSharing = (from: ApplicationStatus, to: ApplicationStatus) =>
  isCandidateOnly(from) && !isCandidateOnly(to);

/** Their interviews are kept, but will not take place. */
export const ENDED_STATUSES: readonly ApplicationStatus[] = ['rejected', 'withdrawn'];

export const statusesFor = (role: Role) =>
  APPLICATION_STATUSES.filter((status) => role === 'candidate' || !isCandidateOnly(status));

export const needsConfirmation = (status: ApplicationStatus) =>
  status === 'hired' || status === 'withdrawn';

/** Deleting withdraws an application, unless its outcome is already decided. */
export const statusAfterDeleting = (status: ApplicationStatus): ApplicationStatus =>
  status === 'hired' || status === 'rejected' ? status : 'withdrawn';

export const statusAfterInterview = (status: ApplicationStatus): ApplicationStatus =>
  status === 'applied' ? 'interviewing' : status;
