import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { daysBetween } from '../rules/calendar';
import type { Experience } from '../schemas/experience';
import { countOf } from './words';

type Period = Pick<Experience, 'startDate' | 'endDate'>;

const formatMonth = (date: string) => format(parseISO(date), 'MMM yyyy');

/** "Mar 2020 – present" */
export const formatPeriod = ({ startDate, endDate }: Period) =>
  `${formatMonth(startDate)} – ${endDate === null ? 'present' : formatMonth(endDate)}`;

/** "Summit Health · Medical ICU" */
export const formatWorkplace = ({ employer, unit }: Pick<Experience, 'employer' | 'unit'>) =>
  unit === null ? employer : `${employer} · ${unit}`;

/** Days up to today on which any position was held: a per diem job on the side counts once. */
function daysWorked(periods: readonly Period[], today: string) {
  let days = 0;
  let countedTo = '';
  for (const period of [...periods].sort((a, b) => a.startDate.localeCompare(b.startDate))) {
    const from = period.startDate > countedTo ? period.startDate : countedTo;
    const to = period.endDate !== null && period.endDate < today ? period.endDate : today;
    if (to <= from) continue;
    days += daysBetween(from, to);
    countedTo = to;
  }
  return days;
}

/** "2 positions, 6 years" */
export function summarizeExperience(periods: readonly Period[], today: string) {
  const years = Math.floor(daysWorked(periods, today) / 365);
  const length = years === 0 ? 'under a year' : countOf(years, 'year');
  return `${countOf(periods.length, 'position')}, ${length}`;
}
