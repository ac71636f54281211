import { addDays, localMoment } from '@hjs/domain/rules/calendar';
import { LAST_DAY, LICENSE, REMINDERS, START, STEPS } from '@hjs/domain/testing/two-years';
import { expect, it, onTestFinished } from 'vitest';
import { credentialHolder } from '../../../testing/reminders';
import { startTestServer } from '../../../testing/test-server';
import { dueReminders } from './send-due';

it('gives four reminders a term with the hours then missing, through restarts, moves and renewals', async () => {
  let { timeZone } = START;
  const server = await startTestServer({ now: localMoment(START.on, 7, timeZone) });
  onTestFinished(() => server.stop());
  const holder = await credentialHolder(server, timeZone);
  const renewalUrl = 'https://board.example.org/renew';
  const license = { ...LICENSE, kind: 'license', number: '95123456', renewalUrl, notes: 'PIN 77' };
  const { id } = (await (await holder.client()).post('/credentials', license).expect(201)).body;
  const path = `/credentials/${id}`;
  const hours: string[] = [];

  async function look(date: string, hour: number) {
    server.clock.set(localMoment(date, hour, timeZone));
    await dueReminders.run(server.ctx);
    if ((await server.ctx.db('sentReminders')).length === hours.length) return;
    hours.push(server.clock.now().toISOString().slice(0, 13));
    // Between the ledger's commit and the push, once in each term.
    if (hours.length % 4 === 2) await server.restart();
    await server.runDueWork();
  }

  for (let date = START.on; date <= LAST_DAY; date = addDays(date, 1)) {
    for (const hour of [8, 9]) await look(date, hour);
    if (!(date in STEPS)) continue;
    const { course, expiresOn, logged, ...move } = STEPS[date];
    server.clock.set(localMoment(date, 12, timeZone));
    const user = await holder.client();
    if (course) {
      const input = { title: 'Course', completedOn: date, credentialIds: [id], ...course };
      await user.post('/courses', input).expect(201);
    }
    if (expiresOn) await user.patch(path, { expiresOn, isRenewal: true }).expect(200);
    if (move.timeZone)
      await user.patch('/me', { timeZone: (timeZone = move.timeZone) }).expect(200);
    expect((await user.get(path)).body.ceHoursLogged).toBe(logged);
  }

  const pushes = server.pushes(holder.token).map(({ payload }) => payload);
  expect(pushes.map(({ title, body }, at) => [hours[at], title, body])).toEqual(REMINDERS);
  expect(pushes.every(({ url }) => url === path)).toBe(true);
  expect(holder.mails().map(({ text }) => text.split('\n\n')[0])).toEqual(
    REMINDERS.map(([, title, body]) => `${title}. ${body}\nYour renewal page: ${renewalUrl}`),
  );
  expect(JSON.stringify([pushes, holder.mails()])).not.toMatch(/95123456|PIN 77/);
}, 300_000);
