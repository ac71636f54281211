import type { Feature } from '@/navigation/feature';

import { ShareLinksScreen } from './screens/ShareLinksScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    ShareLinks: undefined;
  }
}

export const shareLinks: Feature = {
  screens: { ShareLinks: { component: ShareLinksScreen, path: 'share-links', role: 'candidate' } },
};
