import { changedTerms } from '@hjs/domain/format/application';
import { localDate } from '@hjs/domain/rules/calendar';
import { jobTerms, type ApplyInput } from '@hjs/domain/schemas/application';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import type { ApplicationRow } from '../../db/tables/applications';
import { ApiError, found } from '../../http/api-error';
import { requireOwnCredentials } from '../credentials/policy';
import { jobsVisibleTo, requireJob } from '../jobs/policy';
import { refreshApps } from '../notifications/changes';
import { notify } from '../notifications/notify';
import { requireProfile, requireResume } from '../profile/service';
import { disclose } from './disclosure';
import { newApplicantNotice } from './notices';
import { requireTrackerRoom, lockTracker } from './policy';
import { savePreferences } from './preferences';
import { presentDisclosure } from './presenter';
import { firstStatus } from './status';

/** The choices as they are stored, once each is known to be the candidate's own. */
async function checkedChoices(db: Db, userId: string, input: ApplyInput) {
  const { includeExperience = false, includeResume = false, sharedCredentialIds = [] } = input;
  const profile = await requireProfile(db, userId);
  const resumeFileId = input.resumeFileId ?? profile.resumeFileId;
  if (resumeFileId !== null) await requireResume(db, userId, resumeFileId);
  await requireOwnCredentials(db, userId, sharedCredentialIds);
  return {
    userId,
    includeExperience,
    resumeFileId: includeResume ? resumeFileId : null,
    sharedCredentialIds,
    coverNote: input.coverNote ?? null,
  };
}

export async function previewApplication(ctx: Context, user: UserRow, input: ApplyInput) {
  await requireJob(ctx.db, user, input.jobId);
  const choices = await checkedChoices(ctx.db, user.id, input);
  const [disclosed] = await disclose(ctx.db, [
    { ...choices, status: 'applied', hiddenFromStatus: null, lastSharedProfile: null },
  ]);
  return presentDisclosure(found(disclosed, 'profile'), ctx.clock.now());
}

const alreadyApplied = ({ id, hiddenFromStatus }: ApplicationRow) =>
  new ApiError(409, 'already_applied', 'Already applied', {
    applicationId: id,
    deleted: hiddenFromStatus !== null,
  });

export const apply = (ctx: Context, user: UserRow, input: ApplyInput) =>
  ctx.db.transaction(async (trx) => {
    const { jobId, clientId, seenTerms } = input;
    await lockTracker(trx, user.id);
    const earlier = await trx('applications').where({ userId: user.id, jobId }).first();
    if (earlier) {
      if (earlier.clientId === clientId && earlier.hiddenFromStatus === null) return earlier;
      throw alreadyApplied(earlier);
    }

    // The lock makes an edit or a closing wait, so the frozen terms are those of an open job.
    const job = found(
      await jobsVisibleTo(trx, user).where({ id: jobId }).forShare().first(),
      'job',
    );
    if (job.status === 'closed') {
      throw new ApiError(410, 'job_closed', 'This job is no longer taking applications.');
    }
    const terms = jobTerms.parse({ ...job, shift: job.shifts[0] ?? null });
    if (seenTerms && changedTerms(seenTerms, terms).length > 0) {
      throw new ApiError(409, 'terms_changed', 'This job has changed since you saw it.', { terms });
    }
    await requireTrackerRoom(trx, user.id);

    const now = ctx.clock.now();
    const appliedAt = localDate(now, user.timeZone);
    const [inserted] = await trx('applications').insert(
      {
        ...(await checkedChoices(trx, user.id, input)),
        ...firstStatus(trx, now),
        jobId,
        clientId,
        appliedAt,
        terms,
        awaitsEmail: true,
      },
      '*',
    );
    const row = found(inserted, 'application');
    await savePreferences(trx, user.id, input, appliedAt);
    await notify(ctx, trx, [newApplicantNotice(row.id, job)]);
    await refreshApps(ctx, trx, [job.recruiterId]);
    return row;
  });
