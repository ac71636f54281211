import type { Profession } from '@hjs/domain/catalog/professions';
import type { StateCode } from '@hjs/domain/catalog/states';
import type { Job } from '@hjs/domain/schemas/job';
import type { Opening } from './job-description';
import type { SeededRandom } from './seeded-random';

/** Plausible starting rates in dollars an hour. They are invented, not wage data. */
const HOURLY: Record<Profession, number> = {
  rn: 40,
  lpn: 27,
  nursing_assistant: 18,
  nurse_practitioner: 56,
  nurse_anesthetist: 100,
  nurse_midwife: 55,
  physician_assistant: 57,
  physician: 125,
  physical_therapist: 43,
  occupational_therapist: 42,
  speech_therapist: 41,
  physical_therapist_assistant: 29,
  occupational_therapy_assistant: 29,
  respiratory_therapist: 34,
  imaging_tech: 34,
  sonographer: 38,
  surgical_tech: 27,
  lab_professional: 28,
  medical_assistant: 19,
  pharmacist: 60,
  pharmacy_tech: 19,
  social_worker: 30,
  counselor: 29,
  psychologist: 48,
};

const COSTLIER_STATES: Partial<Record<StateCode, number>> = {
  CA: 1.55,
  HI: 1.3,
  OR: 1.3,
  WA: 1.3,
  AK: 1.2,
  MA: 1.2,
  NY: 1.2,
  DC: 1.15,
};
const SALARIED_FROM = 48;
const HOURS_A_YEAR = 2080;
const TRAVEL_HOURS_A_WEEK = 36;
const WEEKLY_STIPEND = 700;

export function payFor(
  { profession, state, jobType }: Opening,
  random: SeededRandom,
): Pick<Job, 'payMin' | 'payMax' | 'payUnit'> {
  const base = HOURLY[profession];
  const isSalaried = base >= SALARIED_FROM;
  const regional = isSalaried
    ? Math.sqrt(COSTLIER_STATES[state] ?? 1)
    : (COSTLIER_STATES[state] ?? 1);
  const hourly =
    base * regional * (jobType === 'per_diem' ? 1.2 : 1) * (0.95 + random.next() * 0.2);
  const range = (from: number, spread: number, step: number) => ({
    payMin: Math.round(from / step) * step,
    payMax: Math.round((from * spread) / step) * step,
  });
  if (jobType === 'travel') {
    return { ...range(hourly * TRAVEL_HOURS_A_WEEK + WEEKLY_STIPEND, 1.08, 10), payUnit: 'week' };
  }
  return isSalaried && jobType === 'staff'
    ? { ...range(hourly * HOURS_A_YEAR, 1.2, 1000), payUnit: 'year' }
    : { ...range(hourly, 1.3, 1), payUnit: 'hour' };
}
