import { fromDescription, type Fact } from './fact';
import { findHeadings, outline, sectionOfLabel, type Section } from './sections';

/** A sentence or a list item. It is never long, so a rule that reads one takes constant time. */
export interface Sentence {
  text: string;
  section: Section;
  /** The heading that it stands under, or ''. */
  heading: string;
  /** It is the first thing under that heading. */
  opensSection: boolean;
}

/** A label and what it states: "Shift: Nights", or "Shifts:" and the list under it. */
export interface Field {
  label: string;
  value: string;
  text: string;
}

export interface Description {
  text: string;
  /** Each sentence in which the global pattern `cue` matches. */
  sentences(cue: RegExp): Sentence[];
  /** Each field whose label matches. */
  fields(label: RegExp): Field[];
}

const REACH = 320;
const SENTENCE_END =
  /(?<=[a-z\d)]{2}|[A-Z]{3})(?<!\b(?:St|Dr|vs|yrs?|min|Min))[.!?] +(?=[A-Z(])| • /g;
const LABEL_END =
  /:(?!\d\d|\/)|^(?:• )?(?:Work )?(?:Shifts?|Schedule|Hours|Department|Unit)(?:$|(?= ?[-–] ))/gm;
const LABEL = /[A-Za-z][A-Za-z ()/&-]*$/;
const LONGEST_LABEL = 40;
const VALUE =
  /(?:\n+(?:• [^\n]{1,160}\n?){1,8}|\s{0,3}[^\n]{1,160}(?:\n\n?(?=\d)[^\n]{1,40}$){0,4})/my;
/** The next field on the same line: "Shift: Days Pay Rate: $40". */
const NEXT_LABEL = /(?<!^|• )\b[A-Z][a-z]+(?: (?:Range|Rate|Type))? ?:(?!\d)/m;

function sentenceAround(text: string, at: number, earliest: number): [start: number, end: number] {
  const from = Math.max(earliest, at - REACH);
  const lineStart = from + text.slice(from, at).lastIndexOf('\n') + 1;
  const ahead = text.slice(at, at + REACH);
  const lineEnd = at + (ahead.includes('\n') ? ahead.indexOf('\n') : ahead.length);
  let start = text.startsWith('• ', lineStart) ? lineStart + 2 : lineStart;
  for (const { 0: stop, index } of text.slice(lineStart, lineEnd).matchAll(SENTENCE_END)) {
    if (lineStart + index > at) return [start, lineStart + index + 1];
    start = Math.min(at, lineStart + index + stop.length);
  }
  return [start, lineEnd];
}

function findLabels(text: string) {
  return [...text.matchAll(LABEL_END)].flatMap(({ 0: mark, index }) => {
    const end = index + mark.length;
    const before = text.slice(Math.max(0, index - LONGEST_LABEL), mark === ':' ? index : end);
    const label = LABEL.exec(before.slice(before.lastIndexOf('\n') + 1))?.[0];
    return label
      ? [{ label: label.trim(), start: (mark === ':' ? index : end) - label.length, end }]
      : [];
  });
}

/** Opens plain text for the rules, which look only at the sentences and fields that concern them. */
export function openDescription(text: string): Description {
  const parts = outline(findHeadings(text));
  const labels = findLabels(text);

  function sentences(cue: RegExp): Sentence[] {
    const found: Sentence[] = [];
    let next = 0;
    let end = 0;
    cue.lastIndex = 0;
    for (let match = cue.exec(text); match; match = cue.exec(text)) {
      let start;
      [start, end] = sentenceAround(text, match.index, end);
      cue.lastIndex = Math.max(end, cue.lastIndex);
      while ((parts[next]?.heading.start ?? Infinity) <= start) next++;
      const part = parts[next - 1];
      const sentence = text.slice(start, end);
      const ownLabel = /^([^:]{2,40}):/.exec(sentence)?.[1];
      const own = ownLabel && sectionOfLabel(ownLabel);
      found.push({
        text: sentence,
        section: own === 'preferred' || own === 'benefits' ? own : (part?.section ?? 'other'),
        heading: part?.heading.text ?? '',
        opensSection: part !== undefined && start - part.heading.end <= 4,
      });
    }
    return found;
  }

  const fields = (wanted: RegExp): Field[] =>
    labels
      .filter(({ label }) => wanted.test(label))
      .map(({ label, start, end }) => {
        VALUE.lastIndex = end;
        const stated = VALUE.exec(text)?.[0] ?? '';
        const value = stated.trim().split(NEXT_LABEL, 1)[0] ?? '';
        return {
          label,
          value,
          text: text.slice(start, end + stated.indexOf(value) + value.length),
        };
      })
      .filter(({ value }) => value !== '' && !value.endsWith(':'));

  return { text, sentences, fields };
}

/** The fact that the first of `sources` to state one gives. */
export function firstStated<Source extends { text: string }, T>(
  sources: Source[],
  read: (source: Source) => T | null | undefined,
): Fact<T> | null {
  for (const source of sources) {
    const value = read(source);
    if (value != null) return fromDescription(value, source.text);
  }
  return null;
}
