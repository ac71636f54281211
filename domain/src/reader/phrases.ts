/** The patterns of a comma-separated list, which may run over several lines. */
export const splitList = (list: string): string[] => list.trim().split(/,\s+/);

/** A comma-separated list of patterns, as one alternative. */
export const anyOf = (list: TemplateStringsArray, ...parts: string[]): string =>
  `(?:${splitList(String.raw(list, ...parts)).join('|')})`;

/** Matches any of a comma-separated list of patterns, as whole words in any letter case. */
export const phrases = (list: TemplateStringsArray, ...parts: string[]): RegExp =>
  new RegExp(String.raw`\b${anyOf(list, ...parts)}(?![a-z])`, 'i');

/** The same pattern, for finding every match. */
export const everywhere = (pattern: RegExp): RegExp => new RegExp(pattern, `${pattern.flags}g`);

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);

/** "2", "1.5" or "two". */
export const NUMBER = String.raw`(?:\d{1,3}(?:\.\d\d?)?|${NUMBER_WORDS.join('|')})`;

export function toNumber(text: string): number {
  const spelled = NUMBER_WORDS.indexOf(text.toLowerCase());
  return spelled >= 0 ? spelled : Number(text);
}
