import { z } from 'zod';
import { LIMITS } from '../limits';
import { calendarDate, id, optionalText, requiredText } from './fields';

export const experience = z.object({
  id,
  employer: z.string(),
  title: z.string(),
  unit: z.string().nullable(),
  startDate: calendarDate,
  /** Null for a current position. */
  endDate: calendarDate.nullable(),
});
export type Experience = z.infer<typeof experience>;

const experienceFields = z.object({
  employer: requiredText(LIMITS.titleLength, 'Enter the employer.'),
  title: requiredText(LIMITS.titleLength, 'Enter your job title.'),
  unit: optionalText(LIMITS.titleLength),
  startDate: calendarDate,
  endDate: calendarDate.nullish(),
});

export const experienceInput = experienceFields.refine(
  ({ startDate, endDate }) => endDate == null || endDate >= startDate,
  { path: ['endDate'], error: 'The end cannot be before the start.' },
);
export type ExperienceInput = z.infer<typeof experienceInput>;

/** The rule of `startDate` that depends on the user's own date. */
export const experienceInputOn = (today: string) =>
  experienceInput.refine(({ startDate }) => startDate <= today, {
    path: ['startDate'],
    error: 'Choose today or an earlier date.',
  });

export const experienceChanges = experienceFields.partial();
export type ExperienceChanges = z.infer<typeof experienceChanges>;
