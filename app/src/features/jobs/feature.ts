import type { Feature } from '@/navigation/feature';

import { JobDetailScreen } from './screens/JobDetailScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    JobDetail: { id: string };
  }
}

export const jobs: Feature = {
  screens: { JobDetail: { component: JobDetailScreen, path: 'jobs/:id', role: 'candidate' } },
};
