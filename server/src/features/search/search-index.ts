import { boxAround, milesBetween } from '@hjs/domain/rules/distance';
import type { Pay } from '@hjs/domain/rules/pay';
import type { JobStatus } from '@hjs/domain/schemas/job';
import { entryOf } from '../feed/matcher/job-index';
import { LOOK_ALIKE_KEY } from '../feed/matcher/listing-rows';
import { followJobs } from '../jobs/follow-jobs';
import type { Area } from '../jobs/terms/conditions';

export interface IndexedJob extends Pay {
  id: string;
  recruiterId: string;
  lookAlikeKey: string;
  postedMs: number;
  listVersion: number;
}

export interface IndexRow extends IndexedJob {
  status: JobStatus;
  lat: number;
  lng: number;
  /** With spaces between them. */
  terms: string;
}

/** Selects an `IndexRow` from `jobs`, with what an edit can change taken from `source`. */
export const indexColumns = (source: 'jobs' | 'job_history') => `
  id, status, recruiter_id, ${LOOK_ALIKE_KEY} as look_alike_key, pay_unit,
  round(date_part('epoch', posted_at) * 1000) as posted_ms, ${source}.list_version,
  ${source}.lat, ${source}.lng, ${source}.pay_min, ${source}.pay_max,
  array_to_string(tsvector_to_array(${source}.search_terms), ' ') as terms`;

/** Newest first, then by id. */
export const byDate = (one: Pick<IndexedJob, 'id' | 'postedMs'>, other: typeof one) =>
  other.postedMs - one.postedMs || Number(one.id > other.id) - Number(one.id < other.id);

/** The slots of the jobs that have a term, ascending. */
class Postings {
  private buffer = new Uint32Array(2);
  size = 0;

  add(slot: number) {
    if (this.size === this.buffer.length) {
      const larger = new Uint32Array(Math.ceil(this.size * 1.5));
      larger.set(this.buffer);
      this.buffer = larger;
    }
    this.buffer[this.size++] = slot;
  }

  get slots() {
    return this.buffer.subarray(0, this.size);
  }
}

const NO_SLOTS = new Uint32Array();

function intersect(few: Uint32Array, many: Uint32Array) {
  const both = new Uint32Array(few.length);
  let size = 0;
  for (let one = 0, other = 0; one < few.length && other < many.length;) {
    const ahead = (few[one] as number) - (many[other] as number);
    if (ahead === 0) both[size++] = few[one] as number;
    if (ahead <= 0) one++;
    if (ahead >= 0) other++;
  }
  return both.subarray(0, size);
}

/**
 * An inverted index of the open jobs' terms. Each state of a job takes the next slot, and leaves an
 * empty one behind when it is edited or closed, so the lists of slots only ever grow at their end.
 */
export class SearchIndex {
  readonly jobs: (IndexedJob | undefined)[] = [];
  readonly slotById = new Map<string, number>();
  readonly postings = new Map<string, Postings>();
  private readonly everySlot = new Postings();
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];
  private readonly stamps: number[] = [];
  private readonly shared = new Map<string | null, string | null>();
  private order = NO_SLOTS;
  private orderedSlots = 0;

  /** Makes the row the job's one state. Given the same write again, it does nothing. */
  replace(row: IndexRow, writtenIn: number) {
    const old = this.slotById.get(row.id);
    if (old !== undefined) {
      if (this.stamps[old] === writtenIn) return;
      this.jobs[old] = undefined;
      this.slotById.delete(row.id);
    }
    if (row.status === 'open') this.add(row, writtenIn);
  }

  add(row: IndexRow, writtenIn = 0) {
    const { id, lookAlikeKey, postedMs, listVersion, payMin, payMax } = row;
    const [recruiterId, payUnit] = [this.oneCopy(row.recruiterId), this.oneCopy(row.payUnit)];
    const slot = this.jobs.length;
    this.jobs.push({
      id,
      recruiterId,
      lookAlikeKey,
      postedMs,
      listVersion,
      payMin,
      payMax,
      payUnit,
    });
    this.slotById.set(id, slot);
    this.everySlot.add(slot);
    this.lats.push(row.lat);
    this.lngs.push(row.lng);
    this.stamps.push(writtenIn);
    for (const term of row.terms.split(' ')) {
      entryOf(this.postings, term, () => new Postings()).add(slot);
    }
  }

  private oneCopy<Value extends string | null>(value: Value) {
    return entryOf(this.shared, value, () => value) as Value;
  }

  /** About how many jobs have the term. */
  countOf(term: string) {
    return this.postings.get(term)?.size ?? 0;
  }

  /** The slots that have all of the terms, and with none, all. Some may be empty. */
  slotsWith(terms: string[]) {
    const [fewest = this.everySlot.slots, ...others] = terms
      .map((term) => this.postings.get(term)?.slots ?? NO_SLOTS)
      .sort((one, other) => one.length - other.length);
    return others.reduce(intersect, fewest);
  }

  areaTest(area: Area) {
    const { lats, lngs } = this;
    const { south, north, west, east } = boxAround(area, area.miles);
    return (slot: number) => {
      const lat = lats[slot] as number;
      if (lat < south || lat > north) return false;
      const lng = lngs[slot] as number;
      return lng >= west && lng <= east && milesBetween(area, { lat, lng }) <= area.miles;
    };
  }

  /** Every slot that has a job, in the order of `byDate`, and some that no longer have. */
  newestFirst() {
    const { jobs } = this;
    if (this.orderedSlots === jobs.length) return this.order;
    const slots = Array.from(this.order);
    while (this.orderedSlots < jobs.length) slots.push(this.orderedSlots++);
    // Most are in order already, which the sort makes use of.
    const ordered = slots
      .filter((slot) => jobs[slot])
      .sort((one, other) => byDate(jobs[one] as IndexedJob, jobs[other] as IndexedJob));
    return (this.order = Uint32Array.from(ordered));
  }
}

const SPARE_SLOTS = 10_000;

/** This process's search index. */
export const currentSearchIndex = followJobs<SearchIndex, IndexRow>({
  columns: indexColumns('jobs'),
  create: () => new SearchIndex(),
  writer: (index) => (row) => index.replace(row, Number(row.changedIn)),
  needsRebuild: ({ jobs, slotById }) => jobs.length > 2 * slotById.size + SPARE_SLOTS,
});
