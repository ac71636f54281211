import { countOf } from '../format/words';
import type { Profile } from '../schemas/profile';
import { KNOWN_CREDENTIALS, stateLicenseName, type KnownCredential } from './credentials';
import { isStateLicensed, type Profession } from './professions';
import { tokenize } from './tokenize';

const wordsOf = (text: string) => tokenize(text.replace(/\./g, '')).map(({ word }) => word);
const keyOf = (name: string) => wordsOf(name).join('');

const ENTRIES = KNOWN_CREDENTIALS.map((known) => ({
  known,
  key: keyOf(known.name),
  words: wordsOf(`${known.name} ${known.fullName} ${known.issuer}`),
}));

/** The catalog's entry of this name, whatever its case and punctuation. */
export function knownCredential(name: string) {
  const wanted = keyOf(name);
  return ENTRIES.find(({ key }) => key === wanted)?.known;
}

/** What fits the text typed so far: the role's usual credentials first, then by name. */
export function suggestCredentials(role: Profession, typed: string): KnownCredential[] {
  if (typed.trim() === '') return KNOWN_CREDENTIALS.filter(({ roles }) => roles.includes(role));
  const wanted = wordsOf(typed);
  if (wanted.length === 0) return [];
  const start = wanted.join('');
  const rank = ({ known, key }: (typeof ENTRIES)[number]) =>
    (known.roles.includes(role) ? 0 : 2) + (key.startsWith(start) ? 0 : 1);
  return ENTRIES.filter(
    ({ key, words }) =>
      key.startsWith(start) || wanted.every((part) => words.some((word) => word.startsWith(part))),
  )
    .sort((a, b) => rank(a) - rank(b))
    .map(({ known }) => known);
}

/** Further down a role's list come those of one specialty, such as NRP. */
const MOST_USUAL = 2;

/** What a new wallet offers: a license for each of the profile's states, then the role's usual ones. */
export function firstCredentials(profile: Pick<Profile, 'profession' | 'licenseStates'>) {
  const { profession, licenseStates } = profile;
  const license = stateLicenseName(profession);
  const states = isStateLicensed(profession) ? licenseStates : [];
  const usual = suggestCredentials(profession, '').filter(({ name }) => name !== license);
  return [
    ...states.map((state) => ({ name: license, state })),
    ...usual.slice(0, MOST_USUAL).map(({ name }) => ({ name, state: null })),
  ];
}

const ENDINGS = { month_end: ', to the end of a month', year_end: ', to December 31' };

/** "Usually lasts 2 years, to the end of a month." */
export function termHint({ termYears, ends, note }: KnownCredential) {
  const term =
    termYears !== null &&
    `Usually lasts ${countOf(termYears, 'year')}${ends ? ENDINGS[ends] : ''}.`;
  return [term, note].filter(Boolean).join(' ');
}
