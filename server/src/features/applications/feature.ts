import { applicationsApi } from '@hjs/domain/api/applications';
import { route } from '../../http/route';
import { setApplicantStatus } from '../applicants/service';
import type { Feature } from '../feature';
import { apply, previewApplication } from './apply';
import { readDetail } from './detail';
import { readPreferences } from './preferences';
import { presentApplication } from './presenter';
import {
  addExternal,
  deleteApplication,
  editApplication,
  listApplications,
  restoreApplication,
} from './tracker';

export const applications: Feature = {
  routes: [
    route(applicationsApi.list, ({ ctx, user }) => listApplications(ctx.db, user.id)),
    route(applicationsApi.get, ({ ctx, user, params }) => readDetail(ctx.db, user.id, params.id)),
    route(applicationsApi.preferences, ({ ctx, user }) => readPreferences(ctx.db, user.id)),
    route(applicationsApi.preview, ({ ctx, user, body }) => previewApplication(ctx, user, body)),
    route(applicationsApi.apply, async ({ ctx, user, body }) =>
      presentApplication(await apply(ctx, user, body)),
    ),
    route(applicationsApi.addExternal, async ({ ctx, user, body }) =>
      presentApplication(await addExternal(ctx, user, body)),
    ),
    route(applicationsApi.update, async ({ ctx, user, params, body }) =>
      user.role === 'recruiter'
        ? setApplicantStatus(ctx, user.id, params.id, body)
        : presentApplication(await editApplication(ctx, user, params.id, body)),
    ),
    route(applicationsApi.remove, ({ ctx, user, params }) =>
      deleteApplication(ctx, user.id, params.id),
    ),
    route(applicationsApi.restore, async ({ ctx, user, params }) =>
      presentApplication(await restoreApplication(ctx, user.id, params.id)),
    ),
  ],
};
