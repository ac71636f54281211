import { HOUR_MS } from '@hjs/domain/rules/calendar';
import { expect, it, onTestFinished } from 'vitest';
import { credentialHolder } from '../../../testing/reminders';
import { startTestServer } from '../../../testing/test-server';
import { dueReminders } from './send-due';

// Los Angeles moves its clocks on March 14. Guam is a date ahead of the others for most of a day.
const NINE_O_CLOCK = {
  'America/Los_Angeles': ['02-04T17', '03-06T17', '03-29T16', '04-05T16'],
  'Pacific/Honolulu': ['02-04T19', '03-06T19', '03-29T19', '04-05T19'],
  'Pacific/Guam': ['02-03T23', '03-05T23', '03-28T23', '04-04T23'],
};

it('gives exactly four reminders in 70 days, each at 09:00 local, through restarts', async () => {
  const server = await startTestServer({ now: '2027-01-31T12:00:00Z' });
  // A real PostgreSQL server can be shared, so there a second process races the first.
  const peer = server.ctx.database.embedded ? undefined : await server.startPeer();
  onTestFinished(async () => {
    await peer?.stop();
    await server.stop();
  });
  const holders = [];
  for (const timeZone of Object.keys(NINE_O_CLOCK)) {
    const holder = await credentialHolder(server, timeZone);
    await holder.add('RN license', 64);
    holders.push({ ...holder, hours: [] as string[] });
  }

  for (let hour = 1; hour <= 70 * 24; hour++) {
    server.clock.advance(HOUR_MS);
    const contexts = peer ? [server.ctx, peer.ctx] : [server.ctx];
    await Promise.all(contexts.map((ctx) => dueReminders.run(ctx)));
    const sentNow = await server.ctx.db('sentReminders').where({ sentAt: server.clock.now() });
    if (sentNow.length === 0) continue;
    // A stop between the ledger's commit and the push is the one that could lose or repeat it.
    if (server.pushes().length % 4 === 0) await server.restart();
    await Promise.all([server.runDueWork(), peer?.ctx.queue.drain(peer.ctx)]);
    for (const { hours, titles } of holders) {
      if (titles().length > hours.length) hours.push(server.clock.now().toISOString().slice(5, 13));
    }
  }
  await server.runDueWork();

  expect(Object.fromEntries(holders.map((one) => [one.timeZone, one.hours]))).toEqual(NINE_O_CLOCK);
  const expected = ['in 60 days', 'in 30 days', 'in 7 days', 'today'].map(
    (when) => `RN license expires ${when}`,
  );
  for (const holder of holders) {
    expect(holder.titles()).toEqual(expected);
    expect(holder.mails().map(({ subject }) => subject)).toEqual(expected);
  }
}, 300_000);
