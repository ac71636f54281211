import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hjs/domain/rules/calendar';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { BATCH_SIZE, markListed } from './listings';

const server = await startTestServer({ now: '2027-01-06T17:00:00Z' });
afterAll(() => server.stop());

async function pass(ms) {
  server.clock.advance(ms);
  await server.runDueWork();
}

/** Signs in for each request, since a session does not outlast these waits. */
async function newRecruiter() {
  const first = await server.recruiter();
  await first.patch('/me', { timeZone: 'America/Los_Angeles' }).expect(200);
  await first.post('/device-tokens', { token: first.id, platform: 'ios' }).expect(201);
  const signedIn = () => server.signIn(first.email);
  return {
    id: first.id,
    post: async (changes = {}) => server.postJob(await signedIn(), changes),
    edit: async (job, changes) =>
      (await (await signedIn()).patch(`/jobs/${job.id}`, changes).expect(200)).body,
    list: async (status) =>
      (await (await signedIn()).get(`/recruiter/jobs?status=${status}`)).body.items,
    closing: async () => (await (await signedIn()).get('/recruiter/jobs/closing')).body.count,
    keep: async () =>
      (await (await signedIn()).post('/recruiter/jobs/keep').expect(200)).body.count,
    notices: () => server.pushes(first.id).map(({ payload }) => payload.title),
    mails: () => server.mails(first.email).filter(({ subject }) => subject.includes('to close')),
  };
}

test('a job closes 45 days after it was posted, edited or reopened, and says why', async () => {
  const recruiter = await newRecruiter();
  const [left, edited, filled] = [
    await recruiter.post(),
    await recruiter.post(),
    await recruiter.post(),
  ];
  await recruiter.edit(filled, { status: 'closed' });
  await pass(DAY_MS);
  const { listedAt, postedAt } = await recruiter.edit(edited, { payMax: 99 });
  expect([listedAt, postedAt]).toEqual([server.clock.now().toISOString(), edited.postedAt]);

  await pass(44 * DAY_MS - MINUTE_MS);
  expect(await recruiter.list('open')).toHaveLength(2);
  await pass(MINUTE_MS);
  const causes = (await recruiter.list('closed')).map(({ id, closedBy }) => [id, closedBy]);
  expect(Object.fromEntries(causes)).toEqual({ [left.id]: 'age', [filled.id]: 'person' });

  await recruiter.edit(left, { status: 'open' });
  await pass(44 * DAY_MS);
  expect(await recruiter.list('open')).toMatchObject([{ id: left.id, closedBy: null }]);
  await pass(DAY_MS);
  expect(await recruiter.list('open')).toEqual([]);
});

test('one notice a week before covers the jobs of a day, and one request keeps them', async () => {
  const [recruiter, other] = [await newRecruiter(), await newRecruiter()];
  await recruiter.post();
  await other.post();
  await pass(5 * HOUR_MS);
  await recruiter.post();
  await pass(10 * DAY_MS);
  await recruiter.post({ title: 'Newer' });

  await pass(28 * DAY_MS - 6 * HOUR_MS);
  expect(recruiter.notices()).toEqual([]);
  for (const wait of [HOUR_MS, 6 * HOUR_MS, 3 * DAY_MS]) await pass(wait);
  expect(recruiter.notices()).toEqual(['2 jobs are about to close']);
  expect(recruiter.mails()).toMatchObject([
    { text: expect.stringContaining('/app/recruiter/jobs') },
  ]);
  const closesOn = expect.stringMatching(/^2027-/);
  expect(await recruiter.list('closing')).toMatchObject([{ closesOn }, { closesOn }]);

  expect([await recruiter.closing(), await recruiter.keep(), await recruiter.keep()]).toEqual([
    2, 2, 0,
  ]);
  await pass(5 * DAY_MS);
  expect(await recruiter.list('open')).toMatchObject(Array(3).fill({ closesOn: null }));
  expect(await other.list('open')).toEqual([]);
  await pass(34 * DAY_MS);
  expect(recruiter.notices()).toEqual(Array(2).fill('2 jobs are about to close'));
});

test("a job is open through its last day in its recruiter's zone, unless it is kept", async () => {
  server.clock.set('2028-03-01T20:00:00Z');
  const [recruiter, keeper] = [await newRecruiter(), await newRecruiter()];
  const job = await recruiter.post({ expiresOn: '2028-03-10' });
  await keeper.post({ expiresOn: '2028-03-10' });
  await pass(DAY_MS);
  expect(recruiter.notices()).toEqual([]);
  await pass(DAY_MS);
  expect(await recruiter.list('closing')).toMatchObject([{ closesOn: '2028-03-10' }]);
  await keeper.keep();

  await pass(7 * DAY_MS + 12 * HOUR_MS - MINUTE_MS);
  expect(await recruiter.list('open')).toHaveLength(1);
  await pass(MINUTE_MS);
  expect(await recruiter.list('closed')).toMatchObject([{ closedBy: 'expiry' }]);
  expect(recruiter.notices()).toEqual(['1 job is about to close']);
  expect(await keeper.list('open')).toMatchObject([{ expiresOn: null }]);

  await recruiter.edit(job, { status: 'open' });
  await pass(MINUTE_MS);
  expect(await recruiter.list('open')).toMatchObject([{ expiresOn: null }]);
});

test('a job stays reopened when the edit repeats its last day, which has passed', async () => {
  server.clock.set('2028-04-01T20:00:00Z');
  const recruiter = await newRecruiter();
  const job = await recruiter.post({ expiresOn: '2028-04-01' });
  await pass(DAY_MS);
  expect(await recruiter.list('closed')).toHaveLength(1);

  await recruiter.edit(job, { status: 'open', expiresOn: job.expiresOn });
  await pass(MINUTE_MS);
  expect(await recruiter.list('open')).toMatchObject([{ expiresOn: null }]);
});

test('more jobs than one batch are all kept, and all closed', async () => {
  const recruiter = await newRecruiter();
  const { db, clock } = server.ctx;
  const { rows } = await db.raw(
    `insert into jobs (recruiter_id, title, city, state, lat, lng, job_type, profession,
       license_state_required, posted_at)
     select ?, 'RN', 'Reno', 'NV', 39, -119, 'staff', 'rn', 'NV', ? from generate_series(0, ?)
     returning id`,
    [recruiter.id, clock.now(), BATCH_SIZE],
  );
  await markListed(
    db,
    rows.map(({ id }) => id),
    clock.now(),
  );
  await pass(40 * DAY_MS);
  expect([await recruiter.keep(), await recruiter.closing()]).toEqual([BATCH_SIZE + 1, 0]);
  await pass(45 * DAY_MS);
  expect(await recruiter.list('open')).toEqual([]);
});

test('JOB_LISTING_DAYS=0 closes nothing by age', async () => {
  const lasting = await startTestServer({ env: { JOB_LISTING_DAYS: '0' } });
  onTestFinished(() => lasting.stop());
  const recruiter = await lasting.recruiter();
  await lasting.postJob(recruiter);
  lasting.clock.advance(400 * DAY_MS);
  await lasting.runDueWork();
  expect(await lasting.ctx.db('jobs').pluck('status')).toEqual(['open']);
  expect(lasting.mails(recruiter.email)).toEqual([]);
});
