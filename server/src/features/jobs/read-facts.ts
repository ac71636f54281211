import { readPosting, type Fact } from '@hjs/domain/reader/read-posting';
import type { JobFact, Quote } from '@hjs/domain/schemas/job';
import type { JobRow } from '../../db/tables/jobs';

export type JobFacts = Pick<
  JobRow,
  | 'profession'
  | 'specialty'
  | 'shifts'
  | 'jobType'
  | 'level'
  | 'requirements'
  | 'weeks'
  | 'hoursPerWeek'
>;

type Posting = JobFacts & Pick<JobRow, 'title' | 'facility' | 'description' | 'state'>;

/**
 * A job's facts: those that were entered as they stand, and the others as its text gives them now.
 * The role is never changed, since a job cannot be without one.
 */
export function readFacts(
  job: Posting,
  entered: readonly JobFact[],
  reading = readPosting(job),
): JobFacts & { quotes: Quote[] } {
  const quotes: Quote[] = [];

  function all<Value>(fact: JobFact, own: Value[], found: Fact<Value>[]) {
    if (entered.includes(fact)) return own;
    for (const { value, words, source } of found) {
      const name = fact === 'certifications' ? String(value) : undefined;
      const isRepeat = quotes.some(
        (one) => one.fact === fact && one.name === name && one.words === words,
      );
      if (source === 'description' && !isRepeat) quotes.push({ fact, name, words });
    }
    return found.map(({ value }) => value);
  }
  const one = <Value>(fact: JobFact, own: Value | null, found: Fact<Value> | null) =>
    all<Value | null>(fact, [own], found ? [found] : [])[0] ?? null;

  const { profession, requirements } = job;
  if (reading.profession?.value === profession) one('profession', profession, reading.profession);
  return {
    profession,
    specialty: one('specialty', job.specialty, reading.specialty),
    shifts: all('shifts', job.shifts, reading.shifts),
    jobType: one('jobType', job.jobType, reading.jobType) ?? 'staff',
    level: one('level', job.level, reading.level) ?? 'staff',
    requirements: {
      required: all('certifications', requirements.required, reading.required),
      later: all('certifications', requirements.later, reading.later),
      preferred: all('certifications', requirements.preferred, reading.preferred),
      experienceMonths: one('experience', requirements.experienceMonths, reading.experienceMonths),
    },
    weeks: one('weeks', job.weeks, reading.weeks),
    hoursPerWeek: one('hoursPerWeek', job.hoursPerWeek, reading.hoursPerWeek),
    quotes,
  };
}
