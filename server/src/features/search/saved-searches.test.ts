import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { csvText } from '../../testing/csv';
import { createImporter } from '../../testing/job-import';
import { createSubscriber, ICU_SEARCH } from '../../testing/saved-searches';
import { startTestServer } from '../../testing/test-server';

// January 6 is a Wednesday, and 06:00 in Los Angeles is 14:00 UTC.
const january = (day, time = '14:00') => `2027-01-${String(day).padStart(2, '0')}T${time}:00Z`;

let server, recruiter, load, user, save, digests;
beforeEach(async () => {
  server = await startTestServer({ now: january(6, '20:00') });
  ({ recruiter, load } = await createImporter(server));
  ({ user, save, digests } = await createSubscriber(server));
});
afterEach(() => server.stop());

/** The titles of the digests that the scheduler sends at this moment. */
async function sentAt(moment) {
  const before = digests().length;
  server.clock.set(moment);
  await server.runDueWork();
  return digests()
    .slice(before)
    .map(({ title }) => title);
}

const ONE_NEW = ['1 new job for “ICU near home”'];
const newTitles = async ({ id }) =>
  (await user.get(`/saved-searches/${id}`).expect(200)).body.newJobs.map(({ title }) => title);
const edit = (job, changes) => recruiter.patch(`/jobs/${job.id}`, changes).expect(200);
const importIcuJobs = (count, name, more = {}) =>
  load(
    csvText(
      Array.from({ length: count }, (_, at) => ({
        id: `${name}-${at}`,
        title: `MICU RN ${name} ${at}`,
        location: 'Oakland, CA',
        ...more,
      })),
    ),
  );

describe('digests', () => {
  it('check 3: a weekly search announces a new job on Monday, and only then', async () => {
    const search = await save({ frequency: 'weekly' });
    const job = await server.postJob(recruiter);
    await server.postJob(recruiter, { city: 'Fresno' });
    await server.postJob(recruiter, { title: 'NICU Nurse', specialty: 'nicu' });

    expect(await sentAt(january(7))).toEqual([]);
    expect(await sentAt(january(11, '13:59'))).toEqual([]);
    expect(await sentAt(january(11))).toEqual(ONE_NEW);
    expect(digests()[0]).toMatchObject({
      body: 'ICU Registered Nurse · Harbor General · Berkeley, CA',
      url: `/searches/${search.id}`,
    });
    expect(await sentAt(january(11, '14:01'))).toEqual([]);
    expect(await sentAt(january(18))).toEqual([]);
    expect(await newTitles(search)).toEqual([job.title]);
    expect(server.mails().filter(({ subject }) => subject === ONE_NEW[0])).toMatchObject([
      { to: user.email },
    ]);
  });

  it.each([45, 1200])('counts all %i present matches as seen', async (present) => {
    await importIcuJobs(present, 'old');
    await save();
    await server.postJob(recruiter);
    expect(await sentAt(january(7))).toEqual(ONE_NEW);
    expect(await sentAt(january(8))).toEqual([]);
  });

  it('announces jobs with an old posting date, in one notification per search', async () => {
    await save();
    await save({ name: 'Anything', query: {} });
    await importIcuJobs(25, 'late', { posted: '2025-06-01' });
    expect((await sentAt(january(7))).sort()).toEqual([
      '25 new jobs for “Anything”',
      '25 new jobs for “ICU near home”',
    ]);
    expect(digests()[0].body).toMatch(/^MICU RN late \d+ · Oakland, CA, and 24 more$/);
    expect(await newTitles({ id: digests()[0].url.split('/').pop() })).toHaveLength(25);
  });

  it('announces an edited job only if it did not match before', async () => {
    const seen = await server.postJob(recruiter);
    const far = await server.postJob(recruiter, { title: 'Moved ICU job', city: 'Fresno' });
    await save();
    await edit(seen, { title: 'ICU Charge Nurse' });
    await edit(seen, { status: 'closed' });
    await save({ name: 'Nothing', query: { keyword: 'zebra' } });
    await edit(seen, { status: 'open' });
    await edit(far, { city: 'Oakland' });
    await edit(await server.postJob(recruiter), { status: 'closed' });
    expect(await sentAt(january(6, '21:00'))).toEqual([]);

    expect(await sentAt(january(7))).toEqual(ONE_NEW);
    expect(digests()[0].body).toContain('Moved ICU job');
    expect(await server.ctx.db('jobHistory')).toEqual([]);
  });

  it('counts the own role unless the keyword names another, and no job dealt with', async () => {
    const post = (title, more?) => server.postJob(recruiter, { title, ...more });
    const reopened = await post('Reopened RN');
    await edit(reopened, { status: 'closed' });
    await save({ query: { keyword: 'harbor' } });
    await save({ name: 'Pharmacy', query: { keyword: 'pharmasist', minPay: 50 } });
    await edit(reopened, { status: 'open' });
    await user.put(`/hidden-jobs/${(await post('Hidden RN')).id}`).expect(204);
    await post('Hidden RN');
    await user.post('/applications', { jobId: (await post('Applied RN')).id }).expect(201);
    const pharmacist = { profession: 'pharmacist', specialty: 'retail' };
    await post('Staff Pharmacist', pharmacist);
    await post('Junior Pharmacist', { ...pharmacist, payMin: 30, payMax: 40 });
    expect(await sentAt(january(7))).toEqual(['1 new job for “Pharmacy”']);
  });

  it('keeps a job new until the search is opened, and only while it matches', async () => {
    const search = await save();
    const first = await server.postJob(recruiter, { title: 'ICU First' });
    const moved = await server.postJob(recruiter, { title: 'ICU Moved' });
    await sentAt(january(7));
    await edit(moved, { city: 'Fresno' });
    expect(await newTitles(search)).toEqual(['ICU First']);
    await server.postJob(recruiter, { title: 'ICU Second' });
    expect(await sentAt(january(8))).toEqual(ONE_NEW);
    expect(await newTitles(search)).toEqual(['ICU Second', 'ICU First']);
    await user.put(`/saved-searches/${search.id}/seen`, { jobIds: [first.id] }).expect(204);
    expect(await newTitles(search)).toEqual(['ICU Second']);
  });

  it('announces no old job that a new release reads differently', async () => {
    const { db } = server.ctx;
    await server.postJob(recruiter);
    await db.raw(`update jobs set search_terms = 'role_rn'`);
    await save();
    await db('jobReading').update({ version: 'older' });
    expect(await sentAt(january(7))).toEqual([]);
    expect((await user.get('/jobs?keyword=icu')).body.items).toHaveLength(1);
  });

  it('catches up once after downtime, and not again after a restart', async () => {
    await save({ frequency: 'weekly' });
    await server.postJob(recruiter);
    await server.restart();
    expect(await sentAt(january(20, '09:00'))).toEqual(ONE_NEW);
    await server.postJob(recruiter);
    await server.restart();
    expect(await sentAt(january(21))).toEqual([]);
    expect(await sentAt(january(25))).toEqual(ONE_NEW);
  });

  it("follows its owner's time zone, once a day", async () => {
    await save();
    await server.postJob(recruiter);
    await user.patch('/me', { timeZone: 'America/New_York' }).expect(200);
    expect(await sentAt(january(7, '10:59'))).toEqual([]);
    expect(await sentAt(january(7, '11:00'))).toEqual(ONE_NEW);
    await server.postJob(recruiter);
    await user.patch('/me', { timeZone: 'America/Los_Angeles' }).expect(200);
    expect(await sentAt(january(7))).toEqual([]);
    expect(await sentAt(january(8))).toEqual(ONE_NEW);
  });

  it('keeps what is unseen through a change of frequency, but not of query', async () => {
    const search = await save({ frequency: 'weekly' });
    const change = (changes) => user.patch(`/saved-searches/${search.id}`, changes).expect(200);
    await server.postJob(recruiter);
    await server.postJob(recruiter, { city: 'Fresno' });
    await change({ frequency: 'daily' });
    expect(await sentAt(january(7))).toEqual(ONE_NEW);
    await change({ query: { keyword: 'icu' } });
    expect(await sentAt(january(8))).toEqual([]);
  });

  it('sends nothing for a deleted search or account', async () => {
    await user.delete(`/saved-searches/${(await save()).id}`).expect(204);
    const other = await createSubscriber(server);
    await other.save();
    await server.ctx.db('users').where({ id: other.user.id }).update({ deletedAt: new Date() });
    await server.postJob(recruiter);
    expect(await sentAt(january(7))).toEqual([]);
    expect(other.digests()).toEqual([]);
  });
});

describe('saved searches', () => {
  it('are completed, listed and kept from other users', async () => {
    const search = await save({ query: { lat: 37.8, lng: -122.3, shift: ['night'] } });
    expect(search.query).toEqual({
      keyword: '',
      lat: 37.8,
      lng: -122.3,
      radiusMiles: 50,
      jobType: [],
      specialty: [],
      shift: ['night'],
      minPay: null,
      payUnit: 'hour',
      postedWithinDays: null,
      myStates: false,
    });
    const stranger = await server.candidate();
    const path = `/saved-searches/${search.id}`;
    await stranger.get(path).expect(404);
    await stranger.patch(path, { name: 'Mine' }).expect(404);
    await stranger.delete(path).expect(404);
    expect((await stranger.get('/saved-searches')).body.items).toEqual([]);
    expect((await user.get('/saved-searches')).body.items).toEqual([search]);
  });

  it('stop at ten, also when asked for all at once', async () => {
    const answers = await Promise.all(
      Array.from({ length: 14 }, () => user.post('/saved-searches', ICU_SEARCH)),
    );
    expect(answers.filter(({ status }) => status === 201)).toHaveLength(10);
    expect(answers.find(({ status }) => status === 409).body.error).toEqual({
      code: 'limit_reached',
      message: 'You can save up to 10 searches. Delete one first.',
    });
  });
});
