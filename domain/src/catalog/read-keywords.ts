import { PROFESSION_ALIASES } from './aliases/profession-aliases';
import { ROLE_NICKNAMES } from './aliases/role-nicknames';
import {
  findJobTypes,
  findShifts,
  findSpecialties,
  termFinder,
  type Term,
  type TermFinder,
} from './find-terms';
import { PROFESSIONS, professionLabel, type Profession } from './professions';
import type { Specialty } from './specialties';
import { tokenize, type Token } from './tokenize';
import type { JobType, Shift } from './work';

/** A catalog id that a search names. */
export type Keyword =
  | ({ facet: 'role' } & Term<Profession>)
  | ({ facet: 'specialty' } & Term<Specialty>)
  | ({ facet: 'shift' } & Term<Shift>)
  | ({ facet: 'type' } & Term<JobType>);

export const SEARCHED_ROLE_NAMES = Object.fromEntries(
  PROFESSIONS.map((id) => [
    id,
    [PROFESSION_ALIASES.names[id], ROLE_NICKNAMES[id] ?? []].flat().join(),
  ]),
) as Record<Profession, string>;

// Other hints, such as "nursing supervisor", say more than the role, so their words are searched.
const ROLE_HINTS = {
  rn: 'nurse, nurses',
  physician: 'physician, md',
  physician_assistant: 'pa',
  medical_assistant: 'ma',
  physical_therapist: 'pt',
  occupational_therapist: 'ot',
  respiratory_therapist: 'rt, rrt, crt',
  counselor: 'counselor',
};

const findRoles = termFinder<Profession>(
  {
    names: SEARCHED_ROLE_NAMES,
    hints: ROLE_HINTS,
    falseFriends: `${PROFESSION_ALIASES.falseFriends}, nursing home, skilled nursing`,
  },
  professionLabel,
);

/** An entry of a list, as in "ICU/OR/ER" and "ICU, OR, ER", joins nothing. */
const LISTED_OR = /\/\s?or\b|\bor\s?[/,]/gi;

export const tokenizeSearch = (text: string) =>
  tokenize(text.replace(LISTED_OR, ', operating room,'));

/**
 * "Or" joins the words on its two sides. It is the operating room at either end of the text, and
 * where it tells which kind of a role is meant: "travel OR nurse", "RN OR nights".
 */
function isConjunction(tokens: Token[], at: number) {
  if (tokens[at]?.word !== 'or' || at === 0 || at === tokens.length - 1) return false;
  if (/^(or|and)$/.test(tokens[at - 1]?.word ?? '')) return false;
  const [before, after] = [tokens.slice(0, at), tokens.slice(at + 1)];
  const touchesRole = findRoles(before).at(-1)?.end === at || findRoles(after)[0]?.start === 0;
  const finders: TermFinder<string>[] = [findRoles, findSpecialties, findShifts, findJobTypes];
  return !touchesRole || finders.some((find) => find(before).length > 0 && find(after).length > 0);
}

/** The finders pass over what a title denies, but a search for "no nights" is about nights. */
const withoutDenials = (tokens: Token[]) =>
  tokens.map((token) => (/^no[nt]?$/.test(token.word) ? { ...token, word: '-' } : token));

/**
 * The catalog ids in a search such as "travel l&d nights kaiser", in any letter case. A word that
 * only suggests a specialty or a shift ("infusion", "first") is left to be searched as a word.
 */
export function readKeywords(typed: Token[]): Keyword[] {
  const tokens = withoutDenials(typed);
  const named = <Facet extends Keyword['facet'], Id>(facet: Facet, terms: Term<Id>[]) =>
    terms.filter(({ isHint }) => !isHint || facet === 'role').map((term) => ({ facet, ...term }));
  return [
    ...named('role', findRoles(tokens)),
    ...named('specialty', findSpecialties(tokens)).filter(
      ({ start, end }) => end > start + 1 || !isConjunction(tokens, start),
    ),
    ...named('shift', findShifts(tokens)),
    ...named('type', findJobTypes(tokens)),
  ];
}
