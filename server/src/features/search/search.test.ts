import { milesBetween } from '@hjs/domain/rules/distance';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { csvText } from '../../testing/csv';
import { createImporter } from '../../testing/job-import';
import { startTestServer } from '../../testing/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-03T18:00:00Z' });
});
afterAll(() => server.stop());

const find = async (user, query) => (await user.get('/jobs').query(query).expect(200)).body;
const titles = async (user, query) =>
  (await find(user, query)).items.map(({ title }) => title).sort();

/** A recruiter finds only their own jobs, which keeps these tests apart. */
async function recruiterWith(rows) {
  const { recruiter, load } = await createImporter(server);
  const blank = { company: 'Harbor General', location: 'Oakland, CA', description: '' };
  const summary = await load(csvText(rows.map((row, id) => ({ id, ...blank, ...row }))));
  expect(summary.skipped).toEqual([]);
  return recruiter;
}

describe('keywords', () => {
  const MICU = 'RN - MICU Nights';
  const NICU = 'Registered Nurse, ICU Neonatal';
  const PICU = 'RN ICU - Pediatric';
  const OR = 'RN, OR';
  const EITHER = 'RN or LPN, Home Health, Part-Time';
  const LABOR = 'Travel Nurse - Labor and Delivery';
  const FLOOR = 'LPN Medical Surgical / Telemetry';
  const PEDS_ONC = 'Pediatric Oncology RN, Full Time';
  const ONC = 'Oncology RN';
  const PHARMACIST = 'Pharmacist, Internal Medicine';
  let recruiter;
  beforeAll(async () => {
    recruiter = await recruiterWith([
      { title: MICU, company: "St. Mary's Hospital" },
      { title: NICU, description: 'An ICU for newborns. New graduates are welcome.' },
      { title: PICU, location: 'Española, NM' },
      { title: OR },
      { title: EITHER, location: 'Portland, OR' },
      { title: LABOR, company: 'Baylor Health' },
      { title: FLOOR },
      { title: PEDS_ONC },
      { title: ONC },
      { title: PHARMACIST, description: 'Teach an intern or a nurse. 药剂师' },
    ]);
  });

  it.each([
    ['ICU', [MICU]],
    ['intensive care unit', [MICU]],
    ['night shift ICU openings', [MICU]],
    ['travel nursing', [LABOR]],
    ['saint marys', [MICU]],
    ['nurse NM', [PICU]],
    ['rn in OR', [EITHER]],
    ['7p-7a', [MICU]],
    ['icu no nights', []],
    ['oncology not peds', [ONC]],
    ['???', []],
    ['critical care', [MICU]],
    ['nicu', [NICU]],
    ['OR', [OR]],
    ['or nurse', [OR]],
    ['operating room', [OR]],
    ['L&D', [LABOR]],
    ['med/surg', [FLOOR]],
    ['tele', [FLOOR]],
    ['RN', [MICU, NICU, PICU, OR, EITHER, LABOR, PEDS_ONC, ONC]],
    ['nurse', [MICU, NICU, PICU, OR, EITHER, LABOR, FLOOR, PEDS_ONC, ONC]],
    ['lvn nurse', [EITHER, FLOOR]],
    ['icu or nicu', [MICU, NICU]],
    ['icu nurse or nicu nurse', [MICU, NICU]],
    ['espanola or portland', [PICU, EITHER]],
    ['Portland, OR', [EITHER]],
    ['lpn portland or', [EITHER]],
    ['Oakland CA OR', [OR]],
    ['peds oncology', [PEDS_ONC]],
    ['peds or oncology', [PICU, PEDS_ONC, ONC]],
    ['icu noc', [MICU]],
    ['icu days', []],
    ['icu pediatric', [PICU]],
    ['ICU jobs in Oakland', [MICU]],
    ['travel rn', [LABOR]],
    ['part time', [EITHER]],
    ['baylor', [LABOR]],
    ['st mary', [MICU]],
    ['espanola', [PICU]],
    ['Oregon', [EITHER]],
    ['new grad', [NICU]],
    ['药剂师', [PHARMACIST]],
    ['pharmasist', [PHARMACIST]],
    ['"pharmasist"', []],
    ['specialty_icu & !x', []],
  ])('finds the right jobs for %s', async (keyword, expected) => {
    expect(await titles(recruiter, { keyword })).toEqual(expected.sort());
  });

  it('finds an adult ICU of any kind by the word in its title', async () => {
    const owner = await recruiterWith([{ title: 'Cardiac ICU RN' }, { title: 'Neonatal ICU RN' }]);
    expect(await titles(owner, { keyword: 'icu' })).toEqual(['Cardiac ICU RN']);
  });

  it('never errs on punctuation or any other text', async () => {
    const piece = fc.oneof(
      fc.constantFrom(...`!&|()<->:*'"\\%_?,/ `, 'icu', 'or', '7p-7a', '3-4', '$1', ':lat'),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece), async (pieces) => {
        await find(recruiter, { keyword: pieces.join('') });
      }),
    );
  });

  it('follows an edit, and leaves out a closed job', async () => {
    const owner = await server.recruiter();
    const job = await server.postJob(owner, { title: 'Charge Nurse', unit: 'PACU' });
    expect(await titles(owner, { keyword: 'pacu charge' })).toEqual(['Charge Nurse']);
    await owner.patch(`/jobs/${job.id}`, { title: 'Flight Nurse' }).expect(200);
    expect(await titles(owner, { keyword: 'charge' })).toEqual([]);
    expect(await titles(owner, { keyword: 'flight' })).toEqual(['Flight Nurse']);
    await owner.patch(`/jobs/${job.id}`, { status: 'closed' }).expect(200);
    expect(await titles(owner, {})).toEqual([]);
  });
});

describe('filters', () => {
  it('takes lists repeated or comma-separated, and blank parameters as left out', async () => {
    const all = ['ER RN Days', 'ICU RN Evenings', 'Travel ICU RN Nights'];
    const recruiter = await recruiterWith(all.map((title) => ({ title })));
    expect(await titles(recruiter, 'shift=day&shift=night')).toEqual([all[0], all[2]]);
    expect(await titles(recruiter, 'shift=day,night&specialty=icu')).toEqual([all[2]]);
    expect(await titles(recruiter, 'type=staff&specialty=icu')).toEqual([all[1]]);
    expect(await titles(recruiter, 'keyword&lat&lng&radius&type&specialty&shift')).toEqual(all);
  });

  it.each(['shift=brunch', 'lat=37', 'lat=91&lng=0', 'radius=-1', 'lat=x&lng=y', 'page=501'])(
    'refuses %s',
    async (query) => {
      await (await server.recruiter()).get(`/jobs?${query}`).expect(400);
    },
  );

  it('includes a job exactly at the radius, also across the date line', async () => {
    const recruiter = await recruiterWith([{ title: 'RN Adak', location: 'Adak, AK' }]);
    const [job] = (await find(recruiter, {})).items;
    const attu = { lat: 52.9, lng: 173.2 };
    const radius = milesBetween(attu, job);
    expect(await titles(recruiter, { ...attu, radius })).toEqual(['RN Adak']);
    expect(await titles(recruiter, { ...attu, radius: radius - 1e-6 })).toEqual([]);
  });

  it('keeps to a minimum pay, recent days, the license states and the own role', async () => {
    const job = { company: 'Payfield', posted: '2027-03-03', pay_unit: 'hour', pay_max: 70 };
    await recruiterWith([
      { ...job, title: 'RN Unstated', pay_max: '', pay_unit: '' },
      { ...job, title: 'RN Low', pay_max: 40 },
      { ...job, title: 'RN Old', posted: '2027-02-01' },
      { ...job, title: 'RN Away', location: 'Reno, NV', posted: '2027-03-02' },
      { ...job, title: 'Pharmacist', posted: '2027-02-02' },
    ]);
    const nurse = await server.candidate();
    const found = (query) => titles(nurse, { keyword: 'payfield', myRole: true, ...query });
    const { items } = await find(nurse, { keyword: 'payfield', myRole: true, minPay: 60 });
    expect(items.map(({ title }) => title)).toEqual(['RN Away', 'RN Old', 'RN Unstated']);
    expect(await found({ postedWithinDays: 3 })).toEqual(['RN Away', 'RN Low', 'RN Unstated']);
    expect(await found({ myStates: true })).toEqual(['RN Low', 'RN Old', 'RN Unstated']);
    expect(await found({ keyword: 'payfield pharmacist' })).toEqual(['Pharmacist']);
  });
});

describe('pages', () => {
  async function walk(user, query) {
    const pages = [];
    for (let page = 1; page;) {
      const { items, nextPage } = await find(user, { ...query, page });
      pages.push(items);
      page = nextPage;
    }
    return pages;
  }
  const newestFirst = (a, b) => b.postedAt.localeCompare(a.postedAt) || (a.id < b.id ? -1 : 1);

  it("lists the candidate's role first, each job once, and works before onboarding", async () => {
    const roles = [
      ...Array(25).fill('RN'),
      ...Array(20).fill('Pharmacist'),
      ...Array(15).fill('LPN'),
    ];
    await recruiterWith(
      roles.map((role, at) => ({
        title: `${role} ${at}`,
        company: 'Quillfield',
        posted: `2027-02-1${at % 3}`,
      })),
    );
    const query = { keyword: 'quillfield' };
    const all = (await walk(await server.signIn(), query)).flat();
    expect(all).toHaveLength(60);
    expect(all).toEqual([...all].sort(newestFirst));

    for (const profession of ['rn', 'pharmacist', 'physician']) {
      const pages = await walk(
        await server.candidate({ profession, specialties: ['general'] }),
        query,
      );
      expect(pages.map((items) => items.length)).toEqual([20, 20, 20]);
      expect(pages.flat()).toEqual([
        ...all.filter((job) => job.profession === profession),
        ...all.filter((job) => job.profession !== profession),
      ]);
    }
  });

  it.each(['page', 'after'])('skips no job when another closes, by %s', async (way) => {
    const company = `Stillwell${way}`;
    const rows = Array.from({ length: 25 }, (_, at) => ({ title: `RN ${at}`, company }));
    const recruiter = await recruiterWith(rows);
    const nurse = await server.candidate();
    const first = await find(nurse, { keyword: company });
    await recruiter.patch(`/jobs/${first.items[3].id}`, { status: 'closed' }).expect(200);
    // Another process, or another user, knows nothing of the first page.
    const second = await (way === 'page'
      ? find(nurse, { keyword: company, page: first.nextPage })
      : find(await server.candidate(), { keyword: company, page: 2, after: first.nextCursor }));
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(25);
    expect([first.total, second.total, second.items.length]).toEqual([25, 24, 5]);
  });

  it('lists every description with the phrase before those with only its words', async () => {
    const texts = ['We have a zephyr ladder.', 'A ladder. Also a zephyr.', 'Only a ladder.'];
    const recruiter = await recruiterWith(
      Array.from({ length: 210 }, (_, at) => ({ title: `RN ${at}`, description: texts[at % 3] })),
    );
    const found = (await walk(recruiter, { keyword: 'zephyr ladder' })).flat();
    const kinds = found.map(({ title }) => Number(title.slice(3)) % 3);
    expect(kinds).toEqual([...Array(70).fill(0), ...Array(70).fill(1)]);
    expect(new Set(found.map(({ id }) => id)).size).toBe(140);
  });

  it('shows look-alikes as one card without its description, and stops counting', async () => {
    await recruiterWith([
      ...Array(3).fill({ title: 'Flight RN', company: 'Manyfold', description: 'Wings.' }),
      ...Array.from({ length: 1000 }, (_, at) => ({ title: `RN ${at}`, company: 'Manyfold' })),
    ]);
    const nurse = await server.candidate();
    const flight = await find(nurse, { keyword: 'manyfold flight' });
    expect(flight).toMatchObject({ items: [{ openings: 3 }], total: 1, isCapped: false });
    expect(flight.items[0]).not.toHaveProperty('description');
    expect(await find(nurse, { keyword: 'manyfold' })).toMatchObject({
      total: 1000,
      isCapped: true,
    });
  });
});
