import { CERTIFICATION_ALIASES } from './aliases/certification-aliases';

const NAMES = Object.keys(CERTIFICATION_ALIASES);

// At one place the first alternative wins, and "Pediatric Advanced Life Support" starts earliest.
const MENTION = new RegExp(
  String.raw`\b(?:${Object.values(CERTIFICATION_ALIASES)
    .map((list) => `(${list.replaceAll(', ', '|')})`)
    .join('|')})(?:\b|(?=required|preferred))`,
  'gi',
);

export interface CertificationMention {
  /** The catalog's name, such as `BLS`. */
  name: string;
  start: number;
  end: number;
}

export function findCertifications(text: string): CertificationMention[] {
  return [...text.matchAll(MENTION)].map((match) => ({
    name: NAMES[match.indexOf(match[0], 1) - 1] ?? '',
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** The catalog names that a text holds: "CPR card" gives `BLS`. */
export const certificationsNamed = (text: string): string[] => [
  ...new Set(findCertifications(text).map(({ name }) => name)),
];
