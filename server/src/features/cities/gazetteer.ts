import { STATES, stateName, type StateCode } from '@hjs/domain/catalog/states';
import { LIMITS } from '@hjs/domain/limits';
import { boxAround, milesBetween, type Point } from '@hjs/domain/rules/distance';
import type { City } from '@hjs/domain/schemas/city';
import list from './cities.generated.json' with { type: 'json' };
import { NICKNAMES } from './nicknames';
import { splitPlace } from './place-text';
import { plainKey, townKey } from './town-key';

/** A ZIP code may go by a neighborhood's name, so it need only be this near to its city. */
export const SAME_AREA_MILES = 50;

interface Entry {
  city: City;
  key: string;
  abbreviated: string;
}

const NEAR_MILES = 100;

/** The towns of some 40,000 people or more. */
const LARGE_TOWNS = 1000;

function once<T>(load: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= load());
}

const rowsOf = (text: string) => text.split('\n').map((line) => line.split('|'));

/** Largest first, which is the order of suggestions. */
const entries = once(() =>
  rowsOf(list.towns).map(([name = '', state, lat, lng, key = '', abbreviated = key]): Entry => {
    const city = { name, state: state as StateCode, lat: Number(lat), lng: Number(lng) };
    return { city, key, abbreviated };
  }),
);

const byStateAndKey = once(
  () => new Map(entries().map(({ city, key }) => [city.state + key, city])),
);

/** Each name's place in the list: that of its largest town. */
const rankByKey = once(
  () =>
    new Map(
      entries()
        .map(({ key }, rank) => [key, rank] as const)
        .reverse(),
    ),
);

/** A ZIP code's town, at the ZIP code's own position, which is closer in a large city. */
const byZip = once(() => {
  const cities = new Map<string, City>();
  for (const [zip = '', line, lat, lng] of rowsOf(list.zips)) {
    const town = entries()[Number(line)];
    if (town) cities.set(zip, { ...town.city, lat: Number(lat), lng: Number(lng), zip });
  }
  return cities;
});

const FORM_OF_GOVERNMENT = /^(?:charter)?(township|city|town|village|borough)of(.+)/;

function findByName(name: string, state: string): City | undefined {
  const key = townKey(name);
  const [, kind = '', named] = FORM_OF_GOVERNMENT.exec(key) ?? [];
  const usual =
    named && kind === 'township' ? named + kind : key.replace(/chartertownship$/, 'township');
  // "New York City", "The Bronx" and "Clinton Township" are listed without their extra word.
  const spellings = [key, usual, named ?? usual.replace(/^the|(city|township)$/, '')];
  return spellings.map((spelling) => byStateAndKey().get(state + spelling)).find(Boolean);
}

/** The town of that name in that state or, failing that, the town of a ZIP code in that state. */
export function findCity(place: { city: string; state: string; zip?: string | null }): City | null {
  const state = place.state.toUpperCase();
  const named = findByName(place.city, state);
  const atZip = place.zip ? byZip().get(place.zip.slice(0, 5)) : undefined;
  if (atZip?.state === state && (!named || named.name === atZip.name)) return atZip;
  return named ?? null;
}

function findByNickname(name: string) {
  const town = NICKNAMES.get(plainKey(name));
  return town && findByName(...town);
}

export const isTownName = (name: string) => rankByKey().has(townKey(name));

/** The city that people mean by a name or a nickname, with no state. Small towns need theirs. */
export function findLargeCity(name: string): City | undefined {
  const rank = rankByKey().get(townKey(name)) ?? Infinity;
  return findByNickname(name) ?? (rank < LARGE_TOWNS ? entries()[rank]?.city : undefined);
}

export const findZip = (zip: string) => byZip().get(zip);

/** Towns in `states` that begin with `name`: the largest, then its namesakes, then the rest. */
function townsStartingWith(name: string, states: readonly StateCode[]): City[] {
  const key = townKey(name);
  const typed = plainKey(name);
  if (!key) return [];
  const found = entries().filter(
    (entry) =>
      (entry.key.startsWith(key) ||
        entry.key.startsWith(typed) ||
        entry.abbreviated.startsWith(typed)) &&
      states.includes(entry.city.state),
  );
  const largestIsExact = found[0]?.key === key;
  // "San" starts large cities, but "Portland" and "Troy" are whole names.
  const exact = largestIsExact || typed.length > 4 ? found.filter((e) => e.key === key) : [];
  return [...found.slice(0, 1), ...exact, ...found].map((entry) => entry.city);
}

/** Suggestions for "Portland", "portland, or", a ZIP code or any half-typed name, best first. */
export function searchCities(q: string): City[] {
  const { city, state, zip } = splitPlace(q);
  const atZip = zip ? byZip().get(zip) : undefined;
  if (atZip) return [atZip];

  const [name = '', afterComma = ''] = q.split(',');
  const halfTypedStates = STATES.filter((code) =>
    plainKey(stateName(code)).startsWith(plainKey(afterComma)),
  );
  const stated = state && findByName(city, state);
  const nicknamed = findByNickname(q) ?? findByNickname(name);
  const candidates = [
    ...(nicknamed && halfTypedStates.includes(nicknamed.state) ? [nicknamed] : []),
    ...(stated && afterComma ? [stated] : []),
    // Without a comma, "Santa Ma" is the start of Santa Maria before it is a town in Massachusetts.
    ...townsStartingWith(name, halfTypedStates),
    ...halfTypedStates.flatMap((code) => findByName(name, code) ?? []),
    ...(stated ? [stated] : []),
    ...(state ? townsStartingWith(city, [state]) : []),
  ];
  return [...new Set(candidates)].slice(0, LIMITS.citySuggestions);
}

/**
 * The town of the nearest ZIP code, as an address there would name it: the nearest town center is
 * often a neighborhood's, or across a river. Null far from any, as abroad or at sea.
 */
export function nearestCity(position: Point): City | null {
  const { south, north } = boxAround(position, NEAR_MILES);
  let nearest = { city: null as City | null, miles: NEAR_MILES };
  for (const city of byZip().values()) {
    if (city.lat < south || city.lat > north) continue;
    const miles = milesBetween(position, city);
    if (miles < nearest.miles) nearest = { city, miles };
  }
  return nearest.city;
}

export const largestCities = (state: StateCode, count: number): City[] =>
  entries()
    .filter(({ city }) => city.state === state)
    .slice(0, count)
    .map(({ city }) => city);
