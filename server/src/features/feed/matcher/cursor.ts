import type { Box } from '@hjs/domain/rules/distance';
import { isRecent, isWithinCommute } from '@hjs/domain/rules/match';
import type { Seeker } from '@hjs/domain/rules/matches';
import { holds } from './boxes';
import { FACTS_PER_JOB, STATE_SHIFT, type JobGroup } from './job-group';

export interface Search {
  seeker: Seeker;
  shiftBits: number;
  /** 1 for each covered state, by its `stateNumber`. */
  covers: Uint8Array;
  /** Holds every place within the commute; null without a home. */
  reach: Box | null;
}

/** What the jobs of one group must have in common to score the same. */
export interface Fit {
  isOnShift: boolean;
  isRecent: boolean;
  /** Null where the place makes no difference. */
  isNear: boolean | null;
}

/** Steps, newest first, through the jobs of a group that have a given fit. */
export class Cursor {
  /** Of the job that it stands on; -Infinity once it has passed the last. */
  postedMs = -Infinity;
  private at = -FACTS_PER_JOB;

  constructor(
    private readonly search: Search,
    private readonly fit: Fit,
    private readonly group: JobGroup,
  ) {
    this.advance();
  }

  get job() {
    return this.postedMs === -Infinity ? undefined : this.group.jobs[this.at / FACTS_PER_JOB];
  }

  advance() {
    const { seeker, shiftBits, covers, reach } = this.search;
    const { asOfMs, preferences } = seeker;
    const { fit } = this;
    const { facts } = this.group;
    this.postedMs = -Infinity;

    for (let at = this.at + FACTS_PER_JOB; at < facts.length; at += FACTS_PER_JOB) {
      const postedMs = facts[at] ?? 0;
      if (isRecent(postedMs, asOfMs) !== fit.isRecent) {
        if (fit.isRecent) return;
        continue;
      }
      // The cheapest test that turns most jobs away comes first.
      const lat = facts[at + 2] ?? 0;
      const lng = facts[at + 3] ?? 0;
      const mayBeNear = fit.isNear !== null && reach !== null && holds(reach, lat, lng);
      if (fit.isNear === true && !mayBeNear) continue;
      const terms = facts[at + 1] ?? 0;
      if (((terms & shiftBits) !== 0) !== fit.isOnShift || !covers[terms >> STATE_SHIFT]) continue;
      if (mayBeNear && isWithinCommute(preferences, { lat, lng }) !== fit.isNear) continue;
      this.postedMs = postedMs;
      this.at = at;
      return;
    }
  }
}
