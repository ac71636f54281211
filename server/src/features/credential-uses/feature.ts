import { credentialsApi } from '@hjs/domain/api/credentials';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { readDemand } from './demand';
import { readViewers } from './viewers';

/** What the other features do with a credential. They import `credentials`, so it cannot ask them. */
export const credentialUses: Feature = {
  routes: [
    route(credentialsApi.demand, ({ ctx, user }) => readDemand(ctx, user)),
    route(credentialsApi.viewers, ({ ctx, user, params }) => readViewers(ctx, user.id, params.id)),
  ],
};
