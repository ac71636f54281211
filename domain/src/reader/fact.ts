export interface Fact<T> {
  value: T;
  /** The posting's own words, exactly as they stand there. */
  words: string;
  source: 'title' | 'facility' | 'description';
}

const LONGEST_QUOTE = 200;
const LEAD_IN = 60;

/** `text`, or where that is long, its whole words around the place `at`. */
function quote(text: string, at: number): string {
  if (text.length <= LONGEST_QUOTE) return text.trim();
  const start = Math.max(0, Math.min(at - LEAD_IN, text.length - LONGEST_QUOTE));
  let words = text.slice(start, start + LONGEST_QUOTE);
  if (start > 0) words = words.slice(words.indexOf(' ') + 1);
  if (start + LONGEST_QUOTE < text.length) words = words.slice(0, words.lastIndexOf(' '));
  return words.replace(/^\p{Surrogate}|\p{Surrogate}$/gu, '').trim();
}

const factFrom =
  (source: Fact<unknown>['source']) =>
  <T>(value: T, text: string, at = 0): Fact<T> => ({ value, words: quote(text, at), source });

export const fromTitle = factFrom('title');
export const fromFacility = factFrom('facility');
export const fromDescription = factFrom('description');
