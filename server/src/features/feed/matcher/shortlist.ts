import { LIMITS } from '@hjs/domain/limits';
import { outranks, scoreOfRank } from '@hjs/domain/rules/brief';

export interface Picks {
  jobIds: string[];
  scores: number[];
}

/** Job ids to pass over. */
export type Excluded = Pick<ReadonlySet<string>, 'has'>;

const LAST = LIMITS.briefJobs - 1;
/** The rank of an empty place: below every job that may enter, above those that may not. */
const VACANT = -Number.MAX_VALUE;
const NO_RANKS = Array.from({ length: LIMITS.briefJobs }, () => VACANT);
const NO_IDS = NO_RANKS.map(() => '');

/** The best jobs seen so far, in order. */
export class Shortlist {
  private readonly ranks = NO_RANKS.slice();
  private readonly ids = NO_IDS.slice();
  private size = 0;

  constructor(private readonly excluded: Excluded | undefined) {}

  /** Nothing below this rank can enter. */
  get floor() {
    return this.ranks[LAST] ?? VACANT;
  }

  admits(rank: number, id: string) {
    return outranks(rank, id, this.floor, this.ids[LAST] ?? '');
  }

  /** Takes a job that `admits` has passed. */
  add(rank: number, id: string) {
    if (this.excluded?.has(id)) return;
    const { ranks, ids } = this;
    let place = Math.min(this.size, LAST);
    this.size = place + 1;
    for (; place > 0; place--) {
      const aboveRank = ranks[place - 1] ?? VACANT;
      const aboveId = ids[place - 1] ?? '';
      if (!outranks(rank, id, aboveRank, aboveId)) break;
      ranks[place] = aboveRank;
      ids[place] = aboveId;
    }
    ranks[place] = rank;
    ids[place] = id;
  }

  picks(): Picks {
    return {
      jobIds: this.ids.slice(0, this.size),
      scores: this.ranks.slice(0, this.size).map(scoreOfRank),
    };
  }
}
