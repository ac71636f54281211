import { phrases } from './phrases';

export type Section = 'required' | 'preferred' | 'duties' | 'benefits' | 'employer' | 'other';

/** The first kind that fits a heading is its section. */
const SECTIONS: [Section, RegExp][] = [
  ['required', phrases`(?:required|minimum) ?(?:and|&|/|or) ?(?:preferred|desired)`],
  [
    'preferred',
    phrases`prefer\w*, desir\w+, nice to haves?, a plus, bonus points, even better, stand out`,
  ],
  ['other', phrases`physical, working conditions, work environment, schedul\w+, shifts?, hours`],
  [
    'benefits',
    phrases`benefits?, perks, we offer, offers?, compensation, pay, salary, rewards?, bonus(?:es)?,
      incentives?, in it for you, why, you.ll (?:get|love), you will (?:get|love)`,
  ],
  ['employer', phrases`your experience matters`],
  [
    'required',
    phrases`qualifi\w+, require\w*, you.{0,7} (?:need|bring|have), must haves?, looking for, minimum,
      who you are, about you, specifications, education, experiences?, licens\w+, certif\w+,
      credentials?, skills`,
  ],
  [
    'duties',
    phrases`responsibilit\w+, duties, functions?, accountabilities, you.{0,7} (?:do|be doing), day in the life`,
  ],
  ['other', phrases`about (?:the|this) (?:role|job|position|unit|opportunity|team|department)`],
  [
    'employer',
    phrases`about, who we are, where we are, our (?:mission|promise|values|culture|story), company,
      equal, eeoc?, community you`,
  ],
];

/** These head a part of the requirements, so under "Preferred qualifications" they are preferred. */
const PART =
  /^(?:• )?(?:work |supervisor )?(?:education|experience|licens|certif|skills)(?!.*requi)/i;

const PLAIN_HEADING = phrases`summary, overview, description, details, information, schedule, shifts?, hours`;

const LONGEST_HEADING = 70;
const LONGEST_LABEL = 40;
const LONGEST_LEAD_IN = 200;

/** Labels that are often written without a colon, above their value or before a dash. */
const BARE_LABEL =
  /^(?:• )?(?:Work |Scheduled )?(?:Shifts?|Schedule|(?:Weekly )?Hours(?: Per [\w ]{4,10})?|Department|Unit)(?:$|(?= ?[-–] ))/;
const LAST_WORDS = /[A-Za-z][A-Za-z ()/&-]*$/;

export interface Span {
  text: string;
  start: number;
  end: number;
}

interface Part {
  heading: Span;
  section: Section;
}

/** The section that a line opens, if any. `colon` is the place of its first colon, or -1. */
function sectionOpenedBy(line: string, colon: number, isAboveList: boolean): Section | undefined {
  if (colon === line.length - 1) {
    return line.length <= LONGEST_HEADING ? (sectionOfLabel(line) ?? 'other') : undefined;
  }
  if (!/^[A-Z]/.test(line) || (colon < 0 ? line.length : colon) > LONGEST_LABEL) return undefined;
  if (colon < 0) {
    const isSentence = /[\d.]|\b(?:[A-Z]{3,4}|required|preferred)$|(?: \S+){4}/.test(line);
    return isSentence
      ? undefined
      : (sectionOfLabel(line) ?? (PLAIN_HEADING.test(line) ? 'other' : undefined));
  }
  // "Pay: $40" and "Preferred: BSN" speak for their own line, unless a list follows.
  const section = sectionOfLabel(line.slice(0, colon));
  const headsList = isAboveList && line.length <= LONGEST_HEADING && !/\d/.test(line);
  return section === 'required' || section === 'duties' || headsList ? section : undefined;
}

function labelsIn(line: string, offset: number): Span[] {
  const labels: Span[] = [];
  for (let colon = line.indexOf(':'); colon >= 0; colon = line.indexOf(':', colon + 1)) {
    const label = LAST_WORDS.exec(line.slice(Math.max(0, colon - LONGEST_LABEL), colon))?.[0];
    if (label)
      labels.push({
        text: label.trim(),
        start: offset + colon - label.length,
        end: offset + colon + 1,
      });
  }
  const bare = BARE_LABEL.exec(line)?.[0];
  return bare ? [{ text: bare, start: offset, end: offset + bare.length }, ...labels] : labels;
}

export const sectionOfLabel = (label: string): Section | undefined =>
  SECTIONS.find(([, words]) => words.test(label))?.[0];

/** A text's headings with their sections, and the labels of its fields. */
export function outline(text: string): { parts: Part[]; labels: Span[] } {
  const parts: Part[] = [];
  const labels: Span[] = [];
  let isAmongPreferred = false;
  let next = 0;
  for (const line of text.split('\n')) {
    const start = next;
    next += line.length + 1;
    if (line === '') continue;
    for (const label of labelsIn(line, start)) labels.push(label);

    const colon = line.indexOf(':');
    const previous = parts.at(-1);
    // A sentence that leads into a list speaks for its items: "These may be required, by unit:".
    if (line.length > LONGEST_HEADING && line.endsWith(':')) {
      const heading = { text: line.slice(-LONGEST_LEAD_IN), start, end: start + line.length };
      parts.push({ heading, section: previous?.section ?? 'other' });
      continue;
    }
    const section = sectionOpenedBy(line, colon, text[next] === '•' || text[next + 1] === '•');
    if (!section) continue;
    const words = colon < 0 ? line : line.slice(0, colon + 1);
    isAmongPreferred =
      previous?.section === 'preferred' &&
      PART.test(words) &&
      (isAmongPreferred || start - previous.heading.end <= 2 || line.startsWith('•'));
    parts.push({
      heading: { text: words, start, end: start + words.length },
      section: isAmongPreferred ? 'preferred' : section,
    });
  }
  return { parts, labels };
}
