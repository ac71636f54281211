import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import {
  applicantsOf,
  applicationsOf,
  applyTo,
  giveCredential,
  giveResume,
  pdfNamed,
  uploadNamed,
} from '../../testing/applying';
import { startTestServer } from '../../testing/test-server';

// 23:30 on January 6 in Los Angeles.
const server = await startTestServer({ now: '2027-01-07T07:30:00Z' });
afterAll(() => server.stop());
const recruiter = await server.recruiter();
const newJob = async () => (await server.postJob(recruiter)).id;

test("an application is dated in the candidate's zone, and a second one is refused", async () => {
  const [user, jobId] = [await server.candidate(), await newJob()];
  const application = await applyTo(user, jobId);
  expect(application).toMatchObject({
    status: 'applied',
    source: 'in_app',
    appliedAt: '2027-01-06',
  });
  const { body } = await user.post('/applications', { jobId }).expect(409);
  expect(body.error).toMatchObject({ code: 'already_applied', applicationId: application.id });
  expect(await applicationsOf(user)).toEqual([application]);
});

test('what a request leaves out is not shared', async () => {
  const [user, jobId] = [await server.candidate(), await newJob()];
  const resumeId = await giveResume(user);
  await giveCredential(user);
  await user.post('/experiences', { employer: 'A', title: 'B', startDate: '2020-01-01' });
  await applyTo(user, jobId);
  expect(await applicantsOf(recruiter, jobId)).toMatchObject([
    { resume: null, experience: [], credentials: [] },
  ]);
  await recruiter.get(`/files/${resumeId}`).expect(404);
});

test('a repeat with the same client id gets the same application', async () => {
  const [user, jobId, clientId] = [await server.candidate(), await newJob(), randomUUID()];
  const first = await applyTo(user, jobId, { clientId });
  await recruiter.patch(`/jobs/${jobId}`, { status: 'closed' }).expect(200);
  expect(await applyTo(user, jobId, { clientId })).toEqual(first);
  await user.post('/applications', { jobId, clientId: randomUUID() }).expect(409);
  await user.post('/applications', { jobId }).set('Idempotency-Key', clientId).expect(201, first);
});

test('a closed job and an unknown job each have their own error', async () => {
  const [user, jobId] = [await server.candidate(), await newJob()];
  await recruiter.patch(`/jobs/${jobId}`, { status: 'closed' }).expect(200);
  const { body } = await user.post('/applications', { jobId }).expect(410);
  expect(body.error.code).toBe('job_closed');
  await user.post('/applications', { jobId: randomUUID() }).expect(404);
});

test("someone else's credential or file is refused, also in a preview", async () => {
  const [user, other, jobId] = [await server.candidate(), await server.candidate(), await newJob()];
  const sharedCredentialIds = [await giveCredential(other)];
  const resumeFileId = await uploadNamed(other, 'theirs.pdf');
  for (const path of ['/applications', '/applications/preview']) {
    await user.post(path, { jobId, sharedCredentialIds }).expect(404);
    await user.post(path, { jobId, includeResume: true, resumeFileId }).expect(404);
  }
  expect(await applicationsOf(user)).toEqual([]);
});

test('the resume and the terms stay as sent, and credentials stay live', async () => {
  const [user, jobId] = [await server.candidate(), await newJob()];
  const sentId = await giveResume(user, 'old.pdf');
  const [renewed, dropped] = [await giveCredential(user), await giveCredential(user)];
  const { id } = await applyTo(user, jobId, {
    includeResume: true,
    sharedCredentialIds: [renewed, dropped],
  });

  const laterId = await giveResume(user, 'new.pdf');
  await user.patch(`/credentials/${renewed}`, { expiresOn: '2101-01-31' }).expect(200);
  await user.delete(`/credentials/${dropped}`).expect(204);
  await recruiter.patch(`/jobs/${jobId}`, { payMin: 60, shift: 'day' }).expect(200);

  expect(await applicantsOf(recruiter, jobId)).toMatchObject([
    { resume: { name: 'old.pdf' }, credentials: [{ id: renewed, expiresOn: '2101-01-31' }] },
  ]);
  expect((await recruiter.get(`/files/${sentId}`).expect(200)).body).toEqual(pdfNamed('old.pdf'));
  await recruiter.get(`/files/${laterId}`).expect(404);
  expect((await user.get(`/applications/${id}`)).body).toMatchObject({
    resumeFileId: sentId,
    terms: { payMin: 78, shift: 'night' },
    job: { payMin: 60, shift: 'day' },
  });
});

test('the last choices are remembered, and a refused application changes none', async () => {
  const [user, jobId] = [await server.candidate(), await newJob()];
  const [kept, declined] = [await giveCredential(user), await giveCredential(user)];
  await applyTo(user, jobId, { includeResume: false, sharedCredentialIds: [kept] });
  await user.post('/applications', { jobId, includeExperience: false }).expect(409);
  expect((await user.get('/apply-preferences')).body).toEqual({
    includeExperience: true,
    includeResume: false,
    declinedCredentialIds: [declined],
  });
});

test('the recruiter hears of an application, and the candidate of each change by them', async () => {
  const [user, hirer] = [await server.candidate(), await server.recruiter()];
  for (const one of [user, hirer]) {
    await one.post('/device-tokens', { token: one.id, platform: 'ios' });
  }
  const job = await server.postJob(hirer);
  const { id } = await applyTo(user, job.id);
  await hirer.patch(`/applications/${id}`, { status: 'offer' }).expect(200);
  await hirer.patch(`/applications/${id}`, { status: 'offer' }).expect(200);
  await user.patch(`/applications/${id}`, { status: 'hired' }).expect(200);
  await server.runDueWork();

  const heard = (token: string) =>
    server.pushes(token).flatMap(({ payload }) => (payload.kind === 'application' ? payload : []));
  expect(heard(hirer.id)).toMatchObject([{ url: `/recruiter/jobs/${job.id}/applicants` }]);
  expect(heard(user.id)).toMatchObject([
    { url: `/applications/${id}`, body: 'ICU Registered Nurse: Offer' },
  ]);
});
