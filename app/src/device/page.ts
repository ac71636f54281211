import * as Linking from 'expo-linking';

/** Calls `listener` with the link that launched the app, and with each later one. */
export function watchLinks(listener: (url: string) => void): () => void {
  const launchedBy = Linking.getLinkingURL();
  if (launchedBy) listener(launchedBy);
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

// A phone has no address bar and no tab to close.
export const resetAddress: (path: string) => void = () => undefined;
export const useUnloadWarning: (active: boolean) => void = () => undefined;
