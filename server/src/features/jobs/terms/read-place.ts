import { readState } from '@hjs/domain/catalog/read-state';
import { stateName, type StateCode } from '@hjs/domain/catalog/states';
import type { Token } from '@hjs/domain/catalog/tokenize';
import type { Point } from '@hjs/domain/rules/distance';
import type { City } from '@hjs/domain/schemas/city';
import { findCity, findLargeCity, findZip, nearestCity } from '../../cities/gazetteer';
import { townKey } from '../../cities/town-key';
import { option, type Condition, type Option } from './conditions';
import { fieldTerm, placeTerm, wordsOf } from './terms';

interface Place {
  start: number;
  label: string;
  condition: Condition;
  center?: Point;
}

const LONGEST_NAME_WORDS = 4;
const CLOSE_MILES = 12;
const SUBURB_MILES = 22;
const AREA_MILES = 35;
const NEAR_ME_MILES = 50;

/** Large cities too, but in a search for work they mean something else unless a state follows. */
const ORDINARY_WORDS = new Set(['union', 'mobile', 'mentor']);

const within = (tier: number, { lat, lng }: Point, miles: number, ...terms: string[]): Option => ({
  ...option(tier, ...terms),
  area: { lat, lng, miles },
});

/** The town itself, then its suburbs. */
const around = (city: City): Option[] => [
  option(0, fieldTerm('town', city.state + townKey(city.name))),
  within(4, city, CLOSE_MILES, fieldTerm('state', city.state)),
  within(6, city, SUBURB_MILES),
  within(8, city, AREA_MILES),
];

export function nearPosition(center: Point) {
  const city = nearestCity(center);
  return {
    label: city ? `Near ${city.name}, ${city.state}` : 'Near me',
    condition: {
      anyOf: [
        within(0, center, CLOSE_MILES),
        within(4, center, SUBURB_MILES),
        within(8, center, NEAR_ME_MILES),
      ],
    },
    center,
  };
}

function nearCity(start: number, city: City, ...more: Option[]): Place {
  const label = `Near ${city.zip ?? `${city.name}, ${city.state}`}`;
  return { start, label, condition: { anyOf: [...around(city), ...more] }, center: city };
}

/** The longest name that ends at `end` and that `find` knows. */
function endingAt<Found>(tokens: Token[], end: number, find: (name: string) => Found) {
  for (let start = Math.max(0, end - LONGEST_NAME_WORDS); start < end; start++) {
    const words = tokens.slice(start, end).map(({ word }) => word);
    const found = find(words.join(' '));
    if (found) return { start, found, words };
  }
  return undefined;
}

/** "7p-7a" is not Pennsylvania. */
const stateNamed = (name: string) => (/\d/.test(name) ? null : readState(name));

/** "Erie PA", "Portland, Oregon". Sutter is also an employer in the state that has the town. */
function readTownAndState(tokens: Token[], end: number): Place | undefined {
  const state = endingAt(tokens, end, stateNamed);
  if (!state) return undefined;
  const town = endingAt(tokens, state.start, (city) => findCity({ city, state: state.found }));
  if (!town) return undefined;
  const named = wordsOf(town.words.join(' ')).map(placeTerm);
  return nearCity(town.start, town.found, option(1, ...named, fieldTerm('state', state.found)));
}

const inState = (start: number, state: StateCode): Place => ({
  start,
  label: stateName(state),
  condition: { anyOf: [option(0, fieldTerm('state', state))] },
});

/** The ZIP code, state or large city whose name ends at `end`. */
export function readPlace(tokens: Token[], end: number): Place | undefined {
  const atZip = findZip(tokens[end - 1]?.word ?? '');
  if (atZip) {
    const before = readTownAndState(tokens, end - 1);
    return nearCity(before?.start ?? end - 1, atZip);
  }
  const state = endingAt(tokens, end, stateNamed);
  const city = endingAt(tokens, end, findLargeCity);
  const stated = readTownAndState(tokens, end);
  if (stated) return stated;
  // "New York" and "Washington" are states, and "LA" and "DC" are cities.
  const isState = state && (!city || (state.start <= city.start && city.words.join('').length > 2));
  if (isState) return inState(state.start, state.found);
  if (!city || ORDINARY_WORDS.has(city.words.join(' '))) return undefined;
  // Providence is an employer too, and there are two large Portlands.
  const named = wordsOf(city.words.join(' '));
  const isNickname = townKey(city.words.join(' ')) !== townKey(city.found.name);
  const namesakes = [option(1, ...named.map(placeTerm)), option(8, ...named)];
  return nearCity(city.start, city.found, ...(isNickname ? [] : namesakes));
}
