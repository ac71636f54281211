import type { Job } from '@hjs/domain/schemas/job';
import { create } from 'zustand';

/** The hidden job of which the user wants fewer. Its sheet outlives the job's screen. */
export const useJustHidden = create<{ job: Job | null }>(() => ({ job: null }));
