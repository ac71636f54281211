import { specialtyLabel } from '@hjs/domain/catalog/specialties';
import { jobTypeLabel, shiftLabel } from '@hjs/domain/catalog/work';
import {
  formatArea,
  formatMinPay,
  MY_STATES_LABEL,
  postedLabel,
  type PlacedQuery,
} from '@hjs/domain/format/search';
import type { City } from '@hjs/domain/schemas/city';
import { completeQuery, type SearchQuery } from '@hjs/domain/schemas/search';

import { cityLabel } from '@/components/form/CityField';

export const NO_FILTERS: PlacedQuery = { query: completeQuery({}), place: null };

export const withChanges = (filters: PlacedQuery, changes: Partial<SearchQuery>): PlacedQuery => ({
  ...filters,
  query: completeQuery({ ...filters.query, ...changes }),
});

export const withCity = (filters: PlacedQuery, city: City): PlacedQuery => ({
  ...withChanges(filters, { lat: city.lat, lng: city.lng }),
  place: cityLabel(city),
});

export const withoutCity = (filters: PlacedQuery): PlacedQuery => ({
  ...withChanges(filters, { lat: null, lng: null, radiusMiles: null }),
  place: null,
});

/** Each filter in force, and what is left once it is removed. */
export function activeFilters(filters: PlacedQuery) {
  const { query } = filters;
  const area = formatArea(filters);
  const single = (label: string | null, removal: Partial<SearchQuery>) =>
    label === null ? [] : [{ label, without: withChanges(filters, removal) }];
  const chosen = <Name extends 'jobType' | 'specialty' | 'shift'>(
    name: Name,
    labelOf: (id: SearchQuery[Name][number]) => string,
  ) => {
    const ids: SearchQuery[Name][number][] = query[name];
    return ids.map((id) => ({
      label: labelOf(id),
      without: withChanges(filters, { [name]: ids.filter((other) => other !== id) }),
    }));
  };
  return [
    ...(area === null ? [] : [{ label: area, without: withoutCity(filters) }]),
    ...chosen('jobType', jobTypeLabel),
    ...chosen('specialty', specialtyLabel),
    ...chosen('shift', shiftLabel),
    ...single(formatMinPay(query), { minPay: null }),
    ...single(query.postedWithinDays === null ? null : postedLabel(query.postedWithinDays), {
      postedWithinDays: null,
    }),
    ...single(query.myStates ? MY_STATES_LABEL : null, { myStates: false }),
  ];
}

/** Without what makes no difference: letter case, spacing and the order of choices. */
const essenceOf = (query: SearchQuery) =>
  JSON.stringify(
    {
      ...completeQuery(query),
      keyword: query.keyword.toLowerCase().split(/\s+/),
      payUnit: query.minPay && query.payUnit,
    },
    (_, value: unknown) => (Array.isArray(value) ? [...(value as unknown[])].sort() : value),
  );

export const isSameSearch = (one: SearchQuery, other: SearchQuery) =>
  essenceOf(one) === essenceOf(other);
