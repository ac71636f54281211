import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, localDate } from '@hjs/domain/rules/calendar';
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
  const first = { ...(await applyTo(user, jobId, { clientId })), isJobClosed: true };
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
    { url: `/applications/${id}`, body: 'ICU Registered Nurse at Harbor General: Offer' },
  ]);
  expect(server.mails(user.email)).toMatchObject([{ text: expect.stringMatching(/: Offer\n/) }]);

  await user.patch('/notification-settings', { email: false }).expect(200);
  await hirer.patch(`/applications/${id}`, { status: 'rejected' }).expect(200);
  await server.runDueWork();
  expect(server.mails(user.email)).toHaveLength(1);
});

test('a recruiter gets one email a day, and every standing applicant is in one', async () => {
  const hirer = await server.recruiter();
  const [icu, pacu] = [
    await server.postJob(hirer),
    await server.postJob(hirer, { title: 'PACU RN' }),
  ];
  const subjectsAfter = async (ms: number) => {
    server.clock.advance(ms);
    await server.runDueWork();
    return server.mails(hirer.email).map(({ subject }) => subject);
  };
  await applyTo(await server.candidate(), icu.id);
  expect(await subjectsAfter(0)).toEqual(['1 new applicant']);

  const [user, quitter] = [await server.candidate(), await server.candidate()];
  for (const job of [icu, pacu]) await applyTo(user, job.id);
  await quitter.delete(`/applications/${(await applyTo(quitter, icu.id)).id}`).expect(204);
  expect(await subjectsAfter(DAY_MS - 1)).toHaveLength(1);
  expect(await subjectsAfter(1)).toEqual(['1 new applicant', '2 new applicants']);
  expect(server.mails(hirer.email)[1].text).toContain('PACU RN: 1 new applicant');
  expect(await subjectsAfter(DAY_MS)).toHaveLength(2);
});

test.each([
  { payMin: 40, payMax: 45 },
  { shifts: ['day'] },
  { jobType: 'travel' },
  { city: 'Fresno' },
  { facility: 'Harbor East' },
])(
  'terms that changed by %o since they were seen are shown before they are stored',
  async (edit) => {
    const [user, job] = [await server.candidate(), await server.postJob(recruiter)];
    await recruiter.patch(`/jobs/${job.id}`, edit).expect(200);
    const { body } = await user
      .post('/applications', { jobId: job.id, seenTerms: job })
      .expect(409);
    expect(body.error).toMatchObject({ code: 'terms_changed', terms: edit });
    expect(await applicationsOf(user)).toEqual([]);
    expect((await applyTo(user, job.id, { seenTerms: body.error.terms })).terms).toMatchObject(
      edit,
    );
  },
);

test('a new title or description needs no second look', async () => {
  const [user, job] = [await server.candidate(), await server.postJob(recruiter)];
  await recruiter.patch(`/jobs/${job.id}`, { title: 'ICU RN', description: 'New.' }).expect(200);
  await applyTo(user, job.id, { seenTerms: job });
});

test('an application to a look-alike is named, through any recruiter and once deleted', async () => {
  const [user, agency] = [await server.candidate(), await server.recruiter('Lee Tran', 'Vista')];
  const earlier = await applyTo(user, (await server.postJob(agency, { title: 'ICU - RN' })).id);
  const lookAlikes = async (title: string, as = user) => {
    const { id } = await server.postJob(recruiter, { title });
    return (await as.get(`/jobs/${id}/look-alike-applications`).expect(200)).body.items;
  };
  const { id, appliedAt } = earlier;
  const named = [{ id, appliedAt, recruiter: { name: 'Lee Tran', organization: 'Vista' } }];
  expect(await lookAlikes('icu rn')).toEqual(named);
  expect(await lookAlikes('ICU Charge RN')).toEqual([]);
  expect(await lookAlikes('icu rn', await server.candidate())).toEqual([]);
  await user.delete(`/applications/${id}`).expect(204);
  expect(await lookAlikes('icu rn')).toEqual(named);
});

test("a job's certifications are held against the wallet, and none blocks applying", async () => {
  const user = await server.candidate();
  const inDays = (days: number) =>
    addDays(localDate(server.clock.now(), 'America/Los_Angeles'), days);
  await giveCredential(user, { name: 'CPR' });
  await giveCredential(user, { name: 'ACLS', expiresOn: inDays(80) });
  await giveCredential(user, { name: 'PALS', expiresOn: inDays(-1) });
  const requirements = { required: ['BLS', 'ACLS'], later: ['PALS'], preferred: ['CCRN'] };
  const { id } = await server.postJob(recruiter, { requirements, weeks: 13 });
  expect((await user.get(`/jobs/${id}/fit`).expect(200)).body.credentials).toEqual([
    { name: 'BLS', need: 'required', state: 'held' },
    { name: 'ACLS', need: 'required', state: 'expiring' },
    { name: 'PALS', need: 'later', state: 'expired' },
    { name: 'CCRN', need: 'preferred', state: 'missing' },
  ]);
  await applyTo(user, id);
});

test('a note of up to 1,000 characters reaches the recruiter', async () => {
  const [user, jobId, coverNote] = [await server.candidate(), await newJob(), 'x'.repeat(1000)];
  await user.post('/applications', { jobId, coverNote: `${coverNote}x` }).expect(400);
  await applyTo(user, jobId, { coverNote });
  expect(await applicantsOf(recruiter, jobId)).toMatchObject([{ coverNote }]);
});
