import {
  applicationEmployer,
  applicationTitle,
  INTERVIEW_TYPE_LABELS,
} from '../format/application';
import { formatTime, formatWeekday } from '../format/dates';
import { applicationPath } from '../links';
import type { Application, Interview } from '../schemas/application';
import type { Notice } from '../schemas/notification';
import { DAY_MS, HOUR_MS, localDate } from './calendar';

export interface InterviewPlans {
  interviews: readonly Interview[];
  applications: readonly Application[];
}

/** A day and an hour before each interview, where that is still to come. `at` is in milliseconds. */
export const interviewReminders = (
  { interviews, applications }: InterviewPlans,
  now: Date,
  timeZone: string,
) =>
  interviews.flatMap(({ id, applicationId, startsAt, type }) => {
    const application = applications.find((one) => one.id === applicationId);
    if (!application) return [];
    const about = [applicationTitle(application), applicationEmployer(application)];
    const reminder = (before: number, when: string) => ({
      at: Date.parse(startsAt) - before,
      notice: {
        kind: 'application',
        // It holds the time, so an interview that has moved is announced again.
        key: `interview:${id}:${startsAt}:${before}`,
        title: `Interview ${when} at ${formatTime(startsAt, timeZone)}`,
        body: [...about, INTERVIEW_TYPE_LABELS[type]].join(' · '),
        url: applicationPath(applicationId),
        reminderIds: [],
      } satisfies Notice,
    });
    const day = formatWeekday(localDate(new Date(startsAt), timeZone));
    return [reminder(DAY_MS, `on ${day}`), reminder(HOUR_MS, 'in an hour,')].filter(
      ({ at }) => at > now.getTime(),
    );
  });
