import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import { addRecruiter } from '../features/auth/recruiters';
import { applyTo, giveCredential, giveResume, ICU_POSITION, uploadNamed } from './applying';
import { connectChat, introduce } from './chat-socket';
import { ICU_NURSE } from './samples';
import { ICU_SEARCH } from './saved-searches';
import type { TestServer } from './test-server';

/** Made-up people and what they did. Kept backups hold these values, so add to them but change none. */
export const STORY = {
  /** 10:00 on a Tuesday in Los Angeles. The story ends a day later. */
  begins: '2027-01-05T18:00:00Z',
  ends: '2027-01-06T18:00:00Z',
  /** When the kept installations were saved, with that morning's work still queued. */
  isSaved: '2027-01-07T18:00:00Z',
  nurse: 'nurse@example.com',
  recruiter: 'recruiter@example.com',
  invitee: 'invitee@example.com',
  /** Has deleted the account, which is not purged yet. */
  leaver: 'leaver@example.com',
  phone: 'phone-of-the-nurse',
  /** Its 30-day reminder is sent on the first day, and its 7-day one is due on January 28. */
  license: { name: 'Registered Nurse', number: '00951234', expiresOn: '2027-02-04' },
  message: 'Is it 3 × 12? "Nights" \\ {weekends}, NULL\t🩺\nThanks!',
  /** Posted after the last digest. */
  unannouncedJob: 'ICU Charge Nurse',
} as const;

/**
 * Uses the API until each table has rows, but those of platform sign-in, and a push waits in the queue.
 * The server's clock must
 * stand at `STORY.begins`. Resolves with the token of an invite that is still open.
 */
export async function fillEveryTable(server: TestServer) {
  await addRecruiter(server.ctx, { email: STORY.recruiter, name: 'Sam Okafor' });
  const recruiter = await server.signIn(STORY.recruiter);
  const nurse = await server.signIn(STORY.nurse);
  await nurse.patch('/me', { timeZone: 'America/Los_Angeles' }).expect(200);
  await nurse.put('/profile', ICU_NURSE).expect(200);
  await nurse.post('/device-tokens', { token: STORY.phone, platform: 'ios' }).expect(201);
  const settings = { reminderHour: 9, kinds: { brief: true } };
  await nurse.patch('/notification-settings', settings).expect(200);
  await nurse.post('/experiences', ICU_POSITION).expect(201);
  await giveResume(nurse);
  const fileId = await uploadNamed(nurse, 'license.pdf');
  const licenseId = await giveCredential(nurse, { ...STORY.license, kind: 'license', fileId });
  await nurse.post('/share-links', { credentialIds: [licenseId] }).expect(201);
  const course = { title: 'Sepsis care update', completedOn: '2026-11-12', hours: 1.5, fileId };
  await nurse.post('/courses', { ...course, credentialIds: [licenseId] }).expect(201);
  await nurse.post('/calendar-link').expect(200);

  const post = (title: string) => server.postJob(recruiter, { title });
  const [applied, saved, hidden] = [await post('ICU RN'), await post('CVICU'), await post('MICU')];
  await nurse.put(`/saved-jobs/${saved.id}`).expect(204);
  await nurse.get(`/jobs/${hidden.id}`).expect(200);
  await nurse.put(`/hidden-jobs/${hidden.id}`).expect(204);
  await nurse.post('/saved-searches', ICU_SEARCH).expect(201);
  const choices = { sharedCredentialIds: [licenseId], includeResume: true };
  const application = await applyTo(nurse, applied.id, choices);
  const interview = { startsAt: '2027-01-08T20:00:00Z', type: 'video' };
  await nurse.post(`/applications/${application.id}/interviews`, interview).expect(201);
  const formerRecruiter = await server.recruiter();
  await server.postJob(formerRecruiter, { title: 'Clinic Nurse', licenseStateRequired: 'NV' });
  await formerRecruiter.delete('/me').expect(204);
  await server.runDueWork();

  await post('ICU Float Nurse');
  server.clock.advance(DAY_MS);
  await server.runDueWork();

  await post(STORY.unannouncedJob);
  await recruiter.patch(`/jobs/${hidden.id}`, { status: 'closed', payMax: 120 }).expect(200);
  const invite = await recruiter
    .post('/invites', { email: STORY.invitee, sendEmail: false })
    .set('Idempotency-Key', randomUUID());
  await server.ctx
    .db('orphanedSessions')
    .insert({ tokenHash: 'gone', lastUsedAt: server.clock.now() });
  const conversationId = await introduce(recruiter, nurse, applied.id);
  const chat = await connectChat(server.url, await server.signIn(STORY.recruiter));
  await chat.tell({ type: 'conversation.open', conversationId });
  await chat.say(conversationId, STORY.message);
  await server.ctx.db('pausedShares').insert({ id: randomUUID(), userId: nurse.id });
  await nurse.post('/reports', { conversationId, reason: STORY.message }).expect(201);
  await nurse.put(`/blocks/${(await server.recruiter()).id}`).expect(204);
  const dropped = await uploadNamed(nurse, 'dropped.pdf');
  await server.ctx.db('files').where({ id: dropped }).delete();
  await (await server.signIn(STORY.leaver)).delete('/me').expect(204);
  return (invite.body as { token: string }).token;
}
