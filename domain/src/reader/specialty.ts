import type { Profession } from '../catalog/professions';
import { readTitle, type JobText } from '../catalog/read-title';
import { specialtiesFor, type Specialty } from '../catalog/specialties';
import { cue } from './cues';
import { firstStated, type Description, type Sentence } from './description';
import { fromDescription, fromFacility, fromTitle, type Fact } from './fact';
import { phrases, splitList } from './phrases';
import {
  DESCRIBED_SETTINGS,
  FACILITY_SETTINGS,
  SUGGESTED_BY_TITLE,
  WHOLE_EMPLOYERS,
} from './settings';

const UNIT_LABEL = phrases`(?:department|dept|unit|specialty|setting|cost center)(?: name)?$, (?:job|position) title$`;

const SETTINGS = Object.entries(DESCRIBED_SETTINGS).map(
  ([id, list]) => [id as Specialty, phrases`${list}`] as const,
);
const CUE = cue(
  Object.values(DESCRIBED_SETTINGS)
    .flatMap(splitList)
    .map((words) => `${words}\\b`)
    .join(', '),
);

/** A sentence that says which job this is. */
const INTRODUCES = phrases`(?:seeking|looking for|hiring|join (?:our|the))\b.{0,90}\b(?:nurses?|rns?|l[pv]ns?|team|unit|job),
  this (?:position|role|unit), \d+[- ]bed\b.{0,40}\bunit`;
const BACKGROUND = phrases`experience, prefer\w+, background, exposed, if assigned`;
const ABOUT_A_HOSPITAL = phrases`hospitals, network, health system, medical center, services include, range of, roles available,
  \d+[- ]bed\b.{0,30}\b(?:hospital|facility)`;

const LEAST_EVIDENCE = 2;

function weightOf({ text, section }: Sentence, setting: Specialty): number {
  const isWholeEmployer = WHOLE_EMPLOYERS.includes(setting);
  if (ABOUT_A_HOSPITAL.test(text)) return isWholeEmployer ? 0.5 : 0;
  if (section === 'employer' && !isWholeEmployer) return 0;
  if (section === 'benefits' || section === 'preferred' || BACKGROUND.test(text)) return 0.5;
  if (INTRODUCES.test(text)) return 3;
  return isWholeEmployer ? 1 : 0.75;
}

/** The setting that the text keeps coming back to, where it has no close rival. */
function prevailingSetting(description: Description, least: number): Fact<Specialty> | null {
  const evidence = new Map<
    Specialty,
    { total: number; weight: number; text: string; at: number }
  >();
  for (const sentence of description.sentences(CUE)) {
    const { text } = sentence;
    const named = SETTINGS.filter(([, pattern]) => pattern.test(text));
    // A longer list is of the employer's services.
    if (named.length > 2) continue;
    for (const [id, pattern] of named) {
      const weight = weightOf(sentence, id) / named.length;
      const known = evidence.get(id);
      const best =
        known && known.weight >= weight ? known : { weight, text, at: text.search(pattern) };
      evidence.set(id, { ...best, total: (known?.total ?? 0) + weight });
    }
  }
  const [first, second] = [...evidence].sort(([, a], [, b]) => b.total - a.total);
  if (!first || first[1].total < Math.max(least, 2 * (second?.[1].total ?? 0))) return null;
  return fromDescription(first[0], first[1].text, first[1].at);
}

interface Parts {
  title: string;
  titleText: JobText;
  facility: string;
  description: Description;
}

export function readSpecialty(
  { title, titleText, facility, description }: Parts,
  role: Profession,
): Fact<Specialty> | null {
  const inTitle = titleText.specialty(role, { outright: true });
  const offered = specialtiesFor(role);
  const ofFacility =
    inTitle && inTitle !== 'clinic'
      ? undefined
      : FACILITY_SETTINGS.find(([, words]) => words.test(facility))?.[0];
  // "Outpatient RN" at a dialysis company is a dialysis job.
  if (inTitle === 'clinic' && ofFacility === 'dialysis' && offered.includes(ofFacility))
    return fromFacility(ofFacility, facility);
  if (inTitle) return fromTitle(inTitle, title);

  const inField = firstStated(description.fields(UNIT_LABEL), ({ value }) =>
    value.length <= 80 ? readTitle(value).specialty(role, { outright: true }) : null,
  );
  if (inField) return inField;

  if (ofFacility && offered.includes(ofFacility)) return fromFacility(ofFacility, facility);
  const isNursing = offered === specialtiesFor('rn');
  const suggested = isNursing
    ? SUGGESTED_BY_TITLE.find(([, words]) => words.test(title))?.[0]
    : undefined;
  // Passing mentions do not outweigh a title.
  const described = prevailingSetting(description, suggested ? LEAST_EVIDENCE + 1 : LEAST_EVIDENCE);
  if (described && offered.includes(described.value)) return described;

  const likely = suggested ?? titleText.specialty(role);
  return likely ? fromTitle(likely, title) : null;
}
