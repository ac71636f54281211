import { isCandidateOnly } from '@hjs/domain/rules/application-status';
import type { ApplicationChanges } from '@hjs/domain/schemas/application';
import type { Context } from '../../context';
import { hasChanges } from '../../db/changes';
import { readPage } from '../../db/paging';
import { forbidden, found } from '../../http/api-error';
import { notify } from '../notifications/notify';
import { disclose } from './disclosure';
import { statusNotice } from './notices';
import { receivedBy, recruiterMayChange, type ReceivedRow } from './policy';
import { presentApplicant } from './presenter';
import { changeStatus } from './status';

async function presentAll({ db, clock }: Context, rows: ReceivedRow[]) {
  return (await disclose(db, rows)).map((disclosed) => presentApplicant(disclosed, clock.now()));
}

export async function listApplicants(
  ctx: Context,
  recruiterId: string,
  { jobId, page }: { jobId?: string; page: number },
) {
  const received = receivedBy(ctx.db, recruiterId);
  const chosen = jobId === undefined ? received : received.where('jobId', jobId);
  const latestFirst = chosen.orderByRaw('applications.created_at desc, applications.id');
  const list = await readPage<ReceivedRow>(latestFirst, page);
  return { ...list, items: await presentAll(ctx, list.items) };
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
    if (!recruiterMayChange(old)) {
      throw forbidden('The candidate has withdrawn or set aside this application.');
    }
    await changeStatus(ctx, trx, old, { status, by: 'recruiter' });
    await notify(ctx, trx, [statusNotice({ ...old, status })]);
    return { ...old, status };
  });
  const [applicant] = await presentAll(ctx, [row]);
  return found(applicant, 'application');
}
