/** When credential reminders fall. The phone and the server both follow this one plan. */
import type { Shift } from '../catalog/work';
import { addDays, localDate, localMoment } from './calendar';

/** Days before expiry, earliest reminder first. */
export const REMINDER_THRESHOLDS = [60, 30, 7, 0] as const;

const DAY_WORKER_HOUR = 9;
const NIGHT_WORKER_HOUR = 17;

/** Someone who works only nights is asleep in the morning. */
export const usualReminderHour = (shifts: readonly Shift[]) =>
  shifts.length === 1 && shifts[0] === 'night' ? NIGHT_WORKER_HOUR : DAY_WORKER_HOUR;

export interface Expiry {
  id: string;
  expiresOn: string;
  /** The user's local date when `expiresOn` was last changed. */
  expirySavedOn: string;
}

export interface Reminder<Credential extends Expiry = Expiry> {
  /** Holds the expiry date, so a renewal has new reminders and a corrected slip has its old ones. */
  id: string;
  credential: Credential;
  threshold: number;
  date: string;
}

export const reminderId = (credentialId: string, expiresOn: string, threshold: number) =>
  `${credentialId}:${expiresOn}:${threshold}`;

/** A credential's reminders in order, without those that had passed when its date was saved. */
export const remindersOf = <Credential extends Expiry>(credential: Credential) =>
  REMINDER_THRESHOLDS.map((threshold): Reminder<Credential> => ({
    id: reminderId(credential.id, credential.expiresOn, threshold),
    credential,
    threshold,
    date: addDays(credential.expiresOn, -threshold),
  })).filter(({ date }) => date >= credential.expirySavedOn);

/** The date of the next reminder, today's included; null after the last. */
export const nextReminderDate = (credential: Expiry, today: string) =>
  remindersOf(credential).find(({ date }) => date >= today)?.date ?? null;

/** All that one notification stands for. */
export interface ReminderGroup<Credential extends Expiry = Expiry> {
  date: string;
  at: Date;
  reminders: Reminder<Credential>[];
}

interface PlanInput<Credential extends Expiry> {
  credentials: readonly Credential[];
  /** The ids of the reminders that have gone out. */
  sent: ReadonlySet<string>;
  now: Date;
  timeZone: string;
  hour: number;
}

interface ReminderPlan<Credential extends Expiry> {
  /** What must go out now: today's, together with any that were missed, one per credential. */
  due: ReminderGroup<Credential> | null;
  /** One group per date, soonest first, each after `now`. */
  upcoming: ReminderGroup<Credential>[];
}

/** A reminder that has gone out settles the earlier ones too. */
function unsent<Credential extends Expiry>(credential: Credential, sent: ReadonlySet<string>) {
  const reminders = remindersOf(credential);
  return reminders.slice(reminders.map(({ id }) => sent.has(id)).lastIndexOf(true) + 1);
}

export function planReminders<Credential extends Expiry>(
  input: PlanInput<Credential>,
): ReminderPlan<Credential> {
  const { credentials, sent, now, timeZone, hour } = input;
  const today = localDate(now, timeZone);
  const open = credentials.map((credential) => unsent(credential, sent));
  const all = open.flat();

  // A catch-up takes today's reminders along, or they would repeat it a few hours later.
  const catchesUp = all.some(({ date }) => date < today);
  const todayHasCome = catchesUp || now >= localMoment(today, hour, timeZone);
  const isDue = ({ date }: Reminder) => todayHasCome && date <= today;
  const due = open.flatMap((reminders) => reminders.filter(isDue).slice(-1));

  const byDate = new Map<string, Reminder<Credential>[]>();
  for (const reminder of all.filter((one) => !isDue(one))) {
    byDate.set(reminder.date, [...(byDate.get(reminder.date) ?? []), reminder]);
  }
  return {
    due: due.length === 0 ? null : { date: today, at: now, reminders: due },
    upcoming: [...byDate]
      .map(([date, reminders]) => ({ date, at: localMoment(date, hour, timeZone), reminders }))
      .sort((a, b) => a.at.getTime() - b.at.getTime()),
  };
}

/** The key that a day's local notification and its push share. */
export const reminderKey = (userId: string, date: string) => `credential_expiry:${userId}:${date}`;
