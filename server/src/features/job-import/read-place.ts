import { readState } from '@hjs/domain/catalog/read-state';
import { milesBetween } from '@hjs/domain/rules/distance';
import type { City } from '@hjs/domain/schemas/city';
import { findCity, SAME_AREA_MILES, searchCities } from '../cities/gazetteer';
import { splitPlace } from '../cities/place-text';
import type { Cells } from './columns';
import { RowProblem, type Warn } from './row-problem';

/** Spreadsheets drop the leading zeros of ZIP codes in the Northeast and Puerto Rico. */
const readZip = (cell = '') => /^(\d{3,5})(-?\d{4}|\.0+)?$/.exec(cell)?.[1]?.padStart(5, '0');

const BETWEEN_PLACES =
  /[;|\n]|(?<=, ?[A-Z]{2}(?: \d{5})?(?:, USA?)?)(?:,| ?[/&]| and| or) ?(?=[^,]{3,}, ?[A-Z]{2}\b)/;
const BETWEEN_SITE_AND_TOWN = / [-–—] |: | in |[()/]/;
const STATE_FIRST = /^(?:(?:USA?|United States) ?[-,>] ?)?([a-z ]+?) ?[-,>] ?(.+)$/i;

/** The whole text, then its parts from the last: "Example Hospital - Austin" holds a town. */
const withParts = (text: string) => new Set([text, ...text.split(BETWEEN_SITE_AND_TOWN).reverse()]);

/** Each way to read one location. Hiring systems write "US-TX-Austin" and "Austin, TX (Hybrid)". */
function* readingsOf(location: string) {
  for (const part of withParts(location)) yield splitPlace(part);
  const [, first = '', rest = ''] = STATE_FIRST.exec(location) ?? [];
  const state = readState(first);
  if (state) yield* [rest, ...rest.split(/[-,]/)].map((city) => ({ city, state, zip: null }));
}

function findPlace(cells: Cells, city: string, location: string) {
  for (const reading of readingsOf(location)) {
    const state = cells.state ? readState(cells.state) : reading.state;
    const zip = readZip(cells.zip) ?? reading.zip;
    for (const name of withParts(city || reading.city)) {
      const found = state ? findCity({ city: name, state, zip }) : zip && searchCities(zip)[0];
      if (found) return found;
    }
  }
  return null;
}

function placeInTitle(title: string) {
  const text = title.split(' in ').slice(1).at(-1) ?? '';
  const { city, state } = splitPlace(text);
  return text.includes(',') && state ? findCity({ city, state }) : null;
}

export function readPlace(cells: Cells, warn: Warn): City | RowProblem {
  if (cells.state && !readState(cells.state)) return new RowProblem('Unknown state', cells.state);
  const stated = cells.city || (cells.location ?? '');
  // A semicolon may also stand for the comma of one place: "Austin; TX".
  const places = stated.split(BETWEEN_PLACES).filter((place) => place.trim());
  const find = (text: string) =>
    cells.city ? findPlace(cells, text, cells.location ?? '') : findPlace(cells, '', text.trim());
  const first = places.length > 1 ? find(places[0] ?? '') : null;
  if (first) warn(new RowProblem('Several places are named, and the first is used', stated));
  const found = first ?? find(stated.replaceAll(';', ','));

  // Job boards misplace some postings: one titled "RN in Troy, New York" is not in New York City.
  const named = placeInTitle(cells.title ?? '');
  if (named && (!found || milesBetween(named, found) > SAME_AREA_MILES)) return named;
  if (found) return found;
  const text = cells.city ? [cells.city, cells.state].filter(Boolean).join(', ') : stated;
  const { city, state } = splitPlace(text);
  return new RowProblem(city && state ? 'Unknown city' : 'No city and state', text);
}
