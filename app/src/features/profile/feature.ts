import type { Feature } from '@/navigation/feature';

import { ExperienceScreen } from './screens/ExperienceScreen';
import { PhoneScreen } from './screens/PhoneScreen';
import { ProfileScreen } from './screens/ProfileScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Profile: undefined;
    /** Without an id, it adds a position. */
    Experience: { id?: string } | undefined;
    Phone: undefined;
  }
}

const CANDIDATE_FORM = { role: 'candidate', form: true } as const;

export const profile: Feature = {
  screens: {
    Profile: { component: ProfileScreen, path: 'profile' },
    Experience: { component: ExperienceScreen, path: 'profile/experience', ...CANDIDATE_FORM },
    Phone: { component: PhoneScreen, path: 'profile/phone', ...CANDIDATE_FORM },
  },
};
