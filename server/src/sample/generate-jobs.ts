import { professionLabel } from '@hjs/domain/catalog/professions';
import type { Specialty } from '@hjs/domain/catalog/specialties';
import { STATES } from '@hjs/domain/catalog/states';
import { SHIFTS, type JobType, type Shift } from '@hjs/domain/catalog/work';
import { DAY_MS, HOUR_MS } from '@hjs/domain/rules/calendar';
import type { City } from '@hjs/domain/schemas/city';
import type { Profile } from '@hjs/domain/schemas/profile';
import { findCity, largestCities, nearestCity } from '../features/cities/gazetteer';
import { NO_FACTS } from '../features/jobs/entered-facts';
import type { Posting } from '../features/jobs/service';
import type { Opening } from './job-description';
import { payFor } from './job-pay';
import { isInHospital, wordingFor } from './job-wording';
import { seededRandom, type SeededRandom } from './seeded-random';

export type SampleJob = Omit<Posting, 'recruiterId'> & { importKey: string };

type Plan = Omit<Opening, 'city' | 'state'> & {
  place: City;
  hoursAgo: number;
  /** More than one makes look-alikes. */
  openings?: number;
};

const BAY_AREA = ['Oakland', 'Berkeley', 'San Francisco', 'Walnut Creek', 'San Leandro', 'Alameda'];
// prettier-ignore
const BEDSIDE: Specialty[] = [
  'icu', 'cvicu', 'nicu', 'step_down', 'telemetry', 'med_surg', 'emergency', 'operating_room',
  'labor_delivery', 'oncology',
];
const LOCAL_TYPES: JobType[] = ['staff', 'staff', 'staff', 'per_diem', 'contract'];

const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

const shiftFor = (specialty: Specialty, random: SeededRandom): Shift =>
  isInHospital(specialty) ? random.pick(['day', 'night', ...SHIFTS]) : 'day';

/** The sample nurse works ICU nights near Oakland, and her brief shows the whole range of scores. */
function californiaNursing(random: SeededRandom): Plan[] {
  const nearby = BAY_AREA.flatMap((city) => findCity({ city, state: 'CA' }) ?? []);
  const statewide = largestCities('CA', 12);
  const nurse = (specialty: Specialty, shift: Shift, place: City, hoursAgo: number): Plan => ({
    profession: 'rn',
    jobType: random.pick(LOCAL_TYPES),
    specialty,
    shift,
    place,
    hoursAgo,
  });
  return [
    ...nearby.map((place, index) => ({
      ...nurse('icu', 'night', place, 1 + index * index * 8),
      openings: [3, 1, 2][index],
    })),
    ...(['leadership', 'education', 'new_grad'] as const).map((level, index): Plan => ({
      ...nurse('icu', level === 'new_grad' ? 'night' : 'day', random.pick(nearby), 4 + index * 20),
      jobType: 'staff',
      level,
    })),
    ...times(3, (index): Plan => ({
      ...nurse('icu', 'night', random.pick(statewide), 3 + index * 50),
      jobType: 'travel',
      openings: 1 + (index % 2),
    })),
    ...times(3, (index) => nurse('icu', 'day', random.pick(nearby), 5 + index * 40)),
    ...times(120, (index) => {
      const specialty = random.pick(BEDSIDE);
      const place = random.pick(index % 3 === 0 ? nearby : statewide);
      return nurse(specialty, shiftFor(specialty, random), place, random.int(2, 300));
    }),
  ];
}

const travelNursing = (random: SeededRandom) =>
  STATES.flatMap((state) => {
    const places = largestCities(state, 6);
    return times(3, (): Plan => ({
      profession: 'rn',
      jobType: 'travel',
      specialty: random.pick(BEDSIDE),
      shift: random.pick(['day', 'night']),
      place: random.pick(places),
      hoursAgo: random.int(6, 200),
    }));
  });

function toJob(
  { place: { name, state, lat, lng }, hoursAgo, shift, level, ...role }: Omit<Plan, 'openings'>,
  key: string,
  now: Date,
  random: SeededRandom,
): SampleJob {
  const opening = { ...role, city: name, state };
  return {
    ...opening,
    ...NO_FACTS,
    ...wordingFor({ ...opening, shift, level }, random),
    ...payFor({ ...opening, shift }, random),
    shifts: [shift],
    enteredFacts: ['profession', 'specialty', 'shifts', 'jobType'],
    zip: null,
    lat,
    lng,
    url: null,
    status: 'open',
    closedBy: null,
    expiresOn: null,
    importKey: `sample:${key}`,
    licenseStateRequired: state,
    postedAt: new Date(now.getTime() - Math.round(hoursAgo * HOUR_MS)),
  };
}

/** The job, and its look-alikes, each posted a day before the last. */
function toOpenings({ openings = 1, ...plan }: Plan, key: string, now: Date, random: SeededRandom) {
  const job = toJob(plan, key, now, random);
  const others = times(openings - 1, (index) => ({
    ...job,
    importKey: `${job.importKey}:${index}`,
    postedAt: new Date(job.postedAt.getTime() - (index + 1) * DAY_MS),
  }));
  return [job, ...others];
}

/** Made-up jobs at made-up facilities: always the same ones, posted shortly before `now`. */
export function generateSampleJobs(now: Date): SampleJob[] {
  const random = seededRandom(1);
  const plans = [...californiaNursing(random), ...travelNursing(random)];
  return plans.flatMap((plan, index) => toOpenings(plan, String(index), now, random));
}

const JOBS_PER_SPECIALTY = 6;
const UNSTATED_JOBS = 6;

/** Near the visitor's home, and as silent on specialty and shift as many real postings are. */
function unstatedJobsFor({ profession, homeLat, homeLng }: Profile, now: Date): SampleJob[] {
  const place = homeLat !== null && homeLng !== null && nearestCity({ lat: homeLat, lng: homeLng });
  if (!place) return [];
  const random = seededRandom(3);
  return times(UNSTATED_JOBS, (index) => {
    const terms = { jobType: 'staff', specialty: 'general', shift: 'day' } as const;
    const plan = { ...terms, profession, place, hoursAgo: 5 + index * 31 };
    const job = toJob(plan, [profession, place.name, place.state, index].join(':'), now, random);
    return {
      ...job,
      specialty: null,
      shifts: [],
      description: `${professionLabel(profession)} wanted in ${place.name}. We will talk about the team and the schedule at the interview.`,
    };
  });
}

/**
 * Jobs in a visitor's own specialties and state. Half are recent, since someone with no home city
 * who will not travel may reach a brief through specialty and recency alone.
 */
export function generateJobsFor(profile: Profile, now: Date): SampleJob[] {
  const { profession, specialties, licenseStates } = profile;
  const random = seededRandom(2);
  const plans = licenseStates.slice(0, 2).flatMap((state) => {
    const places = largestCities(state, 4);
    return specialties.slice(0, 3).flatMap((specialty) =>
      times(JOBS_PER_SPECIALTY, (index) => {
        const plan: Plan = {
          profession,
          specialty,
          jobType: index === 2 ? 'travel' : random.pick(LOCAL_TYPES),
          shift: shiftFor(specialty, random),
          place: random.pick(places),
          hoursAgo: 8 + index * 26,
          openings: index === 0 ? 2 : 1,
        };
        return { plan, key: [profession, specialty, state, index].join(':') };
      }),
    );
  });
  return [
    ...plans.flatMap(({ plan, key }) => toOpenings(plan, key, now, random)),
    ...unstatedJobsFor(profile, now),
  ];
}
