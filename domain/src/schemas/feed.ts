import { z } from 'zod';
import { PAY_UNITS } from '../catalog/work';
import { calendarDate, instant, listOf, page } from './fields';
import { job } from './job';
import { profileFields } from './profile';

const marks = {
  /** No Feed or list of matches had shown it, or a look-alike, before today. */
  isNew: z.boolean(),
  isViewed: z.boolean(),
  /** The job and its open look-alikes. */
  openings: z.int(),
};

const feedItem = z.object({
  job,
  score: z.int(),
  /** The points that each part earned: all of them, or 0. */
  parts: z.object({ specialty: z.int(), shift: z.int(), distance: z.int(), recency: z.int() }),
  ...marks,
});
export type FeedItem = z.infer<typeof feedItem>;

/** A job within the commute that states neither a specialty nor a shift. It has no score. */
export const nearbyJob = job.extend(marks);
export type NearbyJob = z.infer<typeof nearbyJob>;

/**
 * `no_jobs`: none is open for the role in the user's states. `set_aside`: every match was applied
 * to or is hidden. `preferences`: none scores enough.
 */
const EMPTY_CAUSES = ['no_jobs', 'set_aside', 'preferences'] as const;
export type EmptyCause = (typeof EMPTY_CAUSES)[number];

export const feed = z.object({
  date: calendarDate,
  /** The date's first build, by which recency is judged. */
  builtAt: instant,
  /** All matches, and the new ones among them, also outside the brief. */
  matchCount: z.int(),
  newCount: z.int(),
  /** The last day before today on which something new was shown. */
  lastNewOn: calendarDate.nullable(),
  items: z.array(feedItem),
  /** Under a thin brief, the first few; otherwise none. */
  nearby: z.array(nearbyJob),
  nearbyCount: z.int(),
  emptyCause: z.enum(EMPTY_CAUSES).nullable(),
});
export type Feed = z.infer<typeof feed>;

const MATCH_SORTS = ['score', 'newest', 'pay'] as const;
export type MatchSort = (typeof MATCH_SORTS)[number];

export const matchesQuery = z.object({
  only: z.literal('new').optional(),
  sort: z.enum(MATCH_SORTS).default('score'),
  /** The unit that comes first by pay; by default the commonest. */
  payUnit: z.enum(PAY_UNITS).optional(),
  page,
});
export type MatchesQuery = z.infer<typeof matchesQuery>;

export const matchList = listOf(feedItem).extend({
  /** The units in which the matches are paid, the commonest first. */
  payUnits: z.array(z.enum(PAY_UNITS)),
});
export type MatchList = z.infer<typeof matchList>;

export const suggestion = z.object({
  /** "Add day shifts" */
  label: z.string(),
  /** How many jobs the brief would gain. */
  count: z.int(),
  /** The body for `PATCH /profile`. */
  changes: profileFields
    .pick({ shifts: true, specialties: true, travelPref: true, maxCommuteMiles: true })
    .partial(),
});
export type Suggestion = z.infer<typeof suggestion>;
