import { isStateLicensed, professionShortLabel } from '../catalog/professions';
import { stateName, type StateCode } from '../catalog/states';
import type { Job } from '../schemas/job';
import type { Profile } from '../schemas/profile';

type HeldStates = Pick<Profile, 'licenseStates' | 'compactStates'>;
type Licenses = HeldStates & Pick<Profile, 'profession' | 'multistateFrom'>;
type Requirement = Pick<Job, 'profession' | 'licenseStateRequired'>;

/** The user's own states, then those that only a multistate license adds. */
export const coveredStates = ({ licenseStates, compactStates }: HeldStates) =>
  compactStates.length === 0 ? licenseStates : [...new Set([...licenseStates, ...compactStates])];

export const coversState = ({ licenseStates, compactStates }: HeldStates, state: StateCode) =>
  licenseStates.includes(state) || compactStates.includes(state);

/** Another role's job needs another license, unless it is a role that often needs none. */
export const lacksLicense = (profile: Licenses, job: Requirement) =>
  !coversState(profile, job.licenseStateRequired) ||
  (profile.profession !== job.profession && isStateLicensed(job.profession));

/** "California RN", or only "California" for a role that many states do not license. */
export const requiredLicense = ({ profession, licenseStateRequired }: Requirement) =>
  isStateLicensed(profession)
    ? `${stateName(licenseStateRequired)} ${professionShortLabel(profession)}`
    : stateName(licenseStateRequired);

/** What in the profile covers the job's required state, or that nothing does. */
export function licenseSentence(profile: Licenses, job: Requirement) {
  const state = job.licenseStateRequired;
  const isOwn = profile.licenseStates.includes(state);
  if (!isStateLicensed(job.profession)) {
    return `${stateName(state)} is ${isOwn ? '' : 'not '}one of the states where you can work`;
  }
  if (profile.profession === job.profession) {
    if (isOwn) return `Covered by your ${requiredLicense(job)} license`;
    if (profile.multistateFrom !== null && coversState(profile, state)) {
      return `Covered by your ${profile.multistateFrom} multistate license`;
    }
  }
  return `Your profile lists no ${requiredLicense(job)} license`;
}
