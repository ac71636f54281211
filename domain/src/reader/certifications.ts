import { CERTIFICATION_ALIASES } from '../catalog/aliases/certification-aliases';
import { findCertifications, type CertificationMention } from '../catalog/find-certifications';
import { readTitle } from '../catalog/read-title';
import type { Specialty } from '../catalog/specialties';
import { cue } from './cues';
import type { Description, Sentence } from './description';
import { fromDescription, type Fact } from './fact';
import { NUMBER, phrases, splitList } from './phrases';

export { certificationsNamed as readCertifications } from '../catalog/find-certifications';

/** Where a posting says two things of one certification, the earlier need here is the more exact. */
const NEEDS = ['later', 'required', 'preferred'] as const;
type Need = (typeof NEEDS)[number];

const CUE = cue(
  Object.values(CERTIFICATION_ALIASES)
    .flatMap(splitList)
    .map((name) => `${name}\\b`)
    .join(', '),
);

const LATER = phrases`(?:within|w/in|with in) ?(?!the (?:last|past))[^.;]{0,30}?(?:days?|weeks?|months?|mos|years?|yrs?)(?! (?:prior|before)),
  ${NUMBER}\)? ?(?:days?|weeks?|months?|years?) (?:to obtain|(?:of|from|after|upon|post) (?:\w+ ){0,3}(?:hire|employment|start|transfer)),
  (?:after|post|following)[- ](?:hire|employment|start),
  (?:within|during|end of|completion of|completing|off) (?:the |\w+ )?(?:orientation|probation\w*|introductory|onboarding),
  preferred (?:at|on|upon) hire.{1,80}(?:prior to|before),
  (?:ability|able|willing\w*|eligible) to (?:obtain|acquire|become|get|complete)(?![^.;]{0,40}(?:prior|before|by start)),
  or (?:must |be )?obtain\w*(?![^.;]{0,40}(?:prior|before|by start|upon))`;
const PREFERRED = phrases`prefer\w*, desir\w+, a plus, encouraged, recommended, optional, helpful,
  an asset, beneficial, advantage\w*, nice to have, not required, ideal\w*`;
const REQUIRED = /requir|mandatory|\bmust\b|\b(?:upon|at|on|prior to) (?:time of )?(?:hire|start)/i;
const SOMETIMES = phrases`may (?:be )?(?:also )?requir\w+, (?:if|as|where|when) (?:applicable|required|needed|appropriate|indicated),
  depend\w+ (?:up)?on, based (?:up)?on (?:the )?(?:unit|dep\w+|area|assign\w+|specialty|patient|population),
  (?:certain|some|specific|select|designated) (?:\w+ )?(?:areas?|units?|departments?|positions?|locations?),
  (?:unit|department|specialty)[- ](?:specific|dependent), per (?:the )?(?:unit|department|specialty), if (?:working|assigned|caring|hired)`;
const IN_A_UNIT = /\b(?:for|in)\b[^,;]{2,70}|^[^:]{2,40}(?::| - )/i;
const ONE_OF = phrases`(?:one|any|either)(?: or more)? of the`;
const EXAMPLES = phrases`such as, e\.?g, i\.e, one of the following`;

const HELD = phrases`current\w*, valid, active, certif\w+, maintain\w*, card, possess\w*, proof,
  heart association, aha, red cross`;
const PERFORMED = phrases`perform\w*, initiat\w+, administer\w*, respond\w*, teach\w*, provides?,
  providing, including, protocols?, guidelines, measures, techniques, ambulance`;
const OFFERED = phrases`reimburs\w+, free, paid, pays?, no cost, discount\w*, bonus, differential,
  we (?:offer|provide), classes, recertification`;
const NOT_ASKED = /#\w+ #|^keywords/i;

/** Earned after years in a specialty, so a posting that lists one without a word rarely demands it. */
const BOARD_CERTIFICATIONS = ['CCRN', 'PCCN', 'CEN', 'CPEN', 'TCRN', 'CNOR'];

/** Certifications that share their words: "Current BLS and ACLS required". */
interface Group {
  mentions: CertificationMention[];
  before: string;
  /** What was said between two spellings of one name. */
  among: string;
  after: string;
  isChoice: boolean;
}

const statesNeed = (words: string) =>
  REQUIRED.test(words) || PREFERRED.test(words) || LATER.test(words) || /\bobtain/i.test(words);

/** Divides the words between two names into those of the first and those of the second. */
function divide(between: string): [after: string, before: string] {
  const joints = [
    ...between.replace(/\([^()]*\)/g, (aside) => '_'.repeat(aside.length)).matchAll(/[;,.]| and /g),
  ];
  const joint = joints.find(([mark]) => mark === ';') ?? joints.at(-1);
  return joint ? [between.slice(0, joint.index), between.slice(joint.index)] : [between, ''];
}

function groupsOf(text: string): Group[] {
  const groups: Group[] = [];
  for (const mention of findCertifications(text)) {
    const group = groups.at(-1);
    const previous = group?.mentions.at(-1);
    const rest = text.slice(mention.end).split(';', 1)[0] ?? '';
    if (!group || !previous) {
      const before = text.slice(0, mention.start).split(';').at(-1) ?? '';
      groups.push({ mentions: [mention], before, among: '', after: rest, isChoice: false });
      continue;
    }
    const between = text.slice(previous.end, mention.start);
    // "BLS certification, ACLS preferred" is two statements, and not a list.
    const isComplete =
      statesNeed(between) || (/certifi\w+, $/i.test(between) && /^\W*prefer/i.test(rest));
    if (between.includes(';') || (isComplete && mention.name !== previous.name)) {
      const [after, before] = divide(between);
      group.after = after;
      groups.push({ mentions: [mention], before, among: '', after: rest, isChoice: false });
    } else {
      group.mentions.push(mention);
      if (statesNeed(between)) group.among += between;
      group.after = rest;
      group.isChoice ||= mention.name !== previous.name && /\bor (?:\w+ )?\(?$/i.test(between);
    }
  }
  return groups;
}

function isForOtherUnits(words: string, specialty: Specialty | undefined): boolean {
  const place = IN_A_UNIT.exec(words)?.[0];
  const units = place ? readTitle(place).named().specialties : [];
  return units.some((unit) => unit !== 'school') && !units.some((unit) => unit === specialty);
}

function needIn(words: string): Need | null {
  if (LATER.test(words)) return 'later';
  const preferredAt = words.search(PREFERRED);
  const requiredAt = words.search(REQUIRED);
  if (requiredAt >= 0 && (preferredAt < 0 || requiredAt < preferredAt)) return 'required';
  // In "BLS (AHA preferred)" it is the issuer that is preferred.
  const prefersIssuer =
    /\b(?:aha|heart(?: association)?|red cross)(?: is)? prefer|preferably/i.test(words);
  return preferredAt >= 0 && !prefersIssuer ? 'preferred' : null;
}

function needOf(
  group: Group,
  { section, text, heading }: Sentence,
  specialty?: Specialty,
): Need | null {
  const { before, mentions } = group;
  const after = group.among + group.after;
  const words = `${before} … ${after}`;
  const stated = needIn(after) ?? needIn(before);
  if (section !== 'required' && OFFERED.test(words) && !REQUIRED.test(words)) return null;
  if (PERFORMED.test(before) && !HELD.test(words)) return null;
  if (!stated && section !== 'required' && section !== 'preferred') {
    const isListed = section === 'other' && text.length < 60;
    if (!HELD.test(words) && !isListed) return null;
  }
  if (group.isChoice || SOMETIMES.test(words) || isForOtherUnits(words, specialty))
    return 'preferred';
  if (stated === 'later' && /prefer\w* within/i.test(after)) return 'preferred';
  if (section === 'preferred' && !REQUIRED.test(words)) return 'preferred';
  const isBoard = mentions.every(({ name }) => BOARD_CERTIFICATIONS.includes(name));
  if (EXAMPLES.test(before) && (isBoard || !stated)) return 'preferred';
  if (isBoard && (stated ? /\bor\b/.test(words) : !HELD.test(before))) return 'preferred';
  if (stated) return stated;
  if (SOMETIMES.test(heading) || ONE_OF.test(heading)) return 'preferred';
  return LATER.test(heading) ? 'later' : 'required';
}

export function readRequirements(description: Description, specialty?: Specialty) {
  const found = new Map<string, { need: Need; fact: Fact<string> }>();
  for (const sentence of description.sentences(CUE)) {
    if (NOT_ASKED.test(sentence.text)) continue;
    for (const group of groupsOf(sentence.text)) {
      const need = needOf(group, sentence, specialty);
      if (!need) continue;
      for (const { name, start } of group.mentions) {
        const known = found.get(name);
        if (known && NEEDS.indexOf(known.need) <= NEEDS.indexOf(need)) continue;
        found.set(name, { need, fact: fromDescription(name, sentence.text, start) });
      }
    }
  }
  const facts = (wanted: Need) =>
    [...found.values()].filter(({ need }) => need === wanted).map(({ fact }) => fact);
  return { required: facts('required'), later: facts('later'), preferred: facts('preferred') };
}
