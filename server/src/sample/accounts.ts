import type { ProfileInput } from '@hjs/domain/schemas/profile';
import type { Context } from '../context';
import { addRecruiter } from '../features/auth/recruiters';
import { findOrCreateUser } from '../features/auth/users';
import { saveProfile } from '../features/profile/service';

export const SAMPLE_RECRUITER = {
  email: 'recruiter@example.com',
  name: 'Riley Sample',
  organization: 'Sample Staffing',
};

export const SAMPLE_CANDIDATE = { email: 'nurse@example.com', timeZone: 'America/Los_Angeles' };

export const SAMPLE_PROFILE: ProfileInput = {
  displayName: 'Jordan Sample',
  profession: 'rn',
  licenseStates: ['CA'],
  specialties: ['icu'],
  shifts: ['night'],
  travelPref: 'open_to_travel',
  maxCommuteMiles: 25,
  homeCity: 'Oakland, CA',
  homeLat: 37.8044,
  homeLng: -122.2708,
};

export async function loadSampleAccounts(ctx: Context) {
  const recruiter = await addRecruiter(ctx, SAMPLE_RECRUITER);
  const candidate = await findOrCreateUser(ctx, ctx.db, { ...SAMPLE_CANDIDATE, role: 'candidate' });
  await saveProfile(ctx, candidate.id, SAMPLE_PROFILE);
  return { recruiter, candidate };
}
