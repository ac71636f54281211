import type { Feature } from '@/navigation/feature';

import { EditJobScreen } from './screens/EditJobScreen';
import { PostJobScreen } from './screens/PostJobScreen';
import { RecruiterJobsScreen } from './screens/RecruiterJobsScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    /** `copyOf` is the id of a job to start from. */
    PostJob: { copyOf?: string } | undefined;
    EditJob: { id: string };
  }
  interface TabParams {
    /** The id of a job that was just posted, which no search or filter may hide. */
    Jobs: { posted?: string };
  }
}

const RECRUITER_FORM = { role: 'recruiter', form: true } as const;

export const recruiterJobs: Feature = {
  tabs: { Jobs: { component: RecruiterJobsScreen } },
  screens: {
    PostJob: { component: PostJobScreen, path: 'recruiter/jobs/new', ...RECRUITER_FORM },
    EditJob: { component: EditJobScreen, path: 'recruiter/jobs/:id/edit', ...RECRUITER_FORM },
  },
};
