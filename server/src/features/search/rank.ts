import type { TypedFastBitSet as BitSet } from 'typedfastbitset';
import type { Db } from '../../db/database';
import { findJobsWithWords, keepJobsWithPhrases } from '../jobs/terms/job-words';
import type { DateOrder } from './date-order';
import type { Plan } from './plan';
import { emptyLike } from './postings';
import { meeting, WORST_RANK, type Ranked } from './rank-groups';
import type { IndexedJob, SearchIndex } from './search-index';

export interface Hit {
  job: IndexedJob;
  /** The lower the better. */
  rank: number;
}

/** What is added to the rank of a job that only its text puts in the list. */
const BY_PHRASE = WORST_RANK + 1;
export const BY_WORDS = 2 * BY_PHRASE;

/** Reading one text costs about as much as having the index of words list this many jobs. */
const LISTED_PER_TEXT = 20;
const MOST_LISTED = 70_000;
const FEW_TEXTS = 50;
const MOST_TEXTS_PER_QUERY = 1000;

/** Looking for a phrase reads each text, so only so many of the best are looked at. */
const PHRASE_TEXTS = 500;

/** The ids of the first `most` hits, in lists that begin short and grow. */
function* inBatches(hits: Iterable<Hit>, most = Infinity) {
  let [ids, size, count] = [[] as string[], FEW_TEXTS, 0];
  for (const { job } of hits) {
    if (ids.push(job.id) === size) {
      yield ids;
      [ids, size] = [[], Math.min(3 * size, MOST_TEXTS_PER_QUERY)];
    }
    if (++count === most) break;
  }
  if (ids.length > 0) yield ids;
}

/** The jobs that a plan finds. At first it knows those that their heading puts in the list. */
export class Ranking {
  private readonly order: DateOrder;
  /** The jobs whose terms meet every condition. */
  private readonly sure: Ranked;
  /** Those that miss, at most, conditions which their text may meet. */
  private readonly possible: Ranked;
  /** The possible ones that are not sure. */
  private readonly unsure: BitSet;
  private readonly withWords: BitSet;
  private readonly withPhrase: BitSet;

  constructor(
    private readonly index: SearchIndex,
    private readonly plan: Plan,
  ) {
    const slots = index.openSlots();
    const byTerms = plan.conditions.filter(({ words }) => !words);
    const byText = plan.conditions.filter(({ words }) => words);
    this.order = index.dateOrder();
    this.possible = meeting(index, { slots, groups: new Map([[0, slots]]) }, byTerms);
    this.sure = meeting(index, this.possible, byText);
    this.unsure = this.possible.slots.new_difference(this.sure.slots);
    this.withWords = emptyLike(slots);
    this.withPhrase = emptyLike(slots);
  }

  get hasUnsure() {
    return !this.unsure.isEmpty();
  }

  /** Best rank first, and newest first within a rank. */
  *hits() {
    yield* this.ranked(this.sure);
    yield* this.ranked(this.possible, this.withPhrase, BY_PHRASE);
    yield* this.ranked(this.possible, this.withWords.new_difference(this.withPhrase), BY_WORDS);
  }

  /** How many cards the hits make, up to `most`. */
  count(most: number) {
    const { jobs, cards } = this.index;
    const { accepts, joinsLookAlikes } = this.plan;
    const counted = new Set<number | undefined>();
    for (const slot of this.sure.slots.new_union(this.withWords)) {
      const job = jobs[slot];
      if (!job || (accepts && !accepts(job))) continue;
      if (counted.add(joinsLookAlikes ? cards[slot] : slot).size === most) break;
    }
    return counted.size;
  }

  private *ranked({ groups }: Ranked, only?: BitSet, added = 0): Generator<Hit, void> {
    const { index, plan, order } = this;
    for (const [rank, group] of [...groups].sort(([one], [other]) => one - other)) {
      if (only && !only.intersects(group)) continue;
      for (const slot of order.sort(only?.new_intersection(group) ?? group)) {
        const job = index.jobs[slot];
        if (job && (plan.accepts?.(job) ?? true)) yield { job, rank: added + rank };
      }
    }
  }

  private mark(ids: string[], set: BitSet) {
    for (const id of ids) {
      const slot = this.index.slotById.get(id);
      if (slot !== undefined && this.unsure.has(slot)) set.add(slot);
    }
  }

  /**
   * Adds the jobs whose text has the words. Where few jobs are in question, or the words are so
   * common that listing them is slow, it reads the texts in order until it `hasEnough`.
   */
  async addTextMatches(db: Db, hasEnough = () => false) {
    const { possible, unsure, withWords } = this;
    const words = this.plan.phrases.flat();
    const most = Math.min(MOST_LISTED, LISTED_PER_TEXT * unsure.size());
    const [first = []] = inBatches(this.ranked(possible, unsure));
    const listed = first.length === FEW_TEXTS && (await findJobsWithWords(db, words, most));
    if (listed) {
      this.mark(listed, withWords);
      return;
    }

    const eachWord = words.map((word) => [word]);
    for (const ids of inBatches(this.ranked(possible, unsure))) {
      this.mark(await keepJobsWithPhrases(db, ids, eachWord), withWords);
      if (withWords.size() >= PHRASE_TEXTS && hasEnough()) return;
    }
  }

  /** Moves up the text matches that have the words one after another, until it `hasEnough`. */
  async preferPhrases(db: Db, hasEnough: () => boolean) {
    const phrases = this.plan.phrases.filter((words) => words.length > 1);
    if (phrases.length === 0) return;
    for (const ids of inBatches(this.ranked(this.possible, this.withWords), PHRASE_TEXTS)) {
      this.mark(await keepJobsWithPhrases(db, ids, phrases), this.withPhrase);
      if (hasEnough()) return;
    }
  }
}

/** The first of each set of look-alikes. */
export function* onePerCard(hits: Iterable<Hit>) {
  const shown = new Set<string>();
  for (const hit of hits) {
    if (shown.has(hit.job.lookAlikeKey)) continue;
    shown.add(hit.job.lookAlikeKey);
    yield hit;
  }
}
