import { professionLabel, professionShortLabel } from '@hjs/domain/catalog/professions';
import { specialtyLabel, type Specialty } from '@hjs/domain/catalog/specialties';
import { stateName } from '@hjs/domain/catalog/states';
import type { JobType, Shift } from '@hjs/domain/catalog/work';
import type { Job } from '@hjs/domain/schemas/job';
import type { SeededRandom } from './seeded-random';

export type Opening = Pick<Job, 'profession' | 'jobType' | 'city' | 'state'> & {
  specialty: Specialty;
  shift: Shift;
};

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

const SCHEDULES: Record<Shift, string> = {
  day: 'Day shifts, starting at 7 AM.',
  night: 'Three 12-hour nights a week, 7 PM to 7:30 AM, with a night differential.',
  evening: 'Eight-hour evenings, 3 PM to 11:30 PM.',
  rotating: 'Days and nights, rotating every four weeks.',
  weekend: 'Two 12-hour shifts, Saturday and Sunday.',
};

const TERMS: Record<JobType, string> = {
  staff: 'A permanent position with health insurance, a retirement match and paid time off.',
  travel: 'A 13-week assignment. Weekly pay includes housing and meal stipends.',
  per_diem: 'Pick up shifts as you like, with a minimum of four a month.',
  contract: 'A 26-week local contract that may be extended.',
};

const HIGHLIGHTS = [
  'The team sets its own schedule six weeks ahead.',
  'Orientation is paid and paired with a preceptor.',
  'Continuing education and certification fees are covered.',
  'Holidays rotate, and there is no mandatory overtime.',
  'Parking is free, and transit passes are subsidized.',
];

function titleOf({ profession, specialty, jobType }: Opening) {
  const isNurse = profession === 'rn' || profession === 'lpn';
  const role =
    profession === 'lpn' || (isNurse && jobType === 'travel')
      ? professionShortLabel(profession)
      : professionLabel(profession);
  const title = specialty === 'general' ? role : `${role}, ${specialtyLabel(specialty)}`;
  const capitalized = title.replace(/ (?!and )\w/g, (start) => start.toUpperCase());
  return jobType === 'travel' ? `Travel ${capitalized}` : capitalized;
}

const section = (heading: string, items: string[]) =>
  [`${heading}:`, ...items.map((item) => `• ${item}`)].join('\n');

export function wordingFor(opening: Opening, random: SeededRandom) {
  const { specialty, shift, jobType, city, state } = opening;
  const facility = `${random.pick(FACILITY_NAMES)} ${otherSetting(specialty) ?? random.pick(HOSPITALS)}`;
  const hasUnit = isInHospital(specialty) && specialty !== 'general' && specialty !== 'float_pool';
  const team = specialty === 'general' ? 'team' : `${specialtyLabel(specialty)} team`;
  return {
    title: titleOf(opening),
    facility,
    unit: hasUnit ? `${random.int(2, 8)} ${random.pick(['North', 'South', 'East', 'West'])}` : null,
    description: [
      `Join the ${team} at ${facility} in ${city}. ${random.pick(HIGHLIGHTS)}`,
      section('Schedule', [SCHEDULES[shift], TERMS[jobType]]),
      section('Requirements', [
        'Current BLS certification.',
        `At least ${random.int(2, 3)} years of recent experience.`,
        `Any license that ${stateName(state)} requires for the role.`,
      ]),
    ].join('\n\n'),
  };
}
