import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hjs/domain/rules/calendar';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { credentialHolder } from '../../../testing/reminders';
import { startTestServer, type TestServer } from '../../../testing/test-server';
import { dueReminders } from './send-due';

const EIGHT_IN_LA = '2027-01-11T16:00:00Z';
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ now: EIGHT_IN_LA });
});
afterAll(() => server.stop());
beforeEach(async () => {
  await server.ctx.db('users').delete();
  server.clock.set(EIGHT_IN_LA);
});

async function after(ms: number) {
  server.clock.advance(ms);
  await server.runDueWork();
}

describe('a reminder', () => {
  it('check 6: a license expiring in 30 days is reminded at the hour, by push and email', async () => {
    const dana = await credentialHolder(server);
    const license = await dana.add('RN license', 30);
    expect(license.status).toBe('expiring');
    await after(HOUR_MS - 1);
    expect(dana.titles()).toEqual([]);

    await after(1);
    expect(server.pushes(dana.token)).toEqual([
      {
        token: dana.token,
        payload: {
          kind: 'credential_expiry',
          key: `credential_expiry:${dana.id}:2027-01-11`,
          title: 'RN license expires in 30 days',
          body: 'Renew it by Feb 10, 2027.',
          url: `/credentials/${license.id}`,
        },
      },
    ]);
    expect(dana.mails()).toMatchObject([{ subject: 'RN license expires in 30 days' }]);
    expect(dana.mails()[0]?.text).toContain(`/app/credentials/${license.id}`);
    expect(JSON.stringify(dana.mails())).not.toContain(license.number);
  });

  it('check 6: one added after the hour is reminded that day, once', async () => {
    const dana = await credentialHolder(server);
    await after(15 * HOUR_MS);
    await dana.add('RN license', 30);
    await after(MINUTE_MS);
    expect(dana.titles()).toEqual(['RN license expires in 30 days']);
    await server.restart();
    await after(DAY_MS);
    expect(dana.titles()).toHaveLength(1);
    expect(dana.mails()).toHaveLength(1);
  });

  it('is one notification for three credentials due on one day', async () => {
    const dana = await credentialHolder(server);
    await Promise.all([dana.add('BLS', 61), dana.add('ACLS', 31), dana.add('PALS', 8)]);
    await after(DAY_MS + HOUR_MS);
    expect(server.pushes(dana.token).map(({ payload }) => payload)).toMatchObject([
      {
        body: 'PALS expires in 7 days. ACLS expires in 30 days. BLS expires in 60 days.',
        url: '/credentials',
      },
    ]);
    expect(dana.mails()).toHaveLength(1);
  });

  it('still goes out for a credential added after the day’s notification', async () => {
    const dana = await credentialHolder(server);
    const first = await dana.add('ACLS', 7);
    await after(2 * HOUR_MS);
    await (await dana.client()).delete(`/credentials/${first.id}`).expect(204);
    await dana.add('BLS', 30);
    await after(MINUTE_MS);
    expect(dana.titles()).toEqual(['ACLS expires in 7 days', 'BLS expires in 30 days']);
  });

  it('is one catch-up with the true count after being down from day 35 to day 5', async () => {
    const dana = await credentialHolder(server);
    await dana.add('ACLS', 35);
    await after(0);
    await server.restart(() => server.clock.advance(30 * DAY_MS));
    await after(0);
    await after(DAY_MS);
    expect(dana.titles()).toEqual(['ACLS expires in 5 days']);
  });

  it('comes four more times after a renewal, and never for a deleted credential', async () => {
    const dana = await credentialHolder(server);
    const renewed = await dana.add('ACLS', 0);
    const deleted = await dana.add('BLS', 62);
    await after(HOUR_MS);
    await dana.patch(`/credentials/${renewed.id}`, { expiresOn: dana.inDays(61) });
    await (await dana.client()).delete(`/credentials/${deleted.id}`).expect(204);
    for (const days of [1, 1, 29, 23, 7, 10]) await after(days * DAY_MS);
    expect(dana.titles().map((title) => title.replace('ACLS expires ', ''))).toEqual([
      'today',
      ...['in 60 days', 'in 30 days', 'in 7 days', 'today'],
    ]);
  });

  it('is not sent for thresholds already past, nor to a deleted account', async () => {
    const [dana, gone] = [await credentialHolder(server), await credentialHolder(server)];
    await Promise.all([dana.add('BLS', 29), dana.add('PALS', -1), gone.add('ACLS', 30)]);
    await server.ctx.db('users').where({ id: gone.id }).update({ deletedAt: server.clock.now() });
    await after(DAY_MS);
    expect([...dana.titles(), ...dana.mails(), ...gone.titles(), ...gone.mails()]).toEqual([]);
  });

  it('follows the push and email settings apart', async () => {
    const [mailOnly, pushOnly] = [await credentialHolder(server), await credentialHolder(server)];
    await mailOnly.patch('/notification-settings', { kinds: { credential_expiry: false } });
    await pushOnly.patch('/notification-settings', { email: false });
    await Promise.all([mailOnly.add('ACLS', 7), pushOnly.add('ACLS', 7)]);
    await after(HOUR_MS);
    expect([mailOnly.titles().length, mailOnly.mails().length]).toEqual([0, 1]);
    expect([pushOnly.titles().length, pushOnly.mails().length]).toEqual([1, 0]);
  });

  it('leaves no ledger row when its email cannot be queued, and so goes out later', async () => {
    const dana = await credentialHolder(server);
    await dana.add('ACLS', 7);
    server.clock.advance(HOUR_MS);
    const { queue } = server.ctx;
    const send = queue.send.bind(queue);
    const broken = vi.spyOn(queue, 'send').mockImplementation((db, worker, data) => {
      if (worker.queue === 'reminder-mail') throw new Error('The queue broke');
      return send(db, worker, data);
    });
    await expect(dueReminders.run(server.ctx)).rejects.toThrow('The queue broke');
    broken.mockRestore();
    await after(MINUTE_MS);
    expect([dana.titles().length, dana.mails().length]).toEqual([1, 1]);
  });
});

describe('a change on the day of a reminder', () => {
  type Holder = Awaited<ReturnType<typeof credentialHolder>>;
  const changes: Record<string, (holder: Holder, path: string) => Promise<void>> = {
    'the date, away and back': async (holder, path) => {
      await holder.patch(path, { expiresOn: '2029-02-10' });
      await after(0);
      await holder.patch(path, { expiresOn: '2027-02-10' });
    },
    'the zone, into tomorrow': (holder) => holder.patch('/me', { timeZone: 'Pacific/Guam' }),
    'the zone, westward': (holder) => holder.patch('/me', { timeZone: 'Pacific/Honolulu' }),
    'the hour, to one that has passed': (holder) =>
      holder.patch('/notification-settings', { reminderHour: 6 }),
    'the hour, to a later one': (holder) =>
      holder.patch('/notification-settings', { reminderHour: 20 }),
    'the shifts, to nights': (holder) => holder.patch('/profile', { shifts: ['night'] }),
  };

  describe.each([
    ['before', 0],
    ['after', 2],
  ])('%s it went out', (_, hours) => {
    it.each(Object.entries(changes))('of %s neither loses nor repeats it', async (_, change) => {
      const dana = await credentialHolder(server);
      const { id } = await dana.add('RN license', 30);
      await after(hours * HOUR_MS);
      await change(dana, `/credentials/${id}`);
      for (const step of [0, 6, 6, 24]) await after(step * HOUR_MS);
      expect([dana.titles().length, dana.mails().length]).toEqual([1, 1]);
    });
  });

  it.each([
    ['/profile', { shifts: ['day'] }],
    ['/notification-settings', { reminderHour: 10 }],
    ['/me', { timeZone: 'Europe/London' }],
  ])('to %s brings a night worker’s 17:00 reminder forward', async (path, change) => {
    const dana = await credentialHolder(server, undefined, { shifts: ['night'] });
    await dana.add('ACLS', 7);
    await after(3 * HOUR_MS);
    expect(dana.titles()).toEqual([]);
    await dana.patch(path, change);
    await after(MINUTE_MS);
    expect(dana.titles()).toEqual(['ACLS expires in 7 days']);
  });
});

describe('a reminder that waits for a phone that is off', () => {
  it('gives today’s count, yields to a later one and goes with a renewal', async () => {
    const dana = await credentialHolder(server);
    const { id } = await dana.add('ACLS', 30);
    const inbox = async () =>
      (await (await dana.client()).get(`/notifications?token=${dana.token}`)).body.items;
    await after(HOUR_MS);
    await after(5 * DAY_MS);
    expect(await inbox()).toMatchObject([{ title: 'ACLS expires in 25 days' }]);
    await after(18 * DAY_MS);
    expect(await inbox()).toMatchObject([{ reminderIds: [`${id}:2027-02-10:7`] }]);
    await dana.patch(`/credentials/${id}`, { expiresOn: '2029-02-10' });
    expect(await inbox()).toEqual([]);
  });
});

it('asks the database one question in a minute with nothing due', async () => {
  const dana = await credentialHolder(server);
  await dana.add('ACLS', 45);
  await after(0);
  const asked = vi.fn();
  server.ctx.db.on('query', asked);
  await dueReminders.run(server.ctx);
  server.ctx.db.off('query', asked);
  expect(asked).toHaveBeenCalledTimes(1);
});
