import { readState } from '@hjs/domain/catalog/read-state';
import { milesBetween } from '@hjs/domain/rules/distance';
import type { City } from '@hjs/domain/schemas/city';
import { findCity, searchCities } from '../cities/gazetteer';
import { splitPlace } from '../cities/place-text';
import type { Cells } from './columns';
import { RowProblem } from './row-problem';

/** Spreadsheets drop the leading zeros of ZIP codes in the Northeast and Puerto Rico. */
const readZip = (cell = '') => /^(\d{3,5})(-?\d{4}|\.0)?$/.exec(cell)?.[1]?.padStart(5, '0');

export function readPlace(cells: Cells): City | RowProblem {
  const location = splitPlace(cells.location ?? '');
  const city = cells.city || location.city;
  const state = cells.state ? readState(cells.state) : location.state;
  const zip = readZip(cells.zip) ?? location.zip;
  if (cells.state && !state) return new RowProblem('Unknown state', cells.state);

  const found = state ? findCity({ city, state, zip }) : zip && searchCities(zip)[0];
  if (found) return contradiction(cells.title ?? '', found) ?? found;
  const stated = cells.city ? [city, cells.state].filter(Boolean).join(', ') : cells.location;
  return new RowProblem(city && state ? 'Unknown city' : 'No city and state', stated);
}

const SAME_AREA_MILES = 50;

/** Job boards misplace some postings: one titled "RN in Troy, New York" is not in New York City. */
function contradiction(title: string, place: City) {
  const text = title.split(' in ').slice(1).at(-1) ?? '';
  const { city, state } = splitPlace(text);
  const named = text.includes(',') && state && findCity({ city, state });
  const isElsewhere = named && milesBetween(named, place) > SAME_AREA_MILES;
  return isElsewhere ? new RowProblem('The title names another place', text) : null;
}
