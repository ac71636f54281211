import type { StateCode } from '@hjs/domain/catalog/states';

const CITIES: [name: string, state: StateCode, nicknames: string][] = [
  ['New York', 'NY', 'nyc newyorkcity'],
  ['Los Angeles', 'CA', 'la'],
  ['San Francisco', 'CA', 'sf sanfran bayarea sfbayarea'],
  ['Washington', 'DC', 'dc washingtondc'],
  ['Philadelphia', 'PA', 'philly'],
  ['Chicago', 'IL', 'chicagoland'],
  ['Atlanta', 'GA', 'atl'],
  ['Dallas', 'TX', 'dfw'],
  ['Las Vegas', 'NV', 'vegas'],
  ['New Orleans', 'LA', 'nola'],
  ['Salt Lake City', 'UT', 'slc saltlake'],
  ['Kansas City', 'MO', 'kc'],
  ['Oklahoma City', 'OK', 'okc'],
  ['Saint Louis', 'MO', 'stl'],
  ['Saint Petersburg', 'FL', 'stpete'],
  ['Indianapolis', 'IN', 'indy'],
  ['Jacksonville', 'FL', 'jax'],
  ['Albuquerque', 'NM', 'abq'],
  ['Phoenix', 'AZ', 'phx'],
  ['Portland', 'OR', 'pdx'],
  ['Cincinnati', 'OH', 'cincy'],
  ['Minneapolis', 'MN', 'twincities mpls'],
];

/** By `plainKey`. */
export const NICKNAMES = new Map(
  CITIES.flatMap(([name, state, nicknames]) =>
    nicknames.split(' ').map((nickname) => [nickname, [name, state] as const] as const),
  ),
);
