import { BRIEF_HOUR } from '@hjs/domain/rules/brief';
import { latestDateAtHour, localDate, MINUTE_MS } from '@hjs/domain/rules/calendar';

interface BriefDay {
  today: string;
  /** The latest date whose 06:00 has come: today from then on, yesterday before. */
  due: string;
}

// Reading a zone's clock is slow next to the rest of a Feed request, and holds for a minute.
let minute = NaN;
const days = new Map<string, BriefDay>();

export function briefDay(now: Date, timeZone: string): BriefDay {
  const thisMinute = Math.floor(now.getTime() / MINUTE_MS);
  if (thisMinute !== minute) days.clear();
  minute = thisMinute;

  let day = days.get(timeZone);
  if (!day) {
    day = { today: localDate(now, timeZone), due: latestDateAtHour(now, BRIEF_HOUR, timeZone) };
    days.set(timeZone, day);
  }
  return day;
}
