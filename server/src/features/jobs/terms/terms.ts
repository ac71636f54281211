/**
 * The vocabulary of the search index. A plain word has only letters and digits, so it can neither
 * pass for one of the prefixed terms nor mean anything to PostgreSQL's query syntax. It stands for
 * a word anywhere in a job's heading: its title, unit, role, facility, city or state.
 */

type Field =
  | 'role'
  | 'specialty'
  | 'shift'
  | 'type'
  | 'level'
  | 'state'
  | 'license'
  | 'town'
  | 'pay'
  | 'recruiter';

/** The job's own field holds this id. */
export const fieldTerm = (field: Field, id: string) => `${field}_${id.toLowerCase()}`;

/** Its title or unit names this id. */
export const namedTerm = (facet: Field | 'topic', id: string) => `named_${facet}_${id}`;

/** Its description offers this topic. */
export const mentionTerm = (topic: string) => `mention_${topic}`;

/** It says "no weekends", or the like. */
export const deniedTerm = (word: string) => `no_${word}`;

/** A word of the title or unit, outside any name of a specialty: "manager", but not of cases. */
export const titleTerm = (word: string) => `title_${word}`;

/** Any other word of the title or unit. */
export const nameTerm = (word: string) => `name_${word}`;

/** A word of the facility's or the city's name. */
export const placeTerm = (word: string) => `place_${word}`;

/** Each two of these words follow one another in the title or unit. */
export const pairTerms = (words: string[]) =>
  words.slice(1).map((word, at) => `pair_${words[at] ?? ''}_${word}`);

/** Anything shorter is likely an abbreviation: "OR" is not the start of "orthopedic". */
export const SHORTEST_BEGINNING = 3;

// Latin letters and digits, or the letters of another script. PostgreSQL limits a term's length.
const WORD = /[a-z\d]{1,60}|[^\P{L}a-z]{1,60}/gu;
const WORD_OR_STOP = new RegExp(String.raw`${WORD.source}|[.!?;](?= )|\n(?!\n)`, 'gu');

const STOP_WORDS = new Set(
  `a about all also an and any are as at be been but by can do each for has have i if in into
  is it its may more must my of on or other our such than that the their them these they this those
  through to up us we what when where which while who will with within you your`.split(/\s+/),
);

/** One spelling for each, in jobs and in searches. A change needs a new SEARCH_TERMS_VERSION. */
const SPELLINGS = new Map(
  `graduate grad, st saint, mt mount, wk week, wks week, hr hour, hrs hour, mgr manager,
  asst assistant, coord coordinator, outpt outpatient, inpt inpatient, occ occupational,
  geri geriatric, micu medical icu, sicu surgical icu, ir interventional radiology,
  ep electrophysiology, bmt bone marrow transplant, adon assistant director nursing,
  cno chief nursing officer, anm assistant nurse manager, ur utilization review,
  cdi clinical documentation, obs observation, preventionist prevention, ! ., ? ., ; .`
    .split(/,\s+/)
    .map((entry) => entry.split(' '))
    .map(([short, ...words]) => [short, words]),
).set('\n', ['.']);

/** Whether `wordsOf` gives several words for this one. */
export const isSpelledOut = (word: string) => (SPELLINGS.get(word)?.length ?? 0) > 1;

const singular = (word: string) =>
  word.length > 3 && word.endsWith('s') && !'siu'.includes(word.charAt(word.length - 2))
    ? word.slice(0, -1)
    : word;

function read(text: string, pattern: RegExp) {
  const plain = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
  const words = [];
  for (const found of plain.match(pattern) ?? []) {
    if (STOP_WORDS.has(found)) continue;
    const word = singular(found);
    const spelled = SPELLINGS.get(word);
    if (spelled) words.push(...spelled);
    else words.push(word);
  }
  return words;
}

/** Without case, accents or a final "s", so that "Mary's", "Marys" and "mary" are one word. */
export const wordsOf = (text: string) => read(text, WORD);

/** The same words between spaces, with a "." after each sentence, which no phrase crosses. */
export const proseOf = (text: string) => ` ${read(text, WORD_OR_STOP).join(' ')} `;
