import { z } from 'zod';
import { LIMITS } from '../limits';
import { id, instant, optionalText } from './fields';

export const INTERVIEW_TYPES = ['phone', 'video', 'onsite'] as const;
export type InterviewType = (typeof INTERVIEW_TYPES)[number];

export const interview = z.object({
  id,
  applicationId: id,
  startsAt: instant,
  type: z.enum(INTERVIEW_TYPES),
  where: z.string().nullable(),
  notes: z.string().nullable(),
});
export type Interview = z.infer<typeof interview>;

export const interviewInput = z.object({
  startsAt: instant,
  type: z.enum(INTERVIEW_TYPES, 'Choose a type.'),
  /** A place, a phone number or a link. */
  where: optionalText(LIMITS.interviewPlaceLength),
  notes: optionalText(LIMITS.notesLength),
});
export type InterviewInput = z.infer<typeof interviewInput>;

export const interviewChanges = interviewInput.partial();
export type InterviewChanges = z.infer<typeof interviewChanges>;

export const upcomingQuery = z.object({
  days: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.interviewDaysAhead)
    .default(LIMITS.upcomingDays),
});
