import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { csvText } from '../../testing/csv';
import { createImporter } from '../../testing/job-import';
import { startTestServer } from '../../testing/test-server';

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
        { ...ICU, description: 'Two\r\nlines' },
        { ...LPN, location: 'Atlantis, NV' },
        { ...LPN, reference: 'C', title: 'Cook' },
        ICU,
      ]),
    );

    expect(summary).toMatchObject({ created: 1, warnings: [] });
    expect(summary.skipped).toEqual([
      { line: 4, reason: 'Unknown city: "Atlantis, NV"' },
      { line: 5, reason: 'No profession in the title or description: "Cook"' },
      { line: 6, reason: 'Repeats an earlier row: line 2' },
    ]);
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
    const rows = Array.from({ length: 210 }, (_, n) => ({
      ...unreferenced(ICU),
      title: `RN ${n}`,
      pay_min: 40.005 + n,
      pay_unit: 'hour',
    }));
    expect(await load(csvText(rows))).toMatchObject({ created: 210 });
    expect(await load(csvText(rows))).toMatchObject({ created: 0, updated: 0, unchanged: 210 });
  });

  it('knows a reference that a spreadsheet has rewritten as a number', async () => {
    const { load } = await createImporter(server);
    await load(csvText([{ ...ICU, reference: '1042' }]));
    for (const reference of ['1042.0', '1,042']) {
      expect(await load(csvText([{ ...ICU, reference }]))).toMatchObject({ unchanged: 1 });
    }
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

  it('takes a fact from its column, else the title, else the description', async () => {
    const { load, jobs } = await createImporter(server);
    const description = '<p><b>Shift:</b> Nights</p><ul><li>ACLS required</li></ul>';
    const row = { ...LPN, title: 'RN &amp; Mentor, ICU', description };
    const stated = {
      shift: 'Days; Evenings',
      certifications: 'CPR, CCRN preferred',
      weeks: '13 weeks',
      hours_per_week: '37.5',
      job_url_direct: 'https://example.com/1',
      valid_through: '2027-03-01T23:59:00Z',
    };
    await load(
      csvText([
        { ...row, ...stated, reference: 'A' },
        row,
        { ...row, reference: 'C', title: 'RN Days' },
      ]),
    );
    expect(await jobs()).toMatchObject([
      {
        shifts: ['day', 'evening'],
        requirements: { required: ['BLS'], preferred: ['CCRN'] },
        weeks: 13,
        hoursPerWeek: 37.5,
        url: 'https://example.com/1',
        expiresOn: '2027-03-01',
        quotes: [],
      },
      {
        title: 'RN & Mentor, ICU',
        description: 'Shift: Nights\n\n• ACLS required',
        specialty: 'icu',
        shifts: ['night'],
        requirements: { required: ['ACLS'] },
      },
      { shifts: ['day'] },
    ]);
  });

  it('shortens a long description, with a warning', async () => {
    const { load, jobs } = await createImporter(server);
    const { warnings } = await load(csvText([{ ...LPN, description: 'Kind care. '.repeat(3000) }]));
    expect(warnings).toEqual([{ line: 2, reason: expect.stringContaining('shortened') }]);
    const [{ description }] = await jobs();
    expect(description).toMatch(/^(Kind care\. ){1800,1818}(Kind|Kind care\.)…$/);
  });

  it("keeps a recruiter's edit until the file's own cell for it changes", async () => {
    const { load, jobs, recruiter } = await createImporter(server);
    const row = { ...LPN, shift: '', description: 'Shift: Nights', pay_min: 30, pay_unit: 'hour' };
    await load(csvText([row]));
    const [{ id }] = await jobs();
    await recruiter.patch(`/jobs/${id}`, { shift: 'day', payMin: 35 }).expect(200);

    await load(csvText([{ ...row, description: 'Shift: Evenings' }]));
    expect(await jobs()).toMatchObject([
      { shifts: ['day'], payMin: 35, description: 'Shift: Evenings' },
    ]);
    await load(csvText([{ ...row, shift: 'weekend', pay_min: 31 }]));
    expect(await jobs()).toMatchObject([{ shifts: ['weekend'], payMin: 31 }]);
    await load(csvText([row]));
    expect(await jobs()).toMatchObject([{ shifts: ['night'] }]);
  });

  it('tells rows without a reference apart by the shift in their descriptions', async () => {
    const { load } = await createImporter(server);
    const rows = ['Days', 'Nights', 'Nights'].map((shift) => ({
      ...unreferenced(LPN),
      description: `Shift: ${shift}`,
    }));
    expect(await load(csvText(rows))).toMatchObject({ created: 2, skipped: [{ line: 4 }] });
    expect(await load(csvText(rows.reverse()))).toMatchObject({ created: 0, unchanged: 2 });
  });

  it('leaves statistics for search behind after a large import', async () => {
    const { load } = await createImporter(server);
    await load(csvText(Array.from({ length: 200 }, (_, reference) => ({ ...ICU, reference }))));
    const analyzed = await server.ctx.db('pgStats').where({ tablename: 'jobs' }).pluck('attname');
    expect(analyzed).toEqual(expect.arrayContaining(['search_terms', 'status', 'lat']));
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
    const other = { ...LPN, reference: 'C', title: 'LVN' };
    await load(csvText([{ ...row, location: 'Oaklnd, CA' }, other]), { closeMissing: true });
    const open = (await jobs()).filter((job) => job.status === 'open');
    expect(open.map(({ title }) => title).sort()).toEqual([other.title, ICU.title]);
  });

  it('closes nothing when a skipped row could be any job', async () => {
    const { load } = await createImporter(server);
    await load(csvText([ICU, LPN]));
    const misaligned = 'title,reference,location\nRN, ICU,A,"Oakland, CA"\nRN,C,"Reno, NV"\n';
    expect(await load(misaligned, { closeMissing: true })).toMatchObject({
      closed: 0,
      warnings: [{ line: 2 }],
    });
  });

  const many = csvText(Array.from({ length: 30 }, (_, reference) => ({ ...LPN, reference })));
  const lines = many.split('\n');

  it.each([
    ['is a header alone', `${lines[0]}\n`, 'no usable row', 30],
    ['stops after a few rows', lines.slice(0, 10).join('\n'), '21 of the 30', 21],
    ['stops inside a row', `${lines.slice(0, 29).join('\n')}\n"28","LP"`, 'middle of a row', 2],
  ])(
    'refuses a file that %s; when forced, the whole file brings the jobs back',
    async (_, part, cause, closed) => {
      const { load, jobs } = await createImporter(server);
      await load(many);
      await expect(load(part, { closeMissing: true })).rejects.toThrow(cause);
      expect((await jobs()).filter(({ status }) => status === 'closed')).toEqual([]);

      expect(await load(part, { closeMissing: true, force: true })).toMatchObject({ closed });
      expect(await load(many)).toMatchObject({ reopened: closed, unchanged: 30 - closed });
    },
  );
});

describe('ending and returning', () => {
  it('follows the status and expires columns', async () => {
    const { load, jobs } = await createImporter(server);
    const file = (status, expires) =>
      csvText([
        { ...ICU, status },
        { ...LPN, expires },
      ]);
    await load(file('Filled', '2027-01-09'));
    expect(await jobs()).toMatchObject([{ closedBy: 'import' }, { closedBy: 'expiry' }]);
    expect(await load(file('Filled', '2027-01-09'))).toMatchObject({ unchanged: 2 });
    expect(await load(file('open', '2027-01-10'))).toMatchObject({ reopened: 2 });
    expect(await load(file('on hold', '2027-01-01'))).toMatchObject({ closed: 2 });
  });

  it('lists its jobs again, and reopens what age closed but not what a person closed', async () => {
    const { load, jobs, recruiter } = await createImporter(server);
    const statuses = async () => (await jobs()).map(({ status }) => status);
    const third = { ...LPN, reference: 'C' };
    await load(csvText([ICU, LPN, third]));
    await recruiter.patch(`/jobs/${(await jobs())[2].id}`, { status: 'closed' }).expect(200);

    server.clock.set('2027-02-10T18:00:00Z');
    await load(csvText([ICU]));
    server.clock.set('2027-03-10T18:00:00Z');
    await server.runDueWork();
    expect(await statuses()).toEqual(['open', 'closed', 'closed']);

    expect(await load(csvText([ICU, LPN, third]))).toMatchObject({
      reopened: 1,
      warnings: [{ line: 4 }],
    });
    await server.runDueWork();
    expect(await statuses()).toEqual(['open', 'open', 'closed']);
  });
});
