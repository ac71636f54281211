import { formatTime } from '@hjs/domain/format/dates';
import { localDate } from '@hjs/domain/rules/calendar';
import type { Conversation } from '@hjs/domain/schemas/conversation';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { CountBadge } from '@/components/ui/CountBadge';
import { Text } from '@/components/ui/Text';
import { useTimeZone } from '@/device/time-zone';
import { useToday } from '@/hooks/useToday';
import { colors, space } from '@/theme/tokens';

import { useOutbox, type Unsent } from '../outbox';
import { dayLabel, partnerName, subjectOf } from '../wording';

function previewOf({ partner, lastMessage }: Conversation, unsent: Unsent | undefined) {
  if (!partner) return 'This conversation has ended.';
  if (unsent)
    return `${unsent.delivery.state === 'failed' ? 'Not sent' : 'Pending'}: ${unsent.text}`;
  if (!lastMessage) return 'No messages yet';
  return (lastMessage.senderId === partner.id ? '' : 'You: ') + lastMessage.preview;
}

export function ConversationCard({ conversation }: { conversation: Conversation }) {
  const { id, partner, unreadCount, lastMessageAt } = conversation;
  const navigation = useNavigation();
  const today = useToday();
  const timeZone = useTimeZone();
  const date = localDate(new Date(lastMessageAt), timeZone);
  const unsent = useOutbox((items) => items.filter((one) => one.conversationId === id).at(-1));

  const [name, subject] = [partnerName(conversation), subjectOf(conversation)];
  const when = date === today ? formatTime(lastMessageAt, timeZone) : dayLabel(date, today);
  const preview = previewOf(conversation, unsent);
  const unread = unreadCount > 0;
  const tone = unread ? colors.text : colors.secondary;

  return (
    <Card
      label={[name, unread && `${unreadCount} unread`, subject, when, preview]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Conversation', { id })}
      contentStyle={styles.card}
    >
      <Avatar name={partner?.name ?? ''} />
      <View style={styles.text}>
        <View style={styles.line}>
          <Text variant="title" style={styles.grow}>
            {name}
          </Text>
          <Text variant="caption" color={colors.caption} style={styles.when}>
            {when}
          </Text>
        </View>
        {subject ? (
          <Text variant="detail" color={colors.brand} numberOfLines={2}>
            {subject}
          </Text>
        ) : null}
        <View style={styles.line}>
          <Text
            variant="small"
            weight={unread ? '600' : '400'}
            color={unsent?.delivery.state === 'failed' ? colors.danger : tone}
            numberOfLines={1}
            style={styles.grow}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  when: { flexShrink: 0 },
  grow: { flex: 1, minWidth: 0 },
});
