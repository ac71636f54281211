import { formatTime } from '@hjs/domain/format/dates';
import { StyleSheet, View } from 'react-native';

import { confirm } from '@/components/feedback/confirm';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTimeZone } from '@/device/time-zone';
import { colors, radii, shadows, space } from '@/theme/tokens';

import { removeUnsent, retry } from '../outbox';
import type { MessageRow, Status } from '../rows';
import { LinkedText } from './LinkedText';

interface Mark {
  label: string;
  icon?: IconName;
  color?: string;
}

function markOf(status: Status, time: string): Mark {
  switch (status.state) {
    case 'received':
      return { label: time };
    case 'pending':
      return { label: 'Pending', icon: 'time-outline' };
    case 'failed':
      return { label: `Not sent. ${status.reason}`, icon: 'alert-circle', color: colors.danger };
    case 'sent':
      return { label: `${time} · Sent`, icon: 'checkmark' };
    case 'read':
      return { label: `${time} · Read`, icon: 'checkmark-done', color: colors.brand };
  }
}

async function discard(clientId: string) {
  const question = {
    title: 'Delete this unsent message?',
    confirmLabel: 'Delete',
    destructive: true,
  };
  if (await confirm(question)) removeUnsent((one) => one.clientId === clientId);
}

export function MessageBubble({
  row,
  conversationId,
}: {
  row: MessageRow;
  conversationId: string;
}) {
  const mine = row.status.state !== 'received';
  const failed = row.status.state === 'failed';
  const time = formatTime(row.at, useTimeZone());
  const { label, icon, color = colors.caption } = markOf(row.status, time);
  return (
    <View style={[styles.message, mine ? styles.right : styles.left]}>
      <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
        <LinkedText text={row.text} color={mine ? colors.onBrand : colors.text} />
      </View>
      <View style={styles.line}>
        <Text
          role={failed ? 'alert' : undefined}
          variant="caption"
          color={color}
          style={styles.mark}
        >
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} color={color} />}
      </View>
      {failed && (
        <View style={styles.actions}>
          <Button
            label="Delete"
            size="small"
            variant="plain"
            onPress={() => void discard(row.clientId)}
          />
          <Button
            label="Retry"
            size="small"
            variant="secondary"
            icon="refresh"
            onPress={() => retry(conversationId)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: '84%', gap: space.xs },
  left: { alignSelf: 'flex-start', alignItems: 'flex-start' },
  right: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.lg },
  mine: { backgroundColor: colors.brand, borderBottomRightRadius: radii.xs },
  theirs: {
    backgroundColor: colors.card,
    borderBottomLeftRadius: radii.xs,
    boxShadow: shadows.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  mark: { flexShrink: 1, textAlign: 'right' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.xs },
});
