import type { JobSummary } from '@hjs/domain/schemas/job';
import type { StoredFile } from '@hjs/domain/schemas/file';
import { create } from 'zustand';

/** What the user has changed on one job's sheet. No other job's sheet starts with it. */
interface Draft {
  includeExperience?: boolean;
  includeResume?: boolean;
  /** Uploaded for this application, in place of the profile's. */
  resume?: StoredFile;
  coverNote?: string;
  credentials: Record<string, boolean>;
}

interface ApplyState {
  /** As the user saw it. Held here and not by a card, which can leave the Feed or change. */
  job: JobSummary | null;
  isOpen: boolean;
  /** The key of the screen on which the sheet opens again, once a credential's form is left. */
  reopensOn: string | null;
  drafts: Partial<Record<string, Draft>>;
  /** The application that was last sent or added, which the Tracker points out. */
  lastAddedId: string | null;
}

const NO_DRAFT: Draft = { credentials: {} };
const START: ApplyState = {
  job: null,
  isOpen: false,
  reopensOn: null,
  drafts: {},
  lastAddedId: null,
};

export const useApplyStore = create(() => START);

export const useDraft = () =>
  useApplyStore(({ job, drafts }) => (job && drafts[job.id]) ?? NO_DRAFT);

export const changeDraft = (jobId: string, changes: Partial<Draft>) =>
  useApplyStore.setState(({ drafts }) => {
    const draft = drafts[jobId] ?? NO_DRAFT;
    const credentials = { ...draft.credentials, ...changes.credentials };
    return { drafts: { ...drafts, [jobId]: { ...draft, ...changes, credentials } } };
  });

export const openApplySheet = (job: JobSummary) => useApplyStore.setState({ job, isOpen: true });

export const closeApplySheet = () => useApplyStore.setState({ isOpen: false });

export const pointOut = (lastAddedId: string) => useApplyStore.setState({ lastAddedId });

export const forgetApplying = () => useApplyStore.setState(START);
