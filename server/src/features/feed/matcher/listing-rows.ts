import { employerKey, employerOf } from '@hjs/domain/rules/brief-rules';
import { entryOf, type KeyedListing } from './job-index';

/** SQL for what look-alikes share: their key and their recruiter, as short text. */
export const LOOK_ALIKE_KEY = `encode(uuid_send(look_alike_key) || uuid_send(recruiter_id), 'base64')`;

/** Selects a `ListingRow` from `jobs`. The index `jobs_by_change` covers it. */
export const LISTING_COLUMNS = `
  id, license_state_required, recruiter_id, facility, lat, lng, pay_min, pay_max,
  json_build_array(status, profession, specialty, shifts, job_type, level, pay_unit)::text as terms,
  round(date_part('epoch', posted_at) * 1000) as posted_ms, ${LOOK_ALIKE_KEY} as look_alike_key`;

type Job = KeyedListing;

type Terms = [
  Job['status'],
  Job['profession'],
  Job['specialty'],
  Job['shifts'],
  Job['jobType'],
  Job['level'],
  Job['payUnit'],
];

export interface ListingRow extends Pick<
  Job,
  | 'id'
  | 'licenseStateRequired'
  | 'recruiterId'
  | 'lat'
  | 'lng'
  | 'payMin'
  | 'payMax'
  | 'postedMs'
  | 'lookAlikeKey'
> {
  facility: string | null;
  /** `Terms` as JSON. Many jobs have the same, so each is parsed once. */
  terms: string;
}

/** Gives a reader whose listings share one copy of each value that repeats, to save memory. */
export function listingReader() {
  const parsed = new Map<string, Terms>();
  const employers = new Map<string, string>();
  const copies = new Map<string, string>();
  const shared = <Text extends string>(text: Text) => entryOf(copies, text, (same) => same) as Text;
  const parse = (json: string) => JSON.parse(json) as Terms;

  return (row: ListingRow): KeyedListing => {
    const [status, profession, specialty, shifts, jobType, level, payUnit] = entryOf(
      parsed,
      row.terms,
      parse,
    );
    return {
      // What a brief reads of every job comes first, to lie together in memory.
      id: row.id,
      lookAlikeId: 0,
      employerKey: entryOf(employers, employerOf(row), employerKey),
      jobType,
      level,
      payUnit,
      payMin: row.payMin,
      payMax: row.payMax,
      status,
      profession,
      specialty,
      shifts,
      licenseStateRequired: shared(row.licenseStateRequired),
      recruiterId: shared(row.recruiterId),
      lat: row.lat,
      lng: row.lng,
      postedMs: row.postedMs,
      lookAlikeKey: row.lookAlikeKey,
    };
  };
}
