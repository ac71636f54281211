const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
  ['north', 'n'],
  ['south', 's'],
  ['east', 'e'],
  ['west', 'w'],
  ['heights', 'hts'],
  ['township', 'twp'],
  ['beach', 'bch'],
]);
const EXPANSIONS = new Map([...ABBREVIATIONS].map(([long, short]) => [short, long]));

const wordsOf = (name: string): string[] =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/\p{M}|['’‘ʻ]/gu, '')
    .split(/[^a-z0-9]+/);

/** The letters of a name, without case, accents, spaces or punctuation. */
export const plainKey = (name: string): string => wordsOf(name).join('');

/** One key for every spelling of a town: "St. Mary's", "Saint Marys" and "ST MARYS". */
export const townKey = (name: string): string =>
  wordsOf(name)
    .map((word) => EXPANSIONS.get(word) ?? word)
    .join('');

/** The name with its usual abbreviations, which a half-typed "st lo" begins. */
export const abbreviatedKey = (name: string): string =>
  wordsOf(name)
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join('');
