import { SIGN_IN_RETURN_PATH } from '@hjs/domain/links';
import * as Linking from 'expo-linking';

/** Calls `listener` with the link that launched the app, and with each later one. */
export function watchLinks(listener: (url: string) => void): () => void {
  const follow = (url: string | null) => {
    // The last link is otherwise kept, and followed again whenever Android rebuilds the screen.
    Linking.clearInitialURL();
    // Android also announces the return from platform sign-in, which would replace a waiting invite.
    if (url && !url.includes(SIGN_IN_RETURN_PATH)) listener(url);
  };
  follow(Linking.getLinkingURL());
  const subscription = Linking.addEventListener('url', ({ url }) => follow(url));
  return () => subscription.remove();
}

// A phone has no address bar and no tab to close.
export const currentAddress = () => '';
export const resetAddress: (path: string) => void = () => undefined;
export const useUnloadWarning: (active: boolean) => void = () => undefined;
