import { DAY_MS } from '@hjs/domain/rules/calendar';
import { describe, expect, it } from 'vitest';
import { ids, read, refresh, useJobBoard } from '../../testing/feed';
import { matchingJobIds } from './match-lists';

const board = useJobBoard();
const { post, postMany, edit } = board;

const newIds = async (nurse) => ids(await read(nurse, '/matches?only=new'));

async function nextDay() {
  board.server.clock.advance(DAY_MS);
  await board.server.runDueWork();
}

describe('all matches', () => {
  it('come in pages, in the order of the brief', async () => {
    const [weaker, best] = [await postMany(3, { shift: 'day' }), await postMany(20)];
    await post({ specialty: 'emergency', shift: 'day' });
    const nurse = await board.server.candidate();
    const [first, second] = [await read(nurse, '/matches'), await read(nurse, '/matches?page=2')];
    expect(first).toMatchObject({ items: (await read(nurse)).items, nextPage: 2 });
    expect([ids(first), ids(second), second.nextPage]).toEqual([best, weaker, undefined]);
    const user = { id: nurse.id, timeZone: 'America/Los_Angeles' };
    expect((await matchingJobIds(board.server.ctx, user)).sort()).toEqual(
      [...best, ...weaker].sort(),
    );
  });

  it('sort by date, and by pay within one unit at a time', async () => {
    const [low] = await postMany(1, { payMin: 50, payMax: 60 });
    const [unstated] = await postMany(1);
    await board.server.ctx
      .db('jobs')
      .where({ id: unstated })
      .update({ payMin: null, payMax: null });
    const [weekly] = await postMany(1, { payMin: 2000, payMax: 2500, payUnit: 'week' });
    const [high] = await postMany(1, { payMin: 40, payMax: 99, shift: 'day' });
    const nurse = await board.server.candidate();
    const sorted = async (query) => ids(await read(nurse, `/matches?${query}`));
    expect(await sorted('sort=newest')).toEqual([high, weekly, unstated, low]);
    expect(await sorted('sort=pay')).toEqual([high, low, weekly, unstated]);
    expect(await sorted('sort=pay&payUnit=week')).toEqual([weekly, high, low, unstated]);
    expect(await read(nurse, '/matches')).toMatchObject({ payUnits: ['hour', 'week'] });
  });
});

describe('new', () => {
  it('is what no list had shown before today, also outside the 20', async () => {
    const [outside, shown] = [await postMany(2, { shift: 'day' }), await postMany(20)];
    const nurse = await board.server.candidate();
    await read(nurse);
    expect(await refresh(nurse)).toMatchObject({ newCount: 22, lastNewOn: null });

    await nextDay();
    const feed = await read(nurse);
    expect([ids(feed), feed.newCount]).toEqual([shown, 2]);
    expect(feed.items.some(({ isNew }) => isNew)).toBe(false);
    expect([await newIds(nurse), await newIds(nurse)]).toEqual([outside, outside]);

    await nextDay();
    await nextDay();
    expect(await read(nurse)).toMatchObject({ newCount: 0, lastNewOn: '2027-01-07' });
  });

  it('takes no notice of a brief that was never read', async () => {
    const first = await post();
    const nurse = await board.server.candidate();
    await read(nurse);
    await edit(first.id, { status: 'closed' });
    const missed = await postMany(1);
    await nextDay();
    await edit(first.id, { status: 'open' });
    missed.unshift(...(await postMany(1)));
    await nextDay();
    await nextDay();
    expect(await newIds(nurse)).toEqual(missed);
  });

  it('forgets a closed job a month after it was shown', async () => {
    const { server } = board;
    const [closed, open] = await postMany(2);
    const { id, email } = await server.candidate();
    await read(await server.sessionFor(email));
    await edit(closed, { status: 'closed' });
    const [later] = await postMany(1);
    server.clock.advance(31 * DAY_MS);
    await read(await server.sessionFor(email));
    const seen = await server.ctx.db('seenJobs').where({ userId: id }).orderBy('shownOn');
    expect(seen.map(({ jobId }) => jobId)).toEqual([open, later]);
  });
});

it('marks a job as viewed for the one who opened it', async () => {
  const [opened] = await postMany(2);
  const [nurse, other] = [await board.server.candidate(), await board.server.candidate()];
  const marks = async (user) => (await read(user)).items.map(({ isViewed }) => isViewed);
  await read(nurse);
  await nurse.get(`/jobs/${opened}`).expect(200);
  expect(await marks(nurse)).toEqual([true, false]);
  expect(await marks(other)).toEqual([false, false]);
});

describe('look-alikes', () => {
  async function postThree() {
    const [oldest] = await postMany(1, { title: 'icu-nurse' });
    return [...(await postMany(2, { title: 'ICU Nurse' })), oldest];
  }

  it('are one card, whose job lists the others', async () => {
    const [best, ...others] = await postThree();
    const days = await post({ title: 'ICU Nurse', shift: 'day' });
    const nurse = await board.server.candidate();
    expect(await read(nurse)).toMatchObject({
      matchCount: 2,
      items: [
        { job: { id: best }, openings: 3 },
        { job: days, openings: 1 },
      ],
    });
    const listed = await read(nurse, `/jobs/${best}/openings`);
    expect(listed.items).toMatchObject(others.map((id) => ({ id })));
  });

  it('do not come back as new when one closes or another is posted', async () => {
    const [best, second] = await postThree();
    const nurse = await board.server.candidate();
    await read(nurse);
    await edit(best, { status: 'closed' });
    await nextDay();
    expect((await read(nurse)).items).toMatchObject([{ job: { id: second }, isNew: false }]);
    await post({ title: 'ICU Nurse' });
    expect(await read(nurse)).toMatchObject({ newCount: 0, items: [{ openings: 3 }] });
  });

  it('are hidden and restored as one, and leave with an application to any', async () => {
    const [best, second, third] = await postThree();
    const nurse = await board.server.candidate();
    await nurse.put(`/hidden-jobs/${second}`).expect(204);
    await nurse.get(`/hidden-jobs/${best}`).expect(200, { hidden: true });
    expect(ids(await read(nurse))).toEqual([]);
    await nurse.delete(`/hidden-jobs/${third}`).expect(204);
    expect(ids(await read(nurse))).toEqual([best]);
    await nurse.post('/applications', { jobId: third }).expect(201);
    expect(ids(await read(nurse))).toEqual([]);
  });
});

describe('nearby jobs that state no details', () => {
  async function postUnstated(count, job = {}) {
    const posted = await postMany(count, job);
    await board.server.ctx.db('jobs').whereIn('id', posted).update({ specialty: null, shifts: [] });
    return posted;
  }
  const idsOf = (jobs) => jobs.map(({ id }) => id);

  it('are offered five at a time under a thin brief, and all in their own list', async () => {
    const [hidden, ...near] = await postUnstated(8);
    await postUnstated(1, { city: 'San Diego' });
    await post({ specialty: 'emergency', shift: 'day' });
    const nurse = await board.server.candidate();
    await nurse.put(`/hidden-jobs/${hidden}`).expect(204);

    const thin = await read(nurse);
    expect([ids(thin), idsOf(thin.nearby), thin.nearbyCount]).toEqual([[], near.slice(0, 5), 7]);
    expect(idsOf((await read(nurse, '/feed/nearby')).items)).toEqual(near);
    await postMany(10);
    expect((await read(nurse)).nearby).toEqual([]);
  });
});
