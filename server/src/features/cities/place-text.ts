import { readState } from '@hjs/domain/catalog/read-state';
import type { StateCode } from '@hjs/domain/catalog/states';

interface PlaceText {
  city: string;
  state: StateCode | null;
  zip: string | null;
}

const COUNTRY = /[\s,](us|usa|u\.s\.(a\.)?|united states( of america)?)$/i;
const ZIP = /(?:^|[\s,])(\d{5})(?:-\d{4})?$/;
const LONGEST_STATE_NAME_WORDS = 3;

/** Splits "Portland, OR 97201, US" or "portland oregon" into its parts, any of which may be absent. */
export function splitPlace(text: string): PlaceText {
  const local = text
    .replace(/[\s,]+/g, (gap) => (gap.includes(',') ? ',' : ' '))
    .trim()
    .replace(COUNTRY, '');
  const zip = ZIP.exec(local)?.[1] ?? null;
  const named = local.replace(ZIP, '');

  const comma = named.lastIndexOf(',');
  if (comma >= 0) {
    const state = readState(named.slice(comma + 1));
    // What stands before the town is a street address.
    return { city: state ? (named.slice(0, comma).split(',').at(-1) ?? '') : named, state, zip };
  }
  const words = named.split(' ');
  for (let length = Math.min(LONGEST_STATE_NAME_WORDS, words.length); length > 0; length--) {
    const state = readState(words.slice(-length).join(' '));
    if (state) return { city: words.slice(0, -length).join(' '), state, zip };
  }
  return { city: named, state: null, zip };
}
