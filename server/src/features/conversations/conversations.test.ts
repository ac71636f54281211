import { LIMITS } from '@hjs/domain/limits';
import { MINUTE_MS } from '@hjs/domain/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { connectChat, introduce, startChat } from '../../testing/chat-socket';
import { startTestServer } from '../../testing/test-server';
import { sendMessage } from './service';

const server = await startTestServer({ now: '2027-01-06T17:00:00Z' });
afterAll(() => server.stop());

const read = async (user, path) => (await user.get(path).expect(200)).body;

async function chatWithPhone() {
  const chat = await startChat(server);
  const token = `phone-${chat.candidate.id}`;
  await chat.candidate.post('/device-tokens', { token, platform: 'ios' }).expect(201);
  async function pushes() {
    await server.runDueWork();
    return server
      .pushes(token)
      .map(({ payload }) => payload)
      .filter(({ kind }) => kind === 'message');
  }
  return { ...chat, token, pushes };
}

test('the Inbox is ordered by the last message and counts what is unread', async () => {
  const { recruiter, candidate, conversationId } = await startChat(server);
  server.clock.advance(1000);
  const quiet = await introduce(await server.recruiter('Lee Park'), candidate);
  server.clock.advance(1000);
  for (const text of ['one', 'two', `https://x.org/s/secret\n${'😀'.repeat(200)}`])
    await recruiter.say(conversationId, text);

  expect((await read(candidate, '/conversations')).items).toMatchObject([
    { id: conversationId, unreadCount: 3, lastMessage: { preview: `(link) ${'😀'.repeat(133)}…` } },
    { id: quiet, unreadCount: 0, lastMessage: null, partner: { name: 'Lee Park' } },
  ]);
  expect((await read(candidate, `/conversations?partnerId=${recruiter.id}`)).items).toHaveLength(1);
  expect(await read(recruiter, '/unread-messages')).toEqual({ count: 0 });

  await candidate.say(conversationId, 'written before reading');
  await candidate.tell({ type: 'message.read', conversationId, seq: 2 });
  await candidate.tell({ type: 'message.read', conversationId, seq: 1 });
  expect(await recruiter.next('message.read')).toMatchObject({ userId: candidate.id, seq: 2 });
  expect(await read(candidate, '/unread-messages')).toEqual({ count: 1 });

  await candidate.tell({ type: 'message.read', conversationId, seq: 99 });
  expect((await read(recruiter, `/conversations/${conversationId}`)).partnerReadSeq).toBe(4);
  expect(await read(candidate, '/unread-messages')).toEqual({ count: 0 });
});

test('history pages backward, and a cursor catches up forward', async () => {
  const { recruiter, candidate, conversationId } = await startChat(server);
  const total = LIMITS.messagesPageSize + 5;
  for (let n = 1; n <= total; n++) {
    await sendMessage(server.ctx, recruiter.id, { conversationId, clientId: `${n}`, text: `${n}` });
  }
  const span = async (query) => {
    const { items, nextPage } = await read(
      candidate,
      `/conversations/${conversationId}/messages?${query}`,
    );
    return [items[0].seq, items.at(-1).seq, nextPage];
  };
  expect(await span('')).toEqual([6, total, 2]);
  expect(await span('page=2')).toEqual([1, 5, undefined]);
  expect(await span('before=6')).toEqual([1, 5, undefined]);
  expect(await span('after=0')).toEqual([1, total - 5, 2]);
  expect(await span(`after=${total - 2}`)).toEqual([total - 1, total, undefined]);
});

test('check 9: a reply is pushed with a link to its conversation, and the socket says so', async () => {
  const { recruiter, candidate, conversationId, pushes, token } = await chatWithPhone();
  await recruiter.say(conversationId, 'Nights are 7p to 7a.', 'once');
  await recruiter.say(conversationId, 'Nights are 7p to 7a.', 'once');
  expect(await pushes()).toMatchObject([
    { title: 'Sam Okafor', body: 'Nights are 7p to 7a.', url: `/conversations/${conversationId}` },
  ]);
  await candidate.next('notifications');
  const waiting = async () =>
    (await read(candidate, `/notifications?token=${token}`)).items.filter(
      ({ kind }) => kind === 'message',
    );
  expect(await waiting()).toHaveLength(1);
  await candidate.tell({ type: 'message.read', conversationId });
  expect(await waiting()).toEqual([]);
});

test('nothing is pushed for what is read in an open conversation, until it is closed', async () => {
  const { recruiter, candidate, conversationId, pushes } = await chatWithPhone();
  await candidate.tell({ type: 'conversation.open', conversationId });
  await (await connectChat(server.url, candidate)).tell({ type: 'conversation.close' });
  await recruiter.say(conversationId, 'seen');
  expect(await pushes()).toEqual([]);
  await candidate.tell({ type: 'message.read', conversationId });
  await candidate.tell({ type: 'conversation.close' });
  await recruiter.say(conversationId, 'away');
  server.clock.advance(MINUTE_MS);
  expect(await pushes()).toMatchObject([{ body: 'away' }]);
});

test('"open" lasts only while renewed, and then a held push goes out', async () => {
  const { recruiter, candidate, conversationId, pushes } = await chatWithPhone();
  for (let renewal = 0; renewal < 2; renewal++) {
    await candidate.tell({ type: 'conversation.open', conversationId });
    server.clock.advance(LIMITS.conversationOpenSeconds * 1000 - 1);
  }
  await recruiter.say(conversationId, 'into a tunnel');
  expect(await pushes()).toEqual([]);
  server.clock.advance(1);
  expect(await pushes()).toMatchObject([{ body: 'into a tunnel' }]);
  await recruiter.say(conversationId, 'later');
  expect(await pushes()).toHaveLength(2);
});

test('replies left unread for 10 minutes send one email, without their text', async () => {
  const { recruiter, candidate, conversationId } = await startChat(server);
  const mailsAfter = async (ms) => {
    server.clock.advance(ms);
    await Promise.all([server.runDueWork(), server.runDueWork()]);
    return server.mails(candidate.email);
  };
  await recruiter.say(conversationId, 'secret pay');
  expect(await mailsAfter(10 * MINUTE_MS - 1)).toEqual([]);
  await recruiter.say(conversationId, 'secret shift');
  const [mail, ...more] = await mailsAfter(1);
  expect([mail.subject, more]).toEqual(['New message from Sam Okafor', []]);
  expect(mail.text).toContain(`/app/conversations/${conversationId}`);
  expect(mail.text).not.toContain('secret');
  await recruiter.say(conversationId, 'anyone there?');
  expect(await mailsAfter(60 * MINUTE_MS)).toHaveLength(1);

  await candidate.tell({ type: 'message.read', conversationId });
  await recruiter.say(conversationId, 'read in time');
  await candidate.tell({ type: 'message.read', conversationId });
  expect(await mailsAfter(10 * MINUTE_MS)).toHaveLength(1);
  await recruiter.say(conversationId, 'unread again');
  expect(await mailsAfter(10 * MINUTE_MS)).toHaveLength(2);
});

test('a deleted account’s partner sees that it is gone, and nothing of it', async () => {
  const { recruiter, candidate, conversationId } = await startChat(server);
  await candidate.say(conversationId, 'my license number');
  await recruiter.say(conversationId, 'thanks', 'earlier');
  await server.ctx
    .db('users')
    .where({ id: candidate.id })
    .update({ deletedAt: server.clock.now() });

  expect((await read(recruiter, '/conversations')).items).toMatchObject([
    { partner: null, lastMessage: null, unreadCount: 0 },
  ]);
  expect(await read(recruiter, '/unread-messages')).toEqual({ count: 0 });
  expect((await read(recruiter, `/conversations/${conversationId}/messages`)).items).toEqual([]);
  recruiter.send({ type: 'message.send', conversationId, clientId: 'late', text: 'hello?' });
  expect(await recruiter.next('error')).toMatchObject({
    code: 'account_deleted',
    clientId: 'late',
  });
  expect((await recruiter.say(conversationId, 'thanks', 'earlier')).seq).toBe(2);
  server.clock.advance(10 * MINUTE_MS);
  await server.runDueWork();
  expect([...server.mails(recruiter.email), ...server.mails(candidate.email)]).toEqual([]);
});
