import { LIMITS } from '@hjs/domain/limits';
import { conversationPath } from '@hjs/domain/links';
import { completeUpTo } from '@hjs/domain/rules/thread';
import type { Message } from '@hjs/domain/schemas/conversation';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { dismissNotifications } from '@/features/notifications/tray';
import { useUserId } from '@/store/session';

import { useConnection } from '../connection';
import { markRead } from '../receipts';

const RENEW_MS = (LIMITS.conversationOpenSeconds * 1000) / 3;

const watchFront = (listener: () => void) => focusManager.subscribe(listener);
const isInFront = () => focusManager.isFocused();

/** While the conversation is before the user's eyes, holds back its pushes and marks it read. */
export function useViewing(conversationId: string, thread: readonly Message[] | undefined) {
  const userId = useUserId();
  const connection = useConnection();
  const inFront = useSyncExternalStore(watchFront, isInFront);
  const viewing = useIsFocused() && inFront && thread !== undefined;

  useEffect(() => {
    if (!viewing || connection.state !== 'up') return;
    const renew = () => connection.send({ type: 'conversation.open', conversationId });
    renew();
    const timer = setInterval(renew, RENEW_MS);
    return () => {
      clearInterval(timer);
      connection.send({ type: 'conversation.close' });
    };
  }, [viewing, connection, conversationId]);

  const complete = completeUpTo(thread ?? []) ?? 0;
  const seq = thread?.filter((one) => one.senderId !== userId && one.seq <= complete).at(-1)?.seq;
  useEffect(() => {
    if (!viewing) return;
    dismissNotifications(conversationPath(conversationId));
    if (seq !== undefined) markRead(conversationId, seq);
  }, [viewing, conversationId, seq]);
}
