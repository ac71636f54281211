import { LIMITS } from '@hjs/domain/limits';
import { expect, it } from 'vitest';
import { ids, read, useJobBoard } from '../../testing/feed';
import { ICU_NURSE } from '../../testing/samples';

const board = useJobBoard();
const { post, postMany } = board;

const setRules = async (nurse, briefRules) =>
  (await nurse.patch('/profile', { briefRules }).expect(200)).body.briefRules;

async function postWithout(facts, job = {}) {
  const posted = await post(job);
  await board.server.ctx.db('jobs').where({ id: posted.id }).update(facts);
  return posted;
}

it('each remove their jobs and no others, by the count that they promise', async () => {
  const jobs = {
    lowPay: await post({ payMin: 40, payMax: 59.99 }),
    reaching: await post({ payMin: 40, payMax: 60 }),
    weekly: await post({ payMin: 30, payMax: 50, payUnit: 'week' }),
    noPay: await postWithout({ payMin: null, payMax: null }),
    far: await post({ city: 'San Diego' }),
    farTravel: await post({ city: 'San Diego', jobType: 'travel' }),
    perDiem: await post({ jobType: 'per_diem' }),
    manager: await post({ level: 'leadership' }),
    elm: await post({ facility: 'Elm Clinic' }),
    noFacility: await postWithout({ facility: null }),
  };
  const nurse = await board.server.candidate();
  const all = (await read(nurse)).items;
  expect(all).toHaveLength(10);

  const { recruiterId } = jobs.noFacility;
  for (const [rules, removed, countIn] of [
    [{ minPay: { hour: 60 } }, jobs.lowPay, (counts) => counts.minPay.hour],
    [{ withinCommute: true }, jobs.far, (counts) => counts.withinCommute],
    [{ hiddenJobTypes: ['per_diem'] }, jobs.perDiem, (counts) => counts.jobTypes.per_diem],
    [{ hiddenLevels: ['leadership'] }, jobs.manager, (counts) => counts.levels.leadership],
    [{ hiddenEmployers: ['elm  CLINIC'] }, jobs.elm, (counts) => counts.employers[0].count],
    [{ hiddenEmployers: [recruiterId] }, jobs.noFacility, (counts) => counts.employers[0].count],
  ]) {
    await setRules(nurse, rules);
    const kept = all.filter(({ job }) => job.id !== removed.id);
    const { items, matchCount } = await read(nurse);
    expect([matchCount, items]).toEqual([9, expect.arrayContaining(kept)]);
    expect(countIn(await read(nurse, '/feed/rule-counts'))).toBe(1);
    await setRules(nurse, null);
  }
});

it('count cards, beside the other rules, and name the employer of a job', async () => {
  await postMany(3, { title: 'Look-alike', city: 'San Diego' });
  await post({ city: 'San Diego', jobType: 'per_diem' });
  const unnamed = await postWithout({ facility: null });
  const nurse = await board.server.candidate();
  const counts = () => read(nurse, `/feed/rule-counts?jobId=${unnamed.id}`);
  expect(await counts()).toMatchObject({
    withinCommute: 2,
    employers: [{ employer: unnamed.recruiterId, name: 'Harbor Staffing', count: 1 }],
  });
  await setRules(nurse, { hiddenJobTypes: ['per_diem'] });
  expect(await counts()).toMatchObject({ withinCommute: 1, jobTypes: { per_diem: 1, staff: 2 } });
});

it('leave a brief alone that has no home to measure a commute from', async () => {
  const job = await post();
  const nurse = await board.server.candidate({ homeLat: null, homeLng: null });
  await setRules(nurse, { withinCommute: true });
  expect(ids(await read(nurse))).toEqual([job.id]);
});

it('keep what a change leaves out, and lose what it sets to null', async () => {
  const nurse = await board.server.candidate();
  await setRules(nurse, { minPay: { hour: 60, week: 2000 }, withinCommute: true });
  await nurse.put('/profile', ICU_NURSE).expect(200);
  expect(await setRules(nurse, { minPay: { week: null }, hiddenLevels: ['education'] })).toEqual({
    minPay: { hour: 60 },
    withinCommute: true,
    hiddenLevels: ['education'],
  });
  expect(await setRules(nurse, { minPay: null, hiddenLevels: null })).toEqual({
    withinCommute: true,
  });
  await nurse.patch('/profile', { briefRules: { minPay: { month: 1 } } }).expect(400);
});

it("add to a list and remove from it without losing another device's entry", async () => {
  const nurse = await board.server.candidate();
  const change = async (hiddenEmployers) =>
    (await setRules(nurse, { hiddenEmployers })).hiddenEmployers;
  await change({ add: ['Elm Clinic'] });
  expect(await change({ add: ['Oak Care'] })).toEqual(['Elm Clinic', 'Oak Care']);
  expect(await change({ add: ['Oak Care'], remove: ['elm  CLINIC'] })).toEqual(['Oak Care']);

  const add = Array.from({ length: LIMITS.hiddenEmployers }, (_, at) => `Clinic ${at}`);
  const refused = await nurse.patch('/profile', { briefRules: { hiddenEmployers: { add } } });
  expect(refused.body.error.message).toContain('You can hide up to');
  expect(await change({})).toEqual(['Oak Care']);
});
