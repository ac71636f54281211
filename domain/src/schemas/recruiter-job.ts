import { z } from 'zod';
import { LIMITS } from '../limits';
import { calendarDate, flag, page, text } from './fields';
import { CLOSED_BY, job, JOB_STATUSES } from './job';

export const recruiterJob = job.extend({
  applicantCount: z.int(),
  /** Null for an open job, and where the cause is not known. */
  closedBy: z.enum(CLOSED_BY).nullable(),
  /** Its last day, once it is about to close by itself. */
  closesOn: calendarDate.nullable(),
});
export type RecruiterJob = z.infer<typeof recruiterJob>;

/** `closing` is the open jobs that are about to close by themselves. */
export const JOB_LISTS = [...JOB_STATUSES, 'closing'] as const;
export type JobList = (typeof JOB_LISTS)[number];

export const recruiterJobParams = z.object({
  status: z.enum(JOB_LISTS, 'Choose open, closed or closing.').default('open'),
  keyword: text(LIMITS.keywordLength).default(''),
  hasApplicants: flag,
  page,
});
export type RecruiterJobParams = z.infer<typeof recruiterJobParams>;

export const jobCount = z.object({ count: z.int() });
