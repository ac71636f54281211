import { SPECIALTY_ALIASES } from '@hjs/domain/catalog/aliases/specialty-aliases';
import { JOB_TYPE_ALIASES, SHIFT_ALIASES } from '@hjs/domain/catalog/aliases/work-aliases';
import { PROFESSIONS, professionLabel } from '@hjs/domain/catalog/professions';
import { SEARCHED_ROLE_NAMES } from '@hjs/domain/catalog/read-keywords';
import { STATES, stateName } from '@hjs/domain/catalog/states';
import { tokenize, type Token } from '@hjs/domain/catalog/tokenize';
import { distance } from 'fastest-levenshtein';
import type { Db } from '../../db/database';
import { isTownName } from '../cities/gazetteer';
import { countJobsWithWord } from '../jobs/terms/job-words';
import { writeTokens, type Reading } from '../jobs/terms/read-search';
import { placeTerm, SHORTEST_BEGINNING, wordsOf } from '../jobs/terms/terms';
import { TOPICS } from '../jobs/terms/topics';
import type { SearchIndex } from './search-index';

const ALIASES = [
  ...[
    SEARCHED_ROLE_NAMES,
    SPECIALTY_ALIASES.names,
    SHIFT_ALIASES.names,
    JOB_TYPE_ALIASES.names,
  ].flatMap((table) => Object.values<string>(table)),
  ...Object.values(TOPICS).map(({ label, names }) => `${label}, ${names}`),
  ...STATES.map(stateName),
]
  .flatMap((names) => names.split(/,\s*/))
  .sort((one, other) => one.length - other.length);

/** The words of every name that a search understands, the likeliest first. */
const NAMES = [...PROFESSIONS.map(professionLabel), ...ALIASES].map((name) =>
  tokenize(name).map(({ word }) => word),
);

const NAME_WORDS = new Set(NAMES.flat());
const ONE_WORD_NAMES = new Set(NAMES.filter((name) => name.length === 1).flat());

const MOST_WORDS_CHECKED = 6;

/** A typed word stands unless the word that it resembles is this many times as common. */
const TIMES_AS_COMMON = 20;

const plainToken = (word: string): Token => ({ word, isCapitals: false, startsClause: false });

/** "Case man" and "labor and del": the last word is the unfinished end of a longer name. */
function completeName({ tokens, parts }: Reading) {
  const words = tokens.map(({ word }) => word);
  const isNamed = (at: number) =>
    parts.some(({ start, end, isPlain }) => !isPlain && start <= at && at < end);
  const last = words.length - 1;
  // Both words of "ICU CA" mean something already.
  if (isNamed(last) && isNamed(last - 1)) return undefined;
  for (let start = Math.max(0, last - 3); start < last; start++) {
    const typed = words.slice(start);
    const text = typed.join(' ');
    const begun = NAMES.filter((name) => name[0] === typed[0] && name.join(' ').startsWith(text));
    if (begun.some((name) => name[typed.length - 1] === words[last])) return undefined;
    if (begun[0]) return [...tokens.slice(0, start), ...begun[0].map(plainToken)];
  }
  return undefined;
}

const sortedLetters = (word: string) => word.split('').sort().join('');

/** How far `word` is from what was typed, or Infinity. Two swapped letters are one slip. */
function slipsTo(word: string, typed: string, isUnfinished: boolean) {
  if (isUnfinished && typed.length >= SHORTEST_BEGINNING && word.startsWith(typed)) return 0;
  const allowed = Number(typed.length >= 5) + Number(typed.length >= 8);
  if (allowed === 0 || Math.abs(word.length - typed.length) > allowed) return Infinity;
  const edits = distance(word, typed);
  const slips = edits === 2 && sortedLetters(word) === sortedLetters(typed) ? 1 : edits;
  return slips <= allowed ? slips : Infinity;
}

/** The likeliest other word, among the names and the headings of the open jobs. */
function likeliestWord(index: SearchIndex, typed: string, isUnfinished: boolean) {
  let best = { word: '', count: 0, score: 0 };
  const consider = (word: string) => {
    if (word[0] !== typed[0] || word === typed) return;
    const slips = slipsTo(word, typed, isUnfinished);
    if (slips === Infinity) return;
    const [term = word] = wordsOf(word);
    const count = index.countOf(term);
    // "Hospi" is hospice, though more facilities are hospitals.
    const weight = ONE_WORD_NAMES.has(word) ? 5 : 1;
    const score = (weight * (1 + count - 0.9 * index.countOf(placeTerm(term)))) / 50 ** slips;
    if (score > best.score) best = { word, count, score };
  };
  NAME_WORDS.forEach(consider);
  index.wordsWithInitial(typed.charAt(0)).forEach(consider);
  return best;
}

async function respell(
  db: Db,
  index: SearchIndex,
  typed: string,
  { isUnfinished, isAlone }: { isUnfinished: boolean; isAlone: boolean },
) {
  const [term] = wordsOf(typed);
  if (!term || /\d/.test(typed) || (!isUnfinished && NAME_WORDS.has(typed))) return typed;
  const { word, count } = likeliestWord(index, typed, isUnfinished);
  if (!word || wordsOf(word)[0] === term) return typed;
  // Many descriptions have "progress", but who types it alone is on the way to "progressive".
  const beginsName = ONE_WORD_NAMES.has(word) && word.startsWith(typed) && !NAME_WORDS.has(typed);
  if (isAlone && beginsName && count > index.countOf(term)) return word;
  if (isTownName(typed)) return typed;
  // Postings have their slips too, so one use does not make it a word.
  const enough = Math.floor(count / TIMES_AS_COMMON) + 1;
  const isWord =
    index.countOf(term) >= enough || (await countJobsWithWord(db, term, enough)) === enough;
  return isWord ? typed : word;
}

/** The keyword with its last word completed and its slips mended; null where it has none. */
export async function correctSpelling(db: Db, index: SearchIndex, reading: Reading) {
  const completed = completeName(reading);
  const tokens = completed ?? [...reading.tokens];
  const plain = reading.parts
    .flatMap(({ start, end, isPlain }) => (isPlain ? reading.tokens.slice(start, end) : []))
    .slice(0, MOST_WORDS_CHECKED);
  for (const [at, token] of tokens.entries()) {
    if (!plain.includes(token)) continue;
    const isUnfinished = at === tokens.length - 1;
    const isAlone = isUnfinished && plain.length === 1;
    const word = await respell(db, index, token.word, { isUnfinished, isAlone });
    if (word !== token.word) tokens[at] = { ...token, word };
  }
  const corrected = writeTokens(tokens);
  return corrected === writeTokens(reading.tokens) ? null : corrected;
}
