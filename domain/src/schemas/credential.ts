import { z } from 'zod';
import { STATES } from '../catalog/states';
import { formatDate } from '../format/dates';
import { formatNumber } from '../format/words';
import { LIMITS } from '../limits';
import { calendarDate, id, optionalText, requiredText, text, withoutRepeats } from './fields';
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
export const ceHours = z
  .number(HOURS_MESSAGE)
  .positive(HOURS_MESSAGE)
  .max(LIMITS.ceHours, `Enter at most ${formatNumber(LIMITS.ceHours)} hours.`)
  .multipleOf(0.01, 'Use at most two decimals.');

/** People type "rn.ca.gov" for https://rn.ca.gov. */
const BARE_ADDRESS = /^[\w-]+(\.[\w-]+)+([/?#]|$)/;

/** Each field's own rule. The rules between the dates are in `credentialInputOn`. */
export const credentialFields = z.object({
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
export const earlierTerm = z.object({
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
