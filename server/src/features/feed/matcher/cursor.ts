import type { Box } from '@hjs/domain/rules/distance';
import { isRecent, isWithinCommute } from '@hjs/domain/rules/match';
import type { Listing, Seeker } from '@hjs/domain/rules/matches';
import { holds, overlaps } from './boxes';
import { FACTS_PER_JOB, type PackedJobs } from './job-group';

export interface Search {
  seeker: Seeker;
  isWanted: (job: Listing) => boolean;
  shiftBits: number;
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

/** Steps, newest first, through the wanted jobs of a group that have a given fit. */
export class Cursor {
  /** The job that it stands on; none once it has passed the last. */
  job: Listing | undefined;
  /** That job's, kept here so that cursors can be compared without reading their jobs. */
  postedMs = -Infinity;
  private at = 0;
  private readonly reach: Box | null;

  constructor(
    private readonly search: Search,
    private readonly fit: Fit,
    private readonly group: PackedJobs,
  ) {
    this.reach = search.reach && overlaps(search.reach, group.extent) ? search.reach : null;
    if (this.reach || fit.isNear !== true) this.advance();
  }

  advance() {
    const { search, fit, reach } = this;
    const { facts, jobs } = this.group;
    const { asOfMs, preferences } = search.seeker;
    this.job = undefined;

    for (let at = this.at; at < facts.length; at += FACTS_PER_JOB) {
      const postedMs = facts[at] ?? 0;
      if (isRecent(postedMs, asOfMs) !== fit.isRecent) {
        if (fit.isRecent) return;
        continue;
      }
      if ((((facts[at + 1] ?? 0) & search.shiftBits) !== 0) !== fit.isOnShift) continue;
      if (fit.isNear !== null) {
        const lat = facts[at + 2] ?? 0;
        const lng = facts[at + 3] ?? 0;
        const isNear =
          reach !== null && holds(reach, lat, lng) && isWithinCommute(preferences, { lat, lng });
        if (isNear !== fit.isNear) continue;
      }
      const job = jobs[at / FACTS_PER_JOB];
      if (!job || !search.isWanted(job)) continue;
      this.job = job;
      this.postedMs = postedMs;
      this.at = at + FACTS_PER_JOB;
      return;
    }
  }
}
