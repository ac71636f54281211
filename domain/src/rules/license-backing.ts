import type { StateCode } from '../catalog/states';
import type { Credential } from '../schemas/credential';
import type { Profile } from '../schemas/profile';

export type License = Pick<Credential, 'kind' | 'name' | 'issuer' | 'state'>;
export type Compact = Pick<Profile, 'multistateFrom' | 'compactStates'>;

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

/** The licenses on which work in a state rests: the state's own, or else the compact's. */
export function licensesFor<One extends License>(
  state: StateCode,
  credentials: readonly One[],
  profile: Compact,
) {
  const issuedThere = credentials.filter((one) => licensedState(one) === state);
  return issuedThere.length > 0
    ? issuedThere
    : credentials.filter((one) => statesBackedBy(one, profile).includes(state));
}

/** The expired license to warn about for work in a state, if there is one. */
export const expiredLicenseFor = <One extends License & Pick<Credential, 'expiresOn'>>(
  state: StateCode,
  credentials: readonly One[],
  profile: Compact,
  today: string,
) => licensesFor(state, credentials, profile).find(({ expiresOn }) => expiresOn < today);
