import { DAY_MS, MINUTE_MS } from '@hjs/domain/rules/calendar';
import { LIMITS } from '@hjs/domain/limits';
import { afterAll, describe, expect, test } from 'vitest';
import { operatorCommands } from '../../operator/commands/all';
import { applicantsOf, applyTo, giveCredential, giveResume } from '../../testing/applying';
import { connectChat, introduce, openSocket, startChat } from '../../testing/chat-socket';
import { createSubscriber } from '../../testing/saved-searches';
import { startTestServer } from '../../testing/test-server';
import { queueMail } from '../notifications/mail';

const server = await startTestServer({ now: '2027-01-06T20:00:00Z' });
afterAll(() => server.stop());

const operate = (name, input = {}) =>
  operatorCommands.find((command) => command.name === name).run(input, { ctx: server.ctx });
const read = async (user, path) => (await user.get(path).expect(200)).body;
const textOf = async (user, path) => (await user.get(path).expect(200)).text;
const codeOf = async (request) => (await request).body.error?.code;

const block = ({ candidate, recruiter }) => candidate.put(`/blocks/${recruiter.id}`).expect(204);
const unblock = ({ candidate, recruiter }) =>
  candidate.delete(`/blocks/${recruiter.id}`).expect(204);
const suspend = ({ recruiter }) => operate('suspend-recruiter', { email: recruiter.email });
const reinstate = ({ recruiter }) => operate('reinstate-recruiter', { email: recruiter.email });

/** Jobs of one test would fill the briefs of the next. */
const closeAllJobs = () => server.ctx.db('jobs').update({ status: 'closed' });

async function nextMorning() {
  server.clock.advance(DAY_MS);
  await server.runDueWork();
}

describe.each([
  ['a block', block, unblock],
  ['a suspension', suspend, reinstate],
])('%s', (kind, bar, lift) => {
  test("takes the recruiter's jobs out of every list, until it is lifted", async () => {
    await closeAllJobs();
    const { user: candidate, save } = await createSubscriber(server);
    const [recruiter, other] = [await server.recruiter(), await server.recruiter()];
    const search = await save();
    const [job, kept] = [await server.postJob(recruiter), await server.postJob(other)];
    for (const { id } of [job, kept]) await candidate.put(`/saved-jobs/${id}`).expect(204);
    await nextMorning();
    const lists = [
      '/feed',
      '/matches',
      '/jobs',
      '/jobs?keyword=icu',
      '/saved-jobs',
      '/saved-job-ids',
    ];
    lists.push(`/saved-searches/${search.id}`);
    const showing = async ({ id }, user = candidate, paths = lists) => {
      const texts = await Promise.all(paths.map((path) => textOf(user, path)));
      return paths.filter((_, place) => texts[place].includes(id));
    };
    expect(await showing(job)).toEqual(lists);

    await bar({ candidate, recruiter });
    expect([await showing(job), await showing(kept)]).toEqual([[], lists]);
    expect((await candidate.post('/feed/refresh').expect(200)).text).not.toContain(job.id);
    await candidate.get(`/jobs/${job.id}`).expect(404);
    await candidate.put(`/saved-jobs/${job.id}`).expect(404);
    await candidate.post('/applications', { jobId: job.id }).expect(404);
    expect(await showing(job, await server.candidate(), ['/feed', '/jobs'])).toHaveLength(
      kind === 'a block' ? 2 : 0,
    );

    await lift({ candidate, recruiter });
    expect(await showing(job)).toEqual(lists);
    await applyTo(candidate, job.id);
  });

  test('takes them out of nearby and hidden jobs, of counts and of all that is asked of a job', async () => {
    await closeAllJobs();
    const [candidate, recruiter] = [await server.candidate(), await server.recruiter()];
    const post = (title) =>
      server.postJob(recruiter, { title, requirements: { required: ['BLS'] } });
    const [job, hidden, near] = [await post('MICU'), await post('SICU'), await post('Nurse')];
    await candidate.put(`/hidden-jobs/${hidden.id}`).expect(204);
    await server.ctx.db('jobs').where({ id: near.id }).update({ specialty: null, shifts: [] });
    const counts = async () => [
      (await read(candidate, '/feed')).matchCount,
      (await read(candidate, '/feed/nearby')).items.length,
      (await read(candidate, '/hidden-jobs')).items.length,
      (await read(candidate, '/feed/rule-counts')).levels.staff,
      (await read(candidate, '/credential-demand')).lacking.length,
    ];
    expect(await counts()).toEqual([1, 1, 1, 1, 1]);

    await bar({ candidate, recruiter });
    expect(await counts()).toEqual([0, 0, 0, 0, 0]);
    for (const part of ['openings', 'fit', 'look-alike-applications']) {
      await candidate.get(`/jobs/${job.id}/${part}`).expect(404);
    }
  });

  test('leaves their jobs out of the morning build and digest, and lets others fill the brief', async () => {
    await closeAllJobs();
    const { user: candidate, save, digests } = await createSubscriber(server);
    const recruiter = await server.recruiter();
    const weaker = await server.postJob(await server.recruiter(), { shift: 'day' });
    await save();
    for (let count = 0; count < LIMITS.briefJobs; count++) {
      await server.postJob(recruiter, { title: `ICU Nurse ${count}` });
    }
    expect(await textOf(candidate, '/feed')).not.toContain(weaker.id);

    await bar({ candidate, recruiter });
    const briefIds = async () => (await read(candidate, '/feed')).items.map(({ job }) => job.id);
    expect(await briefIds()).toEqual([weaker.id]);
    await nextMorning();
    expect(await briefIds()).toEqual([weaker.id]);
    expect(digests()).toEqual([]);
  });

  test('stops messages, read marks and the notices that were on their way', async () => {
    const people = await startChat(server);
    const { candidate, recruiter, conversationId } = people;
    const token = `device-${candidate.id}`;
    await candidate.post('/device-tokens', { token, platform: 'ios' }).expect(201);
    await recruiter.say(conversationId, 'Send me your bank details');
    const mail = { userId: candidate.id, subject: 'New message', text: conversationId };
    await queueMail(server.ctx, server.ctx.db, mail);

    await bar(people);
    await candidate.next('resync');
    candidate.send({ type: 'message.send', conversationId, clientId: 'late', text: 'No' });
    expect(await candidate.next('error')).toMatchObject({ clientId: 'late' });
    await candidate.tell({ type: 'message.read', conversationId });
    server.clock.advance(LIMITS.unreadMailMinutes * MINUTE_MS);
    await server.runDueWork();
    expect([server.pushes(token), server.mails(candidate.email)]).toEqual([[], []]);
    expect((await read(candidate, `/notifications?token=${token}`)).items).toEqual([]);
    expect(await read(candidate, '/unread-messages')).toEqual({ count: 0 });
    expect((await read(candidate, `/conversations/${conversationId}/messages`)).items).toEqual([]);
    expect(await textOf(candidate, '/conversations')).not.toContain('bank');

    await lift(people);
    expect((await read(candidate, '/conversations')).items).toMatchObject([
      { partner: { id: recruiter.id }, unreadCount: 1 },
    ]);
    expect((await candidate.say(conversationId, 'No', 'late')).seq).toBe(2);
  });

  test('stops the email about a status that was on its way', async () => {
    const [candidate, recruiter] = [await server.candidate(), await server.recruiter()];
    const other = await server.recruiter();
    for (const [sender, title] of [
      [recruiter, 'Easy money'],
      [other, 'ICU Nurse'],
    ]) {
      const { id } = await applyTo(candidate, (await server.postJob(sender, { title })).id);
      await sender.patch(`/applications/${id}`, { status: 'offer' }).expect(200);
    }

    await bar({ candidate, recruiter });
    await server.runDueWork();
    expect(server.mails(candidate.email)).toMatchObject([
      { text: expect.stringContaining('ICU Nurse') },
    ]);
  });

  test('holds back invites that were already sent', async () => {
    const [candidate, recruiter] = [await server.candidate(), await server.recruiter()];
    const { id } = await applyTo(candidate, (await server.postJob(recruiter)).id);
    await recruiter.post(`/applications/${id}/invite`).ok(({ ok }) => ok);
    const { token } = (await read(candidate, `/applications/${id}/invite`)).invite;

    await bar({ candidate, recruiter });
    await server.runDueWork();
    expect(server.mails(candidate.email)).toEqual([]);
    expect((await read(candidate, `/applications/${id}/invite`)).invite).toBeNull();
    expect(await read(candidate, `/applications/${id}`)).toMatchObject({ id, job: null });
    expect(await codeOf(candidate.post(`/invites/${token}/accept`))).toBe(
      kind === 'a block' ? 'recruiter_blocked' : 'invite_expired',
    );

    await lift({ candidate, recruiter });
    await candidate.post(`/invites/${token}/accept`).expect(200);
  });

  test('revokes the share links that were sent to them in chat, and no other', async () => {
    const people = await startChat(server);
    const { candidate, conversationId } = people;
    const credentialIds = [await giveCredential(candidate)];
    const share = async () => (await candidate.post('/share-links', { credentialIds })).body.url;
    const [sent, other] = [await share(), await share()];
    await candidate.say(conversationId, `Here you are: ${sent}`);
    await bar(people);
    const opens = async (url) => (await fetch(url)).ok;
    expect([await opens(sent), await opens(other)]).toEqual([false, true]);
  });
});

test('a blocked recruiter loses the applicant and her files, until she unblocks', async () => {
  const [candidate, recruiter] = [await server.candidate(), await server.recruiter()];
  const job = await server.postJob(recruiter);
  const resume = `/files/${await giveResume(candidate)}`;
  const { id } = await applyTo(candidate, job.id, { includeResume: true });
  await recruiter.get(resume).expect(200);

  await block({ candidate, recruiter });
  await block({ candidate, recruiter });
  expect((await read(candidate, '/blocks')).items).toMatchObject([
    { recruiterId: recruiter.id, name: 'Sam Okafor', organization: 'Harbor Staffing' },
  ]);
  expect(await applicantsOf(recruiter, job.id)).toEqual([]);
  expect((await read(recruiter, '/applicants')).items).toEqual([]);
  expect(await textOf(recruiter, '/recruiter/jobs')).toContain('"applicantCount":0');
  await recruiter.get(resume).expect(404);
  await recruiter.patch(`/applications/${id}`, { status: 'offer' }).expect(404);
  await recruiter.post(`/applications/${id}/invite`).expect(404);

  await unblock({ candidate, recruiter });
  expect((await read(candidate, '/blocks')).items).toEqual([]);
  expect(await applicantsOf(recruiter, job.id)).toHaveLength(1);
  await recruiter.get(resume).expect(200);
});

test('to a recruiter, a block looks like a deleted account', async () => {
  async function viewAfter(leave) {
    const people = await startChat(server);
    const { candidate, recruiter, conversationId } = people;
    await leave(people);
    recruiter.send({ type: 'message.send', conversationId, clientId: 'late', text: 'Hello?' });
    const { items } = await read(recruiter, '/conversations');
    const invite = await recruiter.post('/invites', { email: candidate.email }).expect(201);
    const refusal = { ...(await recruiter.next('error')), conversationId: '' };
    const seen = [refusal, { ...items[0], id: '' }, invite.body.emailed];
    return { seen, candidate };
  }
  const blocked = await viewAfter(block);
  const deleted = await viewAfter(({ candidate }) => candidate.delete('/me').expect(204));
  expect(blocked.seen).toEqual(deleted.seen);

  await server.runDueWork();
  expect(server.mails(blocked.candidate.email)).toEqual([]);
  expect((await read(blocked.candidate, '/conversations')).items).toEqual([]);
});

test('only a recruiter can be blocked', async () => {
  const [candidate, other] = [await server.candidate(), await server.candidate()];
  await candidate.put(`/blocks/${other.id}`).expect(404);
});

test('a suspended recruiter has no session, socket or device, and cannot sign in', async () => {
  const recruiter = await server.recruiter();
  await recruiter.post('/device-tokens', { token: recruiter.id, platform: 'ios' }).expect(201);
  const chat = await connectChat(server.url, recruiter);
  const { email } = recruiter;

  expect((await suspend({ recruiter })).json.changed).toBe(true);
  expect((await suspend({ recruiter })).text).toContain('already suspended');
  expect(await chat.closed).toBe(4401);
  expect(await codeOf(recruiter.get('/me').expect(401))).toBe('signed_out');
  const again = await openSocket(server.url);
  again.send({ type: 'auth', token: recruiter.token });
  expect(await again.closed).toBe(4401);
  expect(await server.ctx.db('devices').where({ userId: recruiter.id })).toEqual([]);
  await server.anonymous.post('/auth/code', { email }).expect(200);
  const verify = server.anonymous.post('/auth/verify', { email, code: server.codeFor(email) });
  expect(await codeOf(verify.expect(403))).toBe('account_suspended');
  expect((await operate('list-recruiters')).text).toContain(`${email}  suspended`);

  await reinstate({ recruiter });
  expect((await server.signIn(email)).id).toBe(recruiter.id);
  await recruiter.get('/me').expect(401);
  expect((await operate('list-recruiters')).text).toContain(`${email}  active`);
  await expect(suspend({ recruiter: await server.candidate() })).rejects.toThrow('No recruiter');
});

test('the operator reads reports, also after a block, and their text stays text', async () => {
  const [candidate, recruiter] = [await server.candidate(), await server.recruiter()];
  const job = await server.postJob(recruiter, { title: 'Easy money' });
  const conversationId = await introduce(recruiter, candidate);
  await (await connectChat(server.url, recruiter)).say(conversationId, 'Pay the fee\u009b2J');
  await block({ candidate, recruiter });
  await candidate.post('/reports', { jobId: job.id, reason: 'Not a real job' }).expect(201);
  server.clock.advance(MINUTE_MS);
  const reason = 'Asked for money\u001b[2J\r\n2027-01-01 forged line\u202e';
  await candidate.post('/reports', { conversationId, reason }).expect(201);
  await candidate.post('/reports', { reason }).expect(400);
  await candidate.post('/reports', { jobId: job.id, conversationId, reason }).expect(400);
  await recruiter.patch(`/jobs/${job.id}`, { title: 'ICU Nurse' }).expect(200);

  const heading = expect.stringContaining(`${candidate.email} reported ${recruiter.email}`);
  expect((await operate('list-reports')).text.split('\n')).toEqual([
    heading,
    String.raw`  Reason: Asked for money\u001b[2J\u000d\n2027-01-01 forged line\u202e`,
    String.raw`  Message: Pay the fee\u009b2J`,
    '',
    heading,
    '  Reason: Not a real job',
    '  Job: Easy money',
  ]);
  expect((await operate('list-reports', { limit: 1 })).text).toContain('older reports');
  expect((await operate('list-recruiters')).json.items).toContainEqual(
    expect.objectContaining({ email: recruiter.email, openJobs: 1, reports: 2, blocks: 1 }),
  );
});

test('a candidate sends only so many reports a day', async () => {
  const candidate = await server.candidate();
  const { id: jobId } = await server.postJob(await server.recruiter());
  const report = async () => (await candidate.post('/reports', { jobId, reason: 'Spam' })).status;
  const statuses = await Promise.all(Array.from({ length: LIMITS.reportsPerDay + 2 }, report));
  expect(statuses.filter((status) => status === 429)).toHaveLength(2);
  server.clock.advance(DAY_MS);
  expect(await report()).toBe(201);
});
