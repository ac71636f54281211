import { randomBytes, randomUUID } from 'node:crypto';
import { addDays, DAY_MS, HOUR_MS, localDate } from '@hjs/domain/rules/calendar';
import { hashAddress } from '../features/invites/policy';
import { keyedHash } from '../tokens';
import { applyTo, giveCredential, giveResume, ICU_POSITION, uploadNamed } from './applying';
import { connectChat } from './chat-socket';
import { ICU_SEARCH } from './saved-searches';
import { uniqueEmail, type TestServer, type TestUser } from './test-server';

/** A word that is in all that one person writes, and nowhere else. */
const uniqueWord = () => `zq${randomBytes(6).toString('hex')}`;

/** Gives them what any account can have, and lists the values by which they could be known. */
async function settleIn(server: TestServer, user: TestUser, word: string, phone: string) {
  const { ctx } = server;
  const device = `device-${word}`;
  await server.signIn(user.email);
  await user.patch('/me', { phone }).expect(200);
  await user.post('/device-tokens', { token: device, platform: 'ios' }).expect(201);
  await user.patch('/notification-settings', { kinds: { brief: true } }).expect(200);
  const identity = { issuer: 'https://id.example.org', subject: word, userId: user.id };
  await ctx.db('identities').insert(identity);
  const traces = [
    ...[user.id, user.email, word, phone],
    ...[await keyedHash(ctx, 'email', user.email), await hashAddress(ctx, user.email)],
    ...(await ctx.db('devices').where({ token: device }).pluck('id')),
  ];
  return { ...user, word, device, traces };
}

let phones = 1000;
const nextPhone = () => `415555${phones++}`;

/** A candidate and a recruiter who have used every feature, with each other. Moves the clock. */
export async function createFullAccounts(server: TestServer) {
  const [mine, theirs] = [uniqueWord(), uniqueWord()];
  const nurse = await server.candidate({ displayName: `Zoë ${mine}`, homeCity: mine });
  const candidate = await settleIn(server, nurse, mine, nextPhone());
  const hirer = await server.recruiter(`José "${theirs}"`, `${theirs} Staffing`);
  const recruiter = await settleIn(server, hirer, theirs, nextPhone());
  const post = () => server.postJob(recruiter, { description: `Call ${theirs} today.` });
  const [job, savedJob, hiddenJob] = [await post(), await post(), await post()];

  const today = localDate(server.clock.now(), 'America/Los_Angeles');
  const fileId = await uploadNamed(candidate, `${mine}-scan.pdf`);
  const card = { name: `${mine} card`, number: mine, fileId };
  const expiresOn = addDays(today, 31);
  const credentialIds = [await giveCredential(candidate, { ...card, expiresOn })];
  candidate.traces.push(...credentialIds);
  const course = { title: mine, completedOn: today, hours: 2, credentialIds };
  const certificate = await uploadNamed(candidate, `${mine}-course.pdf`);
  await candidate.post('/courses', { ...course, fileId: certificate }).expect(201);
  await candidate.post('/calendar-link').expect(200);
  const resumeId = await giveResume(candidate, `${mine}.pdf`);
  await candidate.post('/experiences', { ...ICU_POSITION, employer: mine }).expect(201);
  const link = await candidate.post('/share-links', { credentialIds }).expect(201);
  await server.ctx.db('pausedShares').insert({ id: randomUUID(), userId: candidate.id });
  await candidate.put(`/saved-jobs/${savedJob.id}`).expect(204);
  await candidate.get(`/jobs/${hiddenJob.id}`).expect(200);
  await candidate.put(`/hidden-jobs/${hiddenJob.id}`).expect(204);
  await candidate.post('/saved-searches', { ...ICU_SEARCH, name: mine }).expect(201);
  await recruiter.patch(`/jobs/${job.id}`, { unit: 'Cardiac ICU', shift: 'day' }).expect(200);

  const choices = { includeResume: true, sharedCredentialIds: credentialIds };
  const application = await applyTo(candidate, job.id, choices);
  const path = `/applications/${application.id}`;
  const interview = { startsAt: server.clock.now(), type: 'phone', notes: mine };
  await candidate.post(`${path}/interviews`, interview).expect(201);
  await recruiter.patch(path, { status: 'offer' }).expect(200);
  await recruiter.post(`${path}/invite`).ok(({ ok }) => ok);
  await post();
  server.clock.advance(2 * DAY_MS);
  await server.runDueWork();

  const invite = async (email: string) =>
    ((await recruiter.post('/invites', { email }).expect(201)).body as { token: string }).token;
  const accepted = await candidate.post(`/invites/${await invite(candidate.email)}/accept`);
  const { conversationId } = accepted.body as { conversationId: string };
  const sockets = {
    candidate: await connectChat(server.url, candidate),
    recruiter: await connectChat(server.url, recruiter),
  };
  await sockets.candidate.say(conversationId, `This is ${mine}`);
  await sockets.recruiter.say(conversationId, `This is ${theirs}`);
  await candidate.post('/reports', { conversationId, reason: mine }).expect(201);
  await candidate.put(`/blocks/${(await server.recruiter()).id}`).expect(204);
  server.clock.advance(HOUR_MS);
  await server.runDueWork();

  return {
    ...{ candidate, recruiter, sockets, conversationId, job, application, resumeId },
    sharePath: new URL((link.body as { url: string }).url).pathname,
    inviteToken: await invite(uniqueEmail('stranger')),
  };
}
