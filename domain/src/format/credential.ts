import { daysBetween } from '../rules/calendar';
import { EXPIRING_WITHIN_DAYS } from '../rules/credential-status';
import type { Credential, CredentialKind, CredentialStatus } from '../schemas/credential';
import { formatDate } from './dates';
import { countOf } from './words';

export const CREDENTIAL_KIND_LABELS: Record<CredentialKind, string> = {
  license: 'License',
  certification: 'Certification',
};

export const CREDENTIAL_STATUS_LABELS: Record<CredentialStatus, string> = {
  expired: 'Expired',
  expiring: 'Expiring',
  valid: 'Valid',
};

export const CREDENTIAL_STATUS_TONES = {
  expired: 'red',
  expiring: 'amber',
  valid: 'green',
} as const;

const SHOWN_CHARACTERS = 4;

/** "••••4471". A number of four characters or fewer is hidden whole, and none gives "". */
export function maskNumber(number: string) {
  const characters = Array.from(number);
  if (characters.length === 0) return '';
  const shown = characters.length > SHOWN_CHARACTERS ? characters.slice(-SHOWN_CHARACTERS) : [];
  return `••••${shown.join('')}`;
}

/** "RN license · CA", "ACLS" */
export const credentialTitle = ({ name, state }: Pick<Credential, 'name' | 'state'>) =>
  state === null ? name : `${name} · ${state}`;

/** "expired Nov 30, 2026", "expires today", "expires in 25 days", "expires Jul 31, 2027" */
export function expiryPhrase(expiresOn: string, today: string) {
  const daysLeft = daysBetween(today, expiresOn);
  if (daysLeft < 0) return `expired ${formatDate(expiresOn)}`;
  if (daysLeft === 0) return 'expires today';
  if (daysLeft <= EXPIRING_WITHIN_DAYS) return `expires in ${countOf(daysLeft, 'day')}`;
  return `expires ${formatDate(expiresOn)}`;
}

/** The same, standing alone: "Expires today" */
export const formatExpiry = (expiresOn: string, today: string) =>
  expiryPhrase(expiresOn, today).replace(/^e/, 'E');
