import { z } from 'zod';
import { LIMITS } from '../limits';
import { isTimeZone } from '../rules/calendar';
import { email, id, instant, optionalText, requiredText, text } from './fields';

export const ROLES = ['candidate', 'recruiter'] as const;
export type Role = (typeof ROLES)[number];

export const user = z.object({
  id,
  role: z.enum(ROLES),
  email: z.string(),
  phone: z.string().nullable(),
  /** A recruiter's name and organization. A candidate's name is in the profile. */
  name: z.string().nullable(),
  organization: z.string().nullable(),
  timeZone: z.string(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

const timeZone = text(LIMITS.timeZoneLength).refine(
  isTimeZone,
  'Use an IANA time zone, like America/Chicago.',
);

const phone = optionalText(LIMITS.phoneLength).refine(
  (value) => value == null || /^\+?([\s().-]*\d){7,15}[\s)]*$/.test(value),
  'Enter a phone number, like (555) 010-0199.',
);

export const accountChanges = z.object({ timeZone: timeZone.optional(), phone });

export const newRecruiter = z.object({
  email,
  name: requiredText(LIMITS.nameLength, 'Enter a name.'),
  organization: optionalText(LIMITS.titleLength),
});
export type NewRecruiter = z.input<typeof newRecruiter>;
