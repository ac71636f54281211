import { formatDay } from '@hjs/domain/format/dates';
import { localDate } from '@hjs/domain/rules/calendar';
import type { ReceivedInvite, SentInvite } from '@hjs/domain/schemas/invite';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCancelInvite, useDismissInvite } from '@/api/invites';
import { confirm } from '@/components/feedback/confirm';
import { toast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTimeZone } from '@/device/time-zone';
import { colors, space } from '@/theme/tokens';

interface InviteCardProps {
  invite: ReceivedInvite | SentInvite;
  title: string;
  /** Its buttons. */
  children: ReactNode;
}

function InviteCard({ invite: { jobTitle, expiresAt }, title, children }: InviteCardProps) {
  const lastDay = formatDay(localDate(new Date(expiresAt), useTimeZone()));
  return (
    <Card contentStyle={styles.card}>
      <Text variant="title">{title}</Text>
      {jobTitle && (
        <Text variant="detail" color={colors.brand}>
          {jobTitle}
        </Text>
      )}
      <View style={styles.actions}>
        <Text variant="caption" color={colors.caption} style={styles.until}>
          Until {lastDay}
        </Text>
        {children}
      </View>
    </Card>
  );
}

export function ReceivedInviteCard({ invite }: { invite: ReceivedInvite }) {
  const { id, token, from } = invite;
  const navigation = useNavigation();
  const dismissal = useDismissInvite();
  const dismiss = async () => {
    await dismissal.mutateAsync(id);
    toast.success('Dismissed. You can still accept it in the Tracker.');
  };
  return (
    <InviteCard invite={invite} title={`${from} invited you to chat`}>
      <Button
        label="Dismiss"
        aria-label={`Dismiss the invite from ${from}`}
        variant="plain"
        size="small"
        loading={dismissal.isPending}
        onPress={() => void dismiss().catch(toast.error)}
      />
      <Button
        label="Accept"
        aria-label={`Accept the invite from ${from}`}
        size="small"
        onPress={() => navigation.navigate('Invite', { token })}
      />
    </InviteCard>
  );
}

export function SentInviteCard({ invite }: { invite: SentInvite }) {
  const cancellation = useCancelInvite();
  const to = invite.to ?? 'An earlier invite';
  const askToCancel = async () => {
    const agreed = await confirm({
      title: 'Cancel this invite?',
      message: 'Its link stops working at once. An email that was sent cannot be taken back.',
      confirmLabel: 'Cancel invite',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!agreed) return;
    await cancellation.mutateAsync(invite.id);
    toast.success('Invite cancelled');
  };
  return (
    <InviteCard invite={invite} title={to}>
      <Button
        label="Cancel"
        aria-label={`Cancel invite: ${to}`}
        variant="destructiveSoft"
        size="small"
        // Rows are recycled, so the mutation may be another invite's.
        loading={cancellation.isPending && cancellation.variables === invite.id}
        onPress={() => void askToCancel().catch(toast.error)}
      />
    </InviteCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  until: { flexGrow: 1 },
});
