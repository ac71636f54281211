/** NetInfo's web version misses these events in browsers that have `navigator.connection`. */
export function watchNetwork(_healthUrl: string, listener: (connected: boolean) => void) {
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
