import { LIMITS } from '@hjs/domain/limits';
import { filledBrief, THIN_BRIEF_JOBS } from '@hjs/domain/rules/brief';
import { bestOfLookAlikes, type Ranked } from '@hjs/domain/rules/matches';
import { suggestWidening } from '@hjs/domain/rules/widening';
import type { EmptyCause, Feed } from '@hjs/domain/schemas/feed';
import type { Context } from '../../context';
import { withoutRules } from './candidates';
import { showMatches, showNearby } from './cards';
import type { CurrentBrief } from './current-brief';
import { bestMatches, hasJobsFor, matchingJobs, nearbyJobs } from './matcher/find-matches';

/** The stored jobs that still match, as they now stand, and the best others in the free places. */
function jobsOf({ index, seeker, jobIds }: CurrentBrief, matches: Map<number, Ranked>) {
  const stillMatching = jobIds.map((id) => matches.get(index.get(id)?.lookAlikeId ?? -1));
  // An edit can make look-alikes of two of them.
  const kept = [...new Set(stillMatching)].filter((match) => match !== undefined);
  const hasRoom = kept.length < Math.min(LIMITS.briefJobs, matches.size);
  return filledBrief(kept, hasRoom ? bestMatches(index, seeker) : []);
}

function emptyCauseOf({ index, seeker }: CurrentBrief): EmptyCause {
  if (!hasJobsFor(index, seeker)) return 'no_jobs';
  const withNothingSetAside = { ...withoutRules(seeker), dismissed: new Set<number>() };
  return bestMatches(index, withNothingSetAside).length > 0 ? 'set_aside' : 'preferences';
}

export async function presentFeed(ctx: Context, brief: CurrentBrief): Promise<Feed> {
  const { index, seeker, seen } = brief;
  const matches = bestOfLookAlikes(matchingJobs(index, seeker));
  const shownBefore = [...seen.shownBefore].filter((id) => matches.has(id));
  const jobs = jobsOf(brief, matches);
  const nearby = jobs.length < THIN_BRIEF_JOBS ? nearbyJobs(index, seeker) : [];
  return {
    date: brief.date,
    builtAt: brief.builtAt.toISOString(),
    matchCount: matches.size,
    newCount: matches.size - shownBefore.length,
    lastNewOn: seen.lastNewOn,
    emptyCause: jobs.length === 0 ? emptyCauseOf(brief) : null,
    items: await showMatches(ctx, brief, jobs),
    nearby: await showNearby(ctx, brief, nearby.slice(0, LIMITS.nearbyJobs)),
    nearbyCount: nearby.length,
  };
}

/** A brief always holds as many matches as it can, so its size follows from the preferences. */
export const suggestChanges = ({ index, seeker }: CurrentBrief) =>
  suggestWidening(
    seeker.preferences,
    (preferences) => bestMatches(index, { ...seeker, preferences }).length,
  );
