import { z } from 'zod';
import { STATES } from '../catalog/states';
import { formatDate } from '../format/dates';
import { formatNumber } from '../format/words';
import { LIMITS } from '../limits';
import {
  calendarDate,
  id,
  instant,
  optionalText,
  requiredText,
  text,
  withoutRepeats,
} from './fields';
import { webUrl } from './job';

export const CREDENTIAL_KINDS = ['license', 'certification'] as const;
export type CredentialKind = (typeof CREDENTIAL_KINDS)[number];

export const CREDENTIAL_STATUSES = ['expired', 'expiring', 'valid'] as const;
export type CredentialStatus = (typeof CREDENTIAL_STATUSES)[number];

/** Text that may be empty: null clears it, and an update that omits it keeps it. */
const clearableText = (max: number) =>
  text(max)
    .nullable()
    .transform((value) => value ?? '')
    .optional();

const HOURS_MESSAGE = 'Enter a number of hours, like 6 or 1.5.';

/** Hours of continuing education. */
const ceHours = z
  .number(HOURS_MESSAGE)
  .positive(HOURS_MESSAGE)
  .max(LIMITS.ceHours, `Enter at most ${formatNumber(LIMITS.ceHours)} hours.`)
  .multipleOf(0.01, 'Use at most two decimals.');

/** People type "rn.ca.gov" for https://rn.ca.gov. */
const BARE_ADDRESS = /^[\w-]+(\.[\w-]+)+([/?#]|$)/;

/** Each field's own rule. The rules between the dates are in `credentialInputOn`. */
const credentialFields = z.object({
  kind: z.enum(CREDENTIAL_KINDS, 'Choose license or certification.'),
  name: requiredText(LIMITS.nameLength, 'Enter the name of the license or certification.'),
  number: clearableText(LIMITS.credentialNumberLength),
  issuer: clearableText(LIMITS.titleLength),
  state: z.enum(STATES, 'Choose a state.').nullish(),
  issuedOn: calendarDate.nullish(),
  expiresOn: z.string('Enter the expiry date.').pipe(calendarDate),
  fileId: id.nullish(),
  /** The hours of continuing education that a renewal needs. */
  ceHoursRequired: ceHours.nullish(),
  renewalUrl: optionalText(LIMITS.urlLength)
    .transform((url) => (url && BARE_ADDRESS.test(url) ? `https://${url}` : url))
    .pipe(webUrl.nullish())
    .optional(),
  notes: clearableText(LIMITS.notesLength),
});

export const credentialInput = credentialFields.refine(
  ({ issuedOn, expiresOn }) => issuedOn == null || issuedOn <= expiresOn,
  { path: ['expiresOn'], error: 'The expiry date cannot be before the issue date.' },
);
export type CredentialInput = z.infer<typeof credentialInput>;

type Dates = Pick<CredentialInput, 'issuedOn' | 'expiresOn'>;

/** Adds the rule that depends on the user's own date. An issue date that is already stored stays. */
export const credentialInputOn = (today: string, old?: Dates) =>
  credentialInput.refine(
    ({ issuedOn }) => issuedOn == null || issuedOn <= today || issuedOn === old?.issuedOn,
    { path: ['issuedOn'], error: 'The issue date cannot be in the future.' },
  );

/** A renewal ends after the term that it follows, and not in the past. */
export const renewalInputOn = (today: string, old: Dates) =>
  credentialInputOn(today, old).refine(
    ({ expiresOn }) => expiresOn > old.expiresOn && expiresOn >= today,
    {
      path: ['expiresOn'],
      error:
        old.expiresOn < today
          ? 'That date has passed. Enter the date on your new card.'
          : `Enter a date after ${formatDate(old.expiresOn)}.`,
    },
  );

export const credentialChanges = credentialFields
  .extend({
    /** Whether a new `expiresOn` is a renewal or a correction. Without it, the dates decide. */
    isRenewal: z.boolean(),
  })
  .partial();
export type CredentialChanges = z.infer<typeof credentialChanges>;

/** A term that a renewal has ended, as it stood then. */
const earlierTerm = z.object({
  issuedOn: calendarDate.nullable(),
  expiresOn: calendarDate,
  renewedOn: calendarDate,
  ceHoursRequired: z.number().nullable(),
  /** The courses dated `renewedOn` that were logged before the renewal, and so belong here. */
  lastDayCourseIds: z.array(id),
});
export type EarlierTerm = z.infer<typeof earlierTerm>;

export const credential = z.object({
  id,
  userId: id,
  kind: z.enum(CREDENTIAL_KINDS),
  name: z.string(),
  number: z.string(),
  issuer: z.string(),
  state: z.enum(STATES).nullable(),
  issuedOn: calendarDate.nullable(),
  expiresOn: calendarDate,
  /** The owner's local date when `expiresOn` last changed. Earlier reminders are not sent. */
  expirySavedOn: calendarDate,
  fileId: id.nullable(),
  ceHoursRequired: z.number().nullable().default(null),
  /** The hours of the courses that count for the present term. */
  ceHoursLogged: z.number().default(0),
  renewalUrl: z.string().nullable().default(null),
  notes: z.string().default(''),
  /** Oldest first. */
  earlierTerms: z.array(earlierTerm).default([]),
  /** As of today in the owner's time zone. */
  status: z.enum(CREDENTIAL_STATUSES),
});
export type Credential = z.infer<typeof credential>;

/** A choice among one's own credentials; repeats are dropped. */
export const credentialIds = z
  .array(id, 'Choose credentials.')
  .max(LIMITS.credentialsPerUser, `Choose at most ${LIMITS.credentialsPerUser} credentials.`)
  .overwrite(withoutRepeats);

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

export const credentialDemand = z.object({
  /** For each credential, how many of the holder's matches and open applications need it. */
  items: z.array(z.object({ credentialId: id, matches: z.int(), applications: z.int() })),
  /** What the most matches require and the wallet lacks. `credentialId` is an expired one. */
  lacking: z.array(z.object({ name: z.string(), matches: z.int(), credentialId: id.nullable() })),
});
export type CredentialDemand = z.infer<typeof credentialDemand>;

/** Who sees a credential now, and so sees each change to it. */
export const credentialViewers = z.object({
  links: z.array(z.object({ id, createdAt: instant })),
  recruiters: z.array(
    z.object({
      name: z.string().nullable(),
      organization: z.string().nullable(),
      applications: z.array(z.object({ id, title: z.string() })),
    }),
  ),
});
export type CredentialViewers = z.infer<typeof credentialViewers>;
