import ICAL from 'ical.js';
import { afterAll, expect, test } from 'vitest';
import { endRevocableAccess } from '../../backup/end-access';
import { applyTo, giveCredential } from '../../testing/applying';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer({ now: '2027-01-06T20:00:00Z' });
afterAll(() => server.stop());

const linkOf = async (user) =>
  new URL((await user.post('/calendar-link').expect(200)).body.url).pathname;

/** The feed as another library reads it. */
async function eventsAt(path) {
  const { text } = await server.anonymous.get(path).expect('Content-Type', /^text\/calendar/);
  return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, location, startDate, endDate } = new ICAL.Event(component);
    const alarms = component
      .getAllSubcomponents('valarm')
      .map((alarm) => alarm.getFirstPropertyValue('trigger').toString().slice(5, 16));
    return { uid, summary, location, start: String(startDate), end: String(endDate), alarms };
  });
}

async function interviewee(timeZone?) {
  const user = await server.candidate({ shifts: ['day'] }, timeZone);
  const recruiter = await server.recruiter();
  async function book(startsAt, more = {}) {
    const { id } = await applyTo(user, (await server.postJob(recruiter, { title: 'ICU RN' })).id);
    const input = { startsAt, type: 'video', ...more };
    return (await user.post(`/applications/${id}/interviews`, input).expect(201)).body;
  }
  return { user, book };
}

// Los Angeles moves its clocks on March 14 and November 7. Guam never does, and is a date ahead.
test.each([
  ['America/Los_Angeles', '2027-03-14', '2027-03-15', '01-13T17 02-12T17 03-07T17 03-14T16'],
  ['America/Los_Angeles', '2027-04-05', '2027-04-06', '02-04T17 03-06T17 03-29T16 04-05T16'],
  ['America/Los_Angeles', '2027-11-07', '2027-11-08', '09-08T16 10-08T16 10-31T16 11-07T17'],
  ['America/Los_Angeles', '2027-11-30', '2027-12-01', '10-01T16 10-31T16 11-23T17 11-30T17'],
  ['Pacific/Guam', '2027-04-01', '2027-04-02', '01-30T23 03-01T23 03-24T23 03-31T23'],
])('in %s, %s is all day with four alarms at 09:00', async (zone, start, end, hours) => {
  const { user } = await interviewee(zone);
  const uid = await giveCredential(user, { expiresOn: start });
  const alarms = hours.split(' ').map((hour) => `${hour}:00`);
  expect(await eventsAt(await linkOf(user))).toEqual([
    { uid, summary: 'BLS expires', location: null, start, end, alarms },
  ]);
});

test('interviews keep their instants, also in the hour that a clock change repeats', async () => {
  const { user, book } = await interviewee();
  await book('2027-03-14T03:00:00-07:00');
  await book('2027-04-01T08:00:00+10:00');
  await book('2027-11-07T01:30:00-07:00');
  await book('2027-11-07T01:30:00-08:00');
  expect((await eventsAt(await linkOf(user))).map(({ start }) => start)).toEqual([
    ...['2027-03-14T10:00:00Z', '2027-03-31T22:00:00Z'],
    ...['2027-11-07T08:30:00Z', '2027-11-07T09:30:00Z'],
  ]);
});

test('an edit moves an event under its id, and the alarms follow her zone and hour', async () => {
  const { user, book } = await interviewee();
  const id = await giveCredential(user, { expiresOn: '2027-02-27' });
  const interview = await book('2027-01-08T20:00:00Z');
  const path = await linkOf(user);
  await user.patch(`/credentials/${id}`, { expiresOn: '2029-02-28' }).expect(200);
  await user.patch(`/interviews/${interview.id}`, { startsAt: '2027-01-09T21:00:00Z' }).expect(200);
  await user.patch('/me', { timeZone: 'Pacific/Guam' }).expect(200);
  await user.patch('/notification-settings', { reminderHour: 17 }).expect(200);
  const [expiry, moved] = await eventsAt(path);
  expect([expiry.uid, expiry.start, expiry.alarms[3]]).toEqual([id, '2029-02-28', '02-28T07:00']);
  expect(moved).toMatchObject({
    uid: interview.id,
    summary: 'Video interview: ICU RN',
    start: '2027-01-09T21:00:00Z',
    end: '2027-01-09T22:00:00Z',
  });
});

test('an interview goes with a withdrawn, rejected or deleted application', async () => {
  const { user, book } = await interviewee();
  const booked = [];
  for (let count = 0; count < 4; count++) booked.push(await book('2027-01-08T20:00:00Z'));
  const [, first, second, third] = booked.map((one) => `/applications/${one.applicationId}`);
  await user.patch(first, { status: 'withdrawn' }).expect(200);
  await user.patch(second, { status: 'rejected' }).expect(200);
  await user.delete(third).expect(204);
  expect(await eventsAt(await linkOf(user))).toMatchObject([{ uid: booked[0].id }]);
});

test('what she typed stays text, and no number, note or renewal link is in it', async () => {
  const { user, book } = await interviewee();
  const typed = `a,b;c\\d "é" ${'🩺'.repeat(25)}\nEND:VEVENT\nBEGIN:VEVENT`;
  const secrets = { number: 'secret', notes: 'secret', renewalUrl: 'https://example.org/secret' };
  await giveCredential(user, { name: typed, ...secrets });
  await book('2027-01-08T20:00:00Z', { where: typed, notes: 'secret' });
  const path = await linkOf(user);
  expect(await eventsAt(path)).toMatchObject([
    { summary: `${typed} expires` },
    { location: typed },
  ]);
  const { text } = await server.anonymous.get(path).expect('Cache-Control', 'no-store');
  expect(text.replaceAll('\r\n ', '')).not.toContain('secret');
});

test('there is one link, which a revoke, a restore and a deleted account each stop', async () => {
  const user = await server.candidate();
  const [path, again] = await Promise.all([linkOf(user), linkOf(user)]);
  expect([again, path]).toEqual([path, expect.stringMatching(/^\/calendar\/[\w-]{22}\.ics$/)]);
  expect(await eventsAt(path)).toEqual([]);
  for (let times = 0; times < 2; times++) await user.delete('/calendar-link').expect(204);
  expect((await user.get('/calendar-link')).body).toEqual({ link: null });
  const next = await linkOf(user);
  await server.anonymous.get(path).expect(404);
  await server.anonymous.get(next).expect(200);

  await endRevocableAccess(server.ctx.db, server.clock.now());
  await server.anonymous.get(next).expect(404);
  const returned = await server.sessionFor(user.email);
  await returned.post('/me/resume-sharing').expect(204);
  await server.anonymous.get(next).expect(200);

  await returned.delete('/me').expect(204);
  await server.anonymous.get(next).expect(404);
});
