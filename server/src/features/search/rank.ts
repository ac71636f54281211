import type { Db } from '../../db/database';
import type { Condition } from '../jobs/terms/conditions';
import { findJobsWithWords } from '../jobs/terms/job-words';
import type { Plan } from './plan';
import type { IndexedJob, SearchIndex } from './search-index';

export interface Hit {
  job: IndexedJob;
  /** The lower the better. */
  rank: number;
}

/** Ranks count half tiers. Jobs found by their heading have the ranks up to this one. */
const WORST_BY_HEADING = 79;
export const BY_PHRASE = 80;
export const BY_WORDS = 160;

/** Per slot: `BY_PHRASE` or `BY_WORDS` where the job's text has the plan's words, else 0. */
export type TextMatches = Uint8Array;

export function markText(index: SearchIndex, matches: TextMatches, ids: string[], rank: number) {
  for (const id of ids) matches[index.slotById.get(id) ?? matches.length] = rank;
  return matches;
}

export async function findTextMatches(db: Db, index: SearchIndex, { phrases }: Plan) {
  const ids = phrases.length === 0 ? [] : await findJobsWithWords(db, phrases.flat());
  return markText(index, new Uint8Array(index.jobs.length), ids, BY_WORDS);
}

/** Per slot: how many of the conditions it met before failing one, and the ranks that those cost. */
class Tally {
  readonly met: Uint16Array;
  readonly ranks: Uint8Array;
  asked = 0;

  constructor(private readonly index: SearchIndex) {
    this.met = new Uint16Array(index.jobs.length);
    this.ranks = new Uint8Array(index.jobs.length);
  }

  ask({ anyOf, noneOf = [] }: Condition) {
    const { index, met, ranks } = this;
    const before = this.asked++;
    for (const option of [...anyOf].sort((one, other) => one.tier - other.tier)) {
      const cost = 2 * option.tier;
      for (const slot of index.slotsWith(option)) {
        if (met[slot] !== before) continue;
        met[slot] = before + 1;
        ranks[slot] = Math.min(WORST_BY_HEADING, (ranks[slot] ?? 0) + cost);
      }
    }
    for (const term of noneOf) {
      for (const slot of index.slotsWith({ terms: [term] })) {
        if (met[slot] === before + 1) met[slot] = before;
      }
    }
  }
}

/** Every job that the plan finds: best rank first, and newest first within a rank. */
export function* rankJobs(index: SearchIndex, plan: Plan, text?: TextMatches): Generator<Hit> {
  const tally = new Tally(index);
  for (const condition of plan.conditions) if (!condition.words) tally.ask(condition);
  const required = tally.asked;
  const ranksBeforeWords = text && tally.ranks.slice();
  for (const condition of plan.conditions) if (condition.words) tally.ask(condition);

  const { met, ranks, asked } = tally;
  const byRank = Array.from({ length: BY_WORDS + WORST_BY_HEADING + 1 }, (): number[] => []);
  for (const slot of index.newestFirst()) {
    const count = met[slot] ?? 0;
    if (count === asked) byRank[ranks[slot] ?? 0]?.push(slot);
    else if (count >= required && text?.[slot]) {
      byRank[text[slot] + (ranksBeforeWords?.[slot] ?? 0)]?.push(slot);
    }
  }
  for (const [rank, slots] of byRank.entries()) {
    for (const slot of slots) {
      const job = index.jobs[slot];
      if (job && plan.accepts(job)) yield { job, rank };
    }
  }
}

/** The first of each set of look-alikes. */
export function* onePerCard(hits: Iterable<Hit>) {
  const shown = new Set<string>();
  for (const hit of hits) {
    if (shown.size < shown.add(hit.job.lookAlikeKey).size) yield hit;
  }
}
