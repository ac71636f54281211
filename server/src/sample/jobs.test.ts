import { PROFESSIONS } from '@hjs/domain/catalog/professions';
import { specialtiesFor } from '@hjs/domain/catalog/specialties';
import { STATES } from '@hjs/domain/catalog/states';
import { DAY_MS, HOUR_MS } from '@hjs/domain/rules/calendar';
import { jobInput } from '@hjs/domain/schemas/job';
import { expect, it, onTestFinished } from 'vitest';
import { ICU_NURSE } from '../testing/samples';
import { startTestServer } from '../testing/test-server';
import { loadSampleAccounts, SAMPLE_CANDIDATE } from './accounts';
import { generateSampleJobs } from './generate-jobs';
import { keepSampleJobsRecent, loadSampleJobs, loadSampleJobsFor } from './jobs';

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

it('shows look-alikes, every level, what jobs ask for, and nearby jobs under a thin brief', async () => {
  const overrides = { onProfileSaved: loadSampleJobsFor };
  const server = await startTestServer({ now: NOW, overrides });
  onTestFinished(() => server.stop());
  await loadSampleAccounts(server.ctx);
  await loadSampleJobs(server.ctx);
  const { items } = (await (await server.sessionFor(SAMPLE_CANDIDATE.email)).get('/feed')).body;
  expect(items[0]).toMatchObject({
    openings: 3,
    job: { requirements: { required: expect.arrayContaining(['BLS', 'ACLS']) } },
  });
  expect(new Set(items.map(({ job }) => job.level)).size).toBe(4);
  expect(items.map(({ job }) => job.weeks)).toContain(13);
  expect(items.map(({ job }) => job.hoursPerWeek)).toContain(36);

  const visitor = await server.candidate({ profession: 'lpn', specialties: ['clinic'] });
  expect((await visitor.get('/feed')).body.nearby).toHaveLength(5);
});

it('keeps sample jobs, and no others, open and recent however long the demo runs', async () => {
  const server = await startTestServer({ now: NOW });
  onTestFinished(() => server.stop());
  await loadSampleAccounts(server.ctx);
  await loadSampleJobsFor(server.ctx, ICU_NURSE);
  await server.postJob(await server.recruiter());
  const stored = () => server.ctx.db('jobs').orderBy('importKey').select('status', 'postedAt');
  const before = await stored();

  server.clock.advance(100 * DAY_MS + HOUR_MS);
  await server.runDueWork();
  await keepSampleJobsRecent.run(server.ctx);
  await server.runDueWork();

  const moved = ({ postedAt }) => ({
    status: 'open',
    postedAt: new Date(+postedAt + 100 * DAY_MS),
  });
  expect(await stored()).toEqual([
    ...before.slice(0, -1).map(moved),
    { status: expect.any(String), postedAt: NOW },
  ]);
});
