import { daysBetween } from '../rules/calendar';
import type { Experience } from '../schemas/profile';
import { formatMonth } from './dates';
import { countOf } from './words';

type Period = Pick<Experience, 'startDate' | 'endDate'>;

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

/** Whole months. Leap days are ignored, so that twelve months are never short of a year. */
export const monthsWorked = (periods: readonly Period[], today: string) =>
  Math.floor((daysWorked(periods, today) * 12) / 365);

/** "6 years", "under a year" */
export const formatYears = (months: number) =>
  months < 12 ? 'under a year' : countOf(Math.floor(months / 12), 'year');

/** "2 positions, 6 years" */
export const summarizeExperience = (periods: readonly Period[], today: string) =>
  `${countOf(periods.length, 'position')}, ${formatYears(monthsWorked(periods, today))}`;
