import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { reminderMail, reminderNotice, reminderText } from '../format/reminder';
import { addDays, HOUR_MS, localDate } from './calendar';
import { nextReminderDate, planReminders, remindersOf, usualReminderHour } from './reminders';

const LA = 'America/Los_Angeles';
const TODAY = '2027-03-01';
const license = (daysLeft: number, id = 'a') => ({
  id,
  name: `License ${id}`,
  state: null,
  expiresOn: addDays(TODAY, daysLeft),
  expirySavedOn: TODAY,
});
const planAt = (now: string, credentials: ReturnType<typeof license>[], sent: string[] = []) =>
  planReminders({ credentials, sent: new Set(sent), now: new Date(now), timeZone: LA, hour: 9 });

describe('the reminder plan', () => {
  it('falls 60, 30, 7 and 0 days before expiry, at the same local hour across a clock change', () => {
    const { due, upcoming } = planAt('2027-03-01T20:00:00Z', [license(61)]);
    expect(due).toBeNull();
    expect(upcoming.map(({ at }) => at.toISOString())).toEqual([
      '2027-03-02T17:00:00.000Z',
      '2027-04-01T16:00:00.000Z',
      '2027-04-24T16:00:00.000Z',
      '2027-05-01T16:00:00.000Z',
    ]);
  });

  it('leaves out what had passed when the date was saved, but not that day’s reminder', () => {
    const thresholds = (days: number) => remindersOf(license(days)).map((one) => one.threshold);
    expect([30, 29, 0, -1].map(thresholds)).toEqual([[30, 7, 0], [7, 0], [0], []]);
    expect(planAt('2027-03-02T06:00:00Z', [license(30)]).due?.reminders).toMatchObject([
      { threshold: 30 },
    ]);
  });

  it('takes today’s reminder along with a catch-up that comes before the hour', () => {
    const { due, upcoming } = planAt('2027-03-29T10:00:00Z', [license(35)]);
    expect(due?.reminders).toMatchObject([{ threshold: 7 }]);
    expect(upcoming.map(({ date }) => date)).toEqual(['2027-04-05']);
  });

  it('names the next reminder’s date', () => {
    expect(nextReminderDate(license(30), TODAY)).toBe(TODAY);
    expect(nextReminderDate(license(25), TODAY)).toBe('2027-03-19');
    expect(nextReminderDate(license(0), '2027-03-02')).toBeNull();
  });

  it('is at 17:00 only for someone who works nothing but nights', () => {
    expect(usualReminderHour(['night'])).toBe(17);
    expect(usualReminderHour(['night', 'day'])).toBe(9);
    expect(usualReminderHour([])).toBe(9);
  });
});

describe('following the plan', () => {
  const zone = fc.constantFrom(LA, 'America/New_York', 'Pacific/Honolulu', 'Pacific/Guam');
  const hour = fc.integer({ min: 0, max: 23 });
  const wallet = fc
    .array(fc.integer({ min: -3, max: 75 }), { minLength: 1, maxLength: 6 })
    .map((days) => days.map((daysLeft, index) => license(daysLeft, String(index))));
  const START = Date.parse('2027-02-28T09:00:00Z');

  it('sends each reminder once, on its date and at the hour, when nothing is in the way', () => {
    fc.assert(
      fc.property(wallet, zone, hour, (credentials, timeZone, hour) => {
        const sent = new Set<string>();
        const planAt = (now: Date) => planReminders({ credentials, sent, now, timeZone, hour });
        const dates = [];
        for (const { at, date, reminders } of planAt(new Date(START)).upcoming) {
          expect(planAt(new Date(at.getTime() - 1)).due).toBeNull();
          expect(planAt(at).due).toEqual({ at, date, reminders });
          expect(localDate(at, timeZone)).toBe(date);
          reminders.forEach(({ id }) => sent.add(id));
          dates.push(date);
        }
        expect(dates).toEqual([...new Set(dates)]);
        expect(sent).toEqual(new Set(credentials.flatMap(remindersOf).map(({ id }) => id)));
      }),
    );
  });

  it('neither repeats nor loses one through downtime and changes of zone and hour', () => {
    const step = fc.record({ hours: fc.integer({ min: 0, max: 400 }), timeZone: zone, hour });
    fc.assert(
      fc.property(wallet, fc.array(step, { maxLength: 25 }), (credentials, steps) => {
        const sent = new Set<string>();
        let now = new Date(START);
        for (const { hours, timeZone, hour } of steps) {
          now = new Date(now.getTime() + hours * HOUR_MS);
          const input = { credentials, sent, now, timeZone, hour };
          const { due, upcoming } = planReminders(input);
          const today = localDate(now, timeZone);
          const reminders = due?.reminders ?? [];
          expect(reminders.filter(({ id, date }) => sent.has(id) || date > today)).toEqual([]);
          expect(new Set(reminders.map((one) => one.credential)).size).toBe(reminders.length);
          expect(upcoming.filter(({ at }) => at <= now)).toEqual([]);

          reminders.forEach(({ id }) => sent.add(id));
          expect(planReminders(input)).toEqual({ due: null, upcoming });
          // Every reminder is still to come, or it or a later one of its credential has gone out.
          const coming = upcoming.flatMap((group) => group.reminders.map(({ id }) => id));
          for (const own of credentials.map(remindersOf)) {
            own.forEach(({ id }, index) => {
              const settled = own.slice(index).some((later) => sent.has(later.id));
              expect(settled).toBe(!coming.includes(id));
            });
          }
        }
      }),
    );
  });
});

describe('the words of a reminder', () => {
  it('count days from the day on which they are read', () => {
    const titles = [30, 1, 0, -3].map((days) => reminderText([license(days)], TODAY).title);
    expect(titles).toEqual([
      'License a expires in 30 days',
      'License a expires in 1 day',
      'License a expires today',
      'License a expired Feb 26, 2027',
    ]);
  });

  it('group a day’s credentials, most urgent first, under one key', () => {
    const { due } = planAt('2027-03-01T20:00:00Z', [license(30, 'a'), license(7, 'b')]);
    expect(due && reminderNotice('user', due)).toEqual({
      kind: 'credential_expiry',
      key: 'credential_expiry:user:2027-03-01',
      title: '2 credentials need renewing',
      body: 'License b expires in 7 days. License a expires in 30 days.',
      url: '/credentials',
      reminderIds: ['a:2027-03-31:30', 'b:2027-03-08:7'],
    });
  });

  it('stay short in a notification and complete in an email', () => {
    const many = [...'abcdef'].map((id) => license(7, id));
    expect(reminderText(many, TODAY).body).toMatch(/License d expires in 7 days. And 2 more.$/);
    expect(reminderMail(many, TODAY, 'https://example.org/app').text).toContain('License f');
  });
});
