import type { StateCode } from '../catalog/states';
import type { Credential, CredentialDemand } from '../schemas/credential';
import { withoutRepeats } from '../schemas/fields';
import { certificationFit, isCurrent } from './job-fit';
import { licensesFor, type Compact, type License } from './license-backing';

const MOST_LACKING = 3;

/** `count` jobs that ask for the same things. `later` is due after hire. */
export interface Asks {
  state: StateCode;
  required: string[];
  later: string[];
  count: number;
}

interface DemandInput {
  wallet: readonly (License & Pick<Credential, 'id' | 'expiresOn'>)[];
  profile: Compact;
  matches: readonly Asks[];
  applications: readonly Asks[];
  today: string;
}

function tally(jobs: readonly Asks[], keysOf: (job: Asks) => string[]) {
  const counts = new Map<string, number>();
  for (const job of jobs) {
    for (const key of new Set(keysOf(job))) counts.set(key, (counts.get(key) ?? 0) + job.count);
  }
  return counts;
}

/** What rests on each credential, and what the matches require that the wallet lacks. */
export function credentialDemand(input: DemandInput): CredentialDemand {
  const { wallet, profile, matches, applications, today } = input;
  const jobs = [...matches, ...applications];
  // Each name and state is held against the wallet once, however many jobs ask for it.
  const names = withoutRepeats(jobs.flatMap(({ required, later }) => [...required, ...later]));
  const requirements = { required: names, later: [], preferred: [], experienceMonths: null };
  const fits = certificationFit({ requirements, weeks: null }, wallet, today);
  const answering = new Map(fits.map(({ name, credential }) => [name, credential?.id]));
  const licenses = new Map(
    withoutRepeats(jobs.map(({ state }) => state)).map((state) => [
      state,
      licensesFor(state, wallet, profile).map(({ id }) => id),
    ]),
  );
  const neededBy = ({ state, required, later }: Asks) => [
    ...(licenses.get(state) ?? []),
    ...[...required, ...later].flatMap((name) => answering.get(name) ?? []),
  ];

  const [ofMatches, ofApplications] = [tally(matches, neededBy), tally(applications, neededBy)];
  const requiring = tally(matches, ({ required }) => required);
  return {
    items: wallet.map(({ id }) => ({
      credentialId: id,
      matches: ofMatches.get(id) ?? 0,
      applications: ofApplications.get(id) ?? 0,
    })),
    lacking: fits
      .filter((fit) => !isCurrent(fit) && requiring.has(fit.name))
      .map(({ name, credential }) => ({
        name,
        matches: requiring.get(name) ?? 0,
        credentialId: credential?.id ?? null,
      }))
      .sort((a, b) => b.matches - a.matches || a.name.localeCompare(b.name))
      .slice(0, MOST_LACKING),
  };
}
