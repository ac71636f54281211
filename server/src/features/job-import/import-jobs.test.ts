import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { csvText } from '../../testing/csv';
import { createImporter } from '../../testing/job-import';
import { startTestServer } from '../../testing/test-server';
import { describeSummary } from './describe-summary';

const NOW = new Date('2027-01-10T18:00:00Z');
const ICU = {
  reference: 'A',
  title: 'RN, ICU - Nights',
  facility: 'Wrenfield',
  location: 'Oakland, CA',
};
const LPN = { reference: 'B', title: 'LPN', facility: 'Larkmoor', location: 'Reno, NV' };
const unreferenced = (row) => ({ ...row, reference: '' });

let server;
beforeAll(async () => {
  server = await startTestServer({ now: NOW });
});
afterAll(() => server.stop());

describe('importing', () => {
  it('loads good rows as jobs that a candidate can read, and reports the others', async () => {
    const { load, jobs } = await createImporter(server);
    const summary = await load(
      csvText([
        { ...ICU, description: 'Two\r\nlines', url: 'x' },
        { ...LPN, location: 'Atlantis, NV' },
        { ...LPN, reference: 'C', title: 'Cook' },
        ICU,
      ]),
    );

    expect(summary).toMatchObject({ created: 1, ignoredColumns: ['url'] });
    expect(summary.skipped).toEqual([
      { line: 4, reason: 'Unknown city: "Atlantis, NV"' },
      { line: 5, reason: 'No profession in the title: "Cook"' },
      { line: 6, reason: 'Repeats an earlier row: line 2' },
    ]);
    expect(describeSummary(summary, false)).toMatch(/1 {2}Unknown city[^]*1 created.*3 skipped/);
    const [{ id }] = await jobs();
    const { body } = await (await server.candidate()).get(`/jobs/${id}`).expect(200);
    expect(body).toMatchObject({
      profession: 'rn',
      specialty: 'icu',
      shifts: ['night'],
      jobType: 'staff',
      licenseStateRequired: 'CA',
      payMin: null,
      description: 'Two\nlines',
      postedAt: NOW.toISOString(),
    });
  });

  it('creates nothing the second time, across batches and without references', async () => {
    const { load } = await createImporter(server);
    const rows = Array.from({ length: 450 }, (_, n) => ({
      ...unreferenced(ICU),
      title: `RN ${n}`,
      pay_min: 40.005 + n,
      pay_unit: 'hour',
    }));
    expect(await load(csvText(rows))).toMatchObject({ created: 450 });
    expect(await load(csvText(rows))).toMatchObject({ created: 0, updated: 0, unchanged: 450 });
  });

  it('saves each job once when two imports run together', async () => {
    const { load, jobs } = await createImporter(server);
    const [one, other] = await Promise.all([load(csvText([ICU, LPN])), load(csvText([LPN, ICU]))]);
    expect(one.created + other.created).toBe(2);
    expect(await jobs()).toHaveLength(2);
  });

  it('updates by reference, but keeps the posted date and a closed status', async () => {
    const { load, jobs, recruiter } = await createImporter(server);
    await load(csvText([{ ...ICU, posted: '2027-01-02' }]));
    const [old] = await jobs();
    await recruiter.patch(`/jobs/${old.id}`, { status: 'closed' }).expect(200);

    const moved = { ...ICU, title: 'RN, ER', location: 'Reno, NV', posted: '2027-01-09' };
    expect(await load(csvText([moved]))).toMatchObject({ created: 0, updated: 1 });
    expect(await jobs()).toMatchObject([
      {
        id: old.id,
        specialty: 'emergency',
        shifts: [],
        licenseStateRequired: 'NV',
        status: 'closed',
        postedAt: old.postedAt,
      },
    ]);
  });

  it('keeps edits to fields that the file has no column for, and clears blank cells', async () => {
    const { load, jobs, recruiter } = await createImporter(server);
    await load(csvText([LPN]));
    const [{ id }] = await jobs();
    await recruiter.patch(`/jobs/${id}`, { description: 'By hand', shift: 'day' }).expect(200);

    expect(await load(csvText([LPN]))).toMatchObject({ unchanged: 1 });
    await load(csvText([{ ...LPN, description: '' }]));
    expect(await jobs()).toMatchObject([{ description: null, shifts: ['day'] }]);
  });

  it('saves nothing in a dry run, and reports what a real run then does', async () => {
    const { load, jobs } = await createImporter(server);
    await load(csvText([ICU]));
    const before = await jobs();
    const dry = await load(csvText([LPN]), { closeMissing: true, dryRun: true });
    expect(await jobs()).toEqual(before);
    expect(dry).toMatchObject({ created: 1, closed: 1 });
    expect(await load(csvText([LPN]), { closeMissing: true })).toEqual(dry);
  });

  it("refuses an address that is not a recruiter's", async () => {
    const { load } = await createImporter(server);
    const recruiterEmail = (await server.candidate()).email;
    await expect(load(csvText([ICU]), { recruiterEmail })).rejects.toThrow('no recruiter');
  });
});

describe('closing missing jobs', () => {
  it("closes only this recruiter's imported jobs", async () => {
    const [mine, theirs] = [await createImporter(server), await createImporter(server)];
    await mine.load(csvText([ICU, LPN]));
    await theirs.load(csvText([LPN]));
    await server.postJob(mine.recruiter);

    expect(await mine.load(csvText([ICU]), { closeMissing: true })).toMatchObject({ closed: 1 });
    expect((await mine.jobs()).map((job) => job.status)).toEqual(['open', 'closed', 'open']);
    expect(await theirs.jobs()).toMatchObject([{ status: 'open' }]);
  });

  it.each([
    ['with a reference', ICU],
    ['without one', unreferenced(ICU)],
  ])('spares a job whose row was skipped, %s', async (_, row) => {
    const { load, jobs } = await createImporter(server);
    await load(csvText([row, LPN]));
    await load(csvText([{ ...row, location: 'Oaklnd, CA' }]), { closeMissing: true });
    const open = (await jobs()).filter((job) => job.status === 'open');
    expect(open).toMatchObject([{ title: ICU.title }]);
  });

  it('closes nothing when a skipped row could be any job', async () => {
    const { load } = await createImporter(server);
    await load(csvText([ICU, LPN]));
    const misaligned = 'title,reference,location\nRN, ICU,A,"Oakland, CA"\n';
    expect(await load(misaligned, { closeMissing: true })).toMatchObject({
      closed: 0,
      closingHeldByLine: 2,
    });
  });
});
