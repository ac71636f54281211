import { splitList } from './phrases';

/**
 * Words that make a sentence worth reading. Searching the whole text for each rule's words took
 * most of the reader's time, so a cue is tried only at words that begin like one of its phrases.
 */
export interface Cue {
  /** 1 at each `beginningAt` that one of its phrases has. */
  beginnings: Uint8Array;
  pattern: RegExp;
}

/** The beginnings of all cues. Most words have none of them. */
const WANTED = new Uint8Array(1 << 15);

const DIGIT = 27;
/** For each character, its place in the alphabet, `DIGIT`, or 0 for whatever separates words. */
const CODES = new Uint8Array(1 << 16).fill(DIGIT, 48, 58);
for (let letter = 1; letter <= 26; letter++) CODES[64 + letter] = CODES[96 + letter] = letter;

const codeAt = (text: string, at: number) =>
  at < text.length ? (CODES[text.charCodeAt(at)] ?? 0) : 0;

/** A word's first three letters as one number. All numbers begin alike. */
function beginningAt(text: string, at: number): number {
  const first = codeAt(text, at);
  return first === DIGIT ? 0 : (first << 10) | (codeAt(text, at + 1) << 5) | codeAt(text, at + 2);
}

/** A cue from comma-separated patterns, each of which starts with `\d` or with three plain characters. */
export function cue(list: string): Cue {
  const patterns = splitList(list);
  const beginnings = new Uint8Array(1 << 15);
  for (const pattern of patterns) {
    const isNumber = pattern.startsWith('\\d');
    if (!isNumber && !/^[a-z](?:[a-z &-]{2}(?![?*])|[a-z]\\b)/.test(pattern)) {
      throw new Error(`A cue cannot start like "${pattern}"`);
    }
    const beginning = isNumber ? 0 : beginningAt(pattern, 0);
    beginnings[beginning] = WANTED[beginning] = 1;
  }
  return { beginnings, pattern: new RegExp(patterns.join('|'), 'iy') };
}

/** Goes through a text once, and gives a quick way to find where any cue matches in it. */
export function cueFinder(text: string): (cue: Cue) => number[] {
  const starts: number[] = [];
  const keys: number[] = [];
  for (let at = 0; at < text.length; at++) {
    if (codeAt(text, at) === 0) continue;
    const key = beginningAt(text, at);
    if (WANTED[key]) {
      starts.push(at);
      keys.push(key);
    }
    while (codeAt(text, at + 1) !== 0) at++;
  }
  return ({ beginnings, pattern }) => {
    const places: number[] = [];
    for (let word = 0; word < keys.length; word++) {
      if (!beginnings[keys[word] ?? 0]) continue;
      const start = (pattern.lastIndex = starts[word] ?? 0);
      if (pattern.test(text)) places.push(start);
    }
    return places;
  };
}
