import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { applicantsOf, applicationsOf, applyTo } from '../../testing/applying';
import { createFullAccounts } from '../../testing/full-accounts';
import { ICU_JOB } from '../../testing/samples';
import { startTestServer } from '../../testing/test-server';
import { currentIndex } from '../feed/matcher/live-index';
import { queueMail } from '../notifications/mail';
import { accountPurge } from './purge';

/** A table belongs here only if no row of it can be traced to a person. */
const IMPERSONAL = [
  'brief_runs',
  'job_listings', // Only a job's id and times, and it goes with the job.
  'job_reading',
  'job_history',
  'job_list_version',
  'job_removals',
  'knex_migrations',
  'knex_migrations_lock',
  'orphaned_sessions',
  'rate_counters',
  'secrets',
  'used_nonces',
];

let server;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-01T20:00:00Z' });
});
afterAll(() => server.stop());

const PLACES = `
  select oid::regclass::text as name from pg_class
  where relkind in ('r', 'p') and relnamespace = 'public'::regnamespace
    or oid in ('pgboss.job'::regclass, 'pgboss.archive'::regclass)`;

/** All that is stored, as text: each table, each log, and the files. */
async function everything() {
  const { db, settings } = server.ctx;
  const places = {};
  for (const { name } of (await db.raw(PLACES)).rows) {
    const { rows } = await db.raw(`select to_jsonb(one)::text as text from ${name} one`);
    places[name] = rows.map(({ text }) => text).join('\n');
  }
  const read = (folder, options) =>
    readdirSync(folder, { withFileTypes: true, ...options })
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => [name, readFileSync(join(parentPath, name), 'utf8')]);
  const files = read(join(settings.dataDir, 'files'), { recursive: true }).join('\n');
  return { ...places, ...Object.fromEntries(read(settings.dataDir)), 'stored files': files };
}

const placesWith = (places, traces) =>
  Object.keys(places).filter((name) => traces.some((trace) => places[name].includes(trace)));

/** Every row and line that holds one of these values. */
const recordsWith = (places, traces) =>
  Object.values(places)
    .flatMap((text) => text.split('\n'))
    .filter((line) => traces.some((trace) => line.includes(trace)))
    .sort();

/** Adds what lasts only moments: sign-in codes, a conversation on screen, work to do. */
async function addPassingState({ candidate, recruiter, sockets, conversationId, job }) {
  const { ctx } = server;
  for (const { email } of [candidate, recruiter]) await server.signIn(email);
  await sockets.candidate.tell({ type: 'conversation.open', conversationId });
  const search = { name: 'All', frequency: 'weekly', query: {} };
  await candidate.post('/saved-searches', search).set('Idempotency-Key', randomUUID()).expect(201);
  await recruiter.patch(`/jobs/${job.id}`, { title: 'Night ICU Nurse' }).expect(200);
  const text = `${ctx.settings.publicUrl}/app/conversations/${conversationId}`;
  await queueMail(ctx, ctx.db, [
    { userId: candidate.id, subject: `From ${recruiter.word}`, text },
    { userId: recruiter.id, subject: `From ${candidate.word}`, text },
  ]);
}

test('the test accounts reach every table that is not declared impersonal', async () => {
  const people = await createFullAccounts(server);
  await addPassingState(people);
  const traces = [...people.candidate.traces, ...people.recruiter.traces];
  const places = await everything();
  const reached = placesWith(places, traces);
  const later = [
    // Filled between a deletion and its purge, and emptied by the purge: see below.
    ...['purges', 'file_trash'],
    // Finished work is deleted, never archived.
    'pgboss.archive',
  ];
  const tables = (await server.ctx.db.raw(PLACES)).rows.map(({ name }) => name);
  const unreached = tables.filter((name) => !reached.includes(name));
  expect(unreached.sort()).toEqual([...IMPERSONAL, ...later].sort());
  expect(reached).toEqual(expect.arrayContaining(['mail.log', 'push.log', 'stored files']));
});

test.each(['candidate', 'recruiter'])('the purge leaves nothing of a %s', async (role) => {
  const bystanders = await createFullAccounts(server);
  const people = await createFullAccounts(server);
  await addPassingState(people);
  const leaver = people[role];
  const others = [bystanders.candidate.word, bystanders.recruiter.word];
  const before = recordsWith(await everything(), others);

  await leaver.delete('/me').expect(204);
  await Promise.all([accountPurge.run(server.ctx), accountPurge.run(server.ctx)]);
  await accountPurge.run(server.ctx);

  const places = await everything();
  expect(recordsWith(places, [...leaver.traces, people.conversationId])).toEqual([]);
  expect([places.purges, places.file_trash]).toEqual(['', '']);
  expect(recordsWith(places, others)).toEqual(before);
  await server.runDueWork();
  expect(placesWith(await everything(), leaver.traces)).toEqual([]);
});

test('each phone learns that the account is gone, also after the purge', async () => {
  const nurse = await server.candidate();
  const [otherPhone, signedOut] = [
    await server.signIn(nurse.email),
    await server.signIn(nurse.email),
  ];
  await signedOut.post('/auth/sign-out').expect(204);
  await nurse.delete('/me').expect(204);
  await server.runDueWork();

  const codeFor = async (user) => (await user.get('/me').expect(401)).body.error.code;
  expect(await Promise.all([nurse, otherPhone, signedOut].map(codeFor))).toEqual([
    'account_gone',
    'account_gone',
    'unauthenticated',
  ]);
  server.clock.advance(31 * DAY_MS);
  await server.runDueWork();
  expect(await server.ctx.db('orphanedSessions')).toEqual([]);
});

test('nothing is left of a recruiter whose only applicant left first', async () => {
  const { candidate, recruiter } = await createFullAccounts(server);
  for (const leaver of [candidate, recruiter]) {
    await leaver.delete('/me').expect(204);
    await accountPurge.run(server.ctx);
  }
  expect(recordsWith(await everything(), [...candidate.traces, ...recruiter.traces])).toEqual([]);
});

test("a candidate's access, links and messages end before the purge", async () => {
  const people = await createFullAccounts(server);
  const { candidate, recruiter, sockets, job, resumeId, sharePath } = people;
  const otherPhone = await server.sessionFor(candidate.email);
  await addPassingState(people);
  await recruiter.get(`/files/${resumeId}`).expect(200);
  const sent = [server.mails(candidate.email), server.pushes(candidate.device)];

  await candidate.delete('/me').expect(204);

  await sockets.candidate.closed;
  await candidate.get('/me').expect(401);
  await otherPhone.get('/me').expect(401);
  await recruiter.get(`/files/${resumeId}`).expect(404);
  expect(await applicantsOf(recruiter, job.id)).toEqual([]);
  expect((await server.anonymous.get(sharePath)).text).toContain('no longer active');
  const inbox = await recruiter.get(`/notifications?token=${recruiter.device}`).expect(200);
  const conversations = await recruiter.get('/conversations').expect(200);
  expect(inbox.text + conversations.text).not.toContain(candidate.word);

  const purge = vi.spyOn(accountPurge, 'run').mockResolvedValue();
  server.clock.advance(23 * DAY_MS);
  await server.runDueWork();
  purge.mockRestore();
  expect([server.mails(candidate.email), server.pushes(candidate.device)]).toEqual(sent);
});

test("a recruiter's jobs close and invites end, and candidates keep applications", async () => {
  const { candidate, recruiter, job, application, inviteToken } = await createFullAccounts(server);
  const before = await applicationsOf(candidate);
  await recruiter.delete('/me').expect(204);

  const jobs = server.ctx.db('jobs').where({ recruiterId: recruiter.id });
  expect(await jobs.distinct('status')).toEqual([{ status: 'closed' }]);
  await candidate.post(`/invites/${inviteToken}/accept`, { confirm: true }).expect(410);

  await server.runDueWork();
  const orphaned = before.map((one) => ({ ...one, isJobClosed: true, recruiter: null }));
  expect(await applicationsOf(candidate)).toEqual(orphaned);
  await candidate.get(`/applications/${application.id}`).expect(200);
  const { body } = await candidate.get(`/jobs/${job.id}`).expect(200);
  expect(body).toMatchObject({ title: ICU_JOB.title, status: 'closed', description: null });
});

test('purged jobs take no place in a brief, though the match index never saw them close', async () => {
  const texas = { city: 'Austin', state: 'TX' };
  const [leaver, stayer] = [await server.recruiter(), await server.recruiter()];
  const job = await server.postJob(stayer, { ...texas, shift: 'day' });
  const nurse = await server.candidate({ licenseStates: ['TX'] });
  for (let count = 0; count < 20; count++) await server.postJob(leaver, texas);
  await currentIndex(server.ctx);

  await leaver.delete('/me').expect(204);
  await accountPurge.run(server.ctx);
  const { body } = await nurse.post('/feed/refresh').expect(200);
  expect(body.items.map((item) => item.job.id)).toEqual([job.id]);
});

test('a recruiter with more jobs than one batch leaves only the one applied to', async () => {
  const { db } = server.ctx;
  const recruiter = await server.recruiter();
  const job = await server.postJob(recruiter, { city: 'Reno', state: 'NV' });
  await applyTo(await server.candidate(), job.id);
  await db.raw(
    `insert into jobs (recruiter_id, title, city, state, lat, lng, job_type, profession,
       license_state_required, posted_at)
     select recruiter_id, title, city, state, lat, lng, job_type, profession, state, posted_at
     from jobs, generate_series(1, 4500) where id = ?`,
    [job.id],
  );
  await recruiter.delete('/me').expect(204);
  await Promise.all([accountPurge.run(server.ctx), accountPurge.run(server.ctx)]);
  expect(await db('jobs').where({ state: 'NV' }).pluck('id')).toEqual([job.id]);
  expect(await db('users').where({ id: recruiter.id })).toEqual([]);
});

test("a namesake's invites stay in the mail log", async () => {
  const [leaver, namesake] = [await server.recruiter(), await server.recruiter()];
  await leaver.post('/invites', { email: 'first@example.com' }).expect(201);
  await namesake.post('/invites', { email: 'second@example.com' }).expect(201);
  await leaver.delete('/me').expect(204);
  await accountPurge.run(server.ctx);
  expect(server.mails('first@example.com')).toEqual([]);
  expect(server.mails('second@example.com')).toHaveLength(1);
});

test('check 12: the same email starts empty, and the purge spares the new account', async () => {
  const { candidate, recruiter } = await createFullAccounts(server);
  const { email, device } = candidate;
  await candidate.delete('/me').expect(204);
  const oldMails = server.mails(email).length;

  const fresh = await server.signIn(email);
  expect((await fresh.get('/me').expect(200)).body.profile).toBeNull();
  expect(await applicationsOf(fresh)).toEqual([]);
  await fresh.post('/device-tokens', { token: device, platform: 'ios' }).expect(201);
  const { token } = (await recruiter.post('/invites', { email }).expect(201)).body;
  await server.anonymous.post('/auth/code', { email }).expect(200);
  const newMails = server.mails(email).slice(oldMails);

  await accountPurge.run(server.ctx);
  expect(server.mails(email)).toEqual(newMails);
  await server.anonymous.post('/auth/verify', { email, code: server.codeFor(email) }).expect(200);
  await fresh.post(`/invites/${token}/accept`).expect(200);
  expect(await server.ctx.db('devices').where({ token: device }).pluck('userId')).toEqual([
    fresh.id,
  ]);
});
