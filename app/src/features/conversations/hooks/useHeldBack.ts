import type { Message } from '@hjs/domain/schemas/conversation';
import { useMemo, useState } from 'react';

import { useUserId } from '@/store/session';

/**
 * Replies that arrive while the user is scrolled up stay out of the list until they return to its
 * end. So the text under their eyes does not move, and nothing unseen is marked read.
 */
export function useHeldBack(thread: readonly Message[] | undefined) {
  const userId = useUserId();
  const [lastShownSeq, setLastShownSeq] = useState<number>();
  const shown = useMemo(() => {
    // After a long absence the thread starts anew, and there is no place left to keep.
    if (lastShownSeq === undefined || !thread?.some(({ seq }) => seq <= lastShownSeq))
      return thread;
    return thread.filter(({ seq, senderId }) => seq <= lastShownSeq || senderId === userId);
  }, [thread, lastShownSeq, userId]);

  return {
    shown,
    heldCount: (thread?.length ?? 0) - (shown?.length ?? 0),
    setAtEnd: (atEnd: boolean) =>
      setLastShownSeq((seq) => (atEnd ? undefined : (seq ?? thread?.at(-1)?.seq))),
  };
}
