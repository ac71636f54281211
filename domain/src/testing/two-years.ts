/** One license through three terms. The server's tests and the phone's play the same story. */

export const START = { on: '2026-12-01', timeZone: 'America/Los_Angeles' };
export const LAST_DAY = '2029-02-20';
export const LICENSE = { name: 'RN license', expiresOn: '2027-02-10', ceHoursRequired: 30 };

interface Step {
  course?: { hours: number; completedOn?: string };
  expiresOn?: string;
  timeZone?: string;
  /** The hours that count for the present term after this step. */
  logged: number;
}

/** What she does at noon on these days. */
export const STEPS: Record<string, Step> = {
  '2026-12-05': { course: { hours: 6 }, logged: 6 },
  '2026-12-20': { course: { hours: 12 }, logged: 18 },
  '2027-01-20': { course: { hours: 10.5 }, logged: 28.5 },
  '2027-02-05': { course: { hours: 1.5 }, logged: 30 },
  '2027-02-10': { expiresOn: '2028-02-10', logged: 0 },
  '2027-08-01': { course: { hours: 10 }, logged: 10 },
  '2027-12-20': { timeZone: 'Pacific/Guam', logged: 10 },
  '2028-01-15': { course: { hours: 5, completedOn: '2027-01-15' }, logged: 10 },
  '2028-02-05': { course: { hours: 19 }, logged: 29 },
  '2028-02-14': { expiresOn: '2029-02-10', logged: 0 },
  '2028-06-01': { timeZone: 'America/New_York', logged: 0 },
  '2029-01-20': { course: { hours: 7.25 }, logged: 7.25 },
};

const need = (hours: string) => `You still need ${hours} of continuing education.`;
const TODAY = 'Renew it today, then save the new date.';

/** Each at 09:00 where she then is: the hour in UTC, the title and the body. */
// prettier-ignore
export const REMINDERS = [
  ['2026-12-12T17', 'RN license expires in 60 days', `${need('24 hours')} Renew it by Feb 10, 2027.`],
  ['2027-01-11T17', 'RN license expires in 30 days', `${need('12 hours')} Renew it by Feb 10, 2027.`],
  ['2027-02-03T17', 'RN license expires in 7 days', `${need('1.5 hours')} Renew it by Feb 10, 2027.`],
  ['2027-02-10T17', 'RN license expires today', `Your continuing education is done. ${TODAY}`],
  ['2027-12-12T17', 'RN license expires in 60 days', `${need('20 hours')} Renew it by Feb 10, 2028.`],
  ['2028-01-10T23', 'RN license expires in 30 days', `${need('20 hours')} Renew it by Feb 10, 2028.`],
  ['2028-02-02T23', 'RN license expires in 7 days', `${need('20 hours')} Renew it by Feb 10, 2028.`],
  ['2028-02-09T23', 'RN license expires today', `${need('1 hour')} ${TODAY}`],
  ['2028-12-12T14', 'RN license expires in 60 days', `${need('30 hours')} Renew it by Feb 10, 2029.`],
  ['2029-01-11T14', 'RN license expires in 30 days', `${need('30 hours')} Renew it by Feb 10, 2029.`],
  ['2029-02-03T14', 'RN license expires in 7 days', `${need('22.75 hours')} Renew it by Feb 10, 2029.`],
  ['2029-02-10T14', 'RN license expires today', `${need('22.75 hours')} ${TODAY}`],
];
