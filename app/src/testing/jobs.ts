import { NO_REQUIREMENTS, type Job } from '@hjs/domain/schemas/job';

import { recruiter } from './accounts';

export const icuJob: Job = {
  id: '3f0c7f0e-0000-4000-8000-000000000001',
  recruiterId: recruiter.user.id,
  recruiter: { name: 'Sam Okafor', organization: null },
  title: 'ICU Nurse',
  facility: 'Harbor General',
  ...{ city: 'Oakland', state: 'CA', zip: null, lat: 37.8, lng: -122.27 },
  ...{ jobType: 'staff', profession: 'rn', specialty: 'icu', level: 'staff', unit: null },
  ...{ shift: 'night', shifts: ['night'], weeks: null, hoursPerWeek: null },
  ...{ payMin: 78, payMax: 96, payUnit: 'hour' },
  licenseStateRequired: 'CA',
  requirements: NO_REQUIREMENTS,
  description: 'Three nights a week.',
  url: null,
  status: 'open',
  postedAt: '2027-01-06T12:00:00.000Z',
  listedAt: '2027-01-06T12:00:00.000Z',
  expiresOn: null,
};
