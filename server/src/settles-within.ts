/** Waits for `work` to end either way, but no longer than `ms`. Tells whether it ended. */
export function settlesWithin(ms: number, work: Promise<unknown>) {
  return new Promise<boolean>((resolve) => {
    const timer = setTimeout(resolve, ms, false);
    const ended = () => {
      clearTimeout(timer);
      resolve(true);
    };
    work.then(ended, ended);
  });
}
