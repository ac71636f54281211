import { z } from 'zod';
import { LIMITS } from '../limits';
import { ceHours, credentialIds } from './credential';
import { calendarDate, id, requiredText } from './fields';

export const courseInput = z.object({
  title: requiredText(LIMITS.titleLength, 'Enter the title of the course.'),
  completedOn: z.string('Enter the day on which you finished it.').pipe(calendarDate),
  hours: ceHours,
  /** The credentials that it counts for, each in full. */
  credentialIds,
  /** Its certificate. */
  fileId: id.nullish(),
});
export type CourseInput = z.infer<typeof courseInput>;

/** Adds the rule that depends on the user's own date. */
export const courseInputOn = (today: string, old?: Pick<CourseInput, 'completedOn'>) =>
  courseInput.refine(
    ({ completedOn }) => completedOn <= today || completedOn === old?.completedOn,
    { path: ['completedOn'], error: 'Choose today or an earlier date.' },
  );

export const courseChanges = courseInput.partial();
export type CourseChanges = z.infer<typeof courseChanges>;

export const course = z.object({
  id,
  title: z.string(),
  completedOn: calendarDate,
  hours: z.number(),
  credentialIds: z.array(id),
  fileId: id.nullable(),
});
export type Course = z.infer<typeof course>;
