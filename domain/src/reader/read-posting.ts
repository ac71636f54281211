import { findCertifications } from '../catalog/find-certifications';
import type { Profession } from '../catalog/professions';
import { readTitle } from '../catalog/read-title';
import type { Specialty } from '../catalog/specialties';
import type { JobType, Shift } from '../catalog/work';

export interface Fact<T> {
  value: T;
  /** The posting's own words. */
  words: string;
  source: 'title' | 'facility' | 'description';
}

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
  level: Fact<'new_grad' | 'leadership' | 'education'> | null;
  weeks: Fact<number> | null;
  hoursPerWeek: Fact<number> | null;
}

export function readPosting(posting: Posting): Reading {
  const title = readTitle(posting.title, posting.state);
  const fact = <T>(value: T | null | undefined): Fact<T> | null =>
    value ? { value, words: posting.title, source: 'title' } : null;
  const role = posting.profession ?? title.profession();
  const types = title.jobTypes();
  const text = posting.description ?? '';
  return {
    profession: fact(title.profession()),
    specialty: fact(role && title.specialty(role)),
    shifts: title.shifts().flatMap((shift) => fact(shift) ?? []),
    jobType: fact(
      (['travel', 'per_diem', 'contract', 'staff'] as const).find((type) => types.includes(type)),
    ),
    required: findCertifications(text)
      .filter(({ end }) => text.startsWith(' required', end))
      .map(({ name, start, end }) => ({
        value: name,
        words: text.slice(start, end + 9),
        source: 'description',
      })),
    later: [],
    preferred: [],
    experienceMonths: null,
    level: null,
    weeks: null,
    hoursPerWeek: null,
  };
}
