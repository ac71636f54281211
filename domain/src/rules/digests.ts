import type { DigestFrequency } from '../schemas/search';
import { addDays, latestDateAtHour, localMoment } from './calendar';

const DIGEST_HOUR = 6;
const MONDAY = 1;

/** The latest local date whose digest hour has come. */
export const digestDate = (now: Date, timeZone: string) =>
  latestDateAtHour(now, DIGEST_HOUR, timeZone);

/** 06:00 on the day, or on the Monday, after the last date that was served. */
export function nextDigestAt(servedOn: string, frequency: DigestFrequency, timeZone: string) {
  const daysSinceMonday = (new Date(servedOn).getUTCDay() - MONDAY + 7) % 7;
  const days = frequency === 'daily' ? 1 : 7 - daysSinceMonday;
  return localMoment(addDays(servedOn, days), DIGEST_HOUR, timeZone);
}
