import type { PayUnit } from '../catalog/work';
import type { Job } from '../schemas/job';

export type Pay = Pick<Job, 'payMin' | 'payMax' | 'payUnit'>;

/** The highest amount that a job states, in its own unit; null when it states none. */
export const topPay = ({ payMin, payMax }: Pay) => payMax ?? payMin;

/** Pay is never converted, so a job passes when it is paid in another unit or states no pay. */
export function meetsMinimumPay(job: Pay, minimums: Partial<Record<PayUnit, number>>) {
  const least = job.payUnit === null ? undefined : minimums[job.payUnit];
  return least === undefined || (topPay(job) ?? least) >= least;
}
