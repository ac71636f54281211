import { useEffect } from 'react';

/** A browser keeps its link in the address bar, where the navigator reads it. */
export const watchLinks = () => () => undefined;

export const currentAddress = () => window.location.pathname;

export function resetAddress(path: string) {
  window.history.replaceState(null, '', path);
}

/** Has the browser ask before the page is closed or reloaded. */
export function useUnloadWarning(active: boolean) {
  useEffect(() => {
    if (!active) return;
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [active]);
}
