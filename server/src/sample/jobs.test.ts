import { PROFESSIONS } from '@hjs/domain/catalog/professions';
import { specialtiesFor } from '@hjs/domain/catalog/specialties';
import { STATES } from '@hjs/domain/catalog/states';
import { DAY_MS, HOUR_MS } from '@hjs/domain/rules/calendar';
import { matchJob } from '@hjs/domain/rules/match';
import { jobInput } from '@hjs/domain/schemas/job';
import { expect, it, onTestFinished } from 'vitest';
import { saveJobs } from '../features/job-import/save-jobs';
import { startTestServer } from '../testing/test-server';
import { generateSampleJobs } from './generate-jobs';
import { keepSampleJobsRecent } from './jobs';

const NOW = new Date('2027-03-01T15:00:00Z');
const jobs = generateSampleJobs(NOW);

it("makes the same jobs each time, and the recruiter's form would accept them all", () => {
  expect(generateSampleJobs(NOW).at(-1)).toEqual(jobs.at(-1));
  expect(jobs.filter((job) => !jobInput.safeParse(job).success)).toEqual([]);
});

it('has a match for any specialty in any state, even with no home city, travel or shift', () => {
  const nextDay = new Date(NOW.getTime() + DAY_MS);
  const matched = jobs.filter((job) => {
    const preferences = {
      profession: job.profession,
      licenseStates: [job.state],
      compactStates: [],
      specialties: [job.specialty],
      shifts: [],
      travelPref: 'local_only',
      maxCommuteMiles: 5,
      homeLat: null,
      homeLng: null,
    };
    const posted = { ...job, status: 'open', postedAt: job.postedAt.toISOString() };
    return matchJob(preferences, posted, nextDay)?.score >= 50;
  });
  const covered = new Set(matched.map((job) => [job.profession, job.specialty, job.state].join()));
  expect(covered.size).toBe(PROFESSIONS.flatMap(specialtiesFor).length * STATES.length);
});

it('moves sample jobs, and no others, forward when the demo is opened days later', async () => {
  const server = await startTestServer({ now: NOW });
  onTestFinished(() => server.stop());
  const recruiter = await server.recruiter();
  const posted = await server.postJob(recruiter);
  const target = { db: server.ctx.db, recruiterId: recruiter.id, dryRun: false };
  await saveJobs(target, jobs.slice(0, 1), new Set());

  const later = new Date(NOW.getTime() + 9 * DAY_MS);
  await keepSampleJobsRecent({ ...server.ctx, clock: { now: () => later } });

  expect(await server.ctx.db('jobs').orderBy('postedAt').pluck('postedAt')).toEqual([
    new Date(posted.postedAt),
    new Date(later.getTime() - HOUR_MS),
  ]);
});
