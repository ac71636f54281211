import { LIMITS } from '@hjs/domain/limits';
import fc from 'fast-check';
import { CLOSE_CODES } from '@hjs/domain/schemas/conversation';
import { afterAll, expect, test, vi } from 'vitest';
import { connectChat, openSocket, startChat } from '../../testing/chat-socket';
import { startTestServer } from '../../testing/test-server';
import { CARRIED_TEXT_LENGTH, conversationActivity } from '../conversations/activity';

const server = await startTestServer();
afterAll(() => server.stop());

const textsOf = async (user, conversationId) =>
  (await user.get(`/conversations/${conversationId}/messages`).expect(200)).body.items.map(
    ({ text }) => text,
  );
const sending = (conversationId, text, clientId = text) => ({
  type: 'message.send',
  conversationId,
  clientId,
  text,
});

test('a message reaches the partner and the sender’s other devices', async () => {
  const { recruiter, candidate, conversationId } = await startChat(server);
  const tablet = await connectChat(server.url, recruiter);
  const ack = await recruiter.say(conversationId, ' Hello,\nDana ', 'c1');
  expect(ack).toMatchObject({
    clientId: 'c1',
    seq: 1,
    senderId: recruiter.id,
    text: ' Hello,\nDana ',
  });
  for (const reader of [candidate, tablet]) {
    expect(await reader.next('message.new')).toEqual({ ...ack, type: 'message.new' });
  }
});

test('a message arrives whole, whether or not it fits in its event', async () => {
  const { recruiter, candidate, conversationId } = await startChat(server);
  for (const text of [
    '界'.repeat(CARRIED_TEXT_LENGTH),
    '界'.repeat(LIMITS.messageLength),
    `a${'\u0001'.repeat(CARRIED_TEXT_LENGTH - 1)}`,
  ]) {
    const ack = await recruiter.say(
      conversationId,
      text,
      String(text.length).padEnd(LIMITS.clientIdLength, text[0]),
    );
    expect(await candidate.next('message.new')).toEqual({ ...ack, text, type: 'message.new' });
  }
});

test('a repeat after a lost ack is acknowledged and stored once', async () => {
  const { recruiter, candidate, conversationId } = await startChat(server);
  candidate.socket.pause();
  candidate.send(sending(conversationId, 'one'));
  await recruiter.next('message.new');
  candidate.socket.terminate();

  const devices = await Promise.all([1, 2, 3].map(() => connectChat(server.url, candidate)));
  for (const text of ['one', 'two']) {
    const acks = await Promise.all(devices.map((one) => one.say(conversationId, text, text)));
    expect(new Set(acks.map(({ id }) => id)).size).toBe(1);
  }
  await recruiter.say(conversationId, 'the same id from another sender', 'one');
  expect(await textsOf(recruiter, conversationId)).toEqual([
    'one',
    'two',
    'the same id from another sender',
  ]);
  expect((await recruiter.get('/unread-messages')).body.count).toBe(2);
});

test('two people sending at once keep their own order, with no gap in the numbers', async () => {
  const { recruiter, candidate, conversationId } = await startChat(server);
  const script = (name) => Array.from({ length: 30 }, (_, n) => `${name}${n}`);
  for (const text of script('r')) recruiter.send(sending(conversationId, text));
  for (const text of script('c')) candidate.send(sending(conversationId, text));
  await expect.poll(() => candidate.all('message.new')).toHaveLength(60);

  const heard = candidate.all('message.new');
  expect(heard.map(({ seq }) => seq)).toEqual(heard.map((_, n) => n + 1));
  const stored = await textsOf(recruiter, conversationId);
  expect(heard.map(({ text }) => text)).toEqual(stored);
  for (const name of 'rc') expect(stored.filter((text) => text[0] === name)).toEqual(script(name));
});

test('4,000 emoji are accepted and 4,001 characters refused', async () => {
  const { candidate, conversationId } = await startChat(server);
  const escaped = '\\ud83d\\ude00'.repeat(4000);
  candidate.socket.send(
    JSON.stringify(sending(conversationId, '%', 'emoji')).replace('%', escaped),
  );
  await candidate.next('ack');
  for (const text of ['a'.repeat(4001), '😀'.repeat(4001), ' \n', 'nul\0', '\ud83d']) {
    candidate.send(sending(conversationId, text, 'refused'));
    expect(await candidate.next('error')).toMatchObject({
      code: 'invalid_request',
      clientId: 'refused',
    });
  }
  expect(await textsOf(candidate, conversationId)).toEqual(['😀'.repeat(4000)]);
});

test('a stranger can neither read, write nor mark a conversation', async () => {
  const { recruiter, candidate, conversationId } = await startChat(server);
  const stranger = (await startChat(server)).recruiter;
  await recruiter.say(conversationId, 'private');
  for (const frame of [
    sending(conversationId, 'x'),
    { type: 'message.read' },
    { type: 'conversation.open' },
  ]) {
    stranger.send({ conversationId, ...frame });
    expect((await stranger.next('error')).code).toBe('not_found');
  }
  await stranger.get(`/conversations/${conversationId}`).expect(404);
  await stranger.get(`/conversations/${conversationId}/messages`).expect(404);
  expect(stranger.all('message.new')).toEqual([]);
  expect(await textsOf(candidate, conversationId)).toEqual(['private']);
});

test('a malformed frame gets an error, and the socket goes on', async () => {
  const { candidate, conversationId } = await startChat(server);
  const wrong = fc.oneof(
    fc.string(),
    fc.json(),
    fc.uint8Array(),
    fc
      .record({
        type: fc.constantFrom('message.send', 'message.read', 'auth', 'ack', '__proto__'),
        conversationId: fc.constant(conversationId),
        clientId: fc.jsonValue(),
        text: fc.constantFrom(null, 7, '', []),
        seq: fc.constantFrom(-1, 1.5, 2 ** 31, 1e300, '1', null),
      })
      .map((frame) => JSON.stringify(frame)),
    fc.constant('['.repeat(30_000) + ']'.repeat(30_000)),
  );
  await fc.assert(
    fc.asyncProperty(wrong, async (data) => {
      candidate.socket.send(data);
      expect((await candidate.next('error')).code).toBe('invalid_request');
    }),
  );
  expect((await candidate.say(conversationId, 'still here')).seq).toBe(1);
});

test('an oversized frame closes that socket alone', async () => {
  const { recruiter, candidate, conversationId } = await startChat(server);
  candidate.socket.send('x'.repeat(LIMITS.chatFrameBytes + 1));
  expect(await candidate.closed).toBe(1009);
  expect((await recruiter.say(conversationId, 'unharmed')).seq).toBe(1);
});

test('a socket that stays silent, has a wrong token or skips signing in is closed', async () => {
  const { recruiter, candidate, conversationId } = await startChat(server);
  const sockets = await Promise.all([1, 2, 3].map(() => openSocket(server.url)));
  sockets[1].send({ type: 'auth', token: 'wrong' });
  sockets[2].send(sending(conversationId, 'first'));
  sockets[2].send({ type: 'auth', token: candidate.token });
  for (const { closed, all } of sockets) {
    expect(await closed).toBe(CLOSE_CODES.unauthenticated);
    expect(all('ready')).toEqual([]);
  }
  expect((await recruiter.say(conversationId, 'unharmed')).seq).toBe(1);
});

test('too many frames close the socket before a later message can overtake', async () => {
  const { candidate, conversationId } = await startChat(server);
  for (let n = 0; n < 2 * LIMITS.chatFramesPerMinute + 1; n++) candidate.send({ type: 'ping' });
  candidate.send(sending(conversationId, 'late'));
  expect(await candidate.closed).toBe(CLOSE_CODES.rateLimited);
  expect(await textsOf(candidate, conversationId)).toEqual([]);
});

test('a user’s oldest socket gives way to one too many', async () => {
  const { candidate } = await startChat(server);
  for (let n = 0; n < LIMITS.chatSocketsPerUser; n++) await connectChat(server.url, candidate);
  expect(await candidate.closed).toBe(CLOSE_CODES.tooManySockets);
});

test('a reader that falls far behind is dropped', async () => {
  const { recruiter, candidate, conversationId } = await startChat(server);
  await recruiter.say(conversationId, '😀'.repeat(4000));
  await candidate.next('message.new');
  candidate.socket.pause();
  // The same large message, announced until it overflows the buffers of both systems.
  const activity = { kind: 'message', conversationId, seq: 1, userIds: [candidate.id] };
  const times = 1500;
  for (let n = 0; n < times; n++)
    await server.ctx.events.publish(server.ctx.db, conversationActivity, activity);
  await recruiter.say(conversationId, 'last');
  await expect.poll(() => recruiter.all('message.new')).toHaveLength(2);
  candidate.socket.resume();
  await candidate.closed;
  expect(candidate.all('message.new').length).toBeLessThan(times);
});

test('a message that fails to commit is not acknowledged, and none after it is stored', async () => {
  const { candidate, conversationId } = await startChat(server);
  vi.spyOn(server.ctx.log, 'error').mockReturnValueOnce(server.ctx.log);
  vi.spyOn(server.ctx.events, 'publish').mockRejectedValueOnce(new Error('Down.'));
  for (const text of ['one', 'two']) candidate.send(sending(conversationId, text));
  expect(await candidate.closed).toBe(CLOSE_CODES.serverFault);
  expect([candidate.all('ack'), await textsOf(candidate, conversationId)]).toEqual([[], []]);
});

test('signing out closes that session’s sockets and no other', async () => {
  const { candidate, conversationId } = await startChat(server);
  const other = await connectChat(server.url, await server.sessionFor(candidate.email));
  await candidate.post('/auth/sign-out').expect(204);
  expect(await candidate.closed).toBe(CLOSE_CODES.unauthenticated);
  expect((await other.say(conversationId, 'still signed in')).seq).toBe(1);
});

test('a restart in mid-flow keeps what was acknowledged, and resending completes it in order', async () => {
  const { candidate, conversationId } = await startChat(server);
  const script = Array.from({ length: 40 }, (_, n) => `m${n}`);
  for (const text of script) candidate.send(sending(conversationId, text));
  await candidate.next('ack');
  await server.restart();
  await candidate.closed;

  const again = await connectChat(server.url, candidate);
  for (const text of script.slice(candidate.all('ack').length))
    await again.say(conversationId, text, text);
  expect(await textsOf(candidate, conversationId)).toEqual(script);
});
