import pLimit, { type Limit } from 'p-limit';

/** Runs at most `concurrency` tasks of one key at once. The others wait, in order. */
export function limitPerKey(concurrency: number) {
  const groups = new Map<string, { limit: Limit; tasks: number }>();
  return async <Result>(key: string, task: () => Promise<Result>) => {
    const group = groups.get(key) ?? { limit: pLimit(concurrency), tasks: 0 };
    groups.set(key, group);
    group.tasks++;
    try {
      return await group.limit(task);
    } finally {
      if (--group.tasks === 0) groups.delete(key);
    }
  };
}
