import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, localDate } from '@hjs/domain/rules/calendar';
import type { ShareLink } from '@hjs/domain/schemas/share-link';
import { found } from '../../http/api-error';
import { applyTo, giveCredential, giveResume, ICU_POSITION, uploadNamed } from '../applying';
import { connectChat, introduce } from '../chat-socket';
import type { Client } from '../client';
import { startIssuer } from '../issuer';
import { ICU_NURSE } from '../samples';
import { ICU_SEARCH } from '../saved-searches';
import { startTestServer, uniqueEmail, type TestServerOptions } from '../test-server';

const TIME_ZONE = 'America/Los_Angeles';

/** A test server with an issuer for platform sign-in. It can hold any number of worlds. */
export async function startWorldServer(options: TestServerOptions = {}) {
  const issuer = await startIssuer();
  const env = { OIDC_ISSUERS: JSON.stringify([issuer.setting]), ...options.env };
  const server = await startTestServer({ ...options, env });
  const stopServer = server.stop.bind(server);
  return Object.assign(server, { issuer, stop: () => stopServer().then(() => issuer.stop()) });
}

export type WorldServer = Awaited<ReturnType<typeof startWorldServer>>;

export const createdId = async (user: Client, path: string, body: object) =>
  ((await user.post(path, body).expect(201)).body as { id: string }).id;

/**
 * A candidate and a recruiter who between them hold a record of every kind. Each text holds one of
 * three marks, by who may read it, so that a leak shows in any answer.
 */
export async function createWorld(server: WorldServer) {
  const tag = randomUUID().slice(0, 8);
  const marks = {
    /** The candidate alone. */
    private: `private${tag}`,
    /** The candidate and their recruiter. */
    shared: `shared${tag}`,
    /** Any candidate, and no other recruiter. */
    posted: `posted${tag}`,
  };
  const now = server.clock.now();
  const today = localDate(now, TIME_ZONE);

  const recruiter = await server.recruiter(marks.posted, marks.posted);
  const jobId = (await server.postJob(recruiter, { title: `ICU RN ${marks.posted}` })).id;
  /** A recruiter who stands outside, for jobs that anyone may apply to. */
  const bystander = await server.recruiter();
  const hiddenJobId = (await server.postJob(bystander)).id;

  const candidate = await server.sessionFor(uniqueEmail(marks.private));
  const phone = '(555) 010-0199';
  await candidate.patch('/me', { timeZone: TIME_ZONE, phone }).expect(200);
  const profile = { ...ICU_NURSE, displayName: marks.shared, homeCity: marks.private };
  await candidate.put('/profile', profile).expect(200);
  const deviceToken = `device-${tag}`;
  await candidate.post('/device-tokens', { token: deviceToken, platform: 'ios' }).expect(201);
  await candidate.patch('/notification-settings', { reminderHour: 0 }).expect(200);

  const resumeFileId = await giveResume(candidate, `${marks.shared}.pdf`);
  const position = { ...ICU_POSITION, employer: marks.shared };
  const experienceId = await createdId(candidate, '/experiences', position);
  const sharedCredentialId = await giveCredential(candidate, {
    number: marks.shared,
    notes: marks.private,
    renewalUrl: `https://board.example.org/${marks.private}`,
    fileId: await uploadNamed(candidate, `${marks.shared}.pdf`),
  });
  const fileId = await uploadNamed(candidate, `${marks.private}.pdf`);
  const credentialId = await giveCredential(candidate, {
    name: marks.private,
    expiresOn: addDays(today, 30),
    fileId,
  });
  const credentialIds = [credentialId];
  const shareLink = (await candidate.post('/share-links', { credentialIds }).expect(201))
    .body as ShareLink;

  const { id: applicationId } = await applyTo(candidate, jobId, {
    includeExperience: true,
    includeResume: true,
    sharedCredentialIds: [sharedCredentialId],
    coverNote: marks.shared,
  });
  await candidate.patch(`/applications/${applicationId}`, { notes: marks.private }).expect(200);
  const interview = {
    startsAt: new Date(now.getTime() + 3 * DAY_MS).toISOString(),
    type: 'video' as const,
    where: marks.private,
    notes: marks.private,
  };
  const interviews = `/applications/${applicationId}/interviews`;
  const interviewId = await createdId(candidate, interviews, interview);
  const external = {
    externalTitle: marks.private,
    externalEmployer: marks.private,
    externalSource: marks.private,
    externalPay: marks.private,
    appliedAt: today,
    notes: marks.private,
  };
  const externalId = await createdId(candidate, '/applications/external', external);

  const search = { ...ICU_SEARCH, name: marks.private, place: marks.private };
  const savedSearchId = await createdId(candidate, '/saved-searches', search);
  await candidate.put(`/saved-jobs/${jobId}`).expect(204);
  await candidate.put(`/hidden-jobs/${hiddenJobId}`).expect(204);
  await candidate.get('/feed').expect(200);

  const conversationId = await introduce(recruiter, candidate, jobId);
  const chat = await connectChat(server.url, recruiter);
  await chat.say(conversationId, marks.shared);
  chat.socket.close();
  await chat.closed;
  const notification = await server.ctx
    .db('notifications')
    .where({ userId: candidate.id, kind: 'message' })
    .first('id');

  return {
    ...{ server, marks, today, candidate, recruiter, bystander, phone, deviceToken, shareLink },
    ...{ jobId, hiddenJobId, resumeFileId, fileId, experienceId, credentialId, applicationId },
    ...{ externalId, interviewId, savedSearchId, conversationId },
    notificationId: found(notification, 'notification').id,
    /** What its records were made from. */
    inputs: { profile, position, interview, external, search },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
