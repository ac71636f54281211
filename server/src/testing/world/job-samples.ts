import { feedApi, hiddenJobsApi } from '@hjs/domain/api/feed';
import { jobsApi, recruiterJobsApi, savedJobsApi } from '@hjs/domain/api/jobs';
import { savedSearchesApi, searchApi } from '@hjs/domain/api/search';
import type { JobInput } from '@hjs/domain/schemas/job';
import type { SavedSearchInput } from '@hjs/domain/schemas/search';
import { ICU_JOB } from '../samples';
import { deleting, plain, sample } from './sample';
import { createdId, type World } from './world';

const job = ({ marks }: World): JobInput => ({
  ...ICU_JOB,
  title: `ICU RN ${marks.posted}`,
  unit: 'Medical ICU',
  licenseStateRequired: 'CA',
  zip: '94704',
  shifts: ['night', 'day'],
  level: 'staff',
  requirements: { required: ['BLS'], later: ['ACLS'], preferred: ['CCRN'], experienceMonths: 12 },
  weeks: 13,
  hoursPerWeek: 36,
  url: 'https://example.org/jobs/1',
  expiresOn: '2150-01-01',
});

const search = ({ inputs }: World): SavedSearchInput => ({
  ...inputs.search,
  query: { ...inputs.search.query, jobType: ['staff'], specialty: ['icu'], shift: ['night'] },
});

export const jobSamples = [
  sample(jobsApi.get, (w) => ({ as: w.recruiter, params: { id: w.jobId } })),
  sample(jobsApi.create, (w) => ({ as: w.recruiter, body: { ...job(w), title: ICU_JOB.title } })),
  sample(jobsApi.update, (w) => ({
    as: w.recruiter,
    params: { id: w.jobId },
    body: { ...job(w), status: 'open' as const },
  })),
  sample(recruiterJobsApi.list, (w) => ({
    as: w.recruiter,
    query: { status: 'open' as const, keyword: 'icu', hasApplicants: true, page: 1 },
  })),
  plain(recruiterJobsApi.closing),
  plain(recruiterJobsApi.keep),

  plain(feedApi.get),
  plain(feedApi.refresh),
  plain(feedApi.suggestions),
  sample(feedApi.matches, (w) => ({
    as: w.candidate,
    query: { only: 'new' as const, sort: 'pay' as const, payUnit: 'hour' as const, page: 1 },
  })),
  ...[feedApi.nearby, hiddenJobsApi.list].map((endpoint) =>
    sample(endpoint, (w) => ({ as: w.candidate, query: { page: 1 } })),
  ),
  sample(feedApi.ruleCounts, (w) => ({ as: w.candidate, query: { jobId: w.hiddenJobId } })),
  sample(feedApi.openings, (w) => ({
    as: w.candidate,
    params: { id: w.hiddenJobId },
    query: { page: 1 },
  })),
  ...[hiddenJobsApi.get, hiddenJobsApi.hide, savedJobsApi.save].map((endpoint) =>
    sample(endpoint, (w) => ({ as: w.candidate, params: { jobId: w.hiddenJobId } })),
  ),
  ...[hiddenJobsApi.unhide, savedJobsApi.unsave].map((endpoint) =>
    sample(endpoint, async ({ candidate, hiddenJobId: jobId }) => {
      await candidate.put(endpoint.path.replace(':jobId', jobId)).expect(204);
      return { as: candidate, params: { jobId } };
    }),
  ),
  sample(savedJobsApi.list, (w) => ({ as: w.candidate, query: { page: 1 } })),
  plain(savedJobsApi.ids),

  sample(searchApi.jobs, (w) => ({
    as: w.candidate,
    query: {
      ...{ keyword: 'icu', lat: 37.8044, lng: -122.2708, radius: 25, page: 1 },
      ...{ type: 'staff', specialty: 'icu', shift: 'night' },
    },
  })),
  sample(searchApi.jobs, (w) => ({
    as: w.candidate,
    query: {
      minPay: 40,
      payUnit: 'hour',
      postedWithinDays: 7,
      myStates: 'true',
      myRole: 'true',
      after: `0_0_${w.jobId}`,
    } as const,
  })),
  plain(savedSearchesApi.list),
  sample(savedSearchesApi.get, (w) => ({ as: w.candidate, params: { id: w.savedSearchId } })),
  sample(
    savedSearchesApi.create,
    (w) => ({ as: w.candidate, body: search(w) }),
    deleting('/saved-searches'),
  ),
  sample(savedSearchesApi.update, (w) => ({
    as: w.candidate,
    params: { id: w.savedSearchId },
    body: search(w),
  })),
  sample(savedSearchesApi.markSeen, (w) => ({
    as: w.candidate,
    params: { id: w.savedSearchId },
    body: { jobIds: [w.jobId] },
  })),
  sample(savedSearchesApi.remove, async (w) => ({
    as: w.candidate,
    params: { id: await createdId(w.candidate, '/saved-searches', w.inputs.search) },
  })),
];
