import { COMPACT_STATES } from '@hjs/domain/catalog/compact';
import { isCandidateOnly, type ApplicationStatus } from '@hjs/domain/rules/application-status';
import type {
  ApplicantList,
  ApplicantsQuery,
  ApplicationChanges,
} from '@hjs/domain/schemas/application';
import type { Context } from '../../context';
import { hasChanges } from '../../db/changes';
import type { Db } from '../../db/database';
import { readPage } from '../../db/paging';
import { forbidden, found } from '../../http/api-error';
import { notify } from '../notifications/notify';
import { disclose, isShared } from './disclosure';
import { statusNotice } from './notices';
import { receivedBy, type ReceivedRow } from './policy';
import { presentApplicant } from './presenter';
import { changeStatus } from './status';

async function presentAll({ db, clock }: Context, rows: ReceivedRow[]) {
  return (await disclose(db, rows)).map((disclosed) => presentApplicant(disclosed, clock.now()));
}

/** `coversState` in SQL. It reads the profile that `disclose` gives: the kept one, if there is one. */
const COVERS_STATE = `case when last_shared_profile is null
  then jobs.license_state_required = any(license_states)
    or multistate_from is not null and jobs.license_state_required = any(:compact)
  else last_shared_profile -> 'licenseStates' @> to_jsonb(jobs.license_state_required)
    or last_shared_profile ->> 'multistateFrom' is not null
      and jobs.license_state_required = any(:compact)
  end`;

type Filters = ApplicantsQuery & { jobId?: string };

function applicantsOf(db: Db, recruiterId: string, { jobId, applicationId, coversState }: Filters) {
  const received = receivedBy(db, recruiterId);
  if (jobId !== undefined) received.where('applications.jobId', jobId);
  if (applicationId !== undefined) received.where('applications.id', applicationId);
  if (coversState) {
    received
      .join('profiles', 'profiles.userId', 'applications.userId')
      .whereRaw(COVERS_STATE, { compact: COMPACT_STATES });
  }
  return received;
}

async function countByStatus(db: Db, recruiterId: string, filters: Filters) {
  const rows = await applicantsOf(db, recruiterId, filters)
    .clearSelect()
    .groupBy('applications.status')
    .select<{ status: ApplicationStatus; count: number }[]>(
      'applications.status',
      db.raw('count(*)::int as count'),
    );
  return Object.fromEntries(rows.map(({ status, count }) => [status, count]));
}

export async function listApplicants(
  ctx: Context,
  recruiterId: string,
  filters: Filters,
): Promise<ApplicantList> {
  const { status, page } = filters;
  const chosen = applicantsOf(ctx.db, recruiterId, filters);
  if (status) chosen.where('applications.status', status);
  const latestFirst = chosen.orderByRaw('applications.created_at desc, applications.id');
  const list = await readPage<ReceivedRow>(latestFirst, page);
  return {
    ...list,
    items: await presentAll(ctx, list.items),
    ...(page === 1 && { counts: await countByStatus(ctx.db, recruiterId, filters) }),
  };
}

export async function setApplicantStatus(
  ctx: Context,
  recruiterId: string,
  id: string,
  { status, ...others }: ApplicationChanges,
) {
  const row = await ctx.db.transaction(async (trx) => {
    const [locked] = await receivedBy(trx, recruiterId)
      .where('applications.id', id)
      .forUpdate('applications');
    const old = found(locked, 'application');
    if (hasChanges(others)) throw forbidden('A recruiter can change only the status.');
    if (status === undefined || status === old.status) return old;
    if (isCandidateOnly(status)) throw forbidden('Only the candidate can set this status.');
    if (!isShared(old)) {
      throw forbidden('The candidate has withdrawn or set aside this application.');
    }
    await changeStatus(ctx, trx, old, { status, by: 'recruiter' });
    await notify(ctx, trx, [statusNotice({ ...old, status })]);
    return { ...old, status };
  });
  const [applicant] = await presentAll(ctx, [row]);
  return found(applicant, 'application');
}
