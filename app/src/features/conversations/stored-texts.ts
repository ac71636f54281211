import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { create } from 'zustand';

import { storedKeys } from './stored-keys';

// What storage refuses still holds until the app is closed.
const keepInMemory = () => undefined;

/** A text for each conversation, which outlives a restart. An empty one is not stored. */
export function createStoredTexts(prefix: string) {
  const useTexts = create<Partial<Record<string, string>>>(() => ({}));
  const mutex = new Mutex();
  return {
    useTexts,
    /** What was changed while this was loading stays. */
    load: () =>
      void mutex
        .runExclusive(async () => {
          const stored = await AsyncStorage.multiGet(await storedKeys(prefix));
          const texts = stored.map(
            ([key, text]) => [key.slice(prefix.length), text ?? ''] as const,
          );
          useTexts.setState((changed) => ({ ...Object.fromEntries(texts), ...changed }));
        })
        .catch(keepInMemory),
    change: (conversationId: string, next: (text: string) => string) => {
      const text = next(useTexts.getState()[conversationId] ?? '');
      useTexts.setState({ [conversationId]: text });
      const key = prefix + conversationId;
      mutex
        .runExclusive(() => (text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key)))
        .catch(keepInMemory);
    },
    clear: () =>
      mutex.runExclusive(async () => {
        useTexts.setState({}, true);
        await AsyncStorage.multiRemove(await storedKeys(prefix));
      }),
  };
}
