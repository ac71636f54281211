import type { Profession } from '../catalog/professions';
import { readTitle, type JobText } from '../catalog/read-title';
import { specialtiesFor, type Specialty } from '../catalog/specialties';
import { firstStated, type Description, type Sentence } from './description';
import { fromDescription, fromFacility, fromTitle, type Fact } from './fact';
import { everywhere, phrases } from './phrases';
import { DESCRIBED_SETTINGS, FACILITY_SETTINGS } from './settings';

const UNIT_LABEL = phrases`(?:department|dept|unit|specialty|setting|cost center)(?: name)?$, (?:job|position) title$`;

const SETTING_CUE = everywhere(new RegExp(DESCRIBED_SETTINGS.map(([, { source }]) => source.slice(2)).join('|').replace(/.*/s, String.raw`\b(?:$&)`), 'i'));
/** A sentence that says which job this is. */
const INTRODUCES = phrases`seeking, looking for, hiring, join (?:our|the), this (?:position|role|unit), \d+[- ]bed`;
const BACKGROUND = phrases`experience, prefer\w+, background`;

const LEAST_EVIDENCE = 3;

function weightOf({ text, section }: Sentence): number {
  if (section === 'benefits' || section === 'preferred' || BACKGROUND.test(text)) return 0.5;
  return INTRODUCES.test(text) ? 3 : 1;
}

/** The setting that the text keeps coming back to, where it has no close rival. */
function prevailingSetting(description: Description): Fact<Specialty> | null {
  const evidence = new Map<Specialty, { total: number; weight: number; text: string; at: number }>();
  for (const sentence of description.sentences(SETTING_CUE)) {
    const { text } = sentence;
    const named = DESCRIBED_SETTINGS.filter(([, pattern]) => pattern.test(text));
    // A longer list is of the employer's services.
    if (named.length > 2) continue;
    const weight = weightOf(sentence) / named.length;
    for (const [id, pattern] of named) {
      const known = evidence.get(id);
      const best = known && known.weight >= weight ? known : { weight, text, at: text.search(pattern) };
      evidence.set(id, { ...best, total: (known?.total ?? 0) + weight });
    }
  }
  const [first, second] = [...evidence].sort(([, a], [, b]) => b.total - a.total);
  if (!first || first[1].total < Math.max(LEAST_EVIDENCE, 2 * (second?.[1].total ?? 0))) return null;
  return fromDescription(first[0], first[1].text, first[1].at);
}

interface Parts {
  title: string;
  titleText: JobText;
  facility: string;
  description: Description;
}

export function readSpecialty({ title, titleText, facility, description }: Parts, role: Profession): Fact<Specialty> | null {
  const inTitle = titleText.specialty(role);
  if (inTitle) return fromTitle(inTitle, title);

  const inField = firstStated(description.fields(UNIT_LABEL), ({ value }) =>
    value.length <= 80 ? readTitle(value).specialty(role) : null,
  );
  if (inField) return inField;

  const offered = specialtiesFor(role);
  const ofFacility = FACILITY_SETTINGS.find(([, pattern]) => pattern.test(facility))?.[0];
  if (ofFacility && offered.includes(ofFacility)) return fromFacility(ofFacility, facility);
  const described = prevailingSetting(description);
  return described && offered.includes(described.value) ? described : null;
}
