import { DAY_MS } from '@hjs/domain/rules/calendar';
import { milesBetween } from '@hjs/domain/rules/distance';
import { NO_REQUIREMENTS } from '@hjs/domain/schemas/job';
import { afterAll, expect, test } from 'vitest';
import { ICU_JOB } from '../../testing/samples';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer({ now: '2027-01-06T17:00:00Z' });
afterAll(() => server.stop());
const recruiter = await server.recruiter();

test('a posted job is placed, dated and readable by candidates', async () => {
  const job = await server.postJob(recruiter, { city: 'saint paul', state: 'MN', payMin: 41.25 });
  expect(job).toMatchObject({
    licenseStateRequired: 'MN',
    status: 'open',
    unit: null,
    payMin: 41.25,
  });
  expect(job.postedAt).toBe(server.clock.now().toISOString());
  expect([Math.round(job.lat), Math.round(job.lng)]).toEqual([45, -93]);
  expect((await (await server.candidate()).get(`/jobs/${job.id}`)).body).toMatchObject(job);
});

test('an edit keeps what it omits, and the posting date', async () => {
  const job = await server.postJob(recruiter, { unit: '4 West' });
  server.clock.advance(DAY_MS);
  const { body } = await recruiter.patch(`/jobs/${job.id}`, { title: 'MICU RN', status: 'closed' });
  expect(body).toEqual({ ...job, title: 'MICU RN', status: 'closed' });
  expect((await recruiter.patch(`/jobs/${job.id}`, { unit: null })).body.unit).toBeNull();
});

test.each([
  [undefined, 'TX'],
  ['NV', 'NV'],
])('a job that required %s requires %s after moving to Texas', async (given, after) => {
  const job = await server.postJob(recruiter, { licenseStateRequired: given });
  const { body } = await recruiter.patch(`/jobs/${job.id}`, { city: 'Austin', state: 'TX' });
  expect([body.licenseStateRequired, Math.round(body.lat)]).toEqual([after, 30]);
});

test.each([
  ['payMax', { payMin: 100 }],
  ['payMin', { payMin: 0 }],
  ['specialty', { profession: 'pharmacist' }],
  ['city', { city: 'Nowhereville' }],
  ['zip', { zip: '92101' }],
  ['zip', { zip: '00000' }],
  ['shifts', { shifts: [] }],
  ['url', { url: 'javascript:alert(1)' }],
  ['url', { url: 'https://example.org@example.com/' }],
  ['weeks', { weeks: 1.5 }],
  ['expiresOn', { expiresOn: '2027-01-01' }],
])('a fault in %s is refused in a post and in an edit', async (field, changes) => {
  const job = await server.postJob(recruiter);
  const posted = await recruiter.post('/jobs', { ...ICU_JOB, ...changes }).expect(400);
  const edited = await recruiter.patch(`/jobs/${job.id}`, changes).expect(400);
  for (const { body } of [posted, edited]) expect(Object.keys(body.error.fields)).toEqual([field]);
});

test("another recruiter's job does not exist, and a candidate cannot post", async () => {
  const job = await server.postJob(recruiter);
  const other = await server.recruiter();
  await other.get(`/jobs/${job.id}`).expect(404);
  await other.patch(`/jobs/${job.id}`, { status: 'closed' }).expect(404);
  await (await server.candidate()).post('/jobs', ICU_JOB).expect(403);
  expect((await recruiter.get(`/jobs/${job.id}`)).body).toMatchObject(job);
});

test('the optional facts are kept, changed one by one and cleared', async () => {
  const facts = {
    level: 'leadership',
    weeks: 13,
    hoursPerWeek: 37.5,
    url: 'https://example.org/a?b=1',
  };
  const requirements = { required: ['CPR', 'Unit ladder II'], preferred: ['BLS', 'CCRN'] };
  const job = await server.postJob(recruiter, { ...facts, requirements });
  expect(job).toMatchObject({
    ...facts,
    recruiter: { name: expect.any(String) },
    listedAt: job.postedAt,
    requirements: {
      required: ['BLS', 'Unit ladder II'],
      later: [],
      preferred: ['CCRN'],
      experienceMonths: null,
    },
  });
  const edit = async (changes) =>
    (await recruiter.patch(`/jobs/${job.id}`, changes).expect(200)).body;
  expect(await edit({ requirements: { experienceMonths: 18 } })).toEqual({
    ...job,
    requirements: { ...job.requirements, experienceMonths: 18 },
  });
  const cleared = { weeks: null, hoursPerWeek: null, url: null };
  expect(await edit({ ...cleared, level: null, requirements: null })).toEqual({
    ...job,
    ...cleared,
    level: 'staff',
    requirements: NO_REQUIREMENTS,
  });
});

test('a reading follows the description and shows its words, until the recruiter enters the fact', async () => {
  const { id } = await server.postJob(recruiter, { description: 'BLS required.' });
  async function after(changes) {
    await recruiter.patch(`/jobs/${id}`, changes).expect(200);
    const { requirements, quotes } = (await recruiter.get(`/jobs/${id}`)).body;
    return [requirements.required, quotes];
  }
  const read = (name) => [
    [name],
    [{ fact: 'certifications', name, words: expect.stringContaining(name) }],
  ];
  expect(await after({})).toEqual(read('BLS'));
  expect(await after({ description: 'ACLS required.' })).toEqual(read('ACLS'));
  expect(await after({ requirements: { required: [] } })).toEqual([[], []]);
  expect(await after({ description: 'PALS required.' })).toEqual([[], []]);
});

test('a job on several shifts scores, is found and is applied to on any of them', async () => {
  const place = { city: 'Boise', state: 'ID' };
  const job = await server.postJob(recruiter, { ...place, shifts: ['evening', 'night'] });
  expect(job.shift).toBe('evening');
  const nurse = await server.candidate({ licenseStates: ['ID'], shifts: ['night'] });
  expect((await nurse.get('/feed')).body.items).toMatchObject([{ job, parts: { shift: 25 } }]);
  const found = async (shift) => (await nurse.get(`/jobs?keyword=boise&shift=${shift}`)).body.items;
  expect([await found('evening'), await found('night'), await found('day')]).toMatchObject([
    [{ id: job.id }],
    [{ id: job.id }],
    [],
  ]);
  const { body } = await nurse.post('/applications', { jobId: job.id }).expect(201);
  expect(body.terms).toMatchObject({ shift: 'evening', shifts: ['evening', 'night'] });
  expect((await recruiter.patch(`/jobs/${job.id}`, { shift: 'day' })).body.shifts).toEqual(['day']);
});

test.each([{ city: 'Houston', zip: '77082' }, { city: '77082' }, { city: 'Houston, TX 77082' }])(
  'a job posted at %o lies at that ZIP code until it moves',
  async (place) => {
    const [{ lat, lng }] = (await recruiter.get('/cities?q=77082')).body.items;
    const job = await server.postJob(recruiter, { ...place, state: 'TX' });
    expect(job).toMatchObject({ city: 'Houston', zip: '77082', lat, lng });
    const edit = async (changes) =>
      (await recruiter.patch(`/jobs/${job.id}`, changes).expect(200)).body;
    expect(await edit({ city: 'Houston', unit: '2 East' })).toMatchObject({ lat, lng });
    expect(milesBetween(await edit({ zip: null }), job)).toBeGreaterThan(10);
    expect(await edit({ zip: '77082' })).toMatchObject({ lat, lng });
    expect(await edit({ city: 'Austin' })).toMatchObject({ city: 'Austin', zip: null });
  },
);

test('look-alikes share a key, whatever the case, punctuation, order of shifts or pay', async () => {
  async function keyOf(changes) {
    const { id } = await server.postJob(recruiter, {
      title: 'RN - ICU',
      shifts: ['day', 'night'],
      ...changes,
    });
    return (await server.ctx.db('jobs').where({ id }).first()).lookAlikeKey;
  }
  const key = await keyOf({});
  for (const same of [{ title: 'rn–(icu)\u00a0' }, { shifts: ['night', 'day'] }, { payMin: 80 }]) {
    expect(await keyOf(same)).toBe(key);
  }
  for (const other of [
    ...[
      { title: 'RN - ICU 2' },
      { title: 'RN - ICU 夜' },
      { facility: 'Lakeside' },
      { city: 'Oakland' },
    ],
    ...[{ unit: '4 West' }, { specialty: 'nicu' }, { shifts: ['day'] }, { jobType: 'travel' }],
  ]) {
    expect(await keyOf(other)).not.toBe(key);
  }
});
