import { z } from 'zod';
import { STATES } from '../catalog/states';
import { LIMITS } from '../limits';
import { calendarDate, id, requiredText, text, withoutRepeats } from './fields';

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

/** Each field's own rule. The rule between the dates is in `credentialInput`. */
export const credentialFields = z.object({
  kind: z.enum(CREDENTIAL_KINDS, 'Choose license or certification.'),
  name: requiredText(LIMITS.nameLength, 'Enter the name of the license or certification.'),
  number: clearableText(LIMITS.credentialNumberLength),
  issuer: clearableText(LIMITS.titleLength),
  state: z.enum(STATES, 'Choose a state.').nullish(),
  issuedOn: calendarDate.nullish(),
  expiresOn: z.string('Enter the expiry date.').pipe(calendarDate),
  fileId: id.nullish(),
});

export const credentialInput = credentialFields.refine(
  ({ issuedOn, expiresOn }) => issuedOn == null || issuedOn <= expiresOn,
  { path: ['expiresOn'], error: 'The expiry date cannot be before the issue date.' },
);
export type CredentialInput = z.infer<typeof credentialInput>;

export const credentialChanges = credentialFields.partial();
export type CredentialChanges = z.infer<typeof credentialChanges>;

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
  /** As of today in the owner's time zone. */
  status: z.enum(CREDENTIAL_STATUSES),
});
export type Credential = z.infer<typeof credential>;

/** A choice among one's own credentials; repeats are dropped. */
export const credentialIds = z
  .array(id, 'Choose credentials.')
  .max(LIMITS.credentialsPerUser, `Choose at most ${LIMITS.credentialsPerUser} credentials.`)
  .overwrite(withoutRepeats);
