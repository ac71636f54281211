/** Runs the tasks of each key one after another. A task must not reject. */
export function createLanes<Key>() {
  const tails = new Map<Key, Promise<void>>();
  return {
    run(key: Key, task: () => Promise<void>) {
      const tail = (tails.get(key) ?? Promise.resolve()).then(task).then(() => {
        if (tails.get(key) === tail) tails.delete(key);
      });
      tails.set(key, tail);
    },
    async settled() {
      while (tails.size > 0) await Promise.all(tails.values());
    },
  };
}

export type Lanes<Key> = ReturnType<typeof createLanes<Key>>;
