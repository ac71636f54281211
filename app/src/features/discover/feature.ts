import type { Feature } from '@/navigation/feature';

import { DiscoverScreen } from './screens/DiscoverScreen';
import { SavedScreen } from './screens/SavedScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Saved: { show?: 'jobs' | 'searches' } | undefined;
  }
}

export const discover: Feature = {
  tabs: { Discover: { component: DiscoverScreen } },
  screens: { Saved: { component: SavedScreen, path: 'saved', role: 'candidate' } },
};
