import { cue } from './cues';
import type { Description, Sentence } from './description';
import { fromDescription, fromTitle, type Fact } from './fact';
import { anyOf, NUMBER, phrases, toNumber } from './phrases';

const CUE =
  cue(String.raw`year, month, yr\b, yrs\b, \d{1,2}\+?(?:year|yr|month), new(?:ly)? grad, recent grad,
  no (?:\w+ ){0,3}experience, experience (?:is )?not`);

/** "2 years", "one (1) year", "3-5 yrs", "two or more years", "a year of". */
const AMOUNT = new RegExp(
  String.raw`(?<![\w$/]|\d[.,])\(?(${NUMBER}|a(?= year of)|eighteen)\)?(?: ?\([\w+ ]{1,7}\))?` +
    String.raw`(?: ?(?:-|–|to|or) ?\(?${NUMBER}\)?(?: ?\(\d+\))?)?` +
    String.raw`[ +-]{0,3}(?:(?:or more|plus|full|\(\+\)) )?(year|yr|month|mos\b)s?`,
  'gi',
);

/** Before an amount, these make it a deadline, a limit or a piece of history. */
const NOT_A_MINIMUM = new RegExp(
  String.raw`(?:<|\b${anyOf`within(?: the)?(?: first)?, last, past, previous, every, after, for(?: over| more than)?,
    (?<!no )(?<!not )less than, fewer than, up to, under, first, per, ages?, in, than a, have had`}) ?$`,
  'i',
);
const NOT_OF_WORK = new RegExp(
  String.raw`^[ '’)-]*${anyOf`old, of age, or older, ago, commitment, contract, program, degree, college,
    (?:of|from|after) (?:hire|employment|start|service|college|school|education), residency, diploma, nursing (?:program|degree|school)`}`,
  'i',
);
const WORK = phrases`experiences?, exp, experiance`;
const WORK_IN_A_LIST =
  /^[ '’]*(?:of|in|as|recent|current|working)\b|\b(?:nursing|RN|LPN|clinical|acute|care)\b/i;
const ABOUT_PAY = /\$|\b(?:bonus|salary|pay|rate|incentive|eligible for|our|we have|we bring)\b/i;

const PREFERRED = phrases`prefer(?:red|s|ence|able)?, preferably(?! (?:in|with|within|as|at|on)\b), desir\w+, a plus,
  ideal, helpful, recommended, beneficial, not required`;
const REQUIRED = phrases`(?<!not )requir\w+, must`;
/** The preference is for a kind of experience: "2 years of nursing, ICU preferred". */
const PREFERRED_KIND = new RegExp(
  String.raw`${anyOf`\([^()]*, (?:experience|nurse|RN|LPN|LVN|setting)\)?(?:[,]| -| –| with) (?!but|in ).*`}\w(?<!\b(?:is|strongly|highly))[ ,]*(?:is |strongly |highly )*$`,
  'i',
);

const GRADUATES = anyOf`new(?:ly)? grad\w*, recent grad\w*`;
const NONE_NEEDED = phrases`${GRADUATES}[^.;]{0,40}(?:welcome\w*|eligible(?! for)|encouraged|considered|accepted|may apply|can apply|ok),
  (?:welcom\w+|accept\w*|consider\w*|open to|hiring|train|whether you)[^.;]{0,30}${GRADUATES},
  no (?:(?:prior|previous|minimum|nursing|work|rn|clinical) )*experience(?: is)?(?: required| necessary| needed|\.?$),
  ^(?:prior |previous )?experience (?:is )?not (?:required|necessary), prior experience not required,
  ^(?:experience\W+)?(?:less than|under) (?:1|one) year(?! of (?:service|employ))`;
const REFUSED = phrases`non[- ]new grad\w*, not (?:\w+ ){0,3}${GRADUATES}, no ${GRADUATES}, ${GRADUATES}[^.;]{0,20} not, unable, cannot`;

const MOST_MONTHS = 15 * 12;

function isPreferred({ section }: Sentence, before: string, after: string): boolean {
  const preferredAt = after.search(PREFERRED);
  const requiredAt = after.search(REQUIRED);
  if (requiredAt >= 0 && (preferredAt < 0 || requiredAt < preferredAt)) return false;
  if (preferredAt >= 0 && !PREFERRED_KIND.test(after.slice(0, preferredAt))) return true;
  const lead = before.split(/,| and /).at(-1) ?? '';
  return PREFERRED.test(lead) || (section === 'preferred' && !REQUIRED.test(lead));
}

function requiredIn(sentence: Sentence): Fact<number> | null {
  const { text, section, heading } = sentence;
  const isAsked = section === 'required' || REQUIRED.test(text) || /minimum|at least/i.test(text);
  if (!isAsked && (section === 'employer' || ABOUT_PAY.test(text))) return null;
  if (
    /\$|bonus|exempt from|are exempt|substitut|above the minimum/i.test(text) ||
    (/^supervisor/i.test(heading) && sentence.opensSection)
  )
    return null;

  const amounts = [...text.matchAll(AMOUNT)].filter(
    ({ 0: words, index }) =>
      !NOT_A_MINIMUM.test(text.slice(Math.max(0, index - 24), index)) &&
      !NOT_OF_WORK.test(text.slice(index + words.length)),
  );
  for (const [at, { 0: words, 1: count = '', 2: unit = '', index }] of amounts.entries()) {
    const before = text.slice(0, index).split(';').at(-1) ?? '';
    const clause = text.slice(index + words.length).split(';', 1)[0] ?? '';
    const isOfWork =
      WORK.test(before + clause) ||
      (WORK.test(heading) && sentence.opensSection) ||
      (section === 'required' && WORK_IN_A_LIST.test(clause));
    // In "1 year, 2 years preferred" the last word is the second amount's.
    const upToNext = text.slice(index + words.length, amounts[at + 1]?.index);
    const after =
      upToNext.length < clause.length && !/\b(?:or|and|with) (?:\w+ ){0,3}$/.test(upToNext)
        ? upToNext
        : clause;
    if (!isOfWork || isPreferred(sentence, before, after)) continue;
    const amount = { a: 1, eighteen: 18 }[count.toLowerCase()] ?? toNumber(count);
    const months = Math.round(/^y/i.test(unit) ? amount * 12 : amount);
    if (months <= MOST_MONTHS) return fromDescription(months, text, index);
  }
  return null;
}

/** The least experience that is required, in months. A list of requirements outranks other text. */
export function readExperience(title: string, description: Description): Fact<number> | null {
  if (/\bnew grad/i.test(title) && !REFUSED.test(title)) return fromTitle(0, title);
  const sentences = description.sentences(CUE);
  const stated = [
    ...sentences.filter(({ section }) => section === 'required'),
    ...sentences.filter(({ section }) => section !== 'required'),
  ];
  const welcome = stated.find(
    ({ text, section, heading }) =>
      NONE_NEEDED.test(text) &&
      !REFUSED.test(text) &&
      section !== 'preferred' &&
      !/^supervisor/i.test(heading),
  );
  if (welcome) return fromDescription(0, welcome.text, welcome.text.search(NONE_NEEDED));
  for (const sentence of stated) {
    const fact = requiredIn(sentence);
    if (fact) return fact;
  }
  return null;
}
