import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { applyTo, giveCredential, giveResume, ICU_POSITION } from '../../testing/applying';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer({ now: '2027-01-06T17:00:00Z' });
afterAll(() => server.stop());

const IN_ARIZONA = { city: 'Phoenix', state: 'AZ', requirements: { required: ['BLS', 'ACLS'] } };

test('a recruiter shortlists by state and status, and the filter agrees with each row', async () => {
  const recruiter = await server.recruiter();
  const job = await server.postJob(recruiter, IN_ARIZONA);
  await server.postJob(recruiter, { title: 'Nobody applied' });
  const ids = {};
  for (const withdraws of [false, true]) {
    for (const [name, licenses] of Object.entries({
      own: { licenseStates: ['AZ'] },
      compact: { licenseStates: ['TX'], multistateFrom: 'TX' },
      single: { licenseStates: ['TX'] },
    })) {
      const user = await server.candidate({ ...licenses, displayName: name });
      await user.post('/experiences', ICU_POSITION).expect(201);
      const sharedCredentialIds = [await giveCredential(user, { name: 'CPR' })];
      await giveCredential(user, { name: 'ACLS' });
      const { id } = await applyTo(user, job.id, { includeExperience: true, sharedCredentialIds });
      if (withdraws) await user.patch(`/applications/${id}`, { status: 'withdrawn' }).expect(200);
      else ids[name] = id;
    }
  }
  await recruiter.patch(`/applications/${ids.own}`, { status: 'offer' }).expect(200);

  for (const path of [`/jobs/${job.id}/applicants`, '/applicants']) {
    const read = async (query = {}) => (await recruiter.get(path).query(query).expect(200)).body;
    const [all, covering] = [await read(), await read({ coversState: true })];
    expect(all.counts).toEqual({ applied: 2, offer: 1, withdrawn: 3 });
    expect(covering.counts).toEqual({ applied: 1, offer: 1, withdrawn: 2 });
    expect(covering.items).toEqual(all.items.filter(({ fit }) => fit.coversState));
    expect((await read({ applicationId: ids.own })).items).toMatchObject([{ id: ids.own }]);
    expect(await read({ coversState: false })).toEqual(all);
    expect((await read({ coversState: true, status: 'applied' })).items).toMatchObject([
      {
        id: ids.compact,
        fit: {
          state: 'AZ',
          experienceMonths: 82,
          credentials: [
            { name: 'BLS', state: 'held' },
            { name: 'ACLS', state: 'missing' },
          ],
        },
      },
    ]);
  }
  const { body } = await recruiter.get('/recruiter/jobs?hasApplicants=true').expect(200);
  expect(body.items).toMatchObject([{ id: job.id, applicantCount: 6 }]);
});

const ENDINGS = {
  stands: async () => {},
  withdrawn: (user, path) => user.patch(path, { status: 'withdrawn' }).expect(200),
  saved: (user, path) => user.patch(path, { status: 'saved' }).expect(200),
  deleted: (user, path) => user.delete(path).expect(204),
};

const parts = fc.record({
  experience: fc.boolean(),
  resume: fc.boolean(),
  credentials: fc.boolean(),
});
const story = fc.record({
  chosen: parts,
  visibility: parts,
  ending: fc.constantFrom(...Object.keys(ENDINGS)),
  states: fc.shuffledSubarray(['AZ', 'NY'], { minLength: 2 }),
  card: fc.record({
    name: fc.constantFrom('BLS', 'ACLS', 'RN license'),
    expiresOn: fc.constantFrom('2026-01-01', '2027-02-01', '2030-01-01'),
  }),
  startDate: fc.constantFrom('1999-01-01', '2019-06-01'),
});

test('nothing that a recruiter receives, filters included, varies with what was not disclosed', async () => {
  await fc.assert(
    fc.asyncProperty(story, async ({ chosen, visibility, ending, states, card, startDate }) => {
      const recruiter = await server.recruiter();
      const job = await server.postJob(recruiter, IN_ARIZONA);
      const user = await server.candidate({ licenseStates: [states[0]], visibility });
      await user.post('/experiences', ICU_POSITION).expect(201);
      await giveResume(user);
      const credentialId = await giveCredential(user);
      const { id } = await applyTo(user, job.id, {
        includeExperience: chosen.experience,
        includeResume: chosen.resume,
        sharedCredentialIds: chosen.credentials ? [credentialId] : [],
      });
      const path = `/applications/${id}`;
      await ENDINGS[ending](user, path);

      const lists = [`/jobs/${job.id}/applicants`, '/applicants'].flatMap((list) =>
        ['', 'status=applied', 'coversState=true'].map((filter) => `${list}?${filter}`),
      );
      const paths = [
        ...lists,
        '/recruiter/jobs?hasApplicants=true',
        `/jobs/${job.id}/applicant-chats`,
      ];
      const received = () =>
        Promise.all(paths.map(async (one) => (await recruiter.get(one).expect(200)).text));
      const before = await received();

      const isDisclosed = (part) => ending === 'stands' && chosen[part] && visibility[part];
      await giveCredential(user, card);
      await giveResume(user, 'later.pdf');
      await user.patch('/me', { phone: '510-555-0142' }).expect(200);
      await user.patch('/profile', { travelPref: 'local_only', maxCommuteMiles: 5 }).expect(200);
      if (ending !== 'deleted') await user.patch(path, { notes: 'Mine' }).expect(200);
      if (!isDisclosed('credentials'))
        await user.patch(`/credentials/${credentialId}`, card).expect(200);
      if (!isDisclosed('experience'))
        await user.post('/experiences', { ...ICU_POSITION, startDate }).expect(201);
      if (ending !== 'stands') {
        const profile = {
          displayName: 'Renamed',
          licenseStates: [states[1]],
          specialties: ['nicu'],
        };
        await user.patch('/profile', profile).expect(200);
      }
      expect(await received()).toEqual(before);
    }),
    { numRuns: 16 },
  );
});
