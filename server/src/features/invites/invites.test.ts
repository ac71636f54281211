import { LIMITS } from '@hjs/domain/limits';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import { afterAll, expect, test, vi } from 'vitest';
import { applyTo } from '../../testing/applying';
import { introduce } from '../../testing/chat-socket';
import { startTestServer, uniqueEmail } from '../../testing/test-server';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = await startTestServer({
  now: '2027-01-06T17:00:00Z',
  env: {
    IOS_APP_ID: 'ABCDE12345.org.example.jobs',
    ANDROID_PACKAGE: 'org.example.jobs',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  },
});
afterAll(() => server.stop());

const invite = async (recruiter, body) => (await recruiter.post('/invites', body).expect(201)).body;
const accept = (user, token, body?) => user.post(`/invites/${token}/accept`, body);
const inboxOf = async (user) => (await user.get('/conversations').expect(200)).body.items;

test('check 8: an invite opens a conversation once', async () => {
  const [recruiter, candidate] = [await server.recruiter(), await server.candidate()];
  const job = await server.postJob(recruiter);
  const email = ` ${candidate.email.toUpperCase()} `;
  const { token, url, emailed } = await invite(recruiter, { email, jobId: job.id });
  expect([url, emailed]).toEqual([`${server.ctx.settings.publicUrl}/i/${token}`, true]);
  expect(server.mails(candidate.email)).toMatchObject([{ text: expect.stringContaining(url) }]);

  const { conversationId } = (await accept(candidate, token).expect(200)).body;
  expect(await inboxOf(candidate)).toMatchObject([
    { id: conversationId, partner: { name: 'Sam Okafor' }, job: { title: job.title } },
  ]);
  expect((await accept(candidate, token).expect(410)).body.error.code).toBe('invite_used');
  expect((await server.anonymous.get(`/i/${token}`).expect(410)).text).toContain(
    'already been used',
  );
});

test('fetching the link does not use it up, and its page shows names as text', async () => {
  const recruiter = await server.recruiter('<b>Sam</b>');
  const candidate = await server.candidate();
  const { token } = await invite(recruiter, { email: candidate.email });
  for (let visit = 0; visit < 3; visit++) {
    const { text } = await server.anonymous.get(`/i/${token}`).expect(200);
    expect(text).toContain('&lt;b&gt;Sam&lt;/b&gt; of Harbor Staffing');
    expect(text).toContain(`href="/app/invite/${token}"`);
    expect(text).not.toContain(candidate.email);
  }
  await accept(candidate, token).expect(200);
  await server.anonymous.get('/i/%00unknown').expect(404);
});

test('people who accept at the same moment give one conversation', async () => {
  const recruiter = await server.recruiter();
  const people = await Promise.all([1, 2, 3, 4].map(() => server.candidate()));
  for (let round = 0; round < 4; round++) {
    const { token } = await invite(recruiter, { email: uniqueEmail(), sendEmail: false });
    const answers = await Promise.all(people.map((one) => accept(one, token, { confirm: true })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 410, 410, 410]);
    if (round === 0) expect(await inboxOf(recruiter)).toHaveLength(1);
  }
});

test('another address must confirm without seeing the invited one, and a recruiter cannot accept', async () => {
  const [recruiter, candidate] = [await server.recruiter(), await server.candidate()];
  const email = uniqueEmail('invited');
  const { token } = await invite(recruiter, { email });
  await accept(await server.recruiter(), token, { confirm: true }).expect(403);
  const refusal = await accept(candidate, token).expect(409);
  expect(refusal.body.error.code).toBe('confirm_required');
  expect(refusal.text).not.toContain(email);
  await accept(candidate, token, { confirm: true }).expect(200);
  const stored = JSON.stringify(await server.ctx.db('invites'));
  expect([stored.includes(token), stored.includes(email)]).toEqual([false, false]);
});

test('two people have one conversation, about the job of the latest invite that named one', async () => {
  const [recruiter, candidate] = [await server.recruiter(), await server.candidate()];
  const job = await server.postJob(recruiter);
  const ids = await Promise.all([introduce(recruiter, candidate), introduce(recruiter, candidate)]);
  ids.push(await introduce(recruiter, candidate, job.id), await introduce(recruiter, candidate));
  expect(new Set(ids).size).toBe(1);
  expect(await inboxOf(recruiter)).toMatchObject([{ job: { id: job.id } }]);
  await (
    await server.recruiter()
  )
    .post('/invites', { email: uniqueEmail(), jobId: job.id })
    .expect(404);
});

test('an invite lasts 14 days', async () => {
  const [recruiter, candidate] = [await server.recruiter(), await server.candidate()];
  const first = await invite(recruiter, { email: candidate.email });
  const second = await invite(recruiter, { email: candidate.email });
  server.clock.advance(14 * DAY_MS - 1);
  await accept(candidate, first.token).expect(200);
  server.clock.advance(1);
  await server.runDueWork();
  expect((await accept(candidate, second.token).expect(410)).body.error.code).toBe(
    'invite_expired',
  );
});

test('a failing mail server still gives a link that works', async () => {
  const [recruiter, candidate] = [await server.recruiter(), await server.candidate()];
  vi.spyOn(server.ctx.mailer, 'send').mockRejectedValueOnce(new Error('Down.'));
  const { token, emailed } = await invite(recruiter, { email: candidate.email });
  expect(emailed).toBe(false);
  await accept(candidate, token).expect(200);
});

test('the daily cap holds under parallel requests', async () => {
  const recruiter = await server.recruiter();
  const send = () => recruiter.post('/invites', { email: uniqueEmail(), sendEmail: false });
  await send().expect(201);
  await server.ctx.db.raw(
    `insert into invites (id, recruiter_id, token_hash, email_hash, created_at, expires_at)
     select gen_random_uuid(), recruiter_id, token_hash || n, email_hash, created_at, expires_at
     from invites, generate_series(1, ?) n where recruiter_id = ?`,
    [LIMITS.invitesPerDay - 2, recruiter.id],
  );
  const answers = await Promise.all([send(), send(), send()]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 429, 429]);
  server.clock.advance(DAY_MS);
  await send().expect(201);
});

test('a recruiter who invites an applicant never learns the address', async () => {
  const [recruiter, candidate] = [await server.recruiter(), await server.candidate()];
  const job = await server.postJob(recruiter);
  const { id } = (await candidate.post('/applications', { jobId: job.id }).expect(201)).body;
  const path = `/applications/${id}/invite`;
  const chats = `/jobs/${job.id}/applicant-chats`;
  await (await server.recruiter()).post(path).expect(404);
  await (await server.candidate()).get(path).expect(404);
  expect((await recruiter.get(chats)).body.items).toEqual([]);

  const seen = await Promise.all([
    recruiter.post(path).expect(201),
    recruiter.post(path).expect(201),
  ]);
  expect((await recruiter.get(chats)).body.items).toEqual([
    { applicationId: id, conversationId: null },
  ]);
  await server.runDueWork();
  const { token, from } = (await candidate.get(path).expect(200)).body.invite;
  expect(from).toBe('Sam Okafor of Harbor Staffing');
  expect(server.mails(candidate.email)).toMatchObject([
    { text: expect.stringContaining(`/i/${token}`) },
  ]);

  const { conversationId } = (await accept(candidate, token).expect(200)).body;
  expect((await candidate.get(path)).body).toEqual({ invite: null, conversationId });
  expect((await recruiter.post(path)).body).toEqual({ applicationId: id, conversationId });
  for (const read of [chats, '/conversations', `/conversations/${conversationId}`]) {
    seen.push(await recruiter.get(read).expect(200));
  }
  const learned = JSON.stringify([seen.map(({ text }) => text), server.mails(recruiter.email)]);
  expect([learned.includes(candidate.email), learned.includes(token)]).toEqual([false, false]);
});

test('an applicant who withdrew cannot be invited', async () => {
  const [recruiter, candidate] = [await server.recruiter(), await server.candidate()];
  const jobId = (await server.postJob(recruiter)).id;
  const { id } = (await candidate.post('/applications', { jobId }).expect(201)).body;
  await candidate.patch(`/applications/${id}`, { status: 'withdrawn' }).expect(200);
  await recruiter.post(`/applications/${id}/invite`).expect(409);
});

const itemsOf = async (user, path) => (await user.get(path).expect(200)).body.items;
const isStored = async (text) => JSON.stringify(await server.ctx.db('invites')).includes(text);
const noticesOf = ({ id }) =>
  server.ctx.db('notifications').where({ userId: id, kind: 'message', withdrawn: false });

async function invitedApplicant() {
  const [recruiter, candidate] = [await server.recruiter(), await server.candidate()];
  const job = await server.postJob(recruiter);
  const application = await applyTo(candidate, job.id);
  await recruiter.post(`/applications/${application.id}/invite`).expect(201);
  const [received] = await itemsOf(candidate, '/received-invites');
  return { recruiter, candidate, job, application, received };
}

test('a typed address is listed, and kept only until its invite is cancelled or expires', async () => {
  const [recruiter, candidate] = [await server.recruiter(), await server.candidate()];
  const [meant, mistyped] = [uniqueEmail(), uniqueEmail()];
  await invite(recruiter, { email: meant });
  server.clock.advance(1);
  const { token } = await invite(recruiter, { email: mistyped });
  const sent = await itemsOf(recruiter, '/invites');
  expect(sent.map(({ to }) => to)).toEqual([mistyped, meant]);

  const cancel = `/invites/${sent[0].id}/cancel`;
  await (await server.recruiter()).post(cancel).expect(404);
  await recruiter.post(cancel).expect(204);
  await recruiter.post(cancel).expect(404);
  await accept(candidate, token, { confirm: true }).expect(410);
  expect([await isStored(mistyped), await isStored(meant)]).toEqual([false, true]);

  server.clock.advance(14 * DAY_MS);
  await server.runDueWork();
  expect([await itemsOf(recruiter, '/invites'), await isStored(meant)]).toEqual([[], false]);
});

test('of a cancel and an accept at the same moment, exactly one succeeds', async () => {
  const { recruiter, candidate, received } = await invitedApplicant();
  const answers = await Promise.all([
    accept(candidate, received.token),
    recruiter.post(`/invites/${received.id}/cancel`),
  ]);
  expect(answers.filter(({ ok }) => ok)).toHaveLength(1);
  expect(await inboxOf(candidate)).toHaveLength(answers[0].ok ? 1 : 0);
});

test('an applicant is listed by name, and a cancel takes back all that she was sent', async () => {
  const { recruiter, candidate, job, received } = await invitedApplicant();
  const { id, expiresAt } = received;
  expect(received).toMatchObject({ from: 'Sam Okafor of Harbor Staffing', jobTitle: job.title });
  expect(await itemsOf(recruiter, '/invites')).toEqual([
    { id, expiresAt, to: 'Dana Reyes', jobTitle: job.title },
  ]);
  expect([await isStored(candidate.email), (await noticesOf(candidate)).length]).toEqual([
    false,
    1,
  ]);

  await recruiter.post(`/invites/${id}/cancel`).expect(204);
  await server.runDueWork();
  expect(await itemsOf(candidate, '/received-invites')).toEqual([]);
  expect([await noticesOf(candidate), server.mails(candidate.email)]).toEqual([[], []]);
});

test('a dismissed invite leaves the Inbox only, and its acceptance is announced', async () => {
  const { recruiter, candidate, received } = await invitedApplicant();
  await (await server.candidate()).delete(`/received-invites/${received.id}`).expect(404);
  await candidate.delete(`/received-invites/${received.id}`).expect(204);
  expect(await itemsOf(candidate, '/received-invites')).toEqual([]);
  expect(await itemsOf(recruiter, '/invites')).toHaveLength(1);

  const { conversationId } = (await accept(candidate, received.token).expect(200)).body;
  expect(await noticesOf(recruiter)).toMatchObject([
    { body: 'Dana Reyes is ready to chat.', url: `/conversations/${conversationId}` },
  ]);
  expect(await itemsOf(recruiter, '/invites')).toEqual([]);
});

test('a chat begun by another link ends the wait, and leads to the application', async () => {
  const { recruiter, candidate, job, application } = await invitedApplicant();
  server.clock.advance(1);
  const later = await applyTo(candidate, (await server.postJob(recruiter)).id);
  await introduce(recruiter, candidate, job.id);
  expect(await itemsOf(candidate, '/received-invites')).toEqual([]);
  const linked = async (user) => (await inboxOf(user))[0].application?.id;
  expect([await linked(candidate), await linked(recruiter)]).toEqual([
    application.id,
    application.id,
  ]);
  await candidate.delete(`/applications/${application.id}`).expect(204);
  expect([await linked(candidate), await linked(recruiter)]).toEqual([later.id, application.id]);
  await candidate.put(`/blocks/${recruiter.id}`).expect(204);
  expect(await linked(recruiter)).toBeUndefined();
});

test.each([
  ['blocks him', ({ candidate, recruiter }) => candidate.put(`/blocks/${recruiter.id}`)],
  ['deletes her account', ({ candidate }) => candidate.delete('/me')],
])('the recruiter’s invites look the same when an applicant %s', async (_, leave) => {
  const { recruiter, candidate, received } = await invitedApplicant();
  await leave({ recruiter, candidate }).expect(204);
  expect(await itemsOf(recruiter, '/invites')).toEqual([]);
  await recruiter.post(`/invites/${received.id}/cancel`).expect(404);
  await invite(recruiter, { email: candidate.email });
  const [typed] = await itemsOf(recruiter, '/invites');
  await recruiter.post(`/invites/${typed.id}/cancel`).expect(204);
});

test('the app-link files come from the settings and claim only invites', async () => {
  const apple = await server.anonymous.get('/.well-known/apple-app-site-association').expect(200);
  expect(apple.body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.org.example.jobs'], components: [{ '/': '/i/*' }] },
  ]);
  const android = await server.anonymous.get('/.well-known/assetlinks.json').expect(200);
  expect(android.body[0].target).toMatchObject({
    package_name: 'org.example.jobs',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});
