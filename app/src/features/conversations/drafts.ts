import { createStoredTexts } from './stored-texts';

/** What has been typed in each conversation, so that leaving it or the app loses nothing. */
export const {
  useTexts: useDrafts,
  load: loadDrafts,
  change: changeDraft,
  clear: clearDrafts,
} = createStoredTexts('draft:');
