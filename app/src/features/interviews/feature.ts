import type { Feature } from '@/navigation/feature';

import { UpcomingLoader } from './components/UpcomingLoader';
import { InterviewScreen } from './screens/InterviewScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    /** `id` is the application's. Without `interviewId`, it logs a new one. */
    Interview: { id: string; interviewId?: string };
  }
}

export const interviews: Feature = {
  screens: {
    Interview: {
      component: InterviewScreen,
      path: 'applications/:id/interview',
      role: 'candidate',
      form: true,
    },
  },
  effects: [{ component: UpcomingLoader, role: 'candidate' }],
};
