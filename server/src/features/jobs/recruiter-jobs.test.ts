import { afterAll, expect, test } from 'vitest';
import { applyTo } from '../../testing/applying';
import { csvText } from '../../testing/csv';
import { createImporter } from '../../testing/job-import';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer({ now: '2027-01-06T17:00:00Z' });
afterAll(() => server.stop());

const listOf = async (recruiter, query = {}) =>
  (await recruiter.get('/recruiter/jobs').query(query).expect(200)).body;
const titlesOf = async (recruiter, query = {}) =>
  (await listOf(recruiter, query)).items.map(({ title }) => title);

test('a recruiter lists their own jobs, newest first, open apart from closed', async () => {
  const recruiter = await server.recruiter();
  await server.postJob(await server.recruiter(), { title: "Someone else's" });
  const ids = [];
  for (const title of ['Oldest', 'Filled', 'Newest']) {
    server.clock.advance(1000);
    ids.push((await server.postJob(recruiter, { title })).id);
  }
  await applyTo(await server.candidate(), ids[0]);
  await applyTo(await server.candidate(), ids[0]);
  await applyTo(await server.candidate(), ids[1]);
  await recruiter.patch(`/jobs/${ids[1]}`, { status: 'closed' }).expect(200);

  expect((await listOf(recruiter)).items).toMatchObject([
    { title: 'Newest', applicantCount: 0 },
    { title: 'Oldest', applicantCount: 2 },
  ]);
  expect((await listOf(recruiter, { status: 'closed', keyword: 'filled' })).items).toMatchObject([
    { title: 'Filled', applicantCount: 1 },
  ]);
  // Each alternative of the search stays within the recruiter's own jobs.
  expect(await titlesOf(recruiter, { keyword: 'someone' })).toEqual([]);
  await (await server.candidate()).get('/recruiter/jobs').expect(403);
});

const searcher = await server.recruiter();
await server.postJob(searcher, { title: 'MICU RN', facility: "St. Mary's", city: 'Oakland' });
await server.postJob(searcher, {
  title: 'Circulator',
  specialty: 'operating_room',
  description: 'x',
});
await server.postJob(searcher, { title: 'Orthopedic RN', specialty: 'med_surg', description: 'x' });

test.each([
  ['icu', ['MICU RN']],
  ['oakl', ['MICU RN']],
  ['marys mic', ['MICU RN']],
  ['OR', ['Circulator']],
  ['ortho', ['Orthopedic RN']],
  ['ortho oakland', []],
  ["%_ \\ ':* & (!", ['Circulator', 'MICU RN', 'Orthopedic RN']],
  ['看護師', []],
])('searching for %s finds %j', async (keyword, titles) => {
  expect((await titlesOf(searcher, { keyword })).sort()).toEqual(titles);
});

test('300 jobs posted at one moment come once each, 20 to a page', async () => {
  const { recruiter, load } = await createImporter(server);
  const rows = Array.from({ length: 300 }, (_, n) => ({ title: `RN ${n}`, location: 'Reno, NV' }));
  await load(csvText(rows));

  const titles = [];
  for (let page = 1; page !== undefined;) {
    const { items, nextPage } = await listOf(recruiter, { page });
    expect(items).toHaveLength(20);
    titles.push(...items.map(({ title }) => title));
    page = nextPage;
  }
  expect(titles.sort()).toEqual(rows.map(({ title }) => title).sort());
});
