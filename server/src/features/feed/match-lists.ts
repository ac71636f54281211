import { payUnitsOf, sortMatches } from '@hjs/domain/rules/match-sorts';
import { bestOfLookAlikes, byRank, inMatchOrder, type Seeker } from '@hjs/domain/rules/matches';
import type { MatchesQuery, MatchList } from '@hjs/domain/schemas/feed';
import type { Context } from '../../context';
import { pageOf } from '../../db/paging';
import type { UserRow } from '../../db/tables/accounts';
import { showMatches, showNearby } from './cards';
import { currentBrief, type CurrentBrief } from './current-brief';
import { matchingJobs, nearbyJobs } from './matcher/find-matches';
import type { JobIndex } from './matcher/job-index';

export const allMatches = (index: JobIndex, seeker: Seeker) =>
  inMatchOrder(matchingJobs(index, seeker).sort(byRank));

/** The ids of the jobs that the Feed's `matchCount` counts, in no order. */
export async function matchingJobIds(ctx: Context, user: Pick<UserRow, 'id' | 'timeZone'>) {
  const { index, seeker } = await currentBrief(ctx, user);
  return [...bestOfLookAlikes(matchingJobs(index, seeker)).values()].map(({ job }) => job.id);
}

export async function listMatches(
  ctx: Context,
  brief: CurrentBrief,
  { only, sort, payUnit, page }: MatchesQuery,
): Promise<MatchList> {
  const all = allMatches(brief.index, brief.seeker);
  const matches = only === 'new' ? all.filter(({ job }) => brief.seen.isNew(job)) : all;
  const payUnits = payUnitsOf(matches);
  const units = payUnit ? [payUnit, ...payUnits.filter((unit) => unit !== payUnit)] : payUnits;
  const { items, ...paging } = pageOf(sortMatches(matches, sort, units), page);
  return { items: await showMatches(ctx, brief, items), ...paging, payUnits };
}

export async function listNearby(ctx: Context, brief: CurrentBrief, page: number) {
  const { items, ...paging } = pageOf(nearbyJobs(brief.index, brief.seeker), page);
  return { items: await showNearby(ctx, brief, items), ...paging };
}
