import type { Feature } from '@/navigation/feature';

import { PreferencesScreen } from './screens/PreferencesScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Preferences: undefined;
  }
}

export const onboarding: Feature = {
  screens: {
    Preferences: {
      component: PreferencesScreen,
      path: 'preferences',
      role: 'candidate',
      form: true,
    },
  },
};
