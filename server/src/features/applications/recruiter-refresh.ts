import { credentialsApi } from '@hjs/domain/api/credentials';
import type { Endpoint } from '@hjs/domain/api/endpoint';
import { experiencesApi, profileApi } from '@hjs/domain/api/profile';
import { withoutRepeats } from '@hjs/domain/schemas/fields';
import type { Context } from '../../context';
import { sharedApplicationsOf, type ApplicationRow } from '../../db/tables/applications';
import type { Route } from '../../http/route';
import type { Session } from '../../http/session';
import { refreshApps } from '../notifications/changes';
import { disclose } from './disclosure';
import { presentDisclosure } from './presenter';

/** What can change the things that a candidate's applications show. */
const DISCLOSING: Endpoint[] = [
  profileApi.save,
  profileApi.update,
  experiencesApi.create,
  experiencesApi.update,
  experiencesApi.remove,
  credentialsApi.update,
  credentialsApi.remove,
];

type Sent = ApplicationRow & { recruiterId: string };

async function viewsOf({ db }: Context, sent: Sent[], now: Date) {
  const disclosed = sent.length > 0 ? await disclose(db, sent) : [];
  return new Map(
    disclosed.map((one) => [one.sending, JSON.stringify(presentDisclosure(one, now))]),
  );
}

/**
 * Has a recruiter's app read again after such a change, but only if it changed what they see. A
 * refresh for anything else would tell them when the candidate is active.
 */
export function withRecruiterRefresh(route: Route): Route {
  if (!DISCLOSING.includes(route.endpoint)) return route;
  async function handle(request: Session & { ctx: Context }) {
    const { ctx, user } = request;
    const now = ctx.clock.now();
    const sent = await sharedApplicationsOf(ctx.db, user.id).select<Sent[]>(
      'applications.*',
      'jobs.recruiterId',
    );
    const before = await viewsOf(ctx, sent, now);
    const outcome = await route.handle(request);
    const after = await viewsOf(ctx, sent, now);
    const changed = sent.filter((one) => before.get(one) !== after.get(one));
    await refreshApps(ctx, ctx.db, withoutRepeats(changed.map(({ recruiterId }) => recruiterId)));
    return outcome;
  }
  return { ...route, handle };
}
