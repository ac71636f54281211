import { specialtyLabel } from '@hjs/domain/catalog/specialties';
import { jobTypeLabel, shiftLabel } from '@hjs/domain/catalog/work';
import { formatArea, type PlacedQuery } from '@hjs/domain/format/search';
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
  const area = formatArea(filters);
  const chosen = <Name extends 'jobType' | 'specialty' | 'shift'>(
    name: Name,
    labelOf: (id: SearchQuery[Name][number]) => string,
  ) => {
    const ids: SearchQuery[Name][number][] = filters.query[name];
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
  ];
}
