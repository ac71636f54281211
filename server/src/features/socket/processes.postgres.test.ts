import { CLOSE_CODES } from '@hjs/domain/schemas/conversation';
import { afterAll, expect, test } from 'vitest';
import { connectChat, startChat } from '../../testing/chat-socket';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer({ now: '2027-01-06T17:00:00Z' });
const second = await server.startPeer();
afterAll(async () => {
  await second.stop();
  await server.stop();
});

test('messages, receipts, "open" and sign-outs cross processes', async () => {
  const { recruiter, candidate, conversationId } = await startChat(server);
  const phone = await connectChat(second.url, candidate);
  await candidate.post('/device-tokens', { token: 'phone', platform: 'android' }).expect(201);
  await phone.tell({ type: 'conversation.open', conversationId });

  for (let n = 0; n < 25; n++) {
    await Promise.all([recruiter.say(conversationId, `r${n}`), phone.say(conversationId, `c${n}`)]);
  }
  for (const reader of [recruiter, phone]) {
    const numbers = () => reader.all('message.new').map(({ seq }) => seq);
    await expect.poll(numbers).toEqual(Array.from({ length: 50 }, (_, n) => n + 1));
  }
  await server.runDueWork();
  expect(server.pushes('phone').filter(({ payload }) => payload.kind === 'message')).toEqual([]);

  phone.send({ type: 'message.read', conversationId });
  expect((await recruiter.next('message.read')).seq).toBe(50);
  await candidate.post('/auth/sign-out').expect(204);
  expect(await phone.closed).toBe(CLOSE_CODES.unauthenticated);
});

test('after events were missed, sockets are told to catch up and ended sessions are closed', async () => {
  const { recruiter, candidate } = await startChat(server);
  const { db } = server.ctx;
  await db('sessions').where({ userId: candidate.id }).delete();
  await db.raw(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query ilike 'listen%'`);
  await recruiter.next('resync');
  expect(await candidate.closed).toBe(CLOSE_CODES.unauthenticated);
});
