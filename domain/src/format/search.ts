import { specialtyLabel } from '../catalog/specialties';
import { jobTypeLabel, shiftLabel } from '../catalog/work';
import type { DigestFrequency, SavedSearch, SearchQuery } from '../schemas/search';
import { formatRate } from './job';
import { joinWithDots } from './words';

/** A query, with the name of its position. */
export type PlacedQuery = Pick<SavedSearch, 'query' | 'place'>;

export const FREQUENCY_LABELS: Record<DigestFrequency, string> = {
  daily: 'Daily',
  weekly: 'Weekly',
};

/** "Within 25 mi of Oakland, CA", or null for a search of the whole country. */
export const formatArea = ({ query, place }: PlacedQuery) =>
  query.lat === null ? null : `Within ${query.radiusMiles} mi of ${place ?? 'a chosen place'}`;

export const formatMinPay = ({ minPay, payUnit }: SearchQuery) =>
  minPay === null ? null : `${formatRate(minPay, payUnit)} or more`;

export const postedLabel = (days: number) => (days === 1 ? 'Last 24 hours' : `Last ${days} days`);

export const MY_STATES_LABEL = 'My license states';

const termsOf = ({ query }: PlacedQuery) => [
  ...query.specialty.map(specialtyLabel),
  ...query.shift.map(shiftLabel),
  ...query.jobType.map(jobTypeLabel),
];

const listed = (parts: (string | null)[]) => joinWithDots(parts) || 'All jobs';

/** “icu” · Nights · Within 25 mi of Oakland, CA */
export const describeSearch = (search: PlacedQuery) =>
  listed([
    search.query.keyword && `“${search.query.keyword}”`,
    ...termsOf(search),
    formatArea(search),
    formatMinPay(search.query),
    search.query.postedWithinDays === null ? null : postedLabel(search.query.postedWithinDays),
    search.query.myStates ? MY_STATES_LABEL : null,
  ]);

/** "icu · Nights · Oakland, CA" */
export const suggestName = (search: PlacedQuery) =>
  listed([...[search.query.keyword, ...termsOf(search)].filter(Boolean).slice(0, 2), search.place]);
