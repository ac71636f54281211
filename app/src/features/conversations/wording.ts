import { formatDate, formatDay } from '@hjs/domain/format/dates';
import { joinWithDots } from '@hjs/domain/format/words';
import { daysBetween } from '@hjs/domain/rules/calendar';
import type { Conversation } from '@hjs/domain/schemas/conversation';

export const partnerName = ({ partner }: Conversation) => partner?.name ?? 'No longer available';

/** The job that it is about, or else the recruiter's organization. */
export const subjectOf = ({ job, partner }: Conversation) =>
  job ? joinWithDots([job.title, job.facility]) : (partner?.organization ?? undefined);

export function dayLabel(date: string, today: string) {
  const recent = ['Today', 'Yesterday'][daysBetween(date, today)];
  return recent ?? (date.slice(0, 4) === today.slice(0, 4) ? formatDay(date) : formatDate(date));
}
