import { specialtyLabel, type Specialty } from '@hjs/domain/catalog/specialties';
import { stateName } from '@hjs/domain/catalog/states';
import type { JobType, Level, Shift } from '@hjs/domain/catalog/work';
import type { Job } from '@hjs/domain/schemas/job';
import type { SeededRandom } from './seeded-random';

export type Opening = Pick<Job, 'profession' | 'jobType' | 'city' | 'state'> & {
  specialty: Specialty;
  shift: Shift;
  level?: Level;
};

const SCHEDULES: Record<Shift, [words: string, hoursPerWeek: number]> = {
  day: ['Day shifts, starting at 7 AM.', 40],
  night: ['Three 12-hour nights a week, 7 PM to 7:30 AM, with a night differential.', 36],
  evening: ['Eight-hour evenings, 3 PM to 11:30 PM.', 32],
  rotating: ['Days and nights, rotating every month.', 36],
  weekend: ['Two 12-hour shifts, Saturday and Sunday.', 24],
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

const HANDS_ON = [
  'Look after your own patients from arrival to handoff, and speak up early when something changes.',
  'Explain each step to patients and their families in words that they can use at home.',
  'Keep the record current, so that the next person can rely on it.',
];

const DUTIES: Record<Level, string[]> = {
  staff: [...HANDS_ON, 'Join the short team huddle that opens every shift.'],
  new_grad: [...HANDS_ON, 'Spend your first months beside a preceptor, with a class each week.'],
  leadership: [
    'Hire, coach and schedule a team of about forty.',
    'Answer for the budget, and for the safety and quality figures.',
    'Round with the team daily, and clear what slows them down.',
  ],
  education: [
    'Plan and run orientation for everyone who joins the team.',
    'Lead skills days and simulations, and coach at the bedside.',
    'Bring new equipment and practice to the team before it reaches a patient.',
  ],
};

/** What a nursing unit asks for beyond BLS. */
const UNIT_CERTIFICATIONS: Partial<Record<Specialty, [required: string, preferred: string]>> = {
  icu: ['ACLS', 'CCRN'],
  cvicu: ['ACLS', 'CCRN'],
  step_down: ['ACLS', 'PCCN'],
  telemetry: ['ACLS', 'PCCN'],
  emergency: ['PALS', 'CEN'],
  operating_room: ['ACLS', 'CNOR'],
};

function requirementsOf({ profession, specialty, jobType, level, state }: Opening, years: number) {
  const unit = profession === 'rn' ? UNIT_CERTIFICATIONS[specialty] : undefined;
  const isTraveler = jobType === 'travel';
  return [
    `Any license that ${stateName(state)} requires for the role.`,
    'Current BLS certification is required.',
    unit && `${unit[0]} is required.`,
    unit && (isTraveler ? 'NIHSS is required.' : 'NIHSS within 90 days of hire.'),
    level !== 'new_grad' && `At least ${years} years of recent experience.`,
    unit && `${unit[1]} is preferred.`,
  ];
}

const section = (heading: string, items: (string | false | undefined)[]) =>
  [`${heading}:`, ...items.flatMap((item) => (item ? `• ${item}` : []))].join('\n');

/** A whole posting. The job's requirements, weeks and hours are read from it, as from a real one. */
export function describe(opening: Opening, facility: string, random: SeededRandom) {
  const { specialty, shift, jobType, city, level = 'staff' } = opening;
  const team = specialty === 'general' ? 'team' : `${specialtyLabel(specialty)} team`;
  const [schedule, hours] = SCHEDULES[shift];
  return [
    `Join the ${team} at ${facility} in ${city}. ${random.pick(HIGHLIGHTS)}`,
    section('What you will do', DUTIES[level]),
    section('Schedule', [
      schedule,
      jobType !== 'per_diem' && `${hours} hours per week.`,
      TERMS[jobType],
    ]),
    section('Qualifications', requirementsOf(opening, random.int(2, 3))),
    'This is a sample job. The facility and its offer are made up.',
  ].join('\n\n');
}
