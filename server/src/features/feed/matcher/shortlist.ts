import { LIMITS } from '@hjs/domain/limits';
import { outranks, scoreOfRank } from '@hjs/domain/rules/brief';

export interface Picks {
  jobIds: string[];
  scores: number[];
}

/** The best jobs seen so far, in order. */
export class Shortlist {
  private readonly ranks: number[] = [];
  private readonly ids: string[] = [];
  /** Nothing below this rank can enter. */
  floor = -Number.MAX_VALUE;

  constructor(private readonly excluded: ReadonlySet<string> | undefined) {}

  offer(rank: number, id: string) {
    const { ranks, ids } = this;
    if (this.excluded?.has(id)) return;
    let place = ranks.length;
    for (; place > 0; place--) {
      const aboveRank = ranks[place - 1] ?? Infinity;
      const aboveId = ids[place - 1] ?? '';
      if (!outranks(rank, id, aboveRank, aboveId)) break;
      this.put(place, aboveRank, aboveId);
    }
    this.put(place, rank, id);
    this.floor = ranks[LIMITS.briefJobs - 1] ?? this.floor;
  }

  picks(): Picks {
    return { jobIds: this.ids, scores: this.ranks.map(scoreOfRank) };
  }

  private put(place: number, rank: number, id: string) {
    if (place === LIMITS.briefJobs) return;
    this.ranks[place] = rank;
    this.ids[place] = id;
  }
}
