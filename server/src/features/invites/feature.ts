import { invitesApi } from '@hjs/domain/api/invites';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import {
  inviteApplicant,
  inviteMailWorker,
  listApplicantChats,
  readApplicationChat,
} from './applicants';
import { cancelInvite, dismissInvite, listReceivedInvites, listSentInvites } from './lists';
import { appLinkFiles, landingPages } from './pages';
import { acceptInvite, createInvite, inviteCleanUp } from './service';

export const invites: Feature = {
  routes: [
    route(invitesApi.create, ({ ctx, user, body }) => createInvite(ctx, user, body)),
    route(invitesApi.accept, ({ ctx, user, params, body }) =>
      acceptInvite(ctx, user, params.token, body.confirm),
    ),
    route(invitesApi.sent, ({ ctx, user, query }) => listSentInvites(ctx, user.id, query.page)),
    route(invitesApi.cancel, ({ ctx, user, params }) => cancelInvite(ctx, user.id, params.id)),
    route(invitesApi.received, ({ ctx, user }) => listReceivedInvites(ctx, user.id)),
    route(invitesApi.dismiss, ({ ctx, user, params }) => dismissInvite(ctx, user.id, params.id)),
    route(invitesApi.inviteApplicant, ({ ctx, user, params }) =>
      inviteApplicant(ctx, user, params.id),
    ),
    route(invitesApi.applicantChats, ({ ctx, user, params }) =>
      listApplicantChats(ctx, user, params.id),
    ),
    route(invitesApi.applicationChat, ({ ctx, user, params }) =>
      readApplicationChat(ctx, user.id, params.id),
    ),
  ],
  pages: (ctx) => landingPages(ctx).use(appLinkFiles(ctx)),
  workers: [inviteMailWorker],
  dueWork: [inviteCleanUp],
};
