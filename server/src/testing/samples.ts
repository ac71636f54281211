import type { JobInput } from '@hjs/domain/schemas/job';
import type { ProfileInput } from '@hjs/domain/schemas/profile';

/** A night-shift ICU nurse in Oakland, for whom `ICU_JOB` scores 100. */
export const ICU_NURSE: ProfileInput = {
  displayName: 'Dana Reyes',
  profession: 'rn',
  licenseStates: ['CA'],
  specialties: ['icu'],
  shifts: ['night'],
  travelPref: 'open_to_travel',
  maxCommuteMiles: 30,
  homeLat: 37.8044,
  homeLng: -122.2708,
  homeCity: 'Oakland, CA',
};

export const ICU_JOB: JobInput = {
  title: 'ICU Registered Nurse',
  facility: 'Harbor General',
  city: 'Berkeley',
  state: 'CA',
  jobType: 'staff',
  profession: 'rn',
  specialty: 'icu',
  shift: 'night',
  payMin: 78,
  payMax: 96,
  payUnit: 'hour',
  description: 'Three 12-hour shifts a week on an 18-bed mixed ICU.',
};
