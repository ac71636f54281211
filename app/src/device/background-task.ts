import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const SHORTEST_INTERVAL_MINUTES = 15;

/** Call while the bundle loads: the system may start the app for the task alone, with no screen. */
export function defineBackgroundTask(name: string, run: () => Promise<void>) {
  defineTask(name, () =>
    run().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return {
    start: () => registerTaskAsync(name, { minimumInterval: SHORTEST_INTERVAL_MINUTES }),
    stop: () => unregisterTaskAsync(name),
  };
}
