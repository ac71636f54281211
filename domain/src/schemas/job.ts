import { z } from 'zod';
import { PROFESSIONS } from '../catalog/professions';
import { SPECIALTIES } from '../catalog/specialties';
import { STATES } from '../catalog/states';
import { JOB_TYPES, PAY_UNITS, SHIFTS } from '../catalog/work';
import { formatNumber } from '../format/words';
import { LIMITS } from '../limits';
import { id, instant, latitude, longitude, optionalText, requiredText } from './fields';
import { belongsToRole } from './profile';

export const JOB_STATUSES = ['open', 'closed'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

/** An imported job may leave facility, specialty, shift, pay and description not stated (null). */
export const job = z.object({
  id,
  recruiterId: id,
  title: z.string(),
  facility: z.string().nullable(),
  city: z.string(),
  state: z.enum(STATES),
  lat: latitude,
  lng: longitude,
  jobType: z.enum(JOB_TYPES),
  profession: z.enum(PROFESSIONS),
  specialty: z.enum(SPECIALTIES).nullable(),
  shift: z.enum(SHIFTS).nullable(),
  payMin: z.number().nullable(),
  payMax: z.number().nullable(),
  payUnit: z.enum(PAY_UNITS).nullable(),
  unit: z.string().nullable(),
  licenseStateRequired: z.enum(STATES),
  description: z.string().nullable(),
  status: z.enum(JOB_STATUSES),
  postedAt: instant,
});
export type Job = z.infer<typeof job>;

const PAY_MESSAGE = 'Enter an amount above 0.';
const pay = z
  .number(PAY_MESSAGE)
  .min(0.01, PAY_MESSAGE)
  .max(LIMITS.pay, `Enter at most ${formatNumber(LIMITS.pay)}.`);

const jobFields = z.object({
  title: requiredText(LIMITS.titleLength, 'Enter a title.'),
  facility: requiredText(LIMITS.titleLength, 'Enter the facility.'),
  city: requiredText(LIMITS.nameLength, 'Choose a city.'),
  state: z.enum(STATES, 'Choose a state.'),
  jobType: z.enum(JOB_TYPES, 'Choose a job type.'),
  profession: z.enum(PROFESSIONS, 'Choose a role.'),
  specialty: z.enum(SPECIALTIES, 'Choose a specialty.'),
  shift: z.enum(SHIFTS, 'Choose a shift.'),
  payMin: pay,
  payMax: pay,
  payUnit: z.enum(PAY_UNITS, 'Choose a pay unit.'),
  description: requiredText(LIMITS.descriptionLength, 'Describe the role.'),
  unit: optionalText(LIMITS.titleLength),
  /** Defaults to the job's own state. */
  licenseStateRequired: z.enum(STATES, 'Choose a state.').nullish(),
});

type Terms = Pick<Job, 'profession' | 'specialty' | 'payMin' | 'payMax' | 'payUnit'>;

/** The rules between a job's fields, for a new job and for the result of an edit. */
export const consistentTerms = z.superRefine((terms: Terms, context) => {
  const refuse = (field: keyof Terms, message: string) => {
    context.addIssue({ code: 'custom', path: [field], message });
  };
  const { profession, specialty, payMin, payMax, payUnit } = terms;
  if (specialty !== null && !belongsToRole(profession, specialty)) {
    refuse('specialty', 'Choose a specialty that belongs to the role.');
  }
  if (payMin !== null && payMax !== null && payMin > payMax) {
    refuse('payMax', 'The maximum cannot be below the minimum.');
  }
  if ((payMin ?? payMax) !== null && payUnit === null) refuse('payUnit', 'Choose a pay unit.');
});

export const jobInput = jobFields.check(consistentTerms);
export type JobInput = z.infer<typeof jobInput>;

/** The recruiter's form. It requires what `jobInput` does, except what the edited job never stated. */
export function jobDraft(edited?: Job) {
  const asBefore = <Value>(field: keyof Job, rule: z.ZodType<Value, Value>) =>
    (edited?.[field] === null ? rule.nullable() : rule) as z.ZodType<Value | null, Value | null>;
  const { facility, specialty, shift, payUnit, description } = jobFields.shape;
  return jobFields
    .extend({
      facility: asBefore('facility', facility),
      specialty: asBefore('specialty', specialty),
      shift: asBefore('shift', shift),
      payMin: asBefore('payMin', pay),
      payMax: asBefore('payMax', pay),
      payUnit: asBefore('payUnit', payUnit),
      description: asBefore('description', description),
    })
    .check(consistentTerms);
}
export type JobDraft = z.infer<ReturnType<typeof jobDraft>>;

export const jobChanges = jobFields.extend({ status: z.enum(JOB_STATUSES) }).partial();
export type JobChanges = z.infer<typeof jobChanges>;
