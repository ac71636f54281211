import { shiftLabel, type PayUnit, type Shift } from '../catalog/work';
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

/** "Harbor General · Oakland, CA" */
export const formatPlace = ({ facility, city, state }: Pick<Job, 'facility' | 'city' | 'state'>) =>
  `${facility === null ? '' : `${facility} · `}${city}, ${state}`;
