import type { Job } from '@hjs/domain/schemas/job';
import type { ShownJobRow } from '../../db/tables/jobs';

export const presentJob = (row: ShownJobRow): Job => ({
  id: row.id,
  recruiterId: row.recruiterId,
  title: row.title,
  facility: row.facility,
  city: row.city,
  state: row.state,
  lat: row.lat,
  lng: row.lng,
  jobType: row.jobType,
  profession: row.profession,
  specialty: row.specialty,
  shift: row.shift,
  payMin: row.payMin,
  payMax: row.payMax,
  payUnit: row.payUnit,
  unit: row.unit,
  licenseStateRequired: row.licenseStateRequired,
  description: row.description,
  status: row.status,
  postedAt: row.postedAt.toISOString(),
});
