/** A thread is what a device knows of one conversation: its messages, in the order of `seq`. */
interface Numbered {
  seq: number;
}

export const mergeThread = <One extends Numbered>(thread: readonly One[], more: readonly One[]) =>
  [...new Map([...thread, ...more].map((one) => [one.seq, one])).values()].sort(
    (a, b) => a.seq - b.seq,
  );

/** The cursor to catch up from: the last number before the first gap. */
export const completeUpTo = (thread: readonly Numbered[]) =>
  thread.find(({ seq }, index) => thread[index + 1]?.seq !== seq + 1)?.seq;

export const hasGap = (thread: readonly Numbered[]) => completeUpTo(thread) !== thread.at(-1)?.seq;
