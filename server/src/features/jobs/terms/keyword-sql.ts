import type { Db } from '../../../db/database';
import type { Condition } from './conditions';
import { jobsWithWords } from './job-words';
import { readSearch } from './read-search';
import { nameTerm, placeTerm, SHORTEST_BEGINNING, titleTerm, wordsOf } from './terms';

const hasAll = (db: Db, terms: string[]) =>
  terms.length === 0 || db.raw('search_terms @@ ?::tsquery', [terms.join(' & ')]);

type Test = ReturnType<typeof hasAll>;

const joined = (db: Db, operator: 'and' | 'or', tests: Test[]) =>
  db.raw(`(${[operator === 'and', ...tests.map(() => '?')].join(` ${operator} `)})`, tests);

function meets(db: Db, { anyOf, noneOf = [], words }: Condition) {
  const ways = anyOf.flatMap(({ area, terms }) => (area ? [] : [hasAll(db, terms)]));
  if (words) ways.push(db.raw(`jobs.id in (${jobsWithWords('?')})`, [words]));
  const lacking = noneOf.map((term) => `!${term}`);
  return joined(db, 'and', [joined(db, 'or', ways), hasAll(db, lacking)]);
}

/**
 * The condition on `jobs` for a list that keeps its own order and has closed jobs too. It reads the
 * keyword as Discover does, without suburbs or spelling, and also finds the beginnings of words.
 */
export function matchesKeyword(db: Db, keyword: string) {
  const asRead = readSearch(keyword).conditions.map((condition) => meets(db, condition));
  const beginnings = wordsOf(keyword).map((word) => {
    const rest = word.length < SHORTEST_BEGINNING ? '' : ':*';
    return `(${titleTerm(word)}${rest} | ${placeTerm(word)}${rest} | ${nameTerm(word)}${rest})`;
  });
  return joined(db, 'or', [
    joined(db, 'and', asRead),
    ...(beginnings.length > 0 ? [hasAll(db, beginnings)] : []),
  ]);
}
