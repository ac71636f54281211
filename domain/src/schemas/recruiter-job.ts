import { z } from 'zod';
import { LIMITS } from '../limits';
import { page, text } from './fields';
import { job, JOB_STATUSES } from './job';

export const recruiterJob = job.extend({ applicantCount: z.int() });
export type RecruiterJob = z.infer<typeof recruiterJob>;

export const recruiterJobParams = z.object({
  status: z.enum(JOB_STATUSES, 'Choose open or closed.').default('open'),
  keyword: text(LIMITS.keywordLength).default(''),
  page,
});
export type RecruiterJobParams = z.infer<typeof recruiterJobParams>;
