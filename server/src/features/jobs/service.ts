import type { StateCode } from '@hjs/domain/catalog/states';
import { consistentTerms, type JobChanges, type JobInput } from '@hjs/domain/schemas/job';
import { z } from 'zod';
import type { Context } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import type { JobRow } from '../../db/tables/jobs';
import { found, invalidField, parseInput } from '../../http/api-error';
import { findCity } from '../cities/gazetteer';
import { jobsVisibleTo } from './policy';
import { searchTermsOf } from './terms/job-terms';

const editedJob = z.custom<JobRow>().check(consistentTerms);

function locate(name: string, state: StateCode) {
  const city = findCity({ city: name, state });
  if (!city) throw invalidField('city', `We could not find that city in ${state}.`);
  return { city: city.name, state, lat: city.lat, lng: city.lng };
}

export async function postJob(ctx: Context, recruiterId: string, input: JobInput) {
  const job = { ...input, ...locate(input.city, input.state) };
  const [row] = await ctx.db('jobs').insert(
    {
      ...job,
      searchTerms: searchTermsOf(job),
      recruiterId,
      licenseStateRequired: input.licenseStateRequired ?? input.state,
      postedAt: ctx.clock.now(),
    },
    '*',
  );
  return found(row, 'job');
}

/** A required state that was only the default follows the job when it moves. */
function requiredState(old: JobRow, { licenseStateRequired, state = old.state }: JobChanges) {
  if (licenseStateRequired !== undefined) return licenseStateRequired ?? state;
  return old.licenseStateRequired === old.state ? state : old.licenseStateRequired;
}

export const editJob = (ctx: Context, recruiter: UserRow, id: string, changes: JobChanges) =>
  ctx.db.transaction(async (trx) => {
    const old = found(await jobsVisibleTo(trx, recruiter).where({ id }).forUpdate().first(), 'job');
    const { city = old.city, state = old.state } = changes;
    const edits = {
      ...changes,
      ...((city !== old.city || state !== old.state) && locate(city, state)),
      licenseStateRequired: requiredState(old, changes),
    };
    const searchTerms = searchTermsOf(parseInput(editedJob, { ...old, ...edits }));
    const [row] = await trx('jobs')
      .where({ id })
      .update({ ...edits, searchTerms }, '*');
    return found(row, 'job');
  });
