import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { notificationCenter } from './fake-notifications';
import { settle } from './render';

/** Call before the app launches. Returns a function that moves it to the front or the back. */
export function controlAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((event, listener) => {
    if (event === 'change') listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return async (state: 'active' | 'background') => {
    notificationCenter.inForeground = state === 'active';
    act(() => listeners.forEach((listener) => listener(state)));
    await settle();
    await settle();
  };
}
