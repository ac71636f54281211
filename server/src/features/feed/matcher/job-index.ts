import type { Profession } from '@hjs/domain/catalog/professions';
import type { Specialty } from '@hjs/domain/catalog/specialties';
import type { StateCode } from '@hjs/domain/catalog/states';
import type { Box } from '@hjs/domain/rules/distance';
import type { Listing } from '@hjs/domain/rules/matches';
import { emptyBox, stretch } from './boxes';
import { JobGroup } from './job-group';

type GroupsBySpecialty = Map<Specialty | null, JobGroup>;

/** One profession's jobs that require one state, or any. The score tells job types apart only this far. */
export interface Region {
  /** Where its jobs are, or ever were. */
  extent: Box;
  travel: GroupsBySpecialty;
  local: GroupsBySpecialty;
}

export const NATIONWIDE = '*';

/** A job's set of look-alikes, by the key that the database gives it. */
export type KeyedListing = Listing & { lookAlikeKey: string };

/** The value under a key, which is made the first time that it is asked for. */
export function entryOf<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  make: (key: Key) => NoInfer<Value>,
) {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make(key)));
  return value;
}

const newRegion = (): Region => ({ extent: emptyBox(), travel: new Map(), local: new Map() });

/** All open jobs, in memory, with only what matching reads. */
export class JobIndex {
  private readonly professions = new Map<Profession, Map<StateCode | typeof NATIONWIDE, Region>>();
  private readonly jobs = new Map<string, KeyedListing>();
  /** Sets of look-alikes are numbered, since comparing numbers reads no more memory. */
  private readonly lookAlikeIds = new Map<string, number>();
  private readonly openings: (Listing[] | undefined)[] = [];

  /** Adds the job and sets its `lookAlikeId`, moves it after an edit, or removes it once closed. */
  put(job: KeyedListing) {
    const old = this.jobs.get(job.id);
    if (old) this.groupsOf(old).forEach((group) => group.remove(old));
    if (job.status === 'open') this.add(job);
    else this.jobs.delete(job.id);
    // Only now, so that an edit leaves its set the same number.
    if (old) this.leaveSet(old);
  }

  get(id: string): Listing | undefined {
    return this.jobs.get(id);
  }

  /** Undefined when no job of the set is open. */
  lookAlikeIdOf(key: string) {
    return this.lookAlikeIds.get(key);
  }

  /** The open jobs of a set of look-alikes. */
  openingsOf(lookAlikeId: number): readonly Listing[] {
    return this.openings[lookAlikeId] ?? [];
  }

  regionsOf(profession: Profession) {
    return entryOf(this.professions, profession, () => new Map());
  }

  private add(job: KeyedListing) {
    this.jobs.set(job.id, job);
    job.lookAlikeId = entryOf(this.lookAlikeIds, job.lookAlikeKey, () => this.openings.length);
    const others = this.openings[job.lookAlikeId];
    if (others) others.push(job);
    else this.openings.push([job]);
    for (const group of this.groupsOf(job)) group.add(job);
  }

  private leaveSet(job: KeyedListing) {
    const openings = this.openings[job.lookAlikeId] ?? [];
    openings.splice(openings.indexOf(job), 1);
    if (openings.length > 0) return;
    this.openings[job.lookAlikeId] = undefined;
    this.lookAlikeIds.delete(job.lookAlikeKey);
  }

  private groupsOf(job: Listing) {
    return [this.groupOf(job, job.licenseStateRequired), this.groupOf(job, NATIONWIDE)];
  }

  private groupOf(job: Listing, where: StateCode | typeof NATIONWIDE) {
    const region = entryOf(this.regionsOf(job.profession), where, newRegion);
    stretch(region.extent, job);
    const groups = job.jobType === 'travel' ? region.travel : region.local;
    return entryOf(groups, job.specialty, () => new JobGroup());
  }
}
