import { countOf } from '@hjs/domain/format/words';
import type { Conversation, Message } from '@hjs/domain/schemas/conversation';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { FlatList, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { useLoadEarlier } from '@/api/conversations';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTimeZone } from '@/device/time-zone';
import { useToday } from '@/hooks/useToday';
import { useUserId } from '@/store/session';
import { colors, space } from '@/theme/tokens';

import { useHeldBack } from '../hooks/useHeldBack';
import { useViewing } from '../hooks/useViewing';
import { useOutbox } from '../outbox';
import { messageRows, type MessageRow } from '../rows';
import { dayLabel } from '../wording';
import { MessageBubble } from './MessageBubble';

interface MessageListProps {
  conversation: Conversation;
  thread: readonly Message[] | undefined;
  /** Stands above the messages, or alone: an empty, loading or error state. */
  notice: ReactNode;
}

/** Within this many points of its end, the list still follows new messages. */
const NEAR_END = 16;

/** Inverted, so that it rests on the newest message, also when the keyboard opens. */
export function MessageList({
  conversation: { id, partnerReadSeq },
  thread,
  notice,
}: MessageListProps) {
  const [userId, timeZone, today, outbox] = [useUserId(), useTimeZone(), useToday(), useOutbox()];
  const { shown, heldCount, setAtEnd } = useHeldBack(thread);
  useViewing(id, shown);
  const rows = useMemo(() => {
    const unsent = outbox.filter(({ conversationId }) => conversationId === id);
    return messageRows({ thread: shown ?? [], unsent, userId, partnerReadSeq, timeZone });
  }, [id, shown, outbox, userId, partnerReadSeq, timeZone]);

  const list = useRef<FlatList<MessageRow>>(null);
  const justWritten = rows[0]?.status.state === 'pending' ? rows[0].key : undefined;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0 });
  }, [justWritten]);

  const earlier = useLoadEarlier(id);
  const firstSeq = thread?.[0]?.seq ?? 1;
  const loadEarlier = () => {
    if (firstSeq > 1 && !earlier.isPending) earlier.mutate(firstSeq);
  };

  if (rows.length === 0)
    return <ScrollView contentContainerStyle={styles.content}>{notice}</ScrollView>;
  return (
    <>
      <FlatList
        ref={list}
        inverted
        data={rows}
        initialNumToRender={20}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onScroll={({ nativeEvent }) => setAtEnd(nativeEvent.contentOffset.y <= NEAR_END)}
        onEndReached={earlier.isError ? undefined : loadEarlier}
        renderItem={({ item }) => (
          <View style={styles.row}>
            {item.day && (
              <Text variant="pill" color={colors.caption} center>
                {dayLabel(item.day, today)}
              </Text>
            )}
            <MessageBubble row={item} conversationId={id} />
          </View>
        )}
        ListFooterComponent={
          <View style={styles.row}>
            {thread === undefined && notice}
            {firstSeq > 1 && (
              <Button
                label={earlier.isError ? "Couldn't load more. Try again" : 'Show earlier messages'}
                variant="secondary"
                loading={earlier.isPending}
                onPress={loadEarlier}
              />
            )}
          </View>
        }
      />
      <View aria-live="polite" style={styles.cue}>
        {heldCount > 0 && (
          <Button
            label={countOf(heldCount, 'new message')}
            icon="arrow-down"
            size="small"
            onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
  cue: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
  row: { gap: space.md, paddingTop: space.sm },
});
