import {
  applicationPlace,
  applicationTitle,
  INTERVIEW_TYPE_LABELS,
} from '@hjs/domain/format/application';
import { credentialTitle, expiryPhrase } from '@hjs/domain/format/credential';
import { LIMITS } from '@hjs/domain/limits';
import { applicationPath } from '@hjs/domain/links';
import { addDays, DAY_MS, HOUR_MS, localMoment } from '@hjs/domain/rules/calendar';
import { REMINDER_THRESHOLDS, usualReminderHour } from '@hjs/domain/rules/reminders';
import ical, { ICalAlarmType, ICalEventTransparency, type ICalEventData } from 'ical-generator';
import type { Context } from '../../context';
import { liveInterviews } from '../applications/interviews';
import { credentialsOf, type Owner } from '../credentials/policy';
import { readSettings } from '../notifications/settings';
import { findProfile } from '../profile/service';

const REFRESH_SECONDS = 60 * 60;

/**
 * The alarms are instants, the same as those of the app's reminders. One that is set "60 days
 * before" would ring at midnight, or an hour off after a change of the clocks.
 */
async function expiryEvents({ db, settings }: Context, { id: userId, timeZone }: Owner) {
  const { reminderHour } = await readSettings(db, userId);
  const hour = reminderHour ?? usualReminderHour((await findProfile(db, userId))?.shifts ?? []);
  return (await credentialsOf(db, userId)).map((credential): ICalEventData => {
    const { id, expiresOn } = credential;
    const title = credentialTitle(credential);
    return {
      id,
      summary: `${title} expires`,
      allDay: true,
      start: expiresOn,
      end: addDays(expiresOn, 1),
      transparency: ICalEventTransparency.TRANSPARENT,
      url: `${settings.publicUrl}/app/credentials/${id}`,
      alarms: REMINDER_THRESHOLDS.map((days) => addDays(expiresOn, -days)).map((date) => ({
        type: ICalAlarmType.display,
        trigger: localMoment(date, hour, timeZone),
        description: `${title} ${expiryPhrase(expiresOn, date)}`,
      })),
    };
  });
}

async function interviewEvents({ db, clock, settings }: Context, userId: string) {
  const since = new Date(clock.now().getTime() - LIMITS.calendarPastDays * DAY_MS);
  const interviews = await liveInterviews(db, userId)
    .where('startsAt', '>=', since)
    .orderBy(['startsAt', 'id'])
    .limit(LIMITS.calendarInterviews);
  const applications = await db('applications')
    .whereRaw('id = any(?)', [interviews.map(({ applicationId }) => applicationId)])
    .select('id', 'terms', 'externalTitle', 'externalEmployer');
  const byId = new Map(applications.map((application) => [application.id, application]));

  return interviews.flatMap(({ id, applicationId, type, startsAt, where }): ICalEventData[] => {
    const application = byId.get(applicationId);
    if (!application) return [];
    const event = {
      id,
      summary: `${INTERVIEW_TYPE_LABELS[type]} interview: ${applicationTitle(application)}`,
      description: applicationPlace(application),
      location: where,
      start: startsAt,
      end: new Date(startsAt.getTime() + HOUR_MS),
      url: `${settings.publicUrl}/app${applicationPath(applicationId)}`,
    };
    return [event];
  });
}

/** Each event has its record's id, so that an edit or a renewal moves it. */
export async function calendarOf(ctx: Context, owner: Owner) {
  const events = [...(await expiryEvents(ctx, owner)), ...(await interviewEvents(ctx, owner.id))];
  const stamp = ctx.clock.now();
  return ical({
    name: 'Healthcare Job Search',
    prodId: { company: 'Healthcare Job Search', product: 'Calendar' },
    ttl: REFRESH_SECONDS,
    events: events.map((event) => ({ ...event, stamp })),
  }).toString();
}
