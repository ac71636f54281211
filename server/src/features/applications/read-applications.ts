import { LIMITS } from '@hjs/domain/limits';
import type {
  ApplicationDetail,
  ApplicationList,
  DeletedApplication,
  LookAlikeApplication,
} from '@hjs/domain/schemas/application';
import type { Context } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import type { ApplicationNews, ApplicationRow } from '../../db/tables/applications';
import { shownJobs } from '../../db/tables/jobs';
import { notBarred } from '../../db/tables/moderation';
import { found } from '../../http/api-error';
import { requireJob } from '../jobs/policy';
import { presentJob } from '../jobs/presenter';
import { interviewsOf, presentInterview } from './interviews';
import { presentApplication } from './presenter';

const LATEST_FIRST = 'applied_at desc, applications.created_at desc, applications.id';

const NEWS = `
  case when users.id is not null
    then json_build_object('name', users.name, 'organization', users.organization)
  end as recruiter,
  coalesce(jobs.status = 'closed', false) as is_job_closed,
  users.id is not null and ${notBarred(':userId')} and jobs.id in (
    select job_id from invites
    where candidate_id = :userId and job_id is not null and used_at is null and expires_at > :now
      and recruiter_id not in (select recruiter_id from conversations where candidate_id = :userId)
  ) as has_invite`;

/** A candidate's applications, deleted ones included, as `presentApplication` takes them. */
const shownApplications = ({ db, clock }: Context, userId: string) =>
  db('applications')
    .leftJoin('jobs', 'jobs.id', 'applications.jobId')
    .joinRaw('left join users on users.id = jobs.recruiter_id and deleted_at is null')
    .where('applications.userId', userId)
    .orderByRaw(LATEST_FIRST)
    .select<(ApplicationRow & ApplicationNews)[]>(
      'applications.*',
      db.raw(NEWS, { userId, now: clock.now() }),
    );

export async function listApplications(ctx: Context, userId: string): Promise<ApplicationList> {
  const rows = await shownApplications(ctx, userId).whereNull('hiddenFromStatus');
  const deleted = await ctx
    .db('applications')
    .where({ userId })
    .whereNotNull('hiddenFromStatus')
    .orderByRaw(LATEST_FIRST)
    .limit(LIMITS.applications)
    .select<DeletedApplication[]>(
      'id',
      'jobId',
      'terms',
      'appliedAt',
      'hiddenFromStatus as status',
    );
  return { items: rows.map(presentApplication), deleted };
}

async function requireShown(ctx: Context, userId: string, id: string) {
  const [row] = await shownApplications(ctx, userId)
    .where('applications.id', id)
    .whereNull('hiddenFromStatus');
  return found(row, 'application');
}

/** The answer to a write. */
export const readSaved = async (ctx: Context, { userId, id }: ApplicationRow) =>
  presentApplication(await requireShown(ctx, userId, id));

export async function readDetail(
  ctx: Context,
  userId: string,
  id: string,
): Promise<ApplicationDetail> {
  const { db } = ctx;
  const row = await requireShown(ctx, userId, id);
  const job =
    row.jobId &&
    (await shownJobs(db).where({ id: row.jobId }).whereRaw(notBarred('?'), [userId]).first());
  return {
    ...presentApplication(row),
    job: job ? presentJob(job) : null,
    history: row.history,
    interviews: (await interviewsOf(db, id)).map(presentInterview),
  };
}

/** Withdrawn and deleted ones count, since the employer may have heard of them already. */
export async function listLookAlikes(ctx: Context, user: UserRow, jobId: string) {
  await requireJob(ctx.db, user, jobId);
  const rows = await shownApplications(ctx, user.id)
    .whereRaw('jobs.look_alike_key = (select look_alike_key from jobs where id = ?)', [jobId])
    .whereNot('jobs.id', jobId);
  return {
    items: rows.map(({ id, appliedAt, recruiter }): LookAlikeApplication => ({
      id,
      appliedAt,
      recruiter,
    })),
  };
}
