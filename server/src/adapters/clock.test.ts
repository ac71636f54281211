import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS, MINUTE_MS } from '@hjs/domain/rules/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { credentialHolder } from '../testing/reminders';
import { ICU_SEARCH } from '../testing/saved-searches';
import { startTestServer } from '../testing/test-server';
import { createClock } from './clock';

const NOON_IN_LA = '2027-01-11T20:00:00Z';

function fakeMachine() {
  const dataDir = mkdtempSync(join(tmpdir(), 'clock-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  let [wall, elapsed] = [Date.parse(NOON_IN_LA), 0];
  return {
    startClock: () => createClock(dataDir, { wallMs: () => wall, elapsedMs: () => elapsed }),
    wall: () => new Date(wall),
    jump: (ms) => void (wall += ms),
    pass: (ms) => void ([wall, elapsed] = [wall + ms, elapsed + ms]),
  };
}

test('a jump ahead that is corrected sends nothing early, ends nothing and loses nothing', async () => {
  const machine = fakeMachine();
  const server = await startTestServer({
    now: NOON_IN_LA,
    overrides: { clock: machine.startClock() },
  });
  onTestFinished(() => server.stop());
  const dana = await credentialHolder(server);
  const phone = await dana.client();
  await phone.patch('/notification-settings', { kinds: { brief: true } }).expect(200);
  await phone.post('/saved-searches', ICU_SEARCH).expect(201);
  await dana.add('ACLS', 10);
  await server.runDueWork();
  const job = await server.postJob(await server.recruiter());
  const kindsAfter = async (ms) => {
    const before = server.pushes().length;
    machine.pass(ms);
    await server.runDueWork();
    const sent = server.pushes(dana.token).slice(before);
    return sent.map(({ payload }) => payload.kind).sort();
  };

  for (const days of [18, 400]) {
    machine.jump(days * DAY_MS);
    for (const ms of [0, 5000]) expect(await kindsAfter(ms)).toEqual([]);
    expect((await phone.get(`/jobs/${job.id}`).expect(200)).body.status).toBe('open');
    await phone.post('/feed/refresh').expect(200);
    machine.jump(-days * DAY_MS);
    expect(await kindsAfter(MINUTE_MS)).toEqual([]);
  }

  await server.postJob(await server.recruiter(), { title: 'ICU Charge Nurse' });
  expect(await kindsAfter(DAY_MS)).toEqual(['brief', 'saved_search']);
  for (const days of [2, 7]) await kindsAfter(days * DAY_MS);
  expect(dana.titles().filter((title) => title.startsWith('ACLS'))).toEqual([
    'ACLS expires in 7 days',
    'ACLS expires today',
  ]);
});

test('a jump ahead is followed once it has lasted, and a step back or a small one at once', () => {
  const machine = fakeMachine();
  const clock = machine.startClock();
  for (const ms of [30_000, -DAY_MS]) {
    machine.jump(ms);
    expect([clock.now(), clock.isInDoubt()]).toEqual([machine.wall(), false]);
  }

  machine.jump(DAY_MS);
  for (let minute = 0; minute < 2; minute++) {
    expect([machine.wall() - clock.now(), clock.isInDoubt()]).toEqual([DAY_MS, true]);
    machine.pass(MINUTE_MS);
  }
  expect([clock.now(), clock.isInDoubt()]).toEqual([machine.wall(), false]);
});

test.each([18, 400])(
  'a start %i days ahead does its work at once, and loses nothing once the clock is right',
  async (days) => {
    const machine = fakeMachine();
    const overrides = { clock: machine.startClock() };
    const server = await startTestServer({ now: NOON_IN_LA, overrides });
    onTestFinished(() => server.stop());
    const dana = await credentialHolder(server);
    const phone = await dana.client();
    await phone.patch('/notification-settings', { kinds: { brief: true } }).expect(200);
    await phone.post('/saved-searches', ICU_SEARCH).expect(201);
    await dana.add('ACLS', 10);
    const job = await server.postJob(await server.recruiter());
    await server.runDueWork();
    async function restartAfterJump(ms) {
      machine.jump(ms);
      await server.restart(() => Object.assign(overrides.clock, machine.startClock()));
      await server.runDueWork();
    }

    await restartAfterJump(days * DAY_MS);
    expect(dana.titles()).toContainEqual(expect.stringMatching(/^ACLS expired/));
    await restartAfterJump(-days * DAY_MS);
    expect(await server.ctx.db('jobs').where({ id: job.id }).pluck('status')).toEqual(['open']);

    machine.pass(MINUTE_MS);
    const before = server.pushes(dana.token).length;
    await server.postJob(await server.recruiter(), { title: 'ICU Charge Nurse' });
    for (const daysOn of [1, 2, 7]) {
      machine.pass(daysOn * DAY_MS);
      await server.runDueWork();
    }
    const later = server.pushes(dana.token).slice(before);
    expect(later.map(({ payload }) => payload.kind)).toEqual(
      expect.arrayContaining(['brief', 'saved_search']),
    );
    expect(dana.titles().filter((title) => title.startsWith('ACLS expires'))).toEqual([
      'ACLS expires in 7 days',
      'ACLS expires today',
    ]);
  },
);
