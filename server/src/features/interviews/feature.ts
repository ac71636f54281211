import { interviewsApi } from '@hjs/domain/api/interviews';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { presentInterview } from './presenter';
import { deleteInterview, editInterview, logInterview, upcomingInterviews } from './service';

export const interviews: Feature = {
  routes: [
    route(interviewsApi.upcoming, async ({ ctx, user }) => ({
      items: (await upcomingInterviews(ctx, user.id)).map(presentInterview),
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
  ],
};
