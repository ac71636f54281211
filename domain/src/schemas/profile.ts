import { z } from 'zod';
import { PROFESSIONS, type Profession } from '../catalog/professions';
import { SPECIALTIES, specialtiesFor, type Specialty } from '../catalog/specialties';
import { STATES } from '../catalog/states';
import { SHIFTS, TRAVEL_PREFS } from '../catalog/work';
import { LIMITS } from '../limits';
import { briefRuleChanges, briefRules } from './brief-rules';
import {
  calendarDate,
  id,
  latitude,
  longitude,
  optionalText,
  requiredText,
  someOf,
} from './fields';

export const visibility = z.object({
  experience: z.boolean(),
  credentials: z.boolean(),
  resume: z.boolean(),
});
export type Visibility = z.infer<typeof visibility>;

const COMMUTE_MESSAGE = `Enter whole miles, from 1 to ${LIMITS.commuteMiles}.`;

/** Each field's own rule. The rules between fields are in `profileInput`. */
export const profileFields = z.object({
  displayName: requiredText(LIMITS.nameLength, 'Enter your name.'),
  profession: z.enum(PROFESSIONS, 'Choose your role.'),
  licenseStates: someOf(STATES, 'Choose at least one state.'),
  specialties: someOf(SPECIALTIES, 'Choose at least one specialty.'),
  shifts: someOf(SHIFTS, 'Choose at least one shift.'),
  travelPref: z.enum(TRAVEL_PREFS, 'Choose a travel preference.'),
  maxCommuteMiles: z
    .int(COMMUTE_MESSAGE)
    .min(1, COMMUTE_MESSAGE)
    .max(LIMITS.commuteMiles, COMMUTE_MESSAGE),
  homeLat: latitude.nullish(),
  homeLng: longitude.nullish(),
  /** The name shown for the home position, such as "Oakland, CA". */
  homeCity: optionalText(LIMITS.nameLength),
  multistateFrom: z.enum(STATES, 'Choose a state.').nullish(),
  resumeFileId: id.nullish(),
  visibility: visibility.partial().optional(),
  briefRules: briefRuleChanges.nullish(),
});

export const belongsToRole = (profession: Profession, specialty: Specialty) =>
  specialtiesFor(profession).includes(specialty);

export const profileInput = profileFields
  .refine((input) => input.specialties.every((one) => belongsToRole(input.profession, one)), {
    path: ['specialties'],
    error: 'Choose specialties that belong to your role.',
  })
  .refine((input) => (input.homeLat == null) === (input.homeLng == null), {
    path: ['homeLat'],
    error: 'Give homeLat and homeLng together.',
  });
export type ProfileInput = z.infer<typeof profileInput>;

export const profileChanges = profileFields.partial();
export type ProfileChanges = z.infer<typeof profileChanges>;

export const profile = profileFields.extend({
  userId: id,
  homeLat: latitude.nullable(),
  homeLng: longitude.nullable(),
  homeCity: z.string().nullable(),
  multistateFrom: z.enum(STATES).nullable(),
  /** The states that the multistate license covers; empty without one. */
  compactStates: z.array(z.enum(STATES)),
  resumeFileId: id.nullable(),
  visibility,
  briefRules,
});
export type Profile = z.infer<typeof profile>;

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
