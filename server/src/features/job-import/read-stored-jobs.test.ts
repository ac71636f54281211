import { createHash } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { csvText } from '../../testing/csv';
import { createImporter } from '../../testing/job-import';
import { startTestServer } from '../../testing/test-server';

const MARKDOWN =
  '**Shift:** Nights\n\n* ACLS required\n* A 13\\\\-week start in the walk\\\\-in unit';
const ROW = {
  title: 'RN &amp; Mentor',
  facility: 'Wrenfield',
  location: 'Reno, NV',
  description: MARKDOWN,
};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** The row as release 0.1.0 imported it, and as the migrations then leave it. */
const storeAsBefore = ({ recruiter }, ...jobs) =>
  server.ctx.db('jobs').insert(
    jobs.map((differences) => ({
      recruiterId: recruiter.id,
      importKey: `row:${createHash('sha256').update('rnampmentor,wrenfield,reno,nv,').digest('base64url')}`,
      title: ROW.title,
      facility: ROW.facility,
      description: MARKDOWN,
      city: 'Reno',
      state: 'NV',
      licenseStateRequired: 'NV',
      lat: 39.5,
      lng: -119.8,
      profession: 'rn',
      jobType: 'staff',
      enteredFacts: ['profession'],
      postedAt: server.clock.now(),
      ...differences,
    })),
  );

async function changeReader() {
  await server.ctx.db('jobReading').update({ version: 'an earlier one' });
  await server.runDueWork();
}

it('reads every job of an earlier release again, over several batches', async () => {
  const importer = await createImporter(server);
  await storeAsBefore(
    importer,
    ...Array.from({ length: 60 }, (_, n) => ({ importKey: `ref:${n}` })),
  );
  await changeReader();

  expect(await importer.jobs()).toMatchObject(
    Array(60).fill({
      title: 'RN & Mentor',
      description: 'Shift: Nights\n\n• ACLS required\n• A 13-week start in the walk-in unit',
      shifts: ['night'],
      requirements: { required: ['ACLS'] },
    }),
  );
  const found = await (
    await server.candidate()
  )
    .get('/jobs?keyword=walk-in&shift=night')
    .expect(200);
  expect(found.body.items).toMatchObject([{ openings: 60 }]);
});

it('keeps what a column or the recruiter may have given such a job', async () => {
  const importer = await createImporter(server);
  await storeAsBefore(
    importer,
    { importKey: 'ref:1', shifts: ['day'], enteredFacts: ['profession', 'shifts'] },
    { importKey: 'ref:2', title: 'Travel RN' },
  );
  await changeReader();
  await importer.load(
    csvText([
      { ...ROW, id: 1 },
      { ...ROW, id: 2, title: 'Travel RN' },
    ]),
  );
  expect(await importer.jobs()).toMatchObject([{ shifts: ['day'] }, { jobType: 'staff' }]);
});

it.each([false, true])(
  'finds the same job for a row without a reference (read again: %s)',
  async (isReadAgain) => {
    const importer = await createImporter(server);
    await storeAsBefore(importer, {});
    if (isReadAgain) await changeReader();

    const file = csvText([ROW, ROW]);
    expect(await importer.load(file, { closeMissing: true })).toMatchObject({
      created: 0,
      closed: 0,
    });
    expect(await importer.load(file)).toMatchObject({ created: 0, unchanged: 1 });
    await importer.load(csvText([{ ...ROW, description: `${MARKDOWN}\n* Free parking` }]));
    expect(await importer.jobs()).toMatchObject([{ shifts: ['night'] }]);
  },
);

it('mends read facts and search terms when the reader changes, and no entered fact', async () => {
  const { load, jobs, recruiter } = await createImporter(server);
  await load(csvText([{ ...ROW, title: 'RN ICU', id: 1, weeks: 8 }]));
  const [{ id }] = await jobs();
  await recruiter.patch(`/jobs/${id}`, { shift: 'day' }).expect(200);
  const [right] = await jobs();
  await server.ctx.db('jobs').where({ id }).update({ specialty: 'nicu', searchTerms: '' });

  await server.runDueWork();
  expect(await jobs()).toMatchObject([{ specialty: 'nicu' }]);
  await changeReader();
  expect(await jobs()).toMatchObject([
    { specialty: 'icu', shifts: ['day'], weeks: 8, searchTerms: right.searchTerms },
  ]);
});
