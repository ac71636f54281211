import { cueFinder, type Cue } from './cues';
import { fromDescription, type Fact } from './fact';
import { outline, sectionOfLabel, type Section } from './sections';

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
  /** Each sentence that holds the cue. */
  sentences(cue: Cue): Sentence[];
  /** Each field whose label matches. */
  fields(label: RegExp): Field[];
}

const REACH = 320;
const STOP = /[.!?](?<=[A-Za-z\d)]{2}.)(?<!\b(?:St|Dr|vs|yrs?|min|Min).) +(?=[A-Z(])| • /g;
const VALUE =
  /(?:\n{1,2}(?:• [^\n]{1,160}\n?){1,8}|\s{0,3}[^\n]{1,160}(?:\n\n?(?=\d)[^\n]{1,40}$){0,4})/my;
/** The next field on the same line: "Shift: Days Pay Rate: $40". */
const NEXT_LABEL = /(?<!^|• )\b[A-Z][a-z]+(?: (?:Range|Rate|Type))? ?:(?!\d)/m;

function sentenceAround(text: string, at: number, earliest: number): [start: number, end: number] {
  const from = Math.max(earliest, at - REACH);
  const nearby = text.slice(from, at + REACH);
  const lineStart = nearby.lastIndexOf('\n', at - from) + 1;
  const lineEnd = nearby.indexOf('\n', at - from);
  const line = nearby.slice(lineStart, lineEnd < 0 ? undefined : lineEnd);
  const offset = from + lineStart;
  let start = line.startsWith('• ') ? 2 : 0;
  STOP.lastIndex = 0;
  for (let stop = STOP.exec(line); stop; stop = STOP.exec(line)) {
    if (offset + stop.index > at) return [offset + start, offset + stop.index + 1];
    start = STOP.lastIndex;
  }
  return [offset + start, offset + line.length];
}

/** Opens plain text for the rules, which look only at the sentences and fields that concern them. */
export function openDescription(text: string): Description {
  const { parts, labels } = outline(text);
  const placesOf = cueFinder(text);

  function sentences(cue: Cue): Sentence[] {
    const found: Sentence[] = [];
    let next = 0;
    let end = 0;
    for (const place of placesOf(cue)) {
      if (place < end) continue;
      let start;
      [start, end] = sentenceAround(text, place, end);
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
      .filter(({ text: label }) => wanted.test(label))
      .map(({ text: label, start, end }) => {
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

  return { sentences, fields };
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
