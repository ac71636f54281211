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
const PART = /^(?:work |supervisor )?(?:education|experience|licens|certif|skills)(?!.*requi)/i;

const PLAIN_HEADING = phrases`summary, overview, description, details, information, schedule, shifts?, hours`;

/** A short line that ends in a colon, or is a few words alone; or a label that starts a line. */
const HEADING = /^(?:• )?[^\n:•]{2,70}:$|^[A-Z][^\n:.•]{2,40}(?::|$)/gm;

/** What follows a heading: the end of its line, or a few words and then a list. */
const ENDS_LINE = /^(?:\n|$|[^\n\d]*\n\n?• )/;

export interface Heading {
  text: string;
  start: number;
  end: number;
  /** It heads the lines below, and is not only the label of its own. */
  standsAlone: boolean;
}

export function findHeadings(text: string): Heading[] {
  const headings: Heading[] = [];
  for (const { 0: line, index: start } of text.matchAll(HEADING)) {
    const end = start + line.length;
    headings.push({
      text: line,
      start,
      end,
      standsAlone: ENDS_LINE.test(text.slice(end, end + 40)),
    });
  }
  return headings;
}

function kindOf({ text, standsAlone }: Heading): Section | null {
  const hasColon = text.endsWith(':');
  if (
    !hasColon &&
    (/\d|\b(?:[A-Z]{3,4}|required|preferred)$/.test(text) || text.split(' ').length > 4)
  )
    return null;
  const section = SECTIONS.find(([, words]) => words.test(text))?.[0];
  // "Pay: $40" and "Preferred: BSN" speak for their own line only.
  if (!standsAlone) return section === 'required' || section === 'duties' ? section : null;
  return section ?? (hasColon || PLAIN_HEADING.test(text) ? 'other' : null);
}

export const sectionOfLabel = (label: string): Section | undefined =>
  SECTIONS.find(([, words]) => words.test(label))?.[0];

/** The heading in force at each of `headings`, with its section. */
export function outline(headings: Heading[]): { heading: Heading; section: Section }[] {
  const parts: { heading: Heading; section: Section }[] = [];
  let headsPreferredParts = false;
  for (const heading of headings) {
    let section = kindOf(heading);
    if (!section) continue;
    const previous = parts.at(-1);
    const isPart = section === 'required' && PART.test(heading.text.replace('• ', ''));
    headsPreferredParts =
      isPart &&
      previous?.section === 'preferred' &&
      (headsPreferredParts ||
        heading.start - previous.heading.end <= 2 ||
        heading.text.startsWith('•'));
    if (headsPreferredParts) section = 'preferred';
    parts.push({ heading, section });
  }
  return parts;
}
