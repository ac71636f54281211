import { moderationApi } from '@hjs/domain/api/moderation';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { blockRecruiter, listBlocks, unblockRecruiter } from './blocks';
import { addReport } from './reports';

export const moderation: Feature = {
  routes: [
    route(moderationApi.blocks, async ({ ctx, user }) => ({
      items: await listBlocks(ctx.db, user.id),
    })),
    route(moderationApi.block, ({ ctx, user, params: { recruiterId } }) =>
      blockRecruiter(ctx, { candidateId: user.id, recruiterId }),
    ),
    route(moderationApi.unblock, ({ ctx, user, params: { recruiterId } }) =>
      unblockRecruiter(ctx, { candidateId: user.id, recruiterId }),
    ),
    route(moderationApi.report, ({ ctx, user, body }) => addReport(ctx, user.id, body)),
  ],
};
