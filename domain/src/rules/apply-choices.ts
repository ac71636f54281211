import type { ApplyInput, ApplyPreferences } from '../schemas/application';
import type { Credential } from '../schemas/credential';
import { credentialStatus } from './credential-status';
import { isDeaRegistration } from './license-backing';

type Offered = Pick<Credential, 'id' | 'name' | 'issuer' | 'expiresOn'>;

export const FIRST_PREFERENCES: ApplyPreferences = {
  includeExperience: true,
  includeResume: true,
  declinedCredentialIds: [],
};

/** An expired credential or a DEA registration is shared only by choosing it each time. */
const mayStartOn = (credential: Offered, today: string) =>
  credentialStatus(credential.expiresOn, today) !== 'expired' && !isDeaRegistration(credential);

export const startsOn = (credential: Offered, last: ApplyPreferences, today: string) =>
  mayStartOn(credential, today) && !last.declinedCredentialIds.includes(credential.id);

/**
 * What to remember of an application. Only a real choice counts: a credential that started off
 * because it had expired starts on again once it is renewed.
 */
export function rememberChoices(
  last: ApplyPreferences,
  sent: Pick<ApplyInput, 'includeExperience' | 'includeResume' | 'sharedCredentialIds'>,
  credentials: readonly Offered[],
  today: string,
): ApplyPreferences {
  const isDeclined = (credential: Offered) => {
    const shared = sent.sharedCredentialIds?.includes(credential.id);
    if (shared === true) return false;
    const wasTurnedOff = shared === false && mayStartOn(credential, today);
    return wasTurnedOff || last.declinedCredentialIds.includes(credential.id);
  };
  return {
    includeExperience: sent.includeExperience ?? last.includeExperience,
    includeResume: sent.includeResume ?? last.includeResume,
    declinedCredentialIds: credentials.filter(isDeclined).map(({ id }) => id),
  };
}
