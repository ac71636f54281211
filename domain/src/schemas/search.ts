import { z } from 'zod';
import { PROFESSIONS } from '../catalog/professions';
import { SPECIALTIES } from '../catalog/specialties';
import { JOB_TYPES, PAY_UNITS, SHIFTS } from '../catalog/work';
import { LIMITS } from '../limits';
import {
  anyOf,
  id,
  instant,
  latitude,
  listOf,
  longitude,
  optionalText,
  page,
  payAmount,
  requiredText,
  text,
} from './fields';
import { jobSummary } from './job';

/** Used when a search has a position and no radius. */
const USUAL_RADIUS_MILES = 50;

/** In a keyword, it stands for the search's position or else the user's home. */
export const NEAR_ME = /\b(?:(?:near|around|close to) (?:me|home)|nearby|near by|in my area)\b/i;

const days = z.int().min(1).max(LIMITS.postedWithinDays);
const keyword = text(LIMITS.keywordLength);
const radius = z.number().min(0).max(LIMITS.searchRadiusMiles);

const wholePosition = z.refine<{ lat?: number | null; lng?: number | null }>(
  ({ lat, lng }) => (lat == null) === (lng == null),
  { path: ['lat'], error: 'Give lat and lng together.' },
);

/** What is empty, null or false leaves every job in. */
export const searchQuery = z.object({
  keyword,
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  radiusMiles: radius.nullable(),
  jobType: anyOf(JOB_TYPES),
  specialty: anyOf(SPECIALTIES),
  shift: anyOf(SHIFTS),
  /** Per `payUnit`. Jobs that state no pay in that unit stay, after those that do. */
  minPay: payAmount.nullable(),
  payUnit: z.enum(PAY_UNITS),
  postedWithinDays: days.nullable(),
  /** Only jobs in the states that the user's licenses cover. */
  myStates: z.boolean(),
});
export type SearchQuery = z.infer<typeof searchQuery>;

const queryInput = z
  .object({
    keyword: keyword.nullish(),
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    radiusMiles: radius.nullish(),
    jobType: searchQuery.shape.jobType.nullish(),
    specialty: searchQuery.shape.specialty.nullish(),
    shift: searchQuery.shape.shift.nullish(),
    minPay: payAmount.nullish(),
    payUnit: searchQuery.shape.payUnit.nullish(),
    postedWithinDays: days.nullish(),
    myStates: z.boolean().nullish(),
  })
  .check(wholePosition);

/** The query with all that was left out filled in. */
export const completeQuery = (given: z.infer<typeof queryInput>): SearchQuery => ({
  keyword: given.keyword ?? '',
  lat: given.lat ?? null,
  lng: given.lng ?? null,
  radiusMiles: given.radiusMiles ?? (given.lat == null ? null : USUAL_RADIUS_MILES),
  jobType: given.jobType ?? [],
  specialty: given.specialty ?? [],
  shift: given.shift ?? [],
  minPay: given.minPay ?? null,
  payUnit: given.payUnit ?? 'hour',
  postedWithinDays: given.postedWithinDays ?? null,
  myStates: given.myStates ?? false,
});

/** A blank parameter is one that was left out, never zero. */
const numberParam = (rule: z.ZodNumber) =>
  z
    .union([z.number(), z.string().trim()], 'Enter a number.')
    .transform((value) => (value === '' ? undefined : Number(value)))
    .pipe(rule.optional())
    .optional();

/** Repeated (`shift=day&shift=night`), comma-separated, or both. */
const listParam = <const Id extends string>(ids: readonly Id[]) =>
  z
    .union([z.string(), z.array(z.string())])
    .transform((given) => [given].flat().flatMap((value) => value.match(/[^,\s]+/g) ?? []))
    .pipe(anyOf(ids))
    .optional();

const flagParam = z
  .enum(['true', 'false'], 'Give true or false.')
  .transform((flag) => flag === 'true')
  .pipe(z.boolean())
  .optional();

export const searchParams = z
  .object({
    keyword: keyword.optional(),
    lat: numberParam(latitude),
    lng: numberParam(longitude),
    radius: numberParam(radius),
    type: listParam(JOB_TYPES),
    specialty: listParam(SPECIALTIES),
    shift: listParam(SHIFTS),
    minPay: numberParam(payAmount),
    payUnit: z.enum(PAY_UNITS).optional(),
    postedWithinDays: numberParam(days),
    myStates: flagParam,
    /** Only the user's own role, unless the keyword names another. */
    myRole: flagParam,
    page,
    /** The `nextCursor` of the page before. */
    after: z
      .string()
      .regex(/^\d{1,3}_-?\d{1,15}_[\da-f-]{36}$/, 'Give a nextCursor.')
      .optional(),
  })
  .check(wholePosition);

/** One card: the best of its look-alikes, which `openings` counts. */
export const foundJob = jobSummary.extend({ openings: z.int() });
export type FoundJob = z.infer<typeof foundJob>;

export const searchResults = listOf(foundJob).extend({
  nextCursor: z.string().optional(),
  /** How many cards there are. Counting stops at the limit, and then `isCapped` is set. */
  total: z.int(),
  isCapped: z.boolean(),
  /** The keyword that was searched, where a word was completed or corrected. */
  correctedTo: z.string().nullable(),
  /** How the keyword was read, part by part, and what is left of it without each. */
  understood: z.array(z.object({ label: z.string(), without: z.string() })),
  /** The role to which `myRole` kept the search, if it did. */
  role: z.enum(PROFESSIONS).nullable(),
  /** The position that the search is around. */
  center: z.object({ lat: latitude, lng: longitude }).nullable(),
});
export type SearchResults = z.infer<typeof searchResults>;

export const DIGEST_FREQUENCIES = ['daily', 'weekly'] as const;
export type DigestFrequency = (typeof DIGEST_FREQUENCIES)[number];

export const savedSearchInput = z.object({
  name: requiredText(LIMITS.nameLength, 'Name this search.'),
  frequency: z.enum(DIGEST_FREQUENCIES, 'Choose daily or weekly.'),
  query: queryInput,
  /** The name shown for the query's position, such as "Oakland, CA". */
  place: optionalText(LIMITS.nameLength),
});
export type SavedSearchInput = z.infer<typeof savedSearchInput>;

export const savedSearchChanges = savedSearchInput.partial();
export type SavedSearchChanges = z.infer<typeof savedSearchChanges>;

export const savedSearch = z.object({
  id,
  userId: id,
  name: z.string(),
  frequency: z.enum(DIGEST_FREQUENCIES),
  query: searchQuery,
  place: z.string().nullable(),
  /** When its matches were last looked at: at saving, then at each digest. */
  lastRunAt: instant,
});
export type SavedSearch = z.infer<typeof savedSearch>;

export const savedSearchDetail = savedSearch.extend({
  /** What its digests have announced since it was last opened, and it still finds. */
  newJobs: z.array(foundJob),
});

export const seenJobs = z.object({ jobIds: z.array(id).max(LIMITS.digestJobsKept) });
