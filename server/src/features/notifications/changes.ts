import { APPLICATION_STATUSES, isCandidateOnly } from '@hjs/domain/rules/application-status';

import { defineTopic } from '../../adapters/events';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { liveApplications } from '../../db/tables/applications';
import { route } from '../../http/route';
import type { Session } from '../../http/session';

export const recordsChanged = defineTopic<{ userId: string }>('records_changed');

/**
 * Has these users' open apps read what they show again, when `db` commits. It is for a change that
 * someone else made. It says nothing of what changed, and no notification setting stops it.
 */
export async function refreshApps({ events }: Context, db: Db, userIds: string[]) {
  for (const userId of userIds) await events.publish(db, recordsChanged, { userId });
}

/** For a change to what a candidate's applications show: the profile, experience or a credential. */
export async function refreshRecruiters(ctx: Context, db: Db, candidateId: string) {
  const recruiterIds = await liveApplications(db)
    .where('applications.userId', candidateId)
    .whereNull('hiddenFromStatus')
    .whereNotIn('applications.status', APPLICATION_STATUSES.filter(isCandidateOnly))
    .groupBy('jobs.recruiterId')
    .pluck<string[]>('jobs.recruiterId');
  await refreshApps(ctx, db, recruiterIds);
}

/** `route` for such a change. */
export const disclosingRoute: typeof route = (endpoint, handle) =>
  route(endpoint, async (request) => {
    const outcome = await handle(request);
    const { ctx, user } = request as typeof request & Session;
    await refreshRecruiters(ctx, ctx.db, user.id);
    return outcome;
  });
