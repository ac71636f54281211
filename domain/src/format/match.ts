import { professionLabel } from '../catalog/professions';
import { specialtyLabel } from '../catalog/specialties';
import { jobTypeLabel, shiftLabel } from '../catalog/work';
import { licenseSentence } from '../rules/license';
import {
  ignoresDistance,
  isOutsideTravelPref,
  milesFromHome,
  POINTS,
  RECENT_HOURS,
  type Exclusion,
  type MatchPart,
  type MatchParts,
  type Preferences,
} from '../rules/match';
import type { JobSummary } from '../schemas/job';
import type { Profile } from '../schemas/profile';
import { formatAge, formatShifts } from './job';
import { firstAndCount, formatNumber } from './words';

interface Wording {
  /** A word or two for a card: "Nights". */
  chip: string;
  /** For a card that has no room for `chip`. */
  short?: string;
  /** "Days; you chose nights" */
  sentence: string;
  /** The posting or the profile leaves it out, so it neither fits nor misses. */
  isUnknown?: true;
}

export interface PartExplanation extends Wording {
  part: MatchPart;
  title: string;
  points: number;
  possible: number;
}

const notStated = (part: string): Wording => ({
  chip: `${part} not stated`,
  sentence: 'The posting does not say',
  isUnknown: true,
});

function specialtyWording({ specialty }: JobSummary, hit: boolean): Wording {
  if (specialty === null) return notStated('Specialty');
  const chip = specialtyLabel(specialty);
  return { chip, sentence: `${chip} is ${hit ? '' : 'not '}one of yours` };
}

function shiftWording({ shifts }: Preferences, job: JobSummary, hit: boolean): Wording {
  const named = job.shifts.filter((shift) => !hit || shifts.includes(shift));
  const chip = formatShifts(named);
  if (chip === null) return notStated('Shift');
  const chosen = shifts.map(shiftLabel).join(', ').toLowerCase();
  return {
    chip,
    short: firstAndCount(named.map(shiftLabel)),
    sentence: hit ? `${chip}, as you chose` : `${chip}; you chose ${chosen}`,
  };
}

function distanceWording(preferences: Preferences, job: JobSummary, hit: boolean): Wording {
  if (ignoresDistance(preferences, job)) {
    return { chip: 'Travel', sentence: 'A travel job, so distance does not count against it' };
  }
  const exact = milesFromHome(preferences, job);
  if (exact === null) {
    return {
      chip: 'No home city',
      sentence: 'Add a home city to score the distance',
      isUnknown: true,
    };
  }
  const limit = preferences.maxCommuteMiles;
  if (exact < 1) return { chip: 'Nearby', sentence: `Under 1 mi, within your ${limit}` };
  // A job just past the limit must not read as if it were on it.
  const miles = formatNumber(Math.max(Math.round(exact), hit ? 0 : limit + 1));
  const sentence = `About ${miles} mi, ${hit ? 'within' : 'beyond'} your ${limit}`;
  return { chip: `${miles} mi`, sentence };
}

function recencyWording(job: JobSummary, now: Date, hit: boolean): Wording {
  const age = formatAge(job, now);
  // The brief judges recency once a day, so the points can outlast the 72 hours.
  const isBorderline = /^[34] days/.test(age);
  const limit = hit ? ', recent when your brief was built' : `, over ${RECENT_HOURS} hours`;
  return { chip: age, sentence: `Posted ${age}${isBorderline ? limit : ''}` };
}

/** Each part of a score in plain words. */
export function explainParts(
  preferences: Preferences,
  job: JobSummary,
  parts: MatchParts,
  now: Date,
): PartExplanation[] {
  const explain = (part: MatchPart, title: string, word: (hit: boolean) => Wording) => ({
    part,
    title,
    points: parts[part],
    possible: POINTS[part],
    ...word(parts[part] > 0),
  });
  return [
    explain('specialty', 'Specialty', (hit) => specialtyWording(job, hit)),
    explain('shift', 'Shift', (hit) => shiftWording(preferences, job, hit)),
    explain('distance', 'Distance', (hit) => distanceWording(preferences, job, hit)),
    explain('recency', 'Recency', (hit) => recencyWording(job, now, hit)),
  ];
}

/** "Specialty, shift and distance fit" */
export function fitSummary(preferences: Preferences, job: JobSummary, parts: MatchParts) {
  const fitting = (['specialty', 'shift', 'distance'] as const)
    .filter((part) => parts[part] > 0)
    .map((part) => (part === 'distance' && ignoresDistance(preferences, job) ? 'travel' : part));
  const last = fitting.pop();
  if (!last) return 'No points for specialty, shift or distance';
  const words = fitting.length > 0 ? `${fitting.join(', ')} and ${last} fit` : `${last} fits`;
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export const travelPrefNote = (preferences: Preferences, job: JobSummary) =>
  isOutsideTravelPref(preferences, job)
    ? `${jobTypeLabel(job.jobType)} job, outside your travel-only preference`
    : null;

export function exclusionSentence(profile: Profile, job: JobSummary, exclusion: Exclusion) {
  switch (exclusion) {
    case 'closed':
      return 'This job is closed and takes no more applications';
    case 'profession':
      return `This job is for another role: ${professionLabel(job.profession)}`;
    case 'license':
      return licenseSentence(profile, job);
    case 'travel':
      return 'This is a travel job, and you chose local only';
  }
}
