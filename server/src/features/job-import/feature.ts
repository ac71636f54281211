import type { Feature } from '../feature';
import { readStoredJobsAgain } from './read-stored-jobs';

export const jobImport: Feature = { dueWork: [readStoredJobsAgain] };
