export interface Token {
  /** In lower case, without accents. */
  word: string;
  isCapitals: boolean;
  /** A comma, a bracket or a spaced dash stands before it, which no phrase crosses. */
  startsClause: boolean;
}

const CLOCK = String.raw`\d{1,2}(?::?\d\d)?(?: ?[ap](?:\.?m\.?)?)?`;
export const CLOCK_RANGE = String.raw`${CLOCK} ?(?:-|–|—|to|until) ?${CLOCK}(?![a-z\d])`;
const PIECE = new RegExp(String.raw`(${CLOCK_RANGE}|[a-z\d]+|&)|[,;:|()[\]–—]| -|- `, 'gi');

/** The words of a text. Working hours such as "7p - 7:30a" are one word. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  let startsClause = true;
  const plain = text.normalize('NFKD').replace(/\p{M}|['’]/gu, '');
  for (let piece = PIECE.exec(plain); piece; piece = PIECE.exec(plain)) {
    const word = piece[1];
    if (word) {
      const isCapitals = word === word.toUpperCase();
      tokens.push({ word: word === '&' ? 'and' : word.toLowerCase(), isCapitals, startsClause });
    }
    startsClause = !word;
  }
  return tokens;
}
