import { z } from 'zod';
import { SPECIALTIES } from '../catalog/specialties';
import { JOB_TYPES, SHIFTS } from '../catalog/work';
import { LIMITS } from '../limits';
import {
  id,
  instant,
  latitude,
  longitude,
  optionalText,
  page,
  requiredText,
  text,
  withoutRepeats,
} from './fields';
import { job } from './job';

/** Used when a search has a position and no radius. */
const USUAL_RADIUS_MILES = 50;

const keyword = text(LIMITS.keywordLength);
const radius = z.number().min(0).max(LIMITS.searchRadiusMiles);

const anyOf = <const Id extends string>(ids: readonly Id[]) =>
  z.array(z.enum(ids, 'Choose from the list.')).overwrite(withoutRepeats);

const wholePosition = z.refine<{ lat?: number | null; lng?: number | null }>(
  ({ lat, lng }) => (lat == null) === (lng == null),
  { path: ['lat'], error: 'Give lat and lng together.' },
);

/** An empty keyword or list, and a null position, leave every job in. */
export const searchQuery = z.object({
  keyword,
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  radiusMiles: radius.nullable(),
  jobType: anyOf(JOB_TYPES),
  specialty: anyOf(SPECIALTIES),
  shift: anyOf(SHIFTS),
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

export const searchParams = z
  .object({
    keyword: keyword.optional(),
    lat: numberParam(latitude),
    lng: numberParam(longitude),
    radius: numberParam(radius),
    type: listParam(JOB_TYPES),
    specialty: listParam(SPECIALTIES),
    shift: listParam(SHIFTS),
    page,
  })
  .check(wholePosition);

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
  /** The newest of the jobs that its latest notification announced, while they are open. */
  newJobs: z.array(job),
});
