import type { Shift } from '@hjs/domain/catalog/work';
import { reminderNotice, type Named } from '@hjs/domain/format/reminder';
import { LIMITS } from '@hjs/domain/limits';
import { localDate } from '@hjs/domain/rules/calendar';
import { interviewReminders, type InterviewPlans } from '@hjs/domain/rules/interview-reminders';
import {
  planReminders,
  remindersOf,
  usualReminderHour,
  type Expiry,
  type ReminderGroup,
} from '@hjs/domain/rules/reminders';
import type { Notice, NotificationSettings } from '@hjs/domain/schemas/notification';

import { notifier } from '@/device/notifications';
import type { ScheduledNotice } from '@/device/notifier-types';

import { hasSeen } from './seen';
import { changeTray, raiseUnseen } from './tray';

interface ReminderFacts {
  userId: string;
  credentials: readonly (Expiry & Named)[];
  /** Undefined while they are not known, which leaves their reminders as they are. */
  plans: InterviewPlans | undefined;
  settings: NotificationSettings;
  shifts: readonly Shift[];
  timeZone: string;
}

function forInterviews(
  { plans, settings, timeZone }: ReminderFacts,
  now: Date,
  pending: ScheduledNotice[],
) {
  if (!settings.kinds.application) return [];
  if (plans) return interviewReminders(plans, now, timeZone);
  return pending.filter(({ notice, at }) => notice.kind === 'application' && at > now.getTime());
}

function planFor(facts: ReminderFacts, seen: ReadonlySet<string>, pending: ScheduledNotice[]) {
  const { userId, settings, shifts, timeZone } = facts;
  const credentials = settings.kinds.credential_expiry ? facts.credentials : [];
  const now = new Date();
  const today = localDate(now, timeZone);

  // Catching up on earlier days is the server's job, except for what this phone still holds.
  const held = new Set(pending.flatMap(({ notice }) => notice.reminderIds));
  const past = credentials
    .flatMap(remindersOf)
    .filter(({ id, date }) => date < today && !held.has(id));
  const sent = new Set([...seen, ...past.map(({ id }) => id)]);
  const hour = settings.reminderHour ?? usualReminderHour(shifts);
  const { due, upcoming } = planReminders({ credentials, sent, now, timeZone, hour });

  /** A second one on a day gets a key of its own, or it would replace the first in the tray. */
  function unseenNotice(group: ReminderGroup<Expiry & Named>): Notice[] {
    const notice = reminderNotice(userId, group);
    if (hasSeen(seen, notice)) return [];
    return [seen.has(notice.key) ? { ...notice, key: notice.reminderIds.join() } : notice];
  }
  const toSchedule = (group: ReminderGroup<Expiry & Named>) =>
    unseenNotice(group).map((notice) => ({ notice, at: group.at.getTime() }));
  return {
    due: due ? unseenNotice(due) : [],
    wanted: [...upcoming.flatMap(toSchedule), ...forInterviews(facts, now, pending)]
      .sort((a, b) => a.at - b.at)
      .slice(0, LIMITS.localReminders),
  };
}

const fingerprint = ({ at, notice }: ScheduledNotice) =>
  JSON.stringify([at, notice.key, notice.title, notice.body, notice.reminderIds]);

async function reschedule(pending: ScheduledNotice[], wanted: ScheduledNotice[]) {
  // Cancelling comes first, since iOS keeps only 64.
  const keys = new Set(wanted.map(({ notice }) => notice.key));
  for (const { notice } of pending) if (!keys.has(notice.key)) await notifier.cancel(notice.key);

  const unchanged = new Set(pending.map(fingerprint));
  for (const entry of wanted.filter((one) => !unchanged.has(fingerprint(one)))) {
    // A moment that passed during this loop would be refused by iOS and dropped by Android.
    if (entry.at > Date.now()) await notifier.schedule(entry);
    else await raiseUnseen([entry.notice]);
  }
}

/** Brings the phone's own reminders, which need no network, in line with the plan. */
export const syncLocalReminders = (facts: ReminderFacts) =>
  changeTray(facts.userId, async (seen) => {
    const pending = await notifier.scheduled();
    const { due, wanted } = planFor(facts, seen, pending);
    const isAllowed = (await notifier.permission()) === 'granted';
    if (isAllowed) await raiseUnseen(due);
    // What is scheduled outlasts a spell without permission, so only the stale go meanwhile.
    const stillPending = new Set(pending.map(fingerprint));
    const kept = wanted.filter((entry) => isAllowed || stillPending.has(fingerprint(entry)));
    await reschedule(pending, kept);

    const current = new Set(facts.credentials.flatMap(remindersOf).map(({ id }) => id));
    await notifier.dismiss(
      ({ reminderIds }) => reminderIds.length > 0 && !reminderIds.some((id) => current.has(id)),
    );
  });
