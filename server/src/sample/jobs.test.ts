import { PROFESSIONS } from '@hjs/domain/catalog/professions';
import { specialtiesFor } from '@hjs/domain/catalog/specialties';
import { STATES } from '@hjs/domain/catalog/states';
import { DAY_MS, HOUR_MS } from '@hjs/domain/rules/calendar';
import { jobInput } from '@hjs/domain/schemas/job';
import { expect, it, onTestFinished } from 'vitest';
import { saveJobs } from '../features/job-import/save-jobs';
import { startTestServer } from '../testing/test-server';
import { loadSampleAccounts } from './accounts';
import { generateSampleJobs } from './generate-jobs';
import { keepSampleJobsRecent, loadSampleJobsFor } from './jobs';

const NOW = new Date('2027-03-01T15:00:00Z');
const jobs = generateSampleJobs(NOW);

it("makes the same jobs each time, and the recruiter's form would accept them all", () => {
  expect(generateSampleJobs(NOW).at(-1)).toEqual(jobs.at(-1));
  expect(jobs.filter((job) => !jobInput.safeParse(job).success)).toEqual([]);
});

it('gives any role in any state a brief, even with no home city, travel or common shift', async () => {
  const server = await startTestServer({
    now: NOW,
    overrides: { onProfileSaved: loadSampleJobsFor },
  });
  onTestFinished(() => server.stop());
  await loadSampleAccounts(server.ctx);
  const visitor = await server.candidate();
  const hardToPlease = {
    shifts: ['weekend'],
    travelPref: 'local_only',
    homeLat: null,
    homeLng: null,
  };

  for (const [index, licenseState] of STATES.entries()) {
    const profession = PROFESSIONS[index % PROFESSIONS.length];
    const specialties = [specialtiesFor(profession).at(-1 - (index % 3))];
    const role = { profession, specialties, licenseStates: [licenseState] };
    await visitor.patch('/profile', { ...role, ...hardToPlease }).expect(200);
    const { items } = (await visitor.get('/feed')).body;
    expect(items.length, JSON.stringify(role)).toBeGreaterThan(1);
    expect(items.filter(({ job }) => !jobInput.safeParse(job).success)).toEqual([]);
  }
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
