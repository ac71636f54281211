import { PROFESSIONS } from '@hjs/domain/catalog/professions';
import { SPECIALTIES } from '@hjs/domain/catalog/specialties';
import { STATES } from '@hjs/domain/catalog/states';
import { JOB_TYPES, LEVELS, PAY_UNITS, type Shift } from '@hjs/domain/catalog/work';
import { employerKey, employerOf } from '@hjs/domain/rules/brief-rules';
import type { Listing } from '@hjs/domain/rules/matches';
import { JOB_STATUSES } from '@hjs/domain/schemas/job';
import { entryOf } from './job-index';

/** SQL for a job's `lookAlikeId`. */
export const LOOK_ALIKE_ID = `encode(uuid_send(look_alike_key) || uuid_send(recruiter_id), 'base64')`;

/** Selects a `ListingRow` from `jobs`. The index `jobs_by_change` covers it. */
export const LISTING_COLUMNS = `
  id, status, profession, license_state_required, specialty, shifts::text, job_type, level,
  recruiter_id, facility, lat, lng, pay_min, pay_max, pay_unit,
  round(date_part('epoch', posted_at) * 1000) as posted_ms, ${LOOK_ALIKE_ID} as look_alike_id`;

export interface ListingRow extends Omit<Listing, 'shifts' | 'employerKey'> {
  /** "{day,night}" */
  shifts: string;
  facility: string | null;
}

const CATALOGS = [PROFESSIONS, SPECIALTIES, STATES, JOB_TYPES, LEVELS, PAY_UNITS, JOB_STATUSES];
const CATALOG_IDS = new Map<string | null, string>(CATALOGS.flat().map((id) => [id, id]));

const shared = <Id extends string | null>(id: Id) => (CATALOG_IDS.get(id) ?? id) as Id;

/**
 * Gives a reader whose listings share one copy of each value that repeats. That saves most of
 * their memory, and such strings compare by reference.
 */
export function listingReader() {
  const recruiters = new Map<string, string>();
  const shiftLists = new Map<string, Shift[]>();
  const employers = new Map<string, string>();

  return (row: ListingRow): Listing => ({
    id: row.id,
    status: shared(row.status),
    profession: shared(row.profession),
    licenseStateRequired: shared(row.licenseStateRequired),
    specialty: shared(row.specialty),
    shifts: entryOf(shiftLists, row.shifts, () => (row.shifts.match(/\w+/g) ?? []) as Shift[]),
    jobType: shared(row.jobType),
    level: shared(row.level),
    recruiterId: entryOf(recruiters, row.recruiterId, () => row.recruiterId),
    employerKey: entryOf(employers, employerOf(row), () => employerKey(employerOf(row))),
    lat: row.lat,
    lng: row.lng,
    payMin: row.payMin,
    payMax: row.payMax,
    payUnit: shared(row.payUnit),
    postedMs: row.postedMs,
    lookAlikeId: row.lookAlikeId,
  });
}
