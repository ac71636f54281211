import { professionLabel, professionShortLabel } from '@hjs/domain/catalog/professions';
import { specialtyLabel, type Specialty } from '@hjs/domain/catalog/specialties';
import type { Level } from '@hjs/domain/catalog/work';
import { describe, type Opening } from './job-description';
import type { SeededRandom } from './seeded-random';

/** Invented names, so that no real employer appears to offer these jobs. */
// prettier-ignore
const FACILITY_NAMES = [
  'Alderwick', 'Brightmere', 'Calloway Point', 'Dunhollow', 'Elmsworth', 'Fernhaven', 'Gullridge',
  'Harrowgate Bay', 'Ivermont', 'Juniper Reach', 'Kestrel Hill', 'Larkmoor', 'Marlowe Creek',
  'Northwhistle', 'Orchard Gate', 'Pellbrook', 'Quillfield', 'Rowanvale', 'Stillharbor', 'Wrenfield',
];
const HOSPITALS = ['Medical Center', 'General Hospital', 'Community Hospital', 'Regional Hospital'];

const OTHER_SETTINGS: [string, Specialty[]][] = [
  ['Home Care', ['home_health', 'hospice']],
  ['Care Center', ['long_term_care']],
  ['Pharmacy', ['retail', 'specialty_pharmacy']],
  ['Academy', ['school']],
  ['Correctional Health', ['corrections']],
  ['Behavioral Health', ['substance_use', 'crisis', 'child_adolescent', 'family_therapy', 'aba']],
  [
    'Clinic',
    ['clinic', 'primary_care', 'outpatient', 'urgent_care', 'dermatology', 'front_office'],
  ],
];

const otherSetting = (specialty: Specialty) =>
  OTHER_SETTINGS.find(([, specialties]) => specialties.includes(specialty))?.[0];

export const isInHospital = (specialty: Specialty) => otherSetting(specialty) === undefined;

const TITLES: Partial<Record<Level, string>> = {
  leadership: 'Nurse Manager',
  education: 'Clinical Nurse Educator',
  new_grad: 'New Graduate Nurse Residency',
};

function titleOf({ profession, specialty, jobType, level = 'staff' }: Opening) {
  const isNurse = profession === 'rn' || profession === 'lpn';
  const isShort = profession === 'lpn' || (isNurse && jobType === 'travel');
  const role = TITLES[level] ?? (isShort ? professionShortLabel : professionLabel)(profession);
  const title = specialty === 'general' ? role : `${role}, ${specialtyLabel(specialty)}`;
  const capitalized = title.replace(/ (?!and )\w/g, (start) => start.toUpperCase());
  return jobType === 'travel' ? `Travel ${capitalized}` : capitalized;
}

export function wordingFor(opening: Opening, random: SeededRandom) {
  const { specialty } = opening;
  const facility = `${random.pick(FACILITY_NAMES)} ${otherSetting(specialty) ?? random.pick(HOSPITALS)}`;
  const hasUnit = isInHospital(specialty) && specialty !== 'general' && specialty !== 'float_pool';
  return {
    title: titleOf(opening),
    facility,
    unit: hasUnit ? `${random.int(2, 8)} ${random.pick(['North', 'South', 'East', 'West'])}` : null,
    description: describe(opening, facility, random),
  };
}
