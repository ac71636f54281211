import { daysBetween } from '../rules/calendar';
import type { Fit } from '../rules/job-fit';
import type { JobFact } from '../schemas/job';
import type { Need } from '../schemas/job-fit';
import { expiryPhrase } from './credential';
import { formatNearDate } from './dates';
import { countOf } from './words';

const NEED_NOTES: Record<Need, string> = {
  required: '',
  later: ' (due after hire)',
  preferred: ' (preferred)',
};

/** "BLS", "CCRN (preferred)" */
export const fitTitle = ({ name, need }: Fit) => name + NEED_NOTES[need];

/** "Yours is valid to Jul 30", "Yours expires in 25 days, within the 13 weeks" */
export function fitSentence({ state, credential }: Fit, weeks: number | null, today: string) {
  if (credential === null) return 'Not in your wallet';
  const { expiresOn } = credential;
  if (state === 'held') return `Yours is valid to ${formatNearDate(expiresOn, today)}`;
  const endsEarly =
    state === 'expiring' && weeks !== null && daysBetween(today, expiresOn) <= weeks * 7;
  const during = endsEarly ? `, within the ${countOf(weeks, 'week')}` : '';
  return `Yours ${expiryPhrase(expiresOn, today)}${during}`;
}

/** "2 years", "18 months" */
export const formatMonths = (months: number) =>
  months > 0 && months % 12 === 0 ? countOf(months / 12, 'year') : countOf(months, 'month');

export const JOB_FACT_LABELS: Record<JobFact, string> = {
  profession: 'Role',
  specialty: 'Specialty',
  shifts: 'Shift',
  jobType: 'Type',
  level: 'Level',
  certifications: 'Certifications',
  experience: 'Experience',
  weeks: 'Length',
  hoursPerWeek: 'Hours',
};
