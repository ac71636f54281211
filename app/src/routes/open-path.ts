import { create } from 'zustand';

import { currentAddress, resetAddress } from '@/device/page';

/** Where the server serves the web build. */
export const BASE_PATH = 'app';

/** The path to open as soon as there is a navigator, which is after sign-in and onboarding. */
export const usePendingPath = create<string | null>(() => null);

/** The app's own path in a web address, a `healthcarejobs://` link or an Expo Go link. */
export function toAppPath(link: string): string {
  return link
    .replace(/^(https?|exps?):\/\/[^/]*(\/--)?|^[\w+.-]+:\/\//i, '')
    .replace(/^\/*/, '/')
    .replace(new RegExp(`^/${BASE_PATH}(/|$)`), '/')
    .replace(/^\/i\//, '/invite/');
}

/** Opens a path such as `/credentials/ID`, from anywhere and at any time. */
export function openPath(link: string) {
  usePendingPath.setState(toAppPath(link), true);
}

/** The path that opens after sign-in. */
export const useAwaitedPath = () => usePendingPath() ?? toAppPath(currentAddress());

/** The next account starts at its first tab, unless an invite waits, which may be meant for it. */
export function forgetPath() {
  if ((usePendingPath.getState() ?? toAppPath(currentAddress())).startsWith('/invite/')) return;
  usePendingPath.setState(null, true);
  resetAddress(`/${BASE_PATH}/`);
}
