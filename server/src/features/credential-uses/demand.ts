import { credentialDemand, type Asks } from '@hjs/domain/rules/credential-demand';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { liveApplications } from '../../db/tables/applications';
import { todayOf } from '../../today';
import { credentialsOf, type Owner } from '../credentials/policy';
import { matchingJobIds } from '../feed/match-lists';
import { findProfile, profileRequired } from '../profile/service';

const ASKS = `license_state_required as state, requirements -> 'required' as required,
  requirements -> 'later' as later, count(*)`;

const countAsks = (db: Db, jobIds: string[]) =>
  db('jobs').whereRaw('id = any(?)', [jobIds]).select<Asks[]>(db.raw(ASKS)).groupByRaw('1, 2, 3');

export async function readDemand(ctx: Context, user: Owner) {
  const { db } = ctx;
  const profile = await findProfile(db, user.id);
  if (!profile) throw profileRequired();
  const open = await liveApplications(db)
    .where('applications.userId', user.id)
    .whereNull('hiddenFromStatus')
    .whereIn('applications.status', ['applied', 'interviewing', 'offer'])
    .pluck<string[]>('jobs.id');
  return credentialDemand({
    profile,
    wallet: await credentialsOf(db, user.id),
    matches: await countAsks(db, await matchingJobIds(ctx, user)),
    applications: await countAsks(db, open),
    today: todayOf(ctx, user),
  });
}
