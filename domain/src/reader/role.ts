import type { Profession } from '../catalog/professions';
import { readTitle, type JobText } from '../catalog/read-title';
import { cue } from './cues';
import { firstStated, type Description } from './description';
import { fromTitle, type Fact } from './fact';
import { phrases } from './phrases';

const CUE = cue(String.raw`licens, registered, rn\b, lpn\b, lvn\b`);
const LICENSE = phrases`licen[sc]\w+, registration, must be an?, required`;
const NOT_A_REQUIREMENT = phrases`supervis\w+ (?:of|by), direction of, reports? to, assists?, collaborat\w+,
  works? with, delegat\w+, enrolled, students?, driver.?s? licen\w+ only`;
const ONLY_PREFERRED = /^(?!.*(?:required|must)).*(?:prefer|a plus|desir)/i;

/** The role that the title names, else the first whose license the description asks for. */
export function readRole(
  title: string,
  titleText: JobText,
  description: Description,
): Fact<Profession> | null {
  const inTitle = titleText.profession();
  if (inTitle) return fromTitle(inTitle, title);
  if (titleText.isForTrainee()) return null;
  const asked = description
    .sentences(CUE)
    .filter(
      ({ text, section }) =>
        section !== 'preferred' &&
        (LICENSE.test(text) || (section === 'required' && text.length < 160)) &&
        !NOT_A_REQUIREMENT.test(text) &&
        !ONLY_PREFERRED.test(text.split(/[;,(]/, 1)[0] ?? ''),
    );
  return firstStated(
    [...asked.filter(({ section }) => section === 'required'), ...asked],
    ({ text }) => readTitle(text).named().professions[0],
  );
}
