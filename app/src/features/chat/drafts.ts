import { create } from 'zustand';

/** What has been typed in each conversation, so that leaving its screen loses nothing. */
export const useDrafts = create<Partial<Record<string, string>>>(() => ({}));

export const changeDraft = (conversationId: string, change: (draft: string) => string) =>
  useDrafts.setState((drafts) => ({ [conversationId]: change(drafts[conversationId] ?? '') }));

export const clearDrafts = () => useDrafts.setState({}, true);
