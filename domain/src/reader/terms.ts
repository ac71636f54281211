import { readField, type JobText } from '../catalog/read-title';
import type { JobType } from '../catalog/work';
import { cue } from './cues';
import { firstStated, type Description } from './description';
import { fromTitle, type Fact } from './fact';
import { anyOf, NUMBER, phrases, toNumber } from './phrases';

/** The more exact type comes first: a "Full-time Travel RN" is a travel job. */
const TYPES: JobType[] = ['travel', 'per_diem', 'contract', 'staff'];
const TYPE_LABEL = phrases`(?:job|position|employment|employee|time|work) (?:type|status)s?$, ^status$, ^type$, ^hours$, schedule$`;

export function readJobType(
  title: string,
  titleText: JobText,
  description: Description,
): Fact<JobType> | null {
  const named = titleText.jobTypes();
  const inTitle = TYPES.find((type) => named.includes(type));
  if (inTitle) return fromTitle(inTitle, title);
  return firstStated(description.fields(TYPE_LABEL), ({ value }) => {
    const types = readField(value).jobTypes();
    // "Full-time, part-time or PRN" offers a choice, and the job is listed as the usual one.
    if (types.includes('staff')) return 'staff';
    return value.length <= 40 ? TYPES.find((type) => types.includes(type)) : null;
  });
}

const NOT_IN_A_RANGE = String.raw`(?<![\d.$]|\d ?(?:-|–|to|or|/) ?|(?:up to|over|than|least|minimum(?: of)?|maximum(?: of)?|max|min) )`;
const within = (least: number, most: number, value: number) =>
  value >= least && value <= most ? value : null;

const WEEKS = new RegExp(String.raw`${NOT_IN_A_RANGE}(\d\d?)[- ]?(?:weeks?|wks?)\b`, 'i');
const WEEKS_CUE = cue(String.raw`\d\d?[- ]?(?:week|wk)`);
const WEEKS_LABEL = phrases`duration, length, ^weeks, contract, assignment`;
const CONTRACT = phrases`contracts?, assignments?, travel, duration, temporary, seasonal`;
const OTHER_WEEKS = phrases`orientation, training, leave, vacation, pto, residency, notice, every, per (?:month|year), schedul\w+ period`;

export function readWeeks(title: string, description: Description): Fact<number> | null {
  const weeksIn = (text: string) =>
    OTHER_WEEKS.test(text)
      ? null
      : within(2, 52, Number(WEEKS.exec(text)?.[1] ?? (/^\d\d?$/.test(text) ? text : 0)));
  const inTitle = weeksIn(title);
  if (inTitle) return fromTitle(inTitle, title);
  return (
    firstStated(description.fields(WEEKS_LABEL), ({ label, value }) =>
      OTHER_WEEKS.test(label) || /shift/i.test(label) ? null : weeksIn(value),
    ) ??
    firstStated(description.sentences(WEEKS_CUE), ({ text }) =>
      CONTRACT.test(text) ? weeksIn(text) : null,
    )
  );
}

const HOURS = String.raw`${NOT_IN_A_RANGE}(\d\d?(?:\.\d\d?)?)`;
const HOUR = anyOf`hours?, hrs?\.?`;
const FORTNIGHT = anyOf`pay ?period, bi-? ?weekly, (?:two|2)[- ]weeks?, pp`;
const PER = String.raw` ?(?:/|per|a|an|each|every)? ?`;
const PER_WEEK = new RegExp(
  String.raw`${HOURS}[- ]?(?:(?:scheduled |guaranteed )?weekly hours|${HOUR}${PER}(?:work ?)?(?:week|wk)(?!end|day))`,
  'i',
);
const PER_FORTNIGHT = new RegExp(String.raw`${HOURS} ?${HOUR}${PER}${FORTNIGHT}`, 'i');
const WEEK_LONG = new RegExp(
  String.raw`${NOT_IN_A_RANGE}(1[68]|[23]\d(?:\.5)?|40)[- ]?(?:${HOUR}|h)(?![a-z]| shift| ?(?:/|per|a) ?(?:mo|day))`,
  'i',
);
/** "3x12", "three 12-hour shifts", "4-10s". */
const SHIFT_PATTERN = new RegExp(
  String.raw`${NOT_IN_A_RANGE}\b([2-5]|two|three|four|five)(?: ?x ?(8|10|12)(?!\d)|(?: \(\d\))?[ ,/-]{1,3}\(?(8|10|12|eight|ten|twelve)\)?(?:['’]?s\b|[- ]?${HOUR} (?:\w+ )?(?:shifts|days|nights)))`,
  'i',
);
const HOURS_LABEL = phrases`hours, hrs, schedule, shifts?, status, fte`;
const HOURS_CUE =
  cue(String.raw`\d[\d.]{0,4}[- ]?(?:h(?:ou)?r|weekly), \d ?x ?[18], \d\d['’]?s\b, ten[- ]hour,
  twelve[- ]hour, eight[- ]hour`);
const OTHER_HOURS = phrases`overtime, benefits?, eligib\w+, pto, accru\w+, or (?:more|above|greater), dental, month\w*, orientation, prorated,
  (?:per|every|each|in a) (?:${NUMBER}[- ]weeks?|schedule)(?<!(?:two|2)[- ]weeks?), on[- ]call, bonus, typically, based on`;

function hoursIn(text: string): number | null {
  const weekly = PER_WEEK.exec(text)?.[1];
  if (weekly) return within(4, 60, Number(weekly));
  const fortnightly = PER_FORTNIGHT.exec(text)?.[1];
  if (fortnightly) return within(4, 60, Number(fortnightly) / 2);
  const [, count, ...lengths] = SHIFT_PATTERN.exec(text) ?? [];
  return count ? within(16, 60, toNumber(count) * toNumber(lengths.join(''))) : null;
}

const weekLong = (text: string) => within(16, 40, Number(WEEK_LONG.exec(text)?.[1]));

export function readHoursPerWeek(title: string, description: Description): Fact<number> | null {
  const inTitle = hoursIn(title) ?? weekLong(title);
  if (inTitle) return fromTitle(inTitle, title);
  return (
    firstStated(description.fields(HOURS_LABEL), ({ label, value }) => {
      const figure = Number(
        /^(?:• )?(\d\d?(?:\.\d+)?)(?: ?hours| ?hrs)?(?:$| ?[A-Z][a-z]{3})/m.exec(
          value.split('\n', 1)[0] ?? '',
        )?.[1],
      );
      if (figure && new RegExp(FORTNIGHT, 'i').test(label)) return within(4, 60, figure / 2);
      if (figure && /hours|hrs/i.test(label))
        return within(/week/i.test(label) ? 4 : 16, /week/i.test(label) ? 60 : 40, figure);
      return OTHER_HOURS.test(value) ? null : (hoursIn(value) ?? weekLong(value));
    }) ??
    firstStated(description.sentences(HOURS_CUE), ({ text }) =>
      OTHER_HOURS.test(text) ? null : hoursIn(text),
    )
  );
}
