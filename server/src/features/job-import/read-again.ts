import { readPosting } from '@hjs/domain/reader/read-posting';
import { readTitle } from '@hjs/domain/catalog/read-title';
import { belongsToRole } from '@hjs/domain/schemas/profile';
import { readFacts } from '../jobs/read-facts';
import { digestOf } from './merge-job';
import { readDescription, readLine } from './read-job';
import type { StoredJob } from './write-jobs';

/**
 * Release 0.1.0 stored an imported job's text as exported, and no record of where its facts came
 * from. One that its title does not give came from a column or the recruiter, so it is kept.
 */
export function upgraded(old: StoredJob): StoredJob {
  if (old.importKey === null || old.importDigests) return old;
  const job = {
    ...old,
    title: readLine(old.title) ?? old.title,
    facility: readLine(old.facility),
    unit: readLine(old.unit),
    description: readDescription(old.description),
  };
  const inTitle = readTitle(job.title, job.state);
  const types = inTitle.jobTypes();
  const entered = new Set(old.enteredFacts).add('jobType');
  if (inTitle.profession() === job.profession) entered.delete('profession');
  if (job.specialty && inTitle.specialty(job.profession) === job.specialty)
    entered.delete('specialty');
  if (job.shifts.length > 0 && inTitle.shifts().join() === job.shifts.join())
    entered.delete('shifts');
  if (types.length === 1 && types[0] === job.jobType) entered.delete('jobType');
  // Most such jobs had "fulltime" in a column, and their next import shows which did not.
  const isDefaultType = !old.enteredFacts.includes('jobType') && types.length === 0;
  return {
    ...job,
    enteredFacts: [...entered],
    importDigests: isDefaultType ? { jobType: digestOf(job, 'jobType') } : {},
  };
}

/** The job with what its text gives now, for each fact that nobody entered. */
export function readAgain(job: StoredJob): StoredJob {
  const { enteredFacts, specialty } = job;
  const reading = enteredFacts.includes('profession')
    ? null
    : readPosting({ ...job, profession: null });
  const profession = reading?.profession?.value;
  const keptSpecialty = enteredFacts.includes('specialty') && specialty;
  const takesRole =
    reading && profession && (!keptSpecialty || belongsToRole(profession, keptSpecialty));
  return {
    ...job,
    ...(takesRole
      ? readFacts({ ...job, profession }, enteredFacts, reading)
      : readFacts(job, enteredFacts)),
  };
}
