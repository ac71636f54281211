import type { Me } from '@hjs/domain/api/account';

const user = { phone: null, timeZone: 'America/Los_Angeles', createdAt: '2026-01-05T17:00:00Z' };
const CANDIDATE_ID = '00000000-0000-4000-8000-000000000001';

export const candidate: Me = {
  user: {
    ...user,
    id: CANDIDATE_ID,
    role: 'candidate',
    email: 'nurse@example.com',
    name: null,
    organization: null,
  },
  profile: {
    userId: CANDIDATE_ID,
    displayName: 'Sample Nurse',
    profession: 'rn',
    licenseStates: ['CA'],
    specialties: ['icu'],
    shifts: ['night'],
    travelPref: 'open_to_travel',
    maxCommuteMiles: 30,
    homeLat: 37.8,
    homeLng: -122.27,
    homeCity: 'Oakland, CA',
    multistateFrom: null,
    compactStates: [],
    resumeFileId: null,
    visibility: { experience: true, credentials: true, resume: true },
    briefRules: {},
  },
};

export const recruiter: Me = {
  user: {
    ...user,
    id: '00000000-0000-4000-8000-000000000002',
    role: 'recruiter',
    email: 'recruiter@example.com',
    name: 'Sample Recruiter',
    organization: 'Sample Health',
  },
  profile: null,
};
