import type { Profession } from '../catalog/professions';
import { readTitle } from '../catalog/read-title';
import type { Specialty } from '../catalog/specialties';
import type { JobType, Shift } from '../catalog/work';
import { readRequirements } from './certifications';
import { openDescription } from './description';
import { readExperience } from './experience';
import type { Fact } from './fact';
import { readLevel, type StatedLevel } from './level';
import { readRole } from './role';
import { readShifts } from './shifts';
import { readSpecialty } from './specialty';
import { readHoursPerWeek, readJobType, readWeeks } from './terms';

export type { Fact };

export interface Posting {
  title: string;
  facility?: string | null;
  /** Plain text. */
  description?: string | null;
  /** The job's own state, which a title may mention: "RN - Bend, OR". */
  state?: string;
  /** The role, where it is already known. It decides which specialties there are. */
  profession?: Profession | null;
}

export interface Reading {
  profession: Fact<Profession> | null;
  specialty: Fact<Specialty> | null;
  shifts: Fact<Shift>[];
  jobType: Fact<JobType> | null;
  required: Fact<string>[];
  later: Fact<string>[];
  preferred: Fact<string>[];
  experienceMonths: Fact<number> | null;
  /** Null for a staff job. */
  level: Fact<StatedLevel> | null;
  weeks: Fact<number> | null;
  hoursPerWeek: Fact<number> | null;
}

/** No real title or name is longer, and the rules for them are not made for long text. */
const LONGEST_NAME = 300;

/** What a posting states. The title outranks the description, and what is unclear is left out. */
export function readPosting(posting: Posting): Reading {
  const title = posting.title.slice(0, LONGEST_NAME);
  const facility = (posting.facility ?? '').slice(0, LONGEST_NAME);
  const titleText = readTitle(title, posting.state);
  const description = openDescription(posting.description ?? '');

  const profession = readRole(title, titleText, description);
  const role = posting.profession ?? profession?.value;
  const specialty = role ? readSpecialty({ title, titleText, facility, description }, role) : null;
  const level = readLevel(title);
  return {
    profession,
    specialty,
    shifts: readShifts(title, titleText, description),
    jobType: readJobType(title, titleText, description),
    ...readRequirements(description, specialty?.value),
    experienceMonths:
      level?.value === 'new_grad' ? { ...level, value: 0 } : readExperience(title, description),
    level,
    weeks: readWeeks(title, description),
    hoursPerWeek: readHoursPerWeek(title, description),
  };
}
