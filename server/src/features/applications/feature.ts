import { applicantsApi, applicationsApi, interviewsApi } from '@hjs/domain/api/applications';
import { idempotencyKeyOf } from '../../http/idempotency';
import { route } from '../../http/route';
import { todayOf } from '../../today';
import { credentialsOf } from '../credentials/policy';
import type { Feature } from '../feature';
import { requireJob } from '../jobs/policy';
import { applicantEmails } from './applicant-emails';
import { listApplicants, setApplicantStatus } from './applicants';
import { apply, previewApplication } from './apply';
import {
  deleteInterview,
  editInterview,
  logInterview,
  presentInterview,
  upcomingInterviews,
} from './interviews';
import { readPreferences } from './preferences';
import { presentFit } from './presenter';
import { listApplications, listLookAlikes, readDetail, readSaved } from './read-applications';
import { addExternal, deleteApplication, editApplication, restoreApplication } from './tracker';

export const applications: Feature = {
  routes: [
    route(applicationsApi.list, ({ ctx, user }) => listApplications(ctx, user.id)),
    route(applicationsApi.get, ({ ctx, user, params }) => readDetail(ctx, user.id, params.id)),
    route(applicationsApi.preferences, ({ ctx, user }) => readPreferences(ctx.db, user.id)),
    route(applicationsApi.fit, async ({ ctx, user, params }) => {
      const job = await requireJob(ctx.db, user, params.id);
      const wallet = await credentialsOf(ctx.db, user.id);
      return { credentials: presentFit(job, wallet, todayOf(ctx, user)) };
    }),
    route(applicationsApi.lookAlikes, ({ ctx, user, params }) =>
      listLookAlikes(ctx, user, params.id),
    ),
    route(applicationsApi.preview, ({ ctx, user, body }) => previewApplication(ctx, user, body)),
    route(applicationsApi.apply, async ({ ctx, user, body, req }) =>
      readSaved(ctx, await apply(ctx, user, { clientId: idempotencyKeyOf(req), ...body })),
    ),
    route(applicationsApi.addExternal, async ({ ctx, user, body }) =>
      readSaved(ctx, await addExternal(ctx, user, body)),
    ),
    route(applicationsApi.update, async ({ ctx, user, params, body }) =>
      user.role === 'recruiter'
        ? setApplicantStatus(ctx, user.id, params.id, body)
        : readSaved(ctx, await editApplication(ctx, user, params.id, body)),
    ),
    route(applicationsApi.remove, ({ ctx, user, params }) =>
      deleteApplication(ctx, user.id, params.id),
    ),
    route(applicationsApi.restore, async ({ ctx, user, params }) =>
      readSaved(ctx, await restoreApplication(ctx, user.id, params.id)),
    ),
    route(interviewsApi.upcoming, async ({ ctx, user, query }) => ({
      items: (await upcomingInterviews(ctx, user.id, query.days)).map(presentInterview),
    })),
    route(interviewsApi.create, async ({ ctx, user, params, body }) =>
      presentInterview(await logInterview(ctx, user.id, params.id, body)),
    ),
    route(interviewsApi.update, async ({ ctx, user, params, body }) =>
      presentInterview(await editInterview(ctx.db, user.id, params.id, body)),
    ),
    route(interviewsApi.remove, ({ ctx, user, params }) =>
      deleteInterview(ctx.db, user.id, params.id),
    ),
    route(applicantsApi.latest, ({ ctx, user, query }) => listApplicants(ctx, user.id, query)),
    route(applicantsApi.ofJob, async ({ ctx, user, params, query }) => {
      const job = await requireJob(ctx.db, user, params.id);
      return listApplicants(ctx, user.id, { ...query, jobId: job.id });
    }),
  ],
  dueWork: [applicantEmails],
};
