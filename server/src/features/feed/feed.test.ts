import { HOUR_MS } from '@hjs/domain/rules/calendar';
import { describe, expect, it } from 'vitest';
import { ids, read, refresh, scores, useJobBoard } from '../../testing/feed';
import { ICU_NURSE } from '../../testing/samples';

const board = useJobBoard();
const { post, postMany, edit } = board;

describe('the brief', () => {
  it('holds only eligible jobs that score 50 or more, best first, with their parts', async () => {
    const days = await post({ shift: 'day' });
    const best = await post();
    await post({ specialty: 'emergency', shift: 'day' });
    await post({ city: 'Reno', state: 'NV' });
    await post({ profession: 'lpn' });

    expect(await read(await board.server.candidate())).toEqual({
      date: '2027-01-06',
      builtAt: '2027-01-06T20:00:00.000Z',
      ...{ matchCount: 2, newCount: 2, lastNewOn: null, emptyCause: null },
      ...{ nearby: [], nearbyCount: 0 },
      items: [
        { job: best, score: 100, parts: { specialty: 40, shift: 25, distance: 25, recency: 10 } },
        { job: days, score: 75, parts: { specialty: 40, shift: 0, distance: 25, recency: 10 } },
      ].map((item) => ({ ...item, isNew: true, isViewed: false, openings: 1 })),
    });
  });

  it('holds the newest 20 of equal jobs, and counts them all', async () => {
    const posted = await postMany(22);
    const feed = await read(await board.server.candidate());
    expect([ids(feed), feed.matchCount]).toEqual([posted.slice(0, 20), 22]);
  });

  it("puts each employer's newest three before any fourth", async () => {
    const others = await postMany(2, { facility: 'Elm Clinic' });
    const oldest = await postMany(2, { facility: 'HARBOR GENERAL' });
    const newest = await postMany(3);
    const weaker = await post({ shift: 'day', facility: 'Oak Hospital' });
    const feed = await read(await board.server.candidate());
    expect(ids(feed)).toEqual([...newest, ...others, ...oldest, weaker.id]);
  });

  it('asks for a profile first', async () => {
    const { body } = await (await board.server.signIn()).get('/feed').expect(409);
    expect(body.error.code).toBe('profile_required');
  });

  it('stays as it is while it is full, until a refresh, and counts what waits', async () => {
    const built = await postMany(20);
    const nurse = await board.server.candidate();
    await read(nurse);
    const [later] = await postMany(1);
    await nurse.patch('/profile', { displayName: 'Dana R.' }).expect(200);
    const feed = await read(nurse);
    expect([ids(feed), feed.matchCount]).toEqual([built, 21]);
    expect(ids(await refresh(nurse))).toEqual([later, ...built.slice(0, 19)]);
    expect(ids(await read(nurse))[0]).toBe(later);
  });

  it('fills free places with the next best: after hiding all, and when it was empty', async () => {
    const nurse = await board.server.candidate();
    expect(ids(await read(nurse))).toEqual([]);
    const posted = await postMany(23);
    expect(ids(await read(nurse))).toEqual(posted.slice(0, 20));
    await refresh(nurse);
    for (const id of posted.slice(0, 20)) await nurse.put(`/hidden-jobs/${id}`).expect(204);
    expect(ids(await read(nurse))).toEqual(posted.slice(20));
  });

  it('says why it is empty', async () => {
    const nurse = await board.server.candidate();
    const cause = async () => (await read(nurse)).emptyCause;
    await post({ profession: 'lpn' });
    await post({ city: 'Reno', state: 'NV' });
    expect(await cause()).toBe('no_jobs');
    await post({ specialty: 'emergency', shift: 'day' });
    expect(await cause()).toBe('preferences');
    await nurse.put(`/hidden-jobs/${(await post()).id}`).expect(204);
    expect(await cause()).toBe('set_aside');
  });

  it('follows each change of preferences at once', async () => {
    const california = await post();
    const florida = await post({ city: 'Miami', state: 'FL' });
    const nurse = await board.server.candidate();
    expect(ids(await read(nurse))).toEqual([california.id]);

    await nurse.patch('/profile', { licenseStates: ['TX'], multistateFrom: 'TX' }).expect(200);
    expect(ids(await read(nurse))).toEqual([florida.id]);
    await nurse.put('/profile', { ...ICU_NURSE, homeLat: null, homeLng: null }).expect(200);
    expect(await read(nurse)).toMatchObject({ items: [{ job: california, score: 75 }] });
  });

  it("judges recency all day by the date's first build", async () => {
    await post();
    const nurse = await board.server.candidate();
    board.server.clock.advance(72 * HOUR_MS);
    expect(scores(await read(nurse))).toEqual([100]);
    board.server.clock.advance(17 * HOUR_MS);
    expect(await refresh(nurse)).toMatchObject({ date: '2027-01-09', items: [{ score: 100 }] });
    board.server.clock.advance(HOUR_MS);
    expect(await read(nurse)).toMatchObject({ date: '2027-01-10', items: [{ score: 90 }] });
  });
});

describe('a job that changes after the build', () => {
  it.each([
    { status: 'closed' },
    { profession: 'lpn' },
    { licenseStateRequired: 'NV' },
    { jobType: 'travel' },
    { specialty: 'emergency', shift: 'day' },
  ])('is dropped on read after %o', async (changes) => {
    const job = await post();
    const nurse = await board.server.candidate({ travelPref: 'local_only' });
    expect(ids(await read(nurse))).toEqual([job.id]);
    await edit(job.id, changes);
    expect(ids(await read(nurse))).toEqual([]);
  });

  it('is scored and placed as it now stands', async () => {
    const days = await post({ shift: 'day' });
    const moved = await post();
    const nurse = await board.server.candidate();
    await read(nurse);
    await edit(moved.id, { city: 'San Diego', shift: 'day' });
    expect((await read(nurse)).items).toMatchObject([
      { job: days, score: 75 },
      { job: { city: 'San Diego' }, score: 50, parts: { shift: 0, distance: 0 } },
    ]);
  });

  it('is sent as it now stands, also where only its listing or its recruiter has changed', async () => {
    const { id, recruiterId } = await post({ description: 'Says "\\u0000" • twice.' });
    const nurse = await board.server.candidate();
    const { db } = board.server.ctx;
    for (const change of [
      () => read(nurse),
      () => edit(id, { description: 'Rewritten.' }),
      () =>
        db('jobListings')
          .where({ jobId: id })
          .update({ listedAt: new Date(0) }),
      () => db('users').where({ id: recruiterId }).update({ organization: 'Elm Staffing' }),
    ]) {
      await change();
      const { body } = await nurse.get(`/jobs/${id}`).expect(200);
      const [first, second] = [await read(nurse), await read(nurse)];
      expect({ ...first.items[0].job, quotes: body.quotes }).toEqual(body);
      expect(second).toEqual(first);
    }
  });

  it('leaves once applied to, also after the application is deleted', async () => {
    const job = await post();
    const nurse = await board.server.candidate();
    await read(nurse);
    const { body } = await nurse.post('/applications', { jobId: job.id }).expect(201);
    expect(ids(await read(nurse))).toEqual([]);
    await nurse.delete(`/applications/${body.id}`).expect(204);
    expect(ids(await refresh(nurse))).toEqual([]);
  });
});

describe('"Not for me"', () => {
  it("hides a job from one user's briefs until it is undone", async () => {
    const job = await post();
    const [nurse, other] = [await board.server.candidate(), await board.server.candidate()];
    const path = `/hidden-jobs/${job.id}`;
    await read(nurse);

    await nurse.put(path).expect(204);
    await nurse.put(path).expect(204);
    await nurse.get(path).expect(200, { hidden: true });
    expect(ids(await read(nurse))).toEqual([]);
    expect(ids(await read(other))).toEqual([job.id]);
    await nurse.delete(path).expect(204);
    expect(ids(await read(nurse))).toEqual([job.id]);

    await nurse.put(path).expect(204);
    expect(ids(await refresh(nurse))).toEqual([]);
    await nurse.delete(path).expect(204);
    await nurse.get(path).expect(200, { hidden: false });
    expect(ids(await read(nurse))).toEqual([job.id]);
  });

  it('lists what is hidden, the last first', async () => {
    const [first, second] = [await post(), await post()];
    const nurse = await board.server.candidate();
    for (const { id } of [first, second]) {
      board.server.clock.advance(1);
      await nurse.put(`/hidden-jobs/${id}`).expect(204);
    }
    await nurse.get('/hidden-jobs').expect(200, { items: [second, first] });
  });

  it('refuses a job that does not exist', async () => {
    const nurse = await board.server.candidate();
    await nurse.put(`/hidden-jobs/${nurse.id}`).expect(404);
  });
});
