import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { create } from 'zustand';

import { storedKeys } from './stored-keys';

const PREFIX = 'draft:';

/** What has been typed in each conversation, so that leaving it or the app loses nothing. */
export const useDrafts = create<Partial<Record<string, string>>>(() => ({}));

const mutex = new Mutex();

// A draft that storage refuses is still on the screen.
const keepInMemory = () => undefined;

/** What was typed while this was loading stays. */
export const loadDrafts = () =>
  void mutex
    .runExclusive(async () => {
      const stored = await AsyncStorage.multiGet(await storedKeys(PREFIX));
      const drafts = stored.map(([key, text]) => [key.slice(PREFIX.length), text ?? ''] as const);
      useDrafts.setState((typed) => ({ ...Object.fromEntries(drafts), ...typed }));
    })
    .catch(keepInMemory);

export function changeDraft(conversationId: string, change: (draft: string) => string) {
  const text = change(useDrafts.getState()[conversationId] ?? '');
  useDrafts.setState({ [conversationId]: text });
  const key = PREFIX + conversationId;
  mutex
    .runExclusive(() => (text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key)))
    .catch(keepInMemory);
}

export const clearDrafts = () =>
  mutex.runExclusive(async () => {
    useDrafts.setState({}, true);
    await AsyncStorage.multiRemove(await storedKeys(PREFIX));
  });
