import type { Feature } from '@/navigation/feature';

import { DigestListener } from './components/DigestListener';
import { SavedSearchScreen } from './screens/SavedSearchScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    SavedSearch: { id: string };
  }
}

export const savedSearches: Feature = {
  screens: {
    SavedSearch: { component: SavedSearchScreen, path: 'searches/:id', role: 'candidate' },
  },
  effects: [{ component: DigestListener, role: 'candidate' }],
};
