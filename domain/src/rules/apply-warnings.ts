import { stateName } from '../catalog/states';
import { credentialTitle, expiryPhrase } from '../format/credential';
import type { ApplyInput } from '../schemas/application';
import type { Credential } from '../schemas/credential';
import type { Job } from '../schemas/job';
import type { Profile } from '../schemas/profile';
import { isCurrent, type Fit } from './job-fit';
import { coversState, licenseSentence } from './license';
import { expiredLicenseFor } from './license-backing';

type Held = Pick<Credential, 'kind' | 'name' | 'issuer' | 'state' | 'expiresOn'>;
type Requirement = Pick<Job, 'profession' | 'licenseStateRequired'>;
type Licenses = Pick<Profile, 'profession' | 'licenseStates' | 'multistateFrom' | 'compactStates'>;

/** Says so when the wallet's license for the job's state has expired. */
export function lapseWarning(
  { licenseStateRequired: state }: Requirement,
  profile: Licenses,
  credentials: readonly Held[],
  today: string,
) {
  const expired = expiredLicenseFor(state, credentials, profile, today);
  if (!expired) return null;
  const lapse = `Your ${credentialTitle(expired)} ${expiryPhrase(expired.expiresOn, today)}`;
  return `${lapse}, and this job needs a license for ${stateName(state)}.`;
}

/** What a candidate should know about their license before applying. None of it blocks. */
export function licenseWarnings(
  job: Requirement,
  profile: Licenses,
  credentials: readonly Held[],
  today: string,
) {
  const state = job.licenseStateRequired;
  const warnings: string[] = [];
  if (!coversState(profile, state)) {
    warnings.push(`${licenseSentence(profile, job)}. You can still apply.`);
  } else if (profile.profession !== job.profession) {
    warnings.push('This job is for a different role than the one in your profile.');
  }
  const lapse = lapseWarning(job, profile, credentials, today);
  return lapse === null ? warnings : [...warnings, lapse];
}

/** Says so when the candidate has something that the job asks for, and is not sending it. */
export function switchedOffWarning(
  { requirements }: Pick<Job, 'requirements'>,
  fits: readonly Fit<Pick<Credential, 'id' | 'name' | 'expiresOn'>>[],
  { sharedCredentialIds = [], includeExperience }: Partial<ApplyInput>,
) {
  const off = fits
    .filter((fit) => isCurrent(fit) && !sharedCredentialIds.some((id) => id === fit.credential?.id))
    .map(({ name }) => name);
  if (requirements.experienceMonths && includeExperience === false) off.push('experience');
  if (off.length === 0) return null;
  return `This job asks for ${off.join(', ')}, and yours ${off.length === 1 ? 'is' : 'are'} switched off.`;
}
