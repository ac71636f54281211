interface SingleFlight {
  /** Starts the task. If it is running, it runs once more when it ends. */
  trigger: () => void;
  /** Ignores later triggers, and resolves when the run under way has ended. */
  stop: () => Promise<void>;
}

/** A background task that never overlaps itself and never misses a trigger. */
export function singleFlight(
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): SingleFlight {
  let running: Promise<void> | undefined;
  let wanted = false;
  let stopped = false;

  async function run(): Promise<void> {
    while (wanted && !stopped) {
      wanted = false;
      await Promise.resolve().then(task).catch(onError);
    }
    running = undefined;
  }

  return {
    trigger() {
      if (stopped) return;
      wanted = true;
      running ??= run();
    },
    async stop() {
      stopped = true;
      await running;
    },
  };
}
