/**
 * The vocabulary of the search index. A plain word has only letters and digits, so it can neither
 * pass for one of the prefixed terms nor mean anything to PostgreSQL's query syntax.
 */

export type Facet = 'role' | 'specialty' | 'shift' | 'type';

/** The job's own field holds this id. */
export const fieldTerm = (facet: Facet, id: string) => `${facet}_${id}`;

/** Its title or unit names this id as well. */
export const namedTerm = (facet: Facet, id: string) => `named_${facet}_${id}`;

export const titleTerm = (word: string) => `title_${word}`;

/** A word of the facility's or the city's name. */
export const placeTerm = (word: string) => `place_${word}`;

// Latin letters and digits, or the letters of another script. PostgreSQL limits a term's length.
const WORD = /[a-z\d]{1,60}|[^\P{L}a-z]{1,60}/gu;

/** "ICU jobs in Oakland" asks no more than "ICU Oakland". */
const FILLER = new Set('a an and at for in job near of on position that the to with'.split(' '));

/** Postings say "new grad" and "new graduate" about equally often. */
const shortened = (word: string) => (word === 'graduate' ? 'grad' : word);

const singular = (word: string) =>
  word.length > 3 && word.endsWith('s') && !word.endsWith('ss') ? word.slice(0, -1) : word;

/** Without case, accents or a final "s", so that "Mary's", "Marys" and "mary" are one word. */
export function wordsOf(text: string) {
  const plain = text
    .normalize('NFKD')
    .replace(/\p{M}|['’]/gu, '')
    .toLowerCase();
  return (plain.match(WORD) ?? [])
    .map(singular)
    .map(shortened)
    .filter((word) => !FILLER.has(word));
}
