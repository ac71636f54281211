import { profileApi } from '@hjs/domain/api/profile';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { saveProfile } from './service';

export const profile: Feature = {
  routes: [profileApi.save, profileApi.update].map((endpoint) =>
    route(endpoint, ({ ctx, user, body }) => saveProfile(ctx, user.id, body)),
  ),
};
