import type { Profession } from '@hjs/domain/catalog/professions';
import { SPECIALTIES, type Specialty } from '@hjs/domain/catalog/specialties';
import { STATES, type StateCode } from '@hjs/domain/catalog/states';
import { SHIFTS, type Shift } from '@hjs/domain/catalog/work';
import type { Box } from '@hjs/domain/rules/distance';
import type { MatchableJob, Terms } from '@hjs/domain/rules/match';
import { emptyBox, overlaps, stretch } from './boxes';
import { JobGroup, type Posting } from './job-group';

export type IndexedJob = Omit<MatchableJob, 'postedAt'> & Posting & { recruiterId: string };

export type GroupsBySpecialty = Map<Specialty | null, JobGroup>;

/** One profession's jobs on the same shifts, travel or not, by required state and then specialty. */
export interface Bucket extends Omit<Terms, 'specialty'> {
  states: Map<StateCode, GroupsBySpecialty>;
}

/** The catalog's own strings compare by reference, far quicker than a row's copies of them. */
function fromCatalog<Id extends string | null>(catalog: readonly string[]) {
  const own = new Map<string | null, string>(catalog.map((id) => [id, id]));
  return (id: Id) => (own.get(id) ?? id) as Id;
}

const ownSpecialty = fromCatalog<Terms['specialty']>(SPECIALTIES);
const ownState = fromCatalog<StateCode>(STATES);

/** All open jobs, in memory, with only what the match rule reads. */
export class JobIndex {
  private readonly buckets = new Map<Profession, Bucket[]>();
  private readonly groupOf = new Map<string, JobGroup>();
  private readonly recruiters = new Map<string, string>();
  /** One copy of each recruiter's id, which all their jobs share. */
  private readonly recruiterIds = new Map<string, string>();
  /** Where the jobs that require each state are, or ever were. */
  private readonly extents = new Map<string, Box>(STATES.map((state) => [state, emptyBox()]));

  /** Adds the job, moves it after an edit, or removes it once it is closed. */
  put(job: IndexedJob) {
    const { id, lat, lng, postedMs } = job;
    this.groupOf.get(id)?.remove(id);
    if (job.status === 'open') {
      const group = this.groupFor(job);
      group.add({ id, lat, lng, postedMs });
      this.groupOf.set(id, group);
      const recruiterId = this.recruiterIds.get(job.recruiterId) ?? job.recruiterId;
      this.recruiterIds.set(recruiterId, recruiterId);
      this.recruiters.set(id, recruiterId);
      stretch(this.extents.get(job.licenseStateRequired) ?? emptyBox(), job);
    } else {
      this.groupOf.delete(id);
      this.recruiters.delete(id);
    }
  }

  recruiterOf(jobId: string) {
    return this.recruiters.get(jobId) ?? '';
  }

  mayHaveJobsIn(box: Box, state: StateCode) {
    return overlaps(box, this.extents.get(state) ?? box);
  }

  bucketsOf(profession: Profession) {
    let buckets = this.buckets.get(profession);
    if (!buckets) this.buckets.set(profession, (buckets = []));
    return buckets;
  }

  private groupFor(job: IndexedJob) {
    const buckets = this.bucketsOf(job.profession);
    const shifts = SHIFTS.filter((shift) => job.shifts.includes(shift));
    const isSame = (other: Shift[]) =>
      other.length === shifts.length && other.every((shift, at) => shift === shifts[at]);
    // The rule tells job types apart only as travel or not.
    const jobType = job.jobType === 'travel' ? 'travel' : 'staff';
    let bucket = buckets.find((one) => one.jobType === jobType && isSame(one.shifts));
    if (!bucket) buckets.push((bucket = { shifts, jobType, states: new Map() }));

    const state = ownState(job.licenseStateRequired);
    let groups = bucket.states.get(state);
    if (!groups) bucket.states.set(state, (groups = new Map<Specialty | null, JobGroup>()));

    const specialty = ownSpecialty(job.specialty);
    let group = groups.get(specialty);
    if (!group) groups.set(specialty, (group = new JobGroup()));
    return group;
  }
}
