import { randomUUID } from 'node:crypto';
import { LIMITS } from '@hjs/domain/limits';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../../testing/test-server';
import { queueMail } from './mail';
import { inboxChanged, notify, withdrawNotices, type UserNotice } from './notify';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-01-11T16:00:00Z' });
});
afterAll(() => server.stop());

async function phoneOf(user: TestUser, token: string = randomUUID()) {
  await user.post('/device-tokens', { token, platform: 'ios' }).expect(201);
  const inbox = async () =>
    (await user.get(`/notifications?token=${token}`).expect(200)).body.items;
  return {
    token,
    inbox,
    waiting: async () => (await inbox()).map(({ key }: { key: string }) => key),
    pushed: () => server.pushes(token).map(({ payload }) => payload.key),
  };
}

const noticeFor = (userId: string, key: string, more: Partial<UserNotice> = {}): UserNotice => ({
  ...{ userId, key, kind: 'message', url: `/conversations/${key}` },
  ...{ title: 'Sam Okafor', body: 'Sent you a message', ...more },
});
const queue = (...notices: UserNotice[]) =>
  server.ctx.db.transaction((trx) => notify(server.ctx, trx, notices));
async function send(...notices: UserNotice[]) {
  await queue(...notices);
  await server.runDueWork();
}

describe('a notification', () => {
  it('is pushed once to each device of its user, however often it is given', async () => {
    const [sam, other] = [await server.recruiter(), await server.candidate()];
    const phones = [await phoneOf(sam), await phoneOf(sam), await phoneOf(other)];
    await Promise.all([send(noticeFor(sam.id, 'a')), send(noticeFor(sam.id, 'a'))]);
    expect(phones.map((phone) => phone.pushed())).toEqual([['a'], ['a'], []]);
  });

  it('waits for each device until that device takes it, and not for a new one', async () => {
    const dana = await server.candidate();
    const [phone, tablet] = [await phoneOf(dana), await phoneOf(dana)];
    const heard = vi.fn();
    const stop = server.ctx.events.subscribe(inboxChanged, heard);
    await send(noticeFor(dana.id, 'a'));
    await vi.waitFor(() => expect(heard).toHaveBeenCalledWith({ userIds: [dana.id] }), 10_000);
    stop();

    const [{ id }] = await phone.inbox();
    await dana.post('/notifications/receipts', { token: phone.token, ids: [id] }).expect(204);
    expect(await phone.waiting()).toEqual([]);
    expect(await (await phoneOf(dana, tablet.token)).waiting()).toEqual(['a']);
    expect(await (await phoneOf(dana)).waiting()).toEqual([]);
  });

  it('gives way in the inbox to a newer one about the same screen', async () => {
    const dana = await server.candidate();
    const phone = await phoneOf(dana);
    for (const key of ['a', 'b']) await send(noticeFor(dana.id, key, { url: '/conversations/1' }));
    expect([phone.pushed(), await phone.waiting()]).toEqual([['a', 'b'], ['b']]);
  });

  it('is dropped once withdrawn or turned off, and is not made for a deleted account', async () => {
    const dana = await server.candidate();
    const phone = await phoneOf(dana);
    await queue(noticeFor(dana.id, 'read'), noticeFor(dana.id, 'off', { kind: 'application' }));
    await withdrawNotices(server.ctx.db, { userId: dana.id, url: '/conversations/read' });
    await dana.patch('/notification-settings', { kinds: { application: false } }).expect(200);
    await send(
      noticeFor(dana.id, 'read'),
      noticeFor(dana.id, 'still off', { kind: 'application' }),
    );
    expect(await phone.waiting()).toEqual([]);

    await queue(noticeFor(dana.id, 'queued'));
    await queueMail(server.ctx, server.ctx.db, { userId: dana.id, subject: 'Hi', text: 'Hello' });
    await server.ctx.db('users').where({ id: dana.id }).update({ deletedAt: server.clock.now() });
    await send(noticeFor(dana.id, 'late'));
    expect([...phone.pushed(), ...server.mails(dana.email)]).toEqual([]);
  });

  it('shortens long text without splitting a character', async () => {
    const dana = await server.candidate();
    const phone = await phoneOf(dana);
    await send(noticeFor(dana.id, 'a', { body: '🩺'.repeat(4000) }));
    expect((await phone.inbox())[0].body).toBe(`${'🩺'.repeat(249)}…`);
  });

  it('comes in pages, and is pruned when old', async () => {
    const dana = await server.candidate();
    const phone = await phoneOf(dana);
    await send(...Array.from({ length: 160 }, (_, index) => noticeFor(dana.id, String(index))));
    expect(phone.pushed()).toHaveLength(160);
    expect(await phone.inbox()).toHaveLength(LIMITS.inboxPageSize);
    server.clock.advance(LIMITS.inboxDays * DAY_MS + 1);
    await server.runDueWork();
    expect(await server.ctx.db('notifications')).toEqual([]);
  });
});

describe('a device token', () => {
  it('goes when its own session signs out', async () => {
    const dana = await server.candidate();
    const [phone, tablet] = [
      await phoneOf(dana),
      await phoneOf(await server.sessionFor(dana.email)),
    ];
    await queue(noticeFor(dana.id, 'queued'));
    await dana.post('/auth/sign-out').expect(204);
    await send(noticeFor(dana.id, 'later'));
    expect([phone.pushed(), tablet.pushed()]).toEqual([[], ['queued', 'later']]);
  });

  it('outlives an expired session, and then belongs to the next one', async () => {
    const dana = await server.candidate();
    const phone = await phoneOf(dana);
    server.clock.advance((LIMITS.sessionIdleDays + 1) * DAY_MS);
    await server.runDueWork();
    await send(noticeFor(dana.id, 'a'));
    const back = await server.sessionFor(dana.email);
    expect(await (await phoneOf(back, phone.token)).waiting()).toEqual(['a']);
    await back.post('/auth/sign-out').expect(204);
    await send(noticeFor(dana.id, 'b'));
    expect(phone.pushed()).toEqual(['a']);
  });

  it('moves to another user without what waited for the first', async () => {
    const [dana, lee] = [await server.candidate(), await server.candidate()];
    const { token } = await phoneOf(dana);
    await lee.get(`/notifications?token=${token}`).expect(404);
    await queue(noticeFor(dana.id, 'queued'));
    const phone = await phoneOf(lee, token);
    await send(noticeFor(dana.id, 'hers'), noticeFor(lee.id, 'his'));
    expect([phone.pushed(), await phone.waiting()]).toEqual([['his'], ['his']]);
    await dana.get(`/notifications?token=${token}`).expect(404);
  });

  it('pushes out the longest unused past the limit, also in parallel', async () => {
    const dana = await server.candidate();
    const oldest = await phoneOf(dana);
    server.clock.advance(1000);
    await Promise.all(Array.from({ length: LIMITS.devicesPerUser + 3 }, () => phoneOf(dana)));
    const tokens = await server.ctx.db('devices').where({ userId: dana.id }).pluck('token');
    expect(tokens).toHaveLength(LIMITS.devicesPerUser);
    expect(tokens).not.toContain(oldest.token);
  });
});

it('keeps each setting that a change leaves out, and refuses an hour that is none', async () => {
  const dana = await server.candidate();
  const changes = [{ reminderHour: 0 }, { kinds: { application: false } }, { email: false }, {}];
  await Promise.all(changes.map((one) => dana.patch('/notification-settings', one).expect(200)));
  await dana.patch('/notification-settings', { reminderHour: 24 }).expect(400);
  expect((await dana.get('/notification-settings')).body).toMatchObject({
    reminderHour: 0,
    email: false,
    kinds: { application: false, brief: false, message: true },
  });
});
