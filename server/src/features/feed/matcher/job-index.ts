import type { Profession } from '@hjs/domain/catalog/professions';
import type { StateCode } from '@hjs/domain/catalog/states';
import type { MatchableJob, Terms } from '@hjs/domain/rules/match';
import { JobGroup, type Posting } from './job-group';

export type IndexedJob = Omit<MatchableJob, 'postedAt'> & Posting;

/** One profession's jobs with the same specialty and shift, travel or not, by required state. */
export interface Shelf {
  terms: Terms;
  groups: Map<StateCode, JobGroup>;
}

function getOrAdd<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value) {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = create()));
  return value;
}

/** All open jobs, in memory, with only what the match rule reads. */
export class JobIndex {
  private readonly shelves = new Map<Profession, Map<string, Shelf>>();
  private readonly groupOf = new Map<string, JobGroup>();

  /** Adds the job, moves it after an edit, or removes it once it is closed. */
  put(job: IndexedJob) {
    const { id, lat, lng, postedMs } = job;
    this.groupOf.get(id)?.remove(id);
    if (job.status !== 'open') {
      this.groupOf.delete(id);
      return;
    }
    const group = getOrAdd(this.shelf(job).groups, job.licenseStateRequired, () => new JobGroup());
    group.add({ id, lat, lng, postedMs });
    this.groupOf.set(id, group);
  }

  shelvesOf(profession: Profession): Iterable<Shelf> {
    return this.shelves.get(profession)?.values() ?? [];
  }

  private shelf({ profession, specialty, shift, jobType }: IndexedJob) {
    const shelves = getOrAdd(this.shelves, profession, () => new Map<string, Shelf>());
    // The rule tells job types apart only as travel or not.
    const key = [specialty, shift, jobType === 'travel'].join();
    return getOrAdd(shelves, key, (): Shelf => ({
      terms: { specialty, shift, jobType },
      groups: new Map(),
    }));
  }
}
