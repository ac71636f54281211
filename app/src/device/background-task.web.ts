import type * as native from './background-task';

/** A closed page runs nothing. */
export const defineBackgroundTask: typeof native.defineBackgroundTask = () => ({
  start: () => Promise.resolve(),
  stop: () => Promise.resolve(),
});
