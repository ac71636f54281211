/**
 * Aborted by SIGTERM or Ctrl-C, which then no longer end the process. Repeats are ignored:
 * under `npm start` one Ctrl-C arrives twice, from the terminal and from npm.
 */
export function stopSignal() {
  const controller = new AbortController();
  for (const name of ['SIGTERM', 'SIGINT']) {
    process.on(name, () => controller.abort(new Error('Interrupted.')));
  }
  return controller.signal;
}
