import { certificationsNamed } from '@hjs/domain/catalog/find-certifications';
import {
  JOB_FACTS,
  NO_REQUIREMENTS,
  type JobChanges,
  type JobFact,
  type Requirements,
} from '@hjs/domain/schemas/job';
import type { JobFacts } from './read-facts';

/** What a request says of each fact: undefined where it says nothing, and null where it clears it. */
function entriesOf({
  shift,
  shifts,
  requirements,
  ...changes
}: JobChanges): Partial<Record<JobFact, unknown>> {
  return {
    ...changes,
    shifts: shifts ?? shift,
    certifications:
      requirements && (requirements.required ?? requirements.later ?? requirements.preferred),
    experience: requirements && requirements.experienceMonths,
  };
}

/** In a new job, null leaves a fact to be read from the text. */
export function factsGiven(input: JobChanges) {
  const entries = entriesOf(input);
  return JOB_FACTS.filter((fact) => (entries[fact] ?? null) !== null);
}

/** In an edit, null is an entry too: it takes back a wrong reading for good. */
export function factsEdited(changes: JobChanges) {
  const entries = entriesOf(changes);
  return JOB_FACTS.filter((fact) => entries[fact] !== undefined);
}

/** "CPR" becomes "BLS", and a name that the catalog lacks stays as typed. */
const catalogNames = (name: string) => {
  const known = certificationsNamed(name);
  return known.length > 0 ? known : [name];
};

/** A certification that is named twice keeps its strongest need. */
function tidied({ required, later, preferred, experienceMonths }: Requirements): Requirements {
  const seen = new Set<string>();
  const fresh = (names: string[]) =>
    names.flatMap(catalogNames).filter((name) => !seen.has(name) && seen.add(name));
  return {
    required: fresh(required),
    later: fresh(later),
    preferred: fresh(preferred),
    experienceMonths,
  };
}

type OptionalFacts = Omit<JobFacts, 'profession' | 'specialty' | 'jobType'>;

export const NO_FACTS: OptionalFacts = {
  shifts: [],
  level: 'staff',
  requirements: NO_REQUIREMENTS,
  weeks: null,
  hoursPerWeek: null,
};

/** The job with a request's values in place of its own. */
export function withChanges<Job extends OptionalFacts, Changes extends JobChanges>(
  job: Job,
  { shift, shifts = shift && [shift], level = job.level, requirements, ...changes }: Changes,
) {
  return {
    ...job,
    ...changes,
    shifts: shifts ?? job.shifts,
    level: level ?? 'staff',
    requirements:
      requirements === null ? NO_REQUIREMENTS : tidied({ ...job.requirements, ...requirements }),
  };
}
