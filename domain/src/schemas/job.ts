import { z } from 'zod';
import { PROFESSIONS } from '../catalog/professions';
import { SPECIALTIES } from '../catalog/specialties';
import { STATES } from '../catalog/states';
import { JOB_TYPES, LEVELS, PAY_UNITS, SHIFTS } from '../catalog/work';
import { LIMITS } from '../limits';
import {
  calendarDate,
  flag,
  id,
  instant,
  latitude,
  longitude,
  optionalText,
  page,
  payAmount,
  requiredText,
  someOf,
  text,
  withoutRepeats,
} from './fields';
import { belongsToRole } from './profile';

const JOB_STATUSES = ['open', 'closed'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

/** `age` is too long since it was last listed; `expiry` is its own last day. */
const CLOSED_BY = ['person', 'import', 'age', 'expiry'] as const;
export type ClosedBy = (typeof CLOSED_BY)[number];

/** Certifications go by their catalog names, such as "BLS". `later` ones are due after hire. */
export const requirements = z.object({
  required: z.array(z.string()),
  later: z.array(z.string()),
  preferred: z.array(z.string()),
  experienceMonths: z.int().nullable(),
});
export type Requirements = z.infer<typeof requirements>;

export const NO_REQUIREMENTS: Requirements = {
  required: [],
  later: [],
  preferred: [],
  experienceMonths: null,
};

/** An imported job may leave facility, specialty, shift, pay and description not stated (null). */
export const job = z.object({
  id,
  recruiterId: id,
  /** Both are null once the recruiter has deleted their account. */
  recruiter: z.object({ name: z.string().nullable(), organization: z.string().nullable() }),
  title: z.string(),
  facility: z.string().nullable(),
  city: z.string(),
  state: z.enum(STATES),
  /** Where there is one, `lat` and `lng` are its position and not the city's center. */
  zip: z.string().nullable(),
  lat: latitude,
  lng: longitude,
  jobType: z.enum(JOB_TYPES),
  profession: z.enum(PROFESSIONS),
  specialty: z.enum(SPECIALTIES).nullable(),
  /** The first of `shifts`. */
  shift: z.enum(SHIFTS).nullable(),
  shifts: z.array(z.enum(SHIFTS)),
  level: z.enum(LEVELS),
  requirements,
  weeks: z.int().nullable(),
  hoursPerWeek: z.number().nullable(),
  payMin: z.number().nullable(),
  payMax: z.number().nullable(),
  payUnit: z.enum(PAY_UNITS).nullable(),
  unit: z.string().nullable(),
  licenseStateRequired: z.enum(STATES),
  description: z.string().nullable(),
  /** The original posting. */
  url: z.string().nullable(),
  status: z.enum(JOB_STATUSES),
  postedAt: instant,
  /** When it was last posted, edited, reopened, confirmed or named by an import. */
  listedAt: instant,
  /** The last day to apply. */
  expiresOn: calendarDate.nullable(),
});
export type Job = z.infer<typeof job>;

export const jobSummary = job.omit({ description: true });
export type JobSummary = z.infer<typeof jobSummary>;

/** What can be read from a posting's text where nobody entered it. */
// prettier-ignore
export const JOB_FACTS = [
  'profession', 'specialty', 'shifts', 'jobType', 'level', 'certifications', 'experience', 'weeks',
  'hoursPerWeek',
] as const;
export type JobFact = (typeof JOB_FACTS)[number];

/** The words of the description that a fact was read from. `name` tells certifications apart. */
export const quote = z.object({
  fact: z.enum(JOB_FACTS),
  name: z.string().optional(),
  words: z.string(),
});
export type Quote = z.infer<typeof quote>;

export const jobDetail = job.extend({ quotes: z.array(quote) });
export type JobDetail = z.infer<typeof jobDetail>;

const wholeNumber = (least: number, most: number) => {
  const message = `Enter a whole number from ${least} to ${most}.`;
  return z.int(message).min(least, message).max(most, message);
};

export const weeks = wholeNumber(1, LIMITS.contractWeeks);

const HOURS_MESSAGE = `Enter a number from 1 to ${LIMITS.hoursPerWeek}.`;
export const hoursPerWeek = z
  .number(HOURS_MESSAGE)
  .min(1, HOURS_MESSAGE)
  .max(LIMITS.hoursPerWeek, HOURS_MESSAGE);

const URL_MESSAGE = 'Enter a web address that starts with https:// or http://.';
export const webUrl = text(LIMITS.urlLength, URL_MESSAGE).regex(
  /^https?:\/\/[^\s/?#@\\]+([/?#].*)?$/i,
  URL_MESSAGE,
);

const certifications = z
  .array(requiredText(LIMITS.nameLength, 'Name the certification.'), 'List the certifications.')
  .max(LIMITS.certificationsPerJob, `Choose at most ${LIMITS.certificationsPerJob}.`)
  .overwrite(withoutRepeats);

const requirementsInput = z
  .object({
    required: certifications,
    later: certifications,
    preferred: certifications,
    experienceMonths: wholeNumber(0, LIMITS.experienceMonths).nullable(),
  })
  .partial();

const ZIP_MESSAGE = 'Enter a ZIP code of five digits.';
const SHIFT_MESSAGE = 'Choose a shift.';

const jobFields = z.object({
  title: requiredText(LIMITS.titleLength, 'Enter a title.'),
  facility: requiredText(LIMITS.titleLength, 'Enter the facility.'),
  city: requiredText(LIMITS.nameLength, 'Choose a city.'),
  state: z.enum(STATES, 'Choose a state.'),
  zip: z
    .string(ZIP_MESSAGE)
    .trim()
    .regex(/^\d{5}(-\d{4})?$/, ZIP_MESSAGE)
    .nullish(),
  jobType: z.enum(JOB_TYPES, 'Choose a job type.'),
  profession: z.enum(PROFESSIONS, 'Choose a role.'),
  specialty: z.enum(SPECIALTIES, 'Choose a specialty.'),
  /** Short for `shifts` with one item, and ignored beside it. */
  shift: z.enum(SHIFTS, SHIFT_MESSAGE).optional(),
  shifts: someOf(SHIFTS, SHIFT_MESSAGE).optional(),
  payMin: payAmount,
  payMax: payAmount,
  payUnit: z.enum(PAY_UNITS, 'Choose a pay unit.'),
  description: requiredText(LIMITS.descriptionLength, 'Describe the role.'),
  unit: optionalText(LIMITS.titleLength),
  /** Defaults to the job's own state. */
  licenseStateRequired: z.enum(STATES, 'Choose a state.').nullish(),
  // The next four are read from the title and the description until they are entered.
  level: z.enum(LEVELS, 'Choose a level.').nullish(),
  requirements: requirementsInput.nullish(),
  weeks: weeks.nullish(),
  hoursPerWeek: hoursPerWeek.nullish(),
  url: optionalText(LIMITS.urlLength).pipe(webUrl.nullish()),
  expiresOn: calendarDate.nullish(),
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

export const jobInput = jobFields
  .check(consistentTerms)
  .refine(({ shift, shifts }) => shift ?? shifts, { path: ['shift'], error: SHIFT_MESSAGE });
export type JobInput = z.infer<typeof jobInput>;

/** The recruiter's form. It requires what `jobInput` does, except what the edited job never stated. */
export function jobDraft(edited?: Job) {
  const asBefore = <Value>(field: keyof Job, rule: z.ZodType<Value, Value>) =>
    (edited?.[field] === null ? rule.nullable() : rule) as z.ZodType<Value | null, Value | null>;
  const { facility, specialty, payUnit, description } = jobFields.shape;
  return jobFields
    .omit({ shift: true })
    .extend({
      facility: asBefore('facility', facility),
      specialty: asBefore('specialty', specialty),
      shifts: z.array(z.enum(SHIFTS)).min(edited?.shift === null ? 0 : 1, SHIFT_MESSAGE),
      payMin: asBefore('payMin', payAmount),
      payMax: asBefore('payMax', payAmount),
      payUnit: asBefore('payUnit', payUnit),
      description: asBefore('description', description),
    })
    .check(consistentTerms);
}
export type JobDraft = z.infer<ReturnType<typeof jobDraft>>;

export const jobChanges = jobFields.extend({ status: z.enum(JOB_STATUSES) }).partial();
export type JobChanges = z.infer<typeof jobChanges>;

export const recruiterJob = job.extend({
  applicantCount: z.int(),
  /** Null for an open job, and where the cause is not known. */
  closedBy: z.enum(CLOSED_BY).nullable(),
  /** Its last day, once it is about to close by itself. */
  closesOn: calendarDate.nullable(),
});
export type RecruiterJob = z.infer<typeof recruiterJob>;

/** `closing` is the open jobs that are about to close by themselves. */
const JOB_LISTS = [...JOB_STATUSES, 'closing'] as const;
export type JobList = (typeof JOB_LISTS)[number];

export const recruiterJobParams = z.object({
  status: z.enum(JOB_LISTS, 'Choose open, closed or closing.').default('open'),
  keyword: text(LIMITS.keywordLength).default(''),
  hasApplicants: flag,
  page,
});
export type RecruiterJobParams = z.infer<typeof recruiterJobParams>;

export const jobCount = z.object({ count: z.int() });
