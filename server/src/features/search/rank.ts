import type { Db } from '../../db/database';
import { findJobsWithWords, keepJobsWithPhrases } from '../jobs/terms/job-words';
import type { Plan } from './plan';
import type { IndexedJob, SearchIndex } from './search-index';
import { tallyConditions, WORST_RANK } from './tally';

export interface Hit {
  job: IndexedJob;
  /** The lower the better. */
  rank: number;
}

/** What is added to the rank of a job that only its text puts in the list. */
const BY_PHRASE = WORST_RANK + 1;
export const BY_WORDS = 2 * BY_PHRASE;

/** Reading this many texts costs about as much as asking the index of words. */
const FEW_TEXTS = 100;
const TEXTS_PER_QUERY = 600;

/** Looking for a phrase reads each text, so only so many of the best are looked at. */
const PHRASE_TEXTS = 500;

function nextIds(hits: Iterator<Hit, void>, most: number) {
  const ids: string[] = [];
  for (let hit = hits.next(); !hit.done; hit = hits.next()) {
    if (ids.push(hit.value.job.id) === most) break;
  }
  return ids;
}

/** The jobs that a plan finds. At first it knows those that their heading puts in the list. */
export class Ranking {
  private readonly tally: ReturnType<typeof tallyConditions>;
  /** Per slot: `BY_PHRASE`, `BY_WORDS`, or 0 where the text is not known to have the words. */
  private readonly byText: Uint8Array;

  constructor(
    private readonly index: SearchIndex,
    private readonly plan: Plan,
  ) {
    this.tally = tallyConditions(index, plan.conditions);
    this.byText = new Uint8Array(plan.phrases.length > 0 ? index.jobs.length : 0);
  }

  get hasUnsure() {
    return this.tally.unsure.length > 0;
  }

  /** Best rank first, and newest first within a rank. */
  *hits() {
    yield* this.among(this.tally.sure, 0);
    yield* this.among(this.tally.unsure, BY_PHRASE);
    yield* this.among(this.tally.unsure, BY_WORDS);
  }

  private *among(slots: Uint32Array, mark: number): Generator<Hit, void> {
    const { index, plan, byText, tally } = this;
    for (let at = 0; at < slots.length; at++) {
      const slot = slots[at] as number;
      const job = mark === 0 || byText[slot] === mark ? index.jobs[slot] : undefined;
      if (job && plan.accepts(job)) yield { job, rank: mark + tally.rankOf(slot) };
    }
  }

  private mark(ids: string[], mark: number) {
    for (const id of ids) {
      const slot = this.index.slotById.get(id);
      if (slot !== undefined) this.byText[slot] = mark;
    }
    return ids.length;
  }

  /**
   * Adds the jobs whose text has the words. Where few jobs are in question, or the words are so
   * common that listing them is slow, it reads the texts in order until it `hasEnough`.
   */
  async addTextMatches(db: Db, hasEnough = () => false) {
    const words = this.plan.phrases.flat();
    const unsure = this.among(this.tally.unsure, 0);
    let ids = nextIds(unsure, FEW_TEXTS);
    const listed = ids.length === FEW_TEXTS && (await findJobsWithWords(db, words));
    if (listed) return void this.mark(listed, BY_WORDS);

    const eachWord = words.map((word) => [word]);
    for (let found = 0; ids.length > 0; ids = nextIds(unsure, TEXTS_PER_QUERY)) {
      found += this.mark(await keepJobsWithPhrases(db, ids, eachWord), BY_WORDS);
      if (found >= PHRASE_TEXTS && hasEnough()) return;
    }
  }

  /** Moves up the text matches that have the words one after another. */
  async preferPhrases(db: Db) {
    const phrases = this.plan.phrases.filter((words) => words.length > 1);
    if (phrases.length === 0) return;
    const ids = nextIds(this.among(this.tally.unsure, BY_WORDS), PHRASE_TEXTS);
    this.mark(await keepJobsWithPhrases(db, ids, phrases), BY_PHRASE);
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
