import { shiftLabel, type PayUnit, type Shift } from '../catalog/work';
import { DAY_MS, HOUR_MS } from '../rules/calendar';
import type { Job } from '../schemas/job';
import { countOf } from './words';

const PAY_SUFFIX: Record<PayUnit, string> = { hour: '/hr', week: '/wk', year: '/yr' };

/** "$60/hr" */
export const formatRate = (amount: number, unit: PayUnit) => dollars(amount) + PAY_SUFFIX[unit];

function dollars(amount: number) {
  const digits = Number.isInteger(amount) ? 0 : 2;
  return `$${amount.toLocaleString('en-US', { minimumFractionDigits: digits, maximumFractionDigits: digits })}`;
}

/** "$78–$96.50/hr": always in the posted unit, never converted. */
export function formatPay({ payMin, payMax, payUnit }: Pick<Job, 'payMin' | 'payMax' | 'payUnit'>) {
  const lowest = payMin ?? payMax;
  if (lowest === null || payUnit === null) return 'Pay not stated';
  const suffix = PAY_SUFFIX[payUnit];
  if (payMax === null) return `From ${dollars(lowest)}${suffix}`;
  if (payMin === null) return `Up to ${dollars(payMax)}${suffix}`;
  return `${payMin === payMax ? '' : `${dollars(payMin)}–`}${dollars(payMax)}${suffix}`;
}

/** "Days, Nights"; null when none is stated. */
export const formatShifts = (shifts: readonly Shift[]) => shifts.map(shiftLabel).join(', ') || null;

/** "36 hr/wk"; null when not stated. */
export const formatHours = ({ hoursPerWeek }: Pick<Job, 'hoursPerWeek'>) =>
  hoursPerWeek === null ? null : `${hoursPerWeek} hr/wk`;

/** "13 weeks"; null when not stated. */
export const formatWeeks = ({ weeks }: Pick<Job, 'weeks'>) =>
  weeks === null ? null : countOf(weeks, 'week');

const MONTH_DAYS = 30;

/** "2 hours ago", "5 days ago", "3 months ago": the time that has passed, whatever the dates. */
export function formatAge({ postedAt }: Pick<Job, 'postedAt'>, now: Date) {
  const age = now.getTime() - Date.parse(postedAt);
  if (age < HOUR_MS) return 'just now';
  if (age < DAY_MS) return `${countOf(Math.floor(age / HOUR_MS), 'hour')} ago`;
  const days = Math.floor(age / DAY_MS);
  const months = Math.floor(days / MONTH_DAYS);
  return `${months >= 2 ? countOf(months, 'month') : countOf(days, 'day')} ago`;
}

/** "Harbor General · Oakland, CA" */
export const formatPlace = ({ facility, city, state }: Pick<Job, 'facility' | 'city' | 'state'>) =>
  `${facility === null ? '' : `${facility} · `}${city}, ${state}`;
