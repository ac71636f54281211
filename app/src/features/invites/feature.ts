import type { Feature } from '@/navigation/feature';

import { InviteCandidateScreen } from './screens/InviteCandidateScreen';
import { InviteScreen } from './screens/InviteScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Invite: { token: string };
    InviteCandidate: { jobId?: string } | undefined;
  }
}

export const invites: Feature = {
  screens: {
    Invite: { component: InviteScreen, path: 'invite/:token' },
    InviteCandidate: {
      component: InviteCandidateScreen,
      path: 'recruiter/invite',
      role: 'recruiter',
      form: true,
    },
  },
};
