import type { Job } from '@hjs/domain/schemas/job';
import { create } from 'zustand';

/** The switches that the user has moved since their last application. */
interface Draft {
  includeExperience?: boolean;
  includeResume?: boolean;
  credentials: Record<string, boolean>;
}

interface ApplyState {
  /** Held here and not by a card, which leaves the Feed while its sheet is still open. */
  job: Job | null;
  isOpen: boolean;
  draft: Draft;
  lastSentId: string | null;
}

const NO_DRAFT: Draft = { credentials: {} };
const START: ApplyState = { job: null, isOpen: false, draft: NO_DRAFT, lastSentId: null };

export const useApplyStore = create(() => START);

/** A credential that was turned on for one job, such as a DEA registration, is not on for the next. */
const forAnotherJob = (draft: Draft): Draft => ({
  ...draft,
  credentials: Object.fromEntries(Object.entries(draft.credentials).filter(([, on]) => !on)),
});

export const openApplySheet = (job: Job) =>
  useApplyStore.setState((state) => ({
    job,
    isOpen: true,
    draft: state.job?.id === job.id ? state.draft : forAnotherJob(state.draft),
  }));

export const closeApplySheet = () => useApplyStore.setState({ isOpen: false });

export const changeDraft = (changes: Partial<Draft>) =>
  useApplyStore.setState(({ draft }) => ({
    draft: { ...draft, ...changes, credentials: { ...draft.credentials, ...changes.credentials } },
  }));

export const finishApplying = (lastSentId: string) =>
  useApplyStore.setState({ ...START, lastSentId });

export const forgetApplying = () => useApplyStore.setState(START);
