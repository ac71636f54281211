import { readState } from '@hjs/domain/catalog/read-state';
import { findCity, searchCities, type City } from '../cities/gazetteer';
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

/** The state decides who is licensed for a job, so a row that names two states is not loaded. */
function contradiction(title: string, place: City) {
  const named = title.split(' in ').slice(1).at(-1) ?? '';
  const { city, state } = splitPlace(named);
  const isElsewhere =
    named.includes(',') && state && state !== place.state && findCity({ city, state });
  return isElsewhere ? new RowProblem('The title names a place in another state', named) : null;
}
