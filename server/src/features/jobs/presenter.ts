import type { Job, JobSummary } from '@hjs/domain/schemas/job';
import type { ShownJobRow } from '../../db/tables/jobs';

const NOBODY = { name: null, organization: null };

export const presentJobSummary = (row: Omit<ShownJobRow, 'description'>): JobSummary => ({
  id: row.id,
  recruiterId: row.recruiterId,
  recruiter: row.recruiter ?? NOBODY,
  title: row.title,
  facility: row.facility,
  city: row.city,
  state: row.state,
  zip: row.zip,
  lat: row.lat,
  lng: row.lng,
  jobType: row.jobType,
  profession: row.profession,
  specialty: row.specialty,
  shift: row.shifts[0] ?? null,
  shifts: row.shifts,
  level: row.level,
  requirements: row.requirements,
  weeks: row.weeks,
  hoursPerWeek: row.hoursPerWeek,
  payMin: row.payMin,
  payMax: row.payMax,
  payUnit: row.payUnit,
  unit: row.unit,
  licenseStateRequired: row.licenseStateRequired,
  url: row.url,
  status: row.status,
  postedAt: new Date(row.postedAt).toISOString(),
  listedAt: new Date(row.listedAt).toISOString(),
  expiresOn: row.expiresOn,
});

export const presentJob = (row: ShownJobRow): Job => ({
  ...presentJobSummary(row),
  description: row.description,
});
