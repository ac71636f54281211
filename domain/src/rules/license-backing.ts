import type { StateCode } from '../catalog/states';
import type { Credential } from '../schemas/credential';
import type { Profile } from '../schemas/profile';

type License = Pick<Credential, 'kind' | 'name' | 'issuer' | 'state'>;
type Compact = Pick<Profile, 'multistateFrom' | 'compactStates'>;

const DEA = /\bD\.?E\.?A\b|\bdrug enforcement\b/i;

/** A DEA registration is a license to prescribe, never one to practice in a state. */
export const isDeaRegistration = ({ name, issuer }: Pick<Credential, 'name' | 'issuer'>) =>
  DEA.test(name) || DEA.test(issuer);

/** The state in which a credential licenses its holder, if any. */
export const licensedState = (credential: License) =>
  credential.kind === 'license' && !isDeaRegistration(credential) ? credential.state : null;

/** Its own state, and the whole compact when it is the profile's multistate license. */
export function statesBackedBy(credential: License, profile: Compact): StateCode[] {
  const state = licensedState(credential);
  if (state === null) return [];
  return state === profile.multistateFrom ? profile.compactStates : [state];
}

/** The expired license to warn about for work in a state, if there is one. */
export function expiredLicenseFor<One extends License & Pick<Credential, 'expiresOn'>>(
  state: StateCode,
  credentials: readonly One[],
  profile: Compact,
  today: string,
) {
  const issuedThere = credentials.filter((one) => licensedState(one) === state);
  // With a license from the state itself, work there does not rest on the compact.
  const backing =
    issuedThere.length > 0
      ? issuedThere
      : credentials.filter((one) => statesBackedBy(one, profile).includes(state));
  return backing.find(({ expiresOn }) => expiresOn < today);
}
