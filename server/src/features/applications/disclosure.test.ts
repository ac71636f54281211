import { LIMITS } from '@hjs/domain/limits';
import { afterAll, expect, test } from 'vitest';
import {
  applicantsOf,
  applyTo,
  giveCredential,
  giveResume,
  ICU_POSITION,
  uploadNamed,
} from '../../testing/applying';
import { startTestServer } from '../../testing/test-server';
import { applicantCounts } from '../jobs/recruiter-jobs';
import { recordsChanged, refreshApps } from '../notifications/changes';

const server = await startTestServer({ now: '2027-01-06T17:00:00Z' });
afterAll(() => server.stop());

/** A candidate with one of everything, and a credential that is never chosen. */
async function fullCandidate() {
  const user = await server.candidate();
  await user.patch('/me', { phone: '510-555-0142' }).expect(200);
  await user.post('/experiences', ICU_POSITION).expect(201);
  const resume = await giveResume(user);
  const [card, unchosenCard] = [await uploadNamed(user, 'a.pdf'), await uploadNamed(user, 'b.pdf')];
  const credential = await giveCredential(user, { fileId: card });
  await giveCredential(user, { name: 'Unchosen', fileId: unchosenCard });
  const all = {
    includeExperience: true,
    includeResume: true,
    sharedCredentialIds: [credential],
    coverNote: 'Free from March.',
  };
  return { user, resume, card, unchosenCard, credential, all };
}

async function applyWithEverything() {
  const [candidate, recruiter] = [await fullCandidate(), await server.recruiter()];
  const job = await server.postJob(recruiter);
  const { id } = await applyTo(candidate.user, job.id, candidate.all);
  const sees = async () => ({
    applicants: await applicantsOf(recruiter, job.id),
    downloads: [
      (await recruiter.get(`/files/${candidate.resume}`)).status,
      (await recruiter.get(`/files/${candidate.card}`)).status,
    ],
  });
  return { ...candidate, recruiter, job, path: `/applications/${id}`, sees };
}

const COMBINATIONS = Array.from({ length: 8 }, (_, bits) => ({
  experience: Boolean(bits & 1),
  resume: Boolean(bits & 2),
  credentials: Boolean(bits & 4),
}));

test.each(COMBINATIONS)(
  'with %o chosen, each visibility gives what both allow, as previewed',
  async (chosen) => {
    const { user, resume, card, unchosenCard, credential } = await fullCandidate();
    const recruiter = await server.recruiter();
    const { id: jobId } = await server.postJob(recruiter);
    const choices = {
      includeExperience: chosen.experience,
      includeResume: chosen.resume,
      sharedCredentialIds: chosen.credentials ? [credential] : [],
    };
    await applyTo(user, jobId, choices);

    for (const visibility of COMBINATIONS) {
      await user.patch('/profile', { visibility }).expect(200);
      const both = (part: keyof typeof chosen) => chosen[part] && visibility[part];
      const { body: preview } = await user.post('/applications/preview', { jobId, ...choices });
      expect(preview).toMatchObject({
        experience: both('experience') ? [ICU_POSITION] : [],
        resume: both('resume') ? { id: resume } : null,
        credentials: both('credentials') ? [{ id: credential, file: { id: card } }] : [],
      });
      const applicants = await applicantsOf(recruiter, jobId);
      const { profile, coverNote, experience, resume: sent, credentials } = applicants[0];
      expect({ profile, coverNote, experience, resume: sent, credentials }).toEqual(preview);
      expect((await recruiter.get('/applicants')).body.items).toEqual(applicants);
      await recruiter.get(`/files/${resume}`).expect(both('resume') ? 200 : 404);
      await recruiter.get(`/files/${card}`).expect(both('credentials') ? 200 : 404);
      await recruiter.get(`/files/${unchosenCard}`).expect(404);
    }
  },
);

test('no answer to a recruiter holds contact details, the home, notes or interviews', async () => {
  const { user, recruiter, job, path } = await applyWithEverything();
  await user.patch(path, { notes: 'private-note' }).expect(200);
  const interview = { startsAt: '2027-01-09T18:00:00Z', type: 'phone', where: 'private-place' };
  await user.post(`${path}/interviews`, interview).expect(201);
  const answers = [
    await recruiter.get(`/jobs/${job.id}/applicants`).expect(200),
    await recruiter.get('/applicants').expect(200),
    await recruiter.patch(path, { status: 'offer' }).expect(200),
    await recruiter.get(path).expect(403),
  ];
  const text = answers.map((answer) => answer.text).join();
  expect(text).toContain('Dana Reyes');
  const secrets = [user.email, '555-0142', '37.80', '122.27', 'Oakland', 'private-', '2027-01-09'];
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
});

test('another recruiter or candidate gets 404', async () => {
  const { job, path, resume, card } = await applyWithEverything();
  const [stranger, peer] = [await server.recruiter(), await server.candidate()];
  await stranger.get(`/jobs/${job.id}/applicants`).expect(404);
  expect((await stranger.get('/applicants')).body.items).toEqual([]);
  await peer.get(path).expect(404);
  await peer.delete(path).expect(404);
  for (const one of [stranger, peer]) {
    await one.patch(path, { status: 'rejected' }).expect(404);
    for (const file of [resume, card]) await one.get(`/files/${file}`).expect(404);
  }
});

const NOTHING = {
  applicants: [
    { experience: [], resume: null, credentials: [], coverNote: null, canChangeStatus: false },
  ],
  downloads: [404, 404],
};

test('withdrawing ends access at once, until the candidate undoes it', async () => {
  const { user, path, sees } = await applyWithEverything();
  const before = await sees();
  expect(before.downloads).toEqual([200, 200]);
  await user.patch(path, { status: 'withdrawn' }).expect(200);
  expect(await sees()).toMatchObject(NOTHING);
  await user.patch(path, { status: 'saved', resumeSharing: false }).expect(200);
  expect(await sees()).toMatchObject(NOTHING);
  const { body } = await user.patch(path, { status: 'offer', resumeSharing: false }).expect(409);
  expect(body.error.code).toBe('confirm_required');
  expect(await sees()).toMatchObject(NOTHING);
  await user.patch(path, { status: 'applied' }).expect(200);
  expect(await sees()).toEqual(before);
});

test('once deleted, no later change of the profile reaches the recruiter, until it is restored', async () => {
  const { user, path, sees } = await applyWithEverything();
  await user.patch(path, { status: 'withdrawn' }).expect(200);
  const before = await sees();
  await user.patch('/profile', { displayName: 'Dana Cole', licenseStates: ['NV'] }).expect(200);
  await user.delete(path).expect(204);
  expect(await sees()).toEqual(before);
  await user.post(`${path}/restore`).expect(200);
  expect(await sees()).toEqual(before);
  await user.patch(path, { status: 'applied' }).expect(200);
  expect((await sees()).applicants).toMatchObject([{ profile: { displayName: 'Dana Cole' } }]);
});

test('deleting a decided application ends access too', async () => {
  const { user, path, sees } = await applyWithEverything();
  await user.patch(path, { status: 'rejected' }).expect(200);
  await user.delete(path).expect(204);
  expect(await sees()).toMatchObject(NOTHING);
});

test('a deleted account is seen by nobody, before any purge', async () => {
  const { user, recruiter, job, path, sees } = await applyWithEverything();
  const { db } = server.ctx;
  expect(await applicantCounts(db, [job.id])).toEqual(new Map([[job.id, 1]]));
  await db('users').where({ id: user.id }).update({ deletedAt: server.clock.now() });
  expect(await sees()).toEqual({ applicants: [], downloads: [404, 404] });
  expect(await applicantCounts(db, [job.id])).toEqual(new Map());
  await recruiter.patch(path, { status: 'offer' }).expect(404);
});

test('applicants come in pages, at a number of queries that does not grow', async () => {
  const recruiter = await server.recruiter();
  const job = await server.postJob(recruiter);
  const ids = [];
  for (let count = 0; count <= LIMITS.pageSize; count += 1) {
    const user = await server.candidate();
    const sharedCredentialIds = [await giveCredential(user)];
    ids.unshift((await applyTo(user, job.id, { sharedCredentialIds })).id);
    server.clock.advance(1000);
  }
  async function read(page: number) {
    let queries = 0;
    const count = () => (queries += 1);
    server.ctx.db.on('query', count);
    const { body } = await recruiter.get(`/jobs/${job.id}/applicants?page=${page}`);
    server.ctx.db.off('query', count);
    return { ...body, queries };
  }
  const [first, second] = [await read(1), await read(2)];
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect([first.nextPage, second.nextPage]).toEqual([2, undefined]);
  expect([first.counts, second.counts]).toEqual([{ applied: ids.length }, undefined]);
  expect(first.queries).toBe(second.queries + 1);
});

test("a recruiter's app is told of a change only when it shows", async () => {
  const [{ user, credential }, recruiter] = [await fullCandidate(), await server.recruiter()];
  const job = await server.postJob(recruiter);
  await applyTo(user, job.id, { sharedCredentialIds: [credential], includeExperience: false });
  const unshared = await giveCredential(user, { name: 'ACLS' });

  const { ctx } = server;
  let told = [];
  ctx.events.subscribe(recordsChanged, ({ userId }) => told.push(userId));
  async function isToldOf(request) {
    told = [];
    expect((await request).ok).toBe(true);
    // Events arrive in order, so the last shows that all have.
    await refreshApps(ctx, ctx.db, ['last']);
    await expect.poll(() => told.at(-1)).toBe('last');
    return told.includes(recruiter.id);
  }

  expect(await isToldOf(user.patch(`/credentials/${unshared}`, { number: '1' }))).toBe(false);
  expect(await isToldOf(user.patch(`/credentials/${credential}`, { notes: 'Own' }))).toBe(false);
  expect(await isToldOf(user.patch('/profile', { travelPref: 'travel_only' }))).toBe(false);
  expect(await isToldOf(user.post('/experiences', ICU_POSITION))).toBe(false);
  expect(await isToldOf(user.patch(`/credentials/${credential}`, { number: '2' }))).toBe(true);
  expect(await isToldOf(user.patch('/profile', { displayName: 'New Name' }))).toBe(true);
  expect(await isToldOf(user.delete(`/credentials/${credential}`))).toBe(true);
});
