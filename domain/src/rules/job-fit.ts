import { certificationsNamed } from '../catalog/find-certifications';
import { knownCredential } from '../catalog/find-credentials';
import type { Credential } from '../schemas/credential';
import type { Job } from '../schemas/job';
import { NEEDS, type CertificationFit, type FitState } from '../schemas/job-fit';
import { daysBetween } from './calendar';
import { EXPIRING_WITHIN_DAYS } from './credential-status';

export type Asking = Pick<Job, 'requirements' | 'weeks'>;
type Held = Pick<Credential, 'name' | 'expiresOn'>;

/** `credential` is the one that answers it: of several, the one that lasts longest. */
export interface Fit<One extends Held = Held> extends CertificationFit {
  credential: One | null;
}

const keyOf = (name: string) => (knownCredential(name)?.name ?? name).toLowerCase();

/** What a name stands for. "CPR card" and "B.L.S." are both BLS; "BLS/ACLS" is two. */
const keysOf = (name: string) => [name, ...certificationsNamed(name)].map(keyOf);

function stateOf(credential: Held | null, weeks: number | null, today: string): FitState {
  if (credential === null) return 'missing';
  const daysLeft = daysBetween(today, credential.expiresOn);
  if (daysLeft < 0) return 'expired';
  return daysLeft <= Math.max(EXPIRING_WITHIN_DAYS, (weeks ?? 0) * 7) ? 'expiring' : 'held';
}

/**
 * Each certification that a job asks for, held against a wallet, the required ones first. For a
 * recruiter, the wallet is only what was disclosed to them.
 */
export function certificationFit<One extends Held>(
  { requirements, weeks }: Asking,
  wallet: readonly One[],
  today: string,
): Fit<One>[] {
  const asked = NEEDS.flatMap((need) => requirements[need].map((name) => ({ name, need })));
  if (asked.length === 0) return [];
  const longestFirst = wallet
    .map((credential) => ({ credential, keys: keysOf(credential.name) }))
    .sort((a, b) => b.credential.expiresOn.localeCompare(a.credential.expiresOn));

  return asked.map(({ name, need }) => {
    const key = keyOf(name);
    const credential = longestFirst.find(({ keys }) => keys.includes(key))?.credential ?? null;
    return { name, need, state: stateOf(credential, weeks, today), credential };
  });
}

/** An expiring credential is still good today. */
export const isCurrent = ({ state }: CertificationFit) => state === 'held' || state === 'expiring';
