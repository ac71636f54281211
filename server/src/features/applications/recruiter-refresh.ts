import { credentialsApi } from '@hjs/domain/api/credentials';
import type { Endpoint } from '@hjs/domain/api/endpoint';
import { experiencesApi, profileApi } from '@hjs/domain/api/profile';
import { withoutRepeats } from '@hjs/domain/schemas/fields';
import type { Context } from '../../context';
import { sharedApplicationsOf } from '../../db/tables/applications';
import type { Route } from '../../http/route';
import type { Session } from '../../http/session';
import { refreshApps } from '../notifications/changes';
import { disclose, type Sending } from './disclosure';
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

type Sent = Sending & { recruiterId: string };

// The cover note is left out, since none of these routes changes it.
const SENT_COLUMNS = `applications.id, applications.user_id, applications.status, hidden_from_status,
  include_experience, resume_file_id, shared_credential_ids, last_shared_profile,
  null as cover_note, jobs.recruiter_id`;

/** What each application shows, as text. Most show the same records, which are presented once. */
async function viewsOf({ db }: Context, sent: Sent[], now: Date) {
  const byRecords = new Map<string, string>();
  const views = new Map<Sent, string>();
  for (const one of sent.length > 0 ? await disclose(db, sent) : []) {
    const records = [one.resume ?? [], one.experience, one.credentials].flat();
    const key = records.map(({ id }) => id).join();
    if (!byRecords.has(key)) byRecords.set(key, JSON.stringify(presentDisclosure(one, now)));
    views.set(one.sending, byRecords.get(key) ?? '');
  }
  return views;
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
      ctx.db.raw(SENT_COLUMNS),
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
