import {
  BROAD_SPECIALTIES,
  COMBINED_SPECIALTIES,
} from '@hjs/domain/catalog/aliases/specialty-aliases';
import type { Profession } from '@hjs/domain/catalog/professions';
import { readKeywords, tokenizeSearch, type Keyword } from '@hjs/domain/catalog/read-keywords';
import { specialtiesFor } from '@hjs/domain/catalog/specialties';
import type { Token } from '@hjs/domain/catalog/tokenize';
import type { Point } from '@hjs/domain/rules/distance';
import { NEAR_ME } from '@hjs/domain/schemas/search';
import {
  keywordCondition,
  keywordDenial,
  keywordLabel,
  option,
  preferring,
  topicCondition,
  wordDenial,
  wordsCondition,
  type Condition,
} from './conditions';
import { nearPosition, readPlace } from './read-place';
import { fieldTerm, pairTerms, wordsOf } from './terms';
import { findTopics, TOPICS } from './topics';

interface Span {
  start: number;
  end: number;
}

/** The tokens from `start` to before `end`, as they were understood. */
interface Part extends Span {
  label: string;
  condition: Condition;
  /** Set where the part asks for a catalog id. */
  keyword?: Keyword;
  /** No table knows its words. */
  isPlain?: boolean;
  center?: Point;
}

/** What settles the ambiguous: to a physician assistant, "PA" is no state. */
interface Reader {
  profession?: Profession | null;
  position?: Point | null;
}

/** "ICU openings in Oakland" asks no more than "ICU Oakland". */
const FILLER = new Set(
  `job opening position role hiring opportunity opportunitie career vacancy vacancie employment
  assignment from near around area looking want find only now available me`.split(/\s+/),
);
const FILLER_AFTER_NAME = /^(shift|unit|department|dept|floor|room|work|option|program|ward)s?$/;
const DENIAL = /^(no|not|non|without|except|excluding)$/;

/** In a title it is a weekend plan, but who types it means the employer. */
const EMPLOYER_NAME = 'baylor';

const overlaps = (one: Span, other: Span) => one.start < other.end && other.start < one.end;
const lengthOf = ({ start, end }: Span) => end - start;
const covering = <Item extends Span>(spans: Item[], at: number) =>
  spans.find(({ start, end }) => start <= at && at < end);

const textOf = (tokens: Token[], { start, end }: Span) =>
  tokens
    .slice(start, end)
    .map(({ word }) => word)
    .join(' ');

function isFiller(tokens: Token[], parts: Part[], at: number) {
  const word = tokens[at]?.word ?? '';
  const followsName = parts.some(({ end, isPlain }) => end === at && !isPlain);
  return (
    wordsOf(word).every((one) => FILLER.has(one)) || (followsName && FILLER_AFTER_NAME.test(word))
  );
}

/** The topics and catalog ids. Where two overlap the longer stands, and of equals the topic. */
function readNames(tokens: Token[]): Part[] {
  const keywords = readKeywords(tokens).filter((one) => textOf(tokens, one) !== EMPLOYER_NAME);
  const topics = findTopics(tokens).filter(
    (topic) =>
      !topic.isHint &&
      !keywords.some((one) => overlaps(one, topic) && lengthOf(one) > lengthOf(topic)),
  );
  const wordsIn = (span: Span) => wordsOf(textOf(tokens, span));
  return [
    ...topics.map(({ id, start, end }) => ({
      ...{ start, end, label: TOPICS[id]?.label ?? id },
      condition: topicCondition(id, wordsIn({ start, end })),
    })),
    ...keywords
      .filter((keyword) => !topics.some((topic) => overlaps(keyword, topic)))
      .map((keyword) => ({
        ...{ start: keyword.start, end: keyword.end, label: keywordLabel(keyword), keyword },
        condition: keywordCondition(keyword, wordsIn(keyword)),
      })),
  ];
}

/** Whether a last word such as "PA", "CT", "IN" or "OR" can be a state with no town before it. */
function mayBeState(tokens: Token[], names: Part[], { profession }: Reader) {
  const at = tokens.length - 1;
  const name = covering(names, at);
  if (!name) return !isFiller(tokens, names, at) || tokens[at]?.isCapitals === true;
  const { keyword } = name;
  if (tokens[at]?.word === 'or') return tokens[at - 1]?.word === 'in';
  if (at === 0 || name.start < at || !keyword) return false;
  const own: string[] = profession ? [profession, ...specialtiesFor(profession)] : [];
  return !own.includes(keyword.id);
}

/** A place is read only where no plain word follows it: "Houston Methodist" is an employer. */
function findPlace(tokens: Token[], names: Part[], reader: Reader): Part[] {
  for (let end = tokens.length; end > 0; end--) {
    const isLast = end === tokens.length;
    const isPlain = !covering(names, end - 1) && !isFiller(tokens, names, end - 1);
    const place = readPlace(tokens, end);
    // "Erie PA" and "Bay Area" end in a word that means something else when it is alone.
    const isLonger = place && place.start < end - 1 && (isLast || tokens[end - 1]?.word !== 'or');
    if (place && (isLonger || (isLast ? mayBeState(tokens, names, reader) : isPlain))) {
      return [{ ...place, end }];
    }
    if (isPlain) break;
  }
  return [];
}

function findNearMe(tokens: Token[], { position }: Reader): Part[] {
  const text = textOf(tokens, { start: 0, end: tokens.length });
  const found = NEAR_ME.exec(text);
  if (!found) return [];
  const start = text.slice(0, found.index).split(' ').length - 1;
  const anywhere = { label: 'Anywhere (no home city)', condition: { anyOf: [option(0)] } };
  const end = start + found[0].split(' ').length;
  return [{ start, end, ...(position ? nearPosition(position) : anywhere) }];
}

/** Joins each "no" with what it denies: one word, or a list such as "nights or weekends". */
function withDenials(tokens: Token[], parts: Part[]): Part[] {
  const denials: Part[] = [];
  tokens.forEach(({ word }, start) => {
    const previous = denials.at(-1);
    const continues = previous !== undefined && start === previous.end;
    const isDenial = DENIAL.test(word) && !covering(parts, start);
    if (!isDenial && !continues) return;
    let at = start + (isDenial || /^(or|and)$/.test(word) ? 1 : 0);
    if (tokens[at]?.word === 'on') at++;
    const { keyword, end = at + 1, label } = covering(parts, at) ?? {};
    const [denied] = wordsOf(tokens[at]?.word ?? '');
    const isListed = keyword ? keyword.facet === 'shift' : /^(holiday|call)$/.test(denied ?? '');
    if (!denied || (isDenial ? word === 'non' && !keyword : !isListed)) return;
    const condition = keyword ? keywordDenial(keyword) : wordDenial(denied);
    denials.push({ start, end, label: `No ${label ?? tokens[at]?.word ?? ''}`, condition });
  });
  return [...denials, ...parts.filter((part) => !denials.some((one) => overlaps(one, part)))];
}

/** Each run of words that no part has taken. */
function plainParts(tokens: Token[], parts: Part[]): Part[] {
  const runs: Span[] = [];
  let run: Span | undefined;
  tokens.forEach(({ word }, at) => {
    if (covering(parts, at) ?? word === 'or') run = undefined;
    else if (isFiller(tokens, parts, at)) return;
    else if (run) run.end = at + 1;
    else runs.push((run = { start: at, end: at + 1 }));
  });
  return runs.map((span) => {
    const text = textOf(tokens, span);
    return { ...span, label: `“${text}”`, condition: wordsCondition(wordsOf(text)), isPlain: true };
  });
}

/** Two of a kind are alternatives ("ICU ER"), unless one narrows the other ("peds oncology"). */
function areAlternatives(tokens: Token[], one: Part, other: Part) {
  const isJoined = textOf(tokens, { start: one.end, end: other.start }) === 'or';
  const [a, b] = [one.keyword, other.keyword];
  if (!a || !b) return isJoined;
  const narrows = ({ id, isHint }: Keyword) => isHint || BROAD_SPECIALTIES.some((is) => is === id);
  return a.facet === b.facet && (isJoined || (!narrows(a) && !narrows(b)));
}

function conditionsOf(tokens: Token[], parts: Part[]): Condition[] {
  const groups: [Part, ...Part[]][] = [];
  for (const part of parts) {
    const group = groups.find((some) => some.some((one) => areAlternatives(tokens, one, part)));
    if (group && !part.condition.noneOf && !group[0].condition.noneOf) group.push(part);
    else groups.push([part]);
  }
  const asksFor = (some: Part[], id: string) => some.some(({ keyword }) => keyword?.id === id);
  // A pediatric ICU is a PICU, whatever its title says.
  const combined = COMBINED_SPECIALTIES.filter(([a, b]) => asksFor(parts, a) && asksFor(parts, b));
  return groups.flatMap((group) => {
    const together = combined
      .filter(([a, b]) => asksFor(group, a) || asksFor(group, b))
      .map(([, , id]) => option(0, fieldTerm('specialty', id)));
    const anyOf = [...group.flatMap(({ condition }) => condition.anyOf), ...together];
    if (group.length === 1) return { ...group[0].condition, anyOf };
    // "Med surg tele" wants a unit that is both before one that is either.
    const each = group.map(({ condition }) => ({ anyOf: [...condition.anyOf, option(4)] }));
    return [{ anyOf }, ...each];
  });
}

/** Titles come first that have plain words next to the same words as the search has. */
function wordOrderConditions(tokens: Token[], parts: Part[]): Condition[] {
  return parts
    .filter(({ isPlain }) => isPlain)
    .map(({ start, end }) => textOf(tokens, { start: Math.max(0, start - 1), end: end + 1 }))
    .flatMap((text) => pairTerms(wordsOf(text)))
    .map((term) => preferring(term, 1));
}

/** Words of other scripts, which the alias tables' tokens leave out. */
const foreignTokens = (keyword: string): Token[] =>
  wordsOf(keyword)
    .filter((word) => !/^[a-z\d]/.test(word))
    .map((word) => ({ word, isCapitals: false, startsClause: false }));

/** What a keyword such as "travel l&d no weekends kaiser oakland" asks for. */
export function readSearch(keyword: string, reader: Reader = {}) {
  const tokens = [...foreignTokens(keyword), ...tokenizeSearch(keyword)];
  const names = [...findNearMe(tokens, reader), ...readNames(tokens)];
  const places = findPlace(tokens, names, reader);
  const known = withDenials(tokens, [
    ...places,
    ...names.filter((name) => !places.some((place) => overlaps(place, name))),
  ]);
  const parts = [...known, ...plainParts(tokens, known)].sort((a, b) => a.start - b.start);
  // Text with no word in it finds nothing.
  const isNonsense = tokens.length === 0 && keyword.trim() !== '';
  const conditions: Condition[] = isNonsense
    ? [{ anyOf: [] }]
    : [...conditionsOf(tokens, parts), ...wordOrderConditions(tokens, parts)];
  return { tokens, parts, conditions };
}

export type Reading = ReturnType<typeof readSearch>;

/** Tokens as text that reads the same again. */
export const writeTokens = (tokens: Token[]) =>
  tokens
    .map(({ word, isCapitals, startsClause }, at) => {
      const isLetters = isCapitals && word !== 'and';
      return (at > 0 && startsClause ? ', ' : ' ') + (isLetters ? word.toUpperCase() : word);
    })
    .join('')
    .trim();

/** The keyword that is left once a part is taken out, with the fillers around it. */
export function withoutPart({ tokens, parts }: Reading, part: Part) {
  const others = parts.filter((other) => !overlaps(other, part));
  const from = Math.max(0, ...others.flatMap(({ end }) => (end <= part.start ? end : [])));
  const to = others.find(({ start }) => start >= part.end)?.start ?? tokens.length;
  return writeTokens(tokens.filter((_, at) => at < from || at >= to));
}
