import type { Credential, CredentialStatus } from '../schemas/credential';
import { daysBetween } from './calendar';

export const EXPIRING_WITHIN_DAYS = 60;

/** A credential is still good on its expiry date. */
export function credentialStatus(expiresOn: string, today: string): CredentialStatus {
  const daysLeft = daysBetween(today, expiresOn);
  if (daysLeft < 0) return 'expired';
  return daysLeft <= EXPIRING_WITHIN_DAYS ? 'expiring' : 'valid';
}

type Dated = Pick<Credential, 'kind' | 'expiresOn'>;

/**
 * The one credential to warn about. A lapsed license stops all work, so it comes first; then
 * what can still be renewed in time, soonest first; then the certification that lapsed last.
 */
export function mostUrgent<One extends Dated>(credentials: readonly One[], today: string) {
  const rank = ({ kind, expiresOn }: One) => {
    if (expiresOn >= today) return 1;
    return kind === 'license' ? 0 : 2;
  };
  const distance = ({ expiresOn }: One) => Math.abs(daysBetween(today, expiresOn));
  return credentials
    .filter(({ expiresOn }) => credentialStatus(expiresOn, today) !== 'valid')
    .sort((a, b) => rank(a) - rank(b) || distance(a) - distance(b))[0];
}
