import { belongsToRole } from '@hjs/domain/schemas/profile';
import { JOB_FACTS, type JobFact } from '@hjs/domain/schemas/job';
import type { Cells, Column } from './columns';
import { digest } from './digest';
import type { StoredJob } from './write-jobs';

type Values = Omit<
  StoredJob,
  'id' | 'recruiterId' | 'importKey' | 'status' | 'closedBy' | 'importDigests'
>;

/** The parts of a job that a file can give: the columns that give each, and the fields it fills. */
const PARTS = {
  title: { columns: ['title'], fields: ['title'] },
  facility: { columns: ['facility'], fields: ['facility'] },
  place: { columns: ['city', 'location', 'zip'], fields: ['city', 'state', 'zip', 'lat', 'lng'] },
  pay: { columns: ['pay_min', 'pay_max'], fields: ['payMin', 'payMax', 'payUnit'] },
  unit: { columns: ['unit'], fields: ['unit'] },
  description: { columns: ['description'], fields: ['description'] },
  url: { columns: ['url'], fields: ['url'] },
  expires: { columns: ['expires'], fields: ['expiresOn'] },
  profession: { columns: ['profession'], fields: ['profession'] },
  specialty: { columns: ['specialty'], fields: ['specialty'] },
  shifts: { columns: ['shift'], fields: ['shifts'] },
  jobType: { columns: ['job_type'], fields: ['jobType'] },
  certifications: { columns: ['certifications'], fields: ['requirements'] },
  weeks: { columns: ['weeks'], fields: ['weeks'] },
  hoursPerWeek: { columns: ['hours_per_week'], fields: ['hoursPerWeek'] },
} satisfies Record<string, { columns: Column[]; fields: (keyof Values)[] }>;

type Part = keyof typeof PARTS;

const ALL_PARTS = Object.keys(PARTS) as Part[];
const isFact = (part: string): part is JobFact => (JOB_FACTS as readonly string[]).includes(part);

/** In place of a digest: the fact's cell was blank. */
const BLANK = '';

export function digestOf(job: Values, part: Part) {
  const { required, later, preferred } = job.requirements;
  const values =
    part === 'certifications'
      ? [required, later, preferred]
      : PARTS[part].fields.map((field) => job[field]);
  return digest(...values.map(String));
}

/** What a row says of each part that its file has a column for. */
export const digestsOf = (job: Values, cells: Cells) =>
  Object.fromEntries(
    ALL_PARTS.filter((part) => PARTS[part].columns.some((column) => column in cells)).map(
      (part) => [
        part,
        isFact(part) && !job.enteredFacts.includes(part) ? BLANK : digestOf(job, part),
      ],
    ),
  );

/**
 * The stored job with the parts that the file has changed since the last import, so that what a
 * recruiter edited stays until the file says something new. Its facts are still to be read.
 */
export function mergeJob(
  old: StoredJob,
  next: Values & Pick<StoredJob, 'importDigests'>,
): StoredJob {
  const job = { ...old };
  const entered = new Set(old.enteredFacts);
  // Release 0.1.0 did not record whether "staff" came from a column. Its next file shows that.
  const digests: StoredJob['importDigests'] = {
    ...(!old.importHash && { jobType: BLANK }),
    ...next.importDigests,
  };

  for (const part of ALL_PARTS) {
    const [before, now] = [old.importDigests?.[part], digests[part]];
    if (now === undefined || now === before) continue;
    if (now !== BLANK) {
      for (const field of PARTS[part].fields) Object.assign(job, { [field]: next[field] });
      if (isFact(part)) entered.add(part);
    } else if (isFact(part) && before === digestOf(old, part)) entered.delete(part);
  }
  if (job.specialty && !belongsToRole(job.profession, job.specialty)) {
    // The column's specialty was chosen for the role that the row gives.
    if (entered.has('profession')) entered.delete('specialty');
    else job.profession = next.profession;
  }
  return {
    ...job,
    requirements: { ...job.requirements, experienceMonths: old.requirements.experienceMonths },
    licenseStateRequired: job.state === old.state ? old.licenseStateRequired : job.state,
    enteredFacts: [...entered],
    importHash: next.importHash,
    importDigests: { ...old.importDigests, ...digests },
  };
}
