import { z } from 'zod';
import { calendarDate, instant } from './fields';
import { job } from './job';
import { profileFields } from './profile';

export const feedItem = z.object({
  job,
  score: z.int(),
  /** The points that each part earned: all of them, or 0. */
  parts: z.object({ specialty: z.int(), shift: z.int(), distance: z.int(), recency: z.int() }),
  /** The job was in no brief of an earlier date. */
  isNew: z.boolean(),
});
export type FeedItem = z.infer<typeof feedItem>;

export const feed = z.object({
  date: calendarDate,
  /** The moment by which recency is judged. */
  builtAt: instant,
  items: z.array(feedItem),
});
export type Feed = z.infer<typeof feed>;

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
