import type { Feature } from '@/navigation/feature';

import { JobApplicantsScreen, LatestApplicantsScreen } from './screens/ApplicantsScreens';

declare module '@/navigation/routes' {
  interface ScreenParams {
    /** `id` is the job's. */
    JobApplicants: { id: string };
  }
}

export const applicants: Feature = {
  tabs: { Applicants: { component: LatestApplicantsScreen } },
  screens: {
    JobApplicants: {
      component: JobApplicantsScreen,
      path: 'recruiter/jobs/:id/applicants',
      role: 'recruiter',
    },
  },
};
