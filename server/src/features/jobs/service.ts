import { milesBetween } from '@hjs/domain/rules/distance';
import { consistentTerms, type JobChanges, type JobInput } from '@hjs/domain/schemas/job';
import { z } from 'zod';
import type { Context } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import type { JobRow } from '../../db/tables/jobs';
import { found, invalidField, parseInput } from '../../http/api-error';
import { todayOf } from '../../today';
import { findCity, SAME_AREA_MILES, searchCities } from '../cities/gazetteer';
import { splitPlace } from '../cities/place-text';
import { factsEdited, factsGiven, NO_FACTS, withChanges } from './entered-facts';
import { markListed } from './listings';
import { jobsVisibleTo, requireJob } from './policy';
import { readFacts } from './read-facts';
import { searchTextOf } from './terms/job-terms';
import { saveWords } from './terms/job-words';

export type Posting = Omit<JobRow, 'id' | 'quotes' | 'lookAlikeKey'>;

const consistentPosting = z.custom<Posting>().check(consistentTerms);

/** `city` may itself be a ZIP code, or end in one. */
function locate({ city, state, zip: given }: Pick<JobInput, 'city' | 'state' | 'zip'>) {
  const zip = given ?? splitPlace(city).zip;
  const town = findCity({ city, state, zip });
  if (!town) throw invalidField('city', `We could not find that city in ${state}.`);
  const spot = zip ? searchCities(zip)[0] : town;
  if (spot?.state !== state || milesBetween(spot, town) > SAME_AREA_MILES) {
    throw invalidField('zip', `We could not find that ZIP code near ${town.name}, ${state}.`);
  }
  return { city: town.name, state, zip: spot.zip ?? null, lat: spot.lat, lng: spot.lng };
}

function requireNotPast(ctx: Context, recruiter: UserRow, { expiresOn }: JobChanges) {
  if (expiresOn && expiresOn < todayOf(ctx, recruiter)) {
    throw invalidField('expiresOn', 'Choose today or a later date.');
  }
}

/** A posting as it is stored: with the facts that its text adds, and its search terms. `words` go apart. */
export function toRow(posting: Posting) {
  const job = { ...posting, ...readFacts(posting, posting.enteredFacts) };
  parseInput(consistentPosting, job);
  const { searchTerms, words } = searchTextOf(job);
  // Knex would send a list as an SQL array.
  return { row: { ...job, quotes: JSON.stringify(job.quotes) as never, searchTerms }, words };
}

export function postJob(ctx: Context, recruiter: UserRow, input: JobInput) {
  requireNotPast(ctx, recruiter, input);
  const now = ctx.clock.now();
  const { row, words } = toRow({
    ...withChanges({ ...NO_FACTS, unit: null, url: null, expiresOn: null }, input),
    ...locate(input),
    recruiterId: recruiter.id,
    importKey: null,
    licenseStateRequired: input.licenseStateRequired ?? input.state,
    enteredFacts: factsGiven(input),
    status: 'open',
    closedBy: null,
    postedAt: now,
  });
  return ctx.db.transaction(async (trx) => {
    const { id } = found((await trx('jobs').insert(row, 'id'))[0], 'job');
    await saveWords(trx, [{ id, words }]);
    await markListed(trx, [id], now);
    return requireJob(trx, recruiter, id);
  });
}

/** A required state that was only the default follows the job when it moves. */
function requiredState(old: JobRow, { licenseStateRequired, state = old.state }: JobChanges) {
  if (licenseStateRequired !== undefined) return licenseStateRequired ?? state;
  return old.licenseStateRequired === old.state ? state : old.licenseStateRequired;
}

/** A job that moves to another city leaves its ZIP code behind. */
function newPlace(old: JobRow, { city = old.city, state = old.state, zip = old.zip }: JobChanges) {
  if (city === old.city && state === old.state && zip === old.zip) return {};
  return locate({ city, state, zip: zip === old.zip ? null : zip });
}

/** A job that is reopened after its last day has no last day any more. */
function newStatus(old: JobRow, { status, expiresOn = old.expiresOn }: JobChanges, today: string) {
  if (status === undefined) return {};
  if (status === 'closed') return { closedBy: 'person' as const };
  const hasExpired = expiresOn !== null && expiresOn < today;
  return { closedBy: null, ...(hasExpired && { expiresOn: null }) };
}

export const editJob = (ctx: Context, recruiter: UserRow, id: string, changes: JobChanges) =>
  ctx.db.transaction(async (trx) => {
    const old = found(await jobsVisibleTo(trx, recruiter).where({ id }).forUpdate().first(), 'job');
    if (changes.expiresOn !== old.expiresOn) requireNotPast(ctx, recruiter, changes);
    const { row, words } = toRow({
      ...withChanges(old, changes),
      ...newPlace(old, changes),
      ...newStatus(old, changes, todayOf(ctx, recruiter)),
      licenseStateRequired: requiredState(old, changes),
      enteredFacts: [...new Set([...old.enteredFacts, ...factsEdited(changes)])],
    });
    await trx('jobs')
      .where({ id })
      .update({ ...row, lookAlikeKey: undefined });
    await saveWords(trx, [{ id, words }]);
    if (row.status === 'open') await markListed(trx, [id], ctx.clock.now());
    return requireJob(trx, recruiter, id);
  });
