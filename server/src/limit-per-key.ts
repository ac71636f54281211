import pLimit, { type Limit } from 'p-limit';

/** Runs at most `concurrency` tasks of one key at once. The others wait, in order. */
export function limitPerKey<Key = string>(concurrency: number) {
  const groups = new Map<Key, { limit: Limit; tasks: Set<Promise<unknown>> }>();

  async function run<Result>(key: Key, task: () => Promise<Result>) {
    const group = groups.get(key) ?? { limit: pLimit(concurrency), tasks: new Set() };
    const result = group.limit(task);
    groups.set(key, group);
    group.tasks.add(result);
    try {
      return await result;
    } finally {
      group.tasks.delete(result);
      if (group.tasks.size === 0) groups.delete(key);
    }
  }

  /** Resolves once no task runs or waits. */
  async function onIdle() {
    while (groups.size > 0) {
      await Promise.allSettled([...groups.values()].flatMap(({ tasks }) => [...tasks]));
    }
  }
  return Object.assign(run, { onIdle });
}

export type LimitPerKey<Key> = ReturnType<typeof limitPerKey<Key>>;
