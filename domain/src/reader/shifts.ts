import { readField, type JobText } from '../catalog/read-title';
import { CLOCK_RANGE } from '../catalog/tokenize';
import type { Shift } from '../catalog/work';
import { cue } from './cues';
import type { Description } from './description';
import { fromDescription, fromTitle, type Fact } from './fact';
import { anyOf, everywhere, phrases } from './phrases';

const SHIFT_LABEL = phrases`shifts?(?: ?\(s\))?, schedules?, hours, work times?`;
const TERMS_LABEL = phrases`(?:job|position|employment|time) (?:type|title|status)s?$, status$, position$`;
const OTHER_LABEL = phrases`diff\w*, premiums?, pay(?! period), bonus, call, office, business, operation,
  orientation, training, interview, event, weekend, holiday, benefits`;

const NAME = anyOf`days?, nights?, evenings?, eves?, overnights?, noc, mid, am, pm, daytime, morning, afternoon, swing,
  1st, 2nd, 3rd, first, second, third, weekends?, rotating`;
const NAMES = String.raw`${NAME}(?:(?: ?[,/&] ?| )(?:and |or |and/or )?${NAME}){0,4}`;
const PLURAL = anyOf`days, nights, evenings, overnights`;
const STATUS = anyOf`(?:full|part)[- ]?time, ft, pt, prn, per diem, \d+[- ]?(?:hours?|hrs?)(?: shifts?)?, \dx\d+s?`;

/** How a sentence names a shift. "Day" alone is far more often a length of time. */
const STATEMENT = everywhere(phrases`${NAMES}[- ]?(?:shifts?|positions?|openings?|hours|only),
  ${STATUS}[ ,.:()/|–-]{1,3}(?:on |straight )?(?=${PLURAL}|night|evening|weekend (?:day|night))${NAMES},
  ^(?=${PLURAL})${NAMES}(?=$| ?[(,–-]|:? \d| available), (?:works?|working|straight) ${PLURAL}(?!,| and| or),
  (?:day|night|evening)/(?:day|night|evening) rotati\w+, weekend (?:option|program|track), ${CLOCK_RANGE}`);
const CUE =
  cue(String.raw`night, overnight, evening, weekend, days\b, shift, daytime, dayshift, day (?:hours|position|opening),
  day(?:/| only), \d[\d:]{0,4} ?[ap]\.?m?\b, \d{1,2}:?[03]0 ?[-–], \d{1,2}[-–]\d{1,2}(?::\d|[ap])`);

/** In a clause with one of these, a shift is paid extra, worked now and then, or not this job's. */
const ASIDE = phrases`diff(?:erential)?s?, premiums?, incentives?, bonus\w*, sign[- ]on, (?<!prn\W{1,4})(?:as|if|when) (?:needed|required|necessary),
  may be (?:required|needed), orient\w+, training, coverage, experience, ratios?, visits`;
/** After one of these, the rest of the sentence is about something other than the job's shift. */
const DIGRESSION = phrases`extra, additional, occasional\w*, (?:may|might) (?:be(?! required| needed)|include|require|work|vary),
  (?:ability|able|willing\w*|flexibility|availability) to, includ(?:ing|es? (?:some|evenings|nights)), on[- ]call, call (?:us|shifts?),
  interviews?, event, job fair, open house, hours of operation, open (?:from|daily|\d+|mon\w*), operates,
  within the hours, report, contact, deadline, childcare, receive, earn, ratios?, oversee, (?<=(?:differential|premium|bonus)s? )(?:for|on|of), (?<=differentials? \()\w+`;
const WEEKEND_ONLY = phrases`weekends?[- ](?:only|option|program|track|warrior|position|days?|nights?|plan), only weekends,
  baylor(?! [A-Z]), (?:work |^)every (?:weekend|sat\w* (?:and|&) sun\w*), ^(?:• )?weekends?(?: shifts?)? ?(?=\n|$)`;
const SOME_WEEKENDS = phrases`(?:other|rotating|alternat\w+|some|no|third|3rd|or|and) weekends?, monday, weekdays?, m-f`;
const ROTATES = phrases`^(?:• )?(?:\d - )?rotating(?! ?(?:week|holi|call|on|sat|sun|sched)), (?<!no )rotating (?:shifts?|days?|nights?),
  (?:nights?|evenings?|eves?) rotati\w+, variable rotation, rotate (?:between|days)`;

const COUNT_OF_DAYS = /(?<![\w/:.-])[2-7] days?\b/gi;

/** Inside running text only some wordings mean a weekend job or a rotation. */
function shiftsIn(words: string, context: string): Shift[] {
  const named = readField(words.replace(COUNT_OF_DAYS, '').replaceAll('\n', ';')).shifts();
  const times = named.filter((shift) => shift !== 'weekend' && shift !== 'rotating');
  const rotates = ROTATES.test(context) && !/^(?:• )?\w+ rotation/i.test(context);
  const isWeekendJob = WEEKEND_ONLY.test(context) && !SOME_WEEKENDS.test(context);
  return [
    ...(isWeekendJob ? ['weekend' as const] : []),
    ...(rotates ? ['rotating' as const] : times),
  ];
}

const withoutAsides = (text: string) =>
  text
    .split(/\n|[.;] (?=[A-Z])/)
    .flatMap((sentence) => (sentence.split(DIGRESSION, 1)[0] ?? '').split(/\(| with |, (?=no )/))
    .filter((clause) => !ASIDE.test(clause))
    .join('\n');

const statementsIn = (text: string) => text.match(STATEMENT)?.join('; ') ?? '';

function fromFields(description: Description): Fact<Shift>[] {
  for (const { label, value, text } of [
    ...description.fields(SHIFT_LABEL),
    ...description.fields(TERMS_LABEL),
  ]) {
    if (OTHER_LABEL.test(label)) continue;
    const stated = withoutAsides(value);
    const words = stated.split('\n').map((line) => (line.length > 60 ? statementsIn(line) : line));
    const shifts = shiftsIn(words.join('\n'), stated);
    if (shifts.length > 0) return shifts.map((shift) => fromDescription(shift, text));
  }
  return [];
}

function fromSentences(description: Description): Fact<Shift>[] {
  const facts = new Map<Shift, Fact<Shift>>();
  for (const { text, section, heading } of description.sentences(CUE)) {
    if (text.search(STATEMENT) < 0 || /diff|premium|event|operation|bonus/i.test(heading)) continue;
    if (/\$\d[\d.]* ?(?:\/|per|an|for|more)|\+ ?\$/.test(text)) continue;
    if (section === 'benefits' && /flexible|option|program/i.test(text)) continue;
    const stated = withoutAsides(text);
    for (const shift of shiftsIn(statementsIn(stated), stated)) {
      if (!facts.has(shift)) facts.set(shift, fromDescription(shift, text, text.search(STATEMENT)));
    }
  }
  return [...facts.values()];
}

/** Every shift that the job is offered on. Of "Weekend RN" the description may tell the hours. */
export function readShifts(
  title: string,
  titleText: JobText,
  description: Description,
): Fact<Shift>[] {
  const inTitle = titleText.shifts().map((shift) => fromTitle(shift, title));
  if (inTitle.some(({ value }) => value !== 'weekend')) return inTitle;
  const inFields = fromFields(description);
  const described = inFields.length > 0 ? inFields : fromSentences(description);
  return [...inTitle, ...described.filter(({ value }) => value !== inTitle[0]?.value)];
}
