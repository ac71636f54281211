import type { Profession } from '@hjs/domain/catalog/professions';
import type { Specialty } from '@hjs/domain/catalog/specialties';
import type { StateCode } from '@hjs/domain/catalog/states';
import type { Box } from '@hjs/domain/rules/distance';
import type { Listing } from '@hjs/domain/rules/matches';
import { emptyBox, stretch } from './boxes';
import { JobGroup } from './job-group';

export type GroupsBySpecialty = Map<Specialty | null, JobGroup>;

/** One profession's jobs that require one state. The score tells job types apart only this far. */
export interface StateJobs {
  /** Where its jobs are, or ever were. */
  extent: Box;
  travel: GroupsBySpecialty;
  local: GroupsBySpecialty;
}

/** The value under a key, which is made the first time that it is asked for. */
export function entryOf<Key, Value>(map: Map<Key, Value>, key: Key, make: () => NoInfer<Value>) {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make()));
  return value;
}

/** All open jobs, in memory, with only what matching reads. */
export class JobIndex {
  private readonly professions = new Map<Profession, Map<StateCode, StateJobs>>();
  private readonly jobs = new Map<string, Listing>();
  private readonly lookAlikes = new Map<string, Listing[]>();

  /** Adds the job, moves it after an edit, or removes it once it is closed. */
  put(job: Listing) {
    const old = this.jobs.get(job.id);
    if (old) this.remove(old);
    if (job.status !== 'open') return;
    this.jobs.set(job.id, job);
    this.groupOf(job).add(job);
    const others = this.lookAlikes.get(job.lookAlikeId);
    if (others) others.push(job);
    else this.lookAlikes.set(job.lookAlikeId, [job]);
  }

  get(id: string) {
    return this.jobs.get(id);
  }

  /** The job and its look-alikes. */
  openingsOf(job: Listing): readonly Listing[] {
    return this.lookAlikes.get(job.lookAlikeId) ?? [job];
  }

  statesOf(profession: Profession) {
    return entryOf(this.professions, profession, () => new Map());
  }

  private remove(job: Listing) {
    this.jobs.delete(job.id);
    this.groupOf(job).remove(job);
    const openings = this.lookAlikes.get(job.lookAlikeId) ?? [];
    openings.splice(openings.indexOf(job), 1);
    if (openings.length === 0) this.lookAlikes.delete(job.lookAlikeId);
  }

  private groupOf(job: Listing) {
    const state = entryOf(this.statesOf(job.profession), job.licenseStateRequired, () => ({
      extent: emptyBox(),
      travel: new Map(),
      local: new Map(),
    }));
    stretch(state.extent, job);
    const groups = job.jobType === 'travel' ? state.travel : state.local;
    return entryOf(groups, job.specialty, () => new JobGroup());
  }
}
