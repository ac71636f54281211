import { PAY_UNITS } from '@hjs/domain/catalog/work';
import type { Pay } from '@hjs/domain/rules/pay';
import type { JobStatus } from '@hjs/domain/schemas/job';
import { TypedFastBitSet as BitSet } from 'typedfastbitset';
import { entryOf } from '../feed/matcher/job-index';
import { LOOK_ALIKE_KEY } from '../feed/matcher/listing-rows';
import { followJobs } from '../jobs/follow-jobs';
import type { Option } from '../jobs/terms/conditions';
import { fieldTerm } from '../jobs/terms/terms';
import { DateOrder } from './date-order';
import { Positions } from './positions';
import { Postings } from './postings';

export interface IndexedJob extends Pay {
  id: string;
  lookAlikeKey: string;
  postedMs: number;
  listVersion: number;
}

export interface IndexRow extends IndexedJob {
  status: JobStatus;
  recruiterId: string;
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

/**
 * An inverted index of the open jobs' terms. Each state of a job takes the next slot, and leaves an
 * empty one behind when it is edited or closed, so nothing is ever taken out of the postings.
 */
export class SearchIndex {
  readonly jobs: (IndexedJob | undefined)[] = [];
  readonly slotById = new Map<string, number>();
  /** Per slot, a number that look-alikes share. Counting by it need not fetch each job. */
  readonly cards: number[] = [];
  private readonly cardByKey = new Map<string, number>();
  private readonly open = new BitSet();
  private readonly postings = new Map<string, Postings>();
  private readonly wordsByInitial = new Map<string, string[]>();
  private readonly positions = new Positions();
  private readonly stamps: number[] = [];
  private order = new DateOrder();

  /** Makes the row the job's one state. Given the same write again, it does nothing. */
  replace(row: IndexRow, writtenIn: number) {
    const old = this.slotById.get(row.id);
    if (old !== undefined) {
      if (this.stamps[old] === writtenIn) return;
      this.jobs[old] = undefined;
      this.open.remove(old);
      this.slotById.delete(row.id);
    }
    if (row.status === 'open') this.add(row, writtenIn);
  }

  add(row: IndexRow, writtenIn = 0) {
    const { id, lookAlikeKey, postedMs, listVersion, payMin, payMax } = row;
    // The catalog's copy of the text, which all jobs share.
    const payUnit = PAY_UNITS.find((unit) => unit === row.payUnit) ?? null;
    const slot = this.jobs.length;
    this.jobs.push({ id, lookAlikeKey, postedMs, listVersion, payMin, payMax, payUnit });
    this.slotById.set(id, slot);
    this.cards.push(entryOf(this.cardByKey, lookAlikeKey, () => slot));
    this.open.add(slot);
    this.positions.add(row, slot);
    this.stamps.push(writtenIn);
    this.postingsOf(fieldTerm('recruiter', row.recruiterId)).add(slot);
    for (const term of row.terms.split(' ')) this.postingsOf(term).add(slot);
  }

  private postingsOf(term: string) {
    return entryOf(this.postings, term, this.newPostings);
  }

  private readonly newPostings = (term: string) => {
    if (!term.includes('_')) entryOf(this.wordsByInitial, term.charAt(0), () => []).push(term);
    return new Postings();
  };

  /** The words of the jobs' headings that begin with this letter. */
  wordsWithInitial(letter: string) {
    return this.wordsByInitial.get(letter) ?? [];
  }

  /** About how many jobs have the term. */
  countOf(term: string) {
    return this.postings.get(term)?.size ?? 0;
  }

  /** A new set of the slots that have a job. */
  openSlots() {
    return BitSet.fromWords(this.open.words.slice(0, Math.ceil(this.jobs.length / 32)));
  }

  /** A new set of those of `among` that have all of the terms, and are in the area if there is one. */
  having(among: BitSet, { terms, area }: Pick<Option, 'terms' | 'area'>) {
    const lists = terms.flatMap((term) => this.postings.get(term) ?? []);
    if (lists.length < terms.length) return new BitSet();
    const slots = lists.reduce((found, list) => list.within(found), among);
    if (area) return this.positions.within(slots, area);
    return slots === among ? among.clone() : slots;
  }

  dateOrder() {
    const { jobs, open, order } = this;
    return order.slotCount === jobs.length ? order : (this.order = order.updated(jobs, open));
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
