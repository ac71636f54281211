import { addDays, DAY_MS, MINUTE_MS } from '@hjs/domain/rules/calendar';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../../testing/test-server';
import { dailyBriefs } from './schedule';

const SIX_IN_OAKLAND = '2027-01-06T14:00:00.000Z';

let server: TestServer;
let recruiter: TestUser;

beforeEach(async () => {
  server = await startTestServer({ now: '2027-01-05T20:00:00Z' });
  recruiter = await server.recruiter();
});
afterEach(() => server.stop());

async function runAt(moment: string | number) {
  server.clock.set(new Date(moment));
  await server.runDueWork();
}

/** What is stored, read without the request that would build a missing brief. */
async function builds({ id }: TestUser) {
  const rows = await server.ctx.db('briefs').where({ userId: id }).orderBy('date');
  return rows.map(({ date, builtAt }) => [date, builtAt.toISOString()]);
}

async function wantNotice(user: TestUser) {
  await user.post('/device-tokens', { token: user.id, platform: 'ios' });
  await user.patch('/notification-settings', { kinds: { brief: true } }).expect(200);
}
const noticesOf = (user: TestUser) => server.pushes(user.id).map(({ payload }) => payload);

describe('the daily build', () => {
  it.each([
    ['Pacific/Honolulu', '2027-01-06', '2027-01-06T16:00:00.000Z'],
    ['Pacific/Guam', '2027-01-07', '2027-01-06T20:00:00.000Z'],
    ['America/New_York', '2027-03-14', '2027-03-14T10:00:00.000Z'],
    ['America/New_York', '2027-11-07', '2027-11-07T11:00:00.000Z'],
  ])('in %s builds %s at 06:00, not at 05:59, and once', async (zone, date, six) => {
    const nurse = await server.candidate({}, zone);
    const early = new Date(Date.parse(six) - MINUTE_MS).toISOString();
    await runAt(early);
    expect(await builds(nurse)).toEqual([[addDays(date, -1), early]]);

    await runAt(six);
    await runAt(Date.parse(six) + MINUTE_MS);
    await server.restart();
    await runAt(Date.parse(six) + 22 * 60 * MINUTE_MS);
    expect((await builds(nurse)).slice(1)).toEqual([[date, six]]);
  });

  it('shows the latest brief until 06:00, and drops a job closed at 06:05', async () => {
    const nurse = await server.candidate();
    await server.runDueWork();
    const job = await server.postJob(recruiter);
    const read = async () => (await nurse.get('/feed').expect(200)).body;

    await runAt('2027-01-06T13:59:00Z');
    expect(await read()).toMatchObject({ date: '2027-01-05', items: [{ job }] });
    await runAt(SIX_IN_OAKLAND);
    await runAt('2027-01-06T14:05:00Z');
    const brief = { date: '2027-01-06', builtAt: SIX_IN_OAKLAND };
    expect(await read()).toMatchObject({ ...brief, items: [{ job }] });
    await recruiter.patch(`/jobs/${job.id}`, { status: 'closed' }).expect(200);
    expect(await read()).toMatchObject({ ...brief, items: [] });
  });

  it('builds again a first brief from before 06:00, and keeps its time', async () => {
    const nurse = await server.candidate();
    server.clock.set('2027-01-06T10:00:00Z');
    await nurse.post('/feed/refresh').expect(200);
    await server.runDueWork();
    expect(await builds(nurse)).toEqual([['2027-01-06', '2027-01-06T10:00:00.000Z']]);
    const job = await server.postJob(recruiter);
    await runAt(SIX_IN_OAKLAND);
    expect(await server.ctx.db('briefs')).toMatchObject([
      { isDaily: true, jobIds: [job.id], builtAt: new Date('2027-01-06T10:00:00Z') },
    ]);
  });

  it('builds a date once for someone who flies west', async () => {
    const nurse = await server.candidate({}, 'America/New_York');
    await runAt('2027-01-06T11:00:00Z');
    await nurse.patch('/me', { timeZone: 'America/Los_Angeles' }).expect(200);
    await runAt(SIX_IN_OAKLAND);
    await nurse.get('/feed').expect(200);
    expect(await builds(nurse)).toEqual([['2027-01-06', '2027-01-06T11:00:00.000Z']]);
  });

  it('misses no date for someone who flies east', async () => {
    const nurse = await server.candidate();
    await server.candidate({}, 'America/New_York');
    await runAt('2027-01-06T12:00:00Z');
    await nurse.patch('/me', { timeZone: 'America/New_York' }).expect(200);
    expect((await nurse.get('/feed').expect(200)).body.date).toBe('2027-01-06');
  });

  it('catches up with one brief after downtime, also when a build was left queued', async () => {
    const nurse = await server.candidate();
    await server.postJob(recruiter);
    await wantNotice(nurse);
    await dailyBriefs.run(server.ctx);
    await server.restart();
    await runAt('2027-01-09T18:00:00Z');
    expect(await builds(nurse)).toEqual([['2027-01-09', '2027-01-09T18:00:00.000Z']]);
    expect(noticesOf(nurse)).toHaveLength(1);
  });

  it('keeps only the last two briefs', async () => {
    const nurse = await server.candidate();
    for (let day = 0; day < 4; day++) await runAt(Date.parse(SIX_IN_OAKLAND) + day * DAY_MS);
    expect((await builds(nurse)).map(([date]) => date)).toEqual(['2027-01-08', '2027-01-09']);
  });

  it('reaches every candidate of a zone with several pages, and no deleted one', async () => {
    const { db } = server.ctx;
    const [nurse, deleted] = [await server.candidate(), await server.candidate()];
    await db('users').where({ id: deleted.id }).update({ deletedAt: server.clock.now() });
    const job = await server.postJob(recruiter);
    await db.raw(
      `with copies as (
         insert into users (role, email, time_zone, created_at)
         select role, n || email, time_zone, created_at
         from users, generate_series(1, 1100) as n where id = :id returning id
       )
       insert into profiles select copy.* from copies, profiles,
         jsonb_populate_record(profiles, jsonb_build_object('user_id', copies.id)) as copy
       where profiles.user_id = :id`,
      { id: nurse.id },
    );
    await runAt(SIX_IN_OAKLAND);
    const briefs = await db('briefs').select('jobIds', 'scores');
    expect(briefs).toEqual(Array(1101).fill({ jobIds: [job.id], scores: [100] }));
  });
});

describe('"Your brief is ready"', () => {
  it('goes once, only to those who turned it on and have a match', async () => {
    const nurse = await server.candidate();
    const unmatched = await server.candidate({ licenseStates: ['NV'] });
    const untouched = await server.candidate();
    const otherSetting = await server.candidate();
    const job = await server.postJob(recruiter);
    await server.runDueWork();
    await Promise.all([nurse, unmatched].map(wantNotice));
    for (const user of [untouched, otherSetting]) {
      await user.post('/device-tokens', { token: user.id, platform: 'ios' });
    }
    await otherSetting.patch('/notification-settings', { email: false }).expect(200);

    await runAt(SIX_IN_OAKLAND);
    await runAt('2027-01-06T14:01:00Z');
    expect(server.pushes().map(({ token }) => token)).toEqual([nurse.id]);
    expect(noticesOf(nurse)).toEqual([
      {
        kind: 'brief',
        key: `brief:${nurse.id}:${job.id}`,
        title: 'Your brief is ready',
        body: '1 new match: ICU Registered Nurse · Harbor General · Berkeley, CA · $78–$96/hr',
        url: '/feed',
      },
    ]);
  });

  it('goes only on a morning with news, and names the best of it', async () => {
    const nurse = await server.candidate();
    await wantNotice(nurse);
    let day = 0;
    async function nextMorning() {
      const before = noticesOf(nurse).length;
      await runAt(Date.parse(SIX_IN_OAKLAND) + day++ * DAY_MS);
      return noticesOf(nurse)[before]?.body;
    }
    await server.postJob(recruiter);
    await nurse.get('/feed').expect(200);
    expect(await nextMorning()).toBeUndefined();

    await server.postJob(recruiter, { title: 'MICU Nurse' });
    await server.postJob(recruiter, { title: 'Day Nurse', shift: 'day' });
    expect(await nextMorning()).toMatch(/^2 new matches\. Best: MICU Nurse · /);
    expect(await nextMorning()).toBeUndefined();

    await nurse.get('/feed').expect(200);
    const { id } = await server.postJob(recruiter, { title: 'Staff Nurse' });
    await server.ctx.db('jobs').where({ id }).update({ specialty: null, shifts: [] });
    expect(await nextMorning()).toMatch(/^1 new job near you: Staff Nurse · /);
  });
});
