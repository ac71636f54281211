import { HOUR_MS } from '@hjs/domain/rules/calendar';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ids, read, useJobBoard } from '../../testing/feed';
import { ICU_NURSE } from '../../testing/samples';

const board = useJobBoard();
const { post, postMany, edit } = board;

const offersTo = async (nurse) => (await nurse.get('/feed/suggestions').expect(200)).body.items;

it('are the three best changes', async () => {
  await postMany(4, { specialty: 'emergency', shift: 'day' });
  await postMany(2, { jobType: 'travel' });
  await post({ specialty: 'nicu', city: 'San Jose' });
  const nurse = await board.server.candidate({ travelPref: 'local_only' });
  await nurse.put(`/hidden-jobs/${(await post({ jobType: 'travel' })).id}`).expect(204);
  expect(await offersTo(nurse)).toMatchObject([
    { label: 'Add day shifts', count: 4 },
    { label: 'Add Emergency', count: 4 },
    { label: 'Include travel jobs', count: 2 },
  ]);
});

it('offer the shortest commute that helps, and nothing that does not', async () => {
  const nurse = await board.server.candidate({ specialties: ['icu', 'cvicu'] });
  expect(await offersTo(nurse)).toEqual([]);
  await post({ specialty: 'nicu', city: 'San Jose' });
  expect((await offersTo(nurse)).map(({ label }) => label)).toEqual([
    'Commute up to 50 miles',
    'Add NICU',
  ]);
});

it('cost no job that was recent at 06:00, when taken or undone in the evening', async () => {
  const { server } = board;
  const nurse = await server.candidate();
  const recentOnly = await postMany(3, { shift: 'day', city: 'San Diego' });
  await post({ specialty: 'med_surg', shift: 'day', city: 'San Diego' });
  server.clock.advance(66 * HOUR_MS);
  await server.runDueWork();
  server.clock.advance(12.25 * HOUR_MS);

  const offer = (await offersTo(nurse)).find(({ label }) => label === 'Add Med-Surg');
  expect(offer.count).toBe(1);
  await nurse.patch('/profile', offer.changes).expect(200);
  expect(ids(await read(nurse))).toHaveLength(4);
  await nurse.patch('/profile', { specialties: ['icu'] }).expect(200);
  expect(ids(await read(nurse))).toEqual(recentOnly);
});

const one = fc.constantFrom;
const posting = fc.record({
  title: one('Nurse', 'Staff Nurse', 'Registered Nurse'),
  specialty: one('icu', 'nicu', 'emergency'),
  shift: one('night', 'day', 'evening'),
  city: one('Berkeley', 'San Jose', 'San Diego'),
  jobType: one('staff', 'staff', 'travel'),
});
const step = fc.oneof(
  fc.record({ post: fc.array(posting, { minLength: 1, maxLength: 10, size: 'max' }) }),
  fc.record({ hide: fc.integer({ min: 1, max: 6 }) }),
  fc.record({ close: fc.integer({ min: 1, max: 3 }) }),
  fc.record({ hours: one(1, 5, 13, 17, 66) }),
);

it('add exactly their count, after any mix of hiding, posting, closing and hours passing', async () => {
  const { server } = board;
  const usual = { ...ICU_NURSE, travelPref: 'local_only' } as const;
  let taken = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(step, { minLength: 1, maxLength: 4 }), { minLength: 5, maxLength: 5 }),
      async (rounds) => {
        await board.clear();
        const nurse = await server.candidate(usual);
        for (const steps of rounds) {
          const shown = ids(await read(nurse));
          for (const { post: jobs = [], hide = 0, close = 0, hours = 0 } of steps) {
            for (const job of jobs) await post(job);
            for (const id of shown.splice(0, hide))
              await nurse.put(`/hidden-jobs/${id}`).expect(204);
            for (const id of shown.splice(0, close)) await edit(id, { status: 'closed' });
            server.clock.advance(hours * HOUR_MS);
          }
          const offers = await offersTo(nurse);
          const before = ids(await read(nurse)).length;
          for (const { changes, count } of offers) {
            await nurse.put('/profile', { ...usual, ...changes }).expect(200);
            expect(ids(await read(nurse))).toHaveLength(before + count);
            taken++;
          }
          await nurse.put('/profile', usual).expect(200);
          expect(ids(await read(nurse))).toHaveLength(before);
        }
      },
    ),
    { numRuns: 6, endOnFailure: true },
  );
  expect(taken).toBeGreaterThan(25);
});
