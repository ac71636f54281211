import { formatDate } from '@hjs/domain/format/dates';
import { countOf } from '@hjs/domain/format/words';
import { remindersOf } from '@hjs/domain/rules/reminders';
import { useNavigation } from '@react-navigation/native';

import type { WalletCredential } from '@/api/credentials';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useIsReminded } from '@/features/notifications/hooks/useIsReminded';
import { useToday } from '@/hooks/useToday';

export function ReminderDates({ credential }: { credential: WalletCredential }) {
  const navigation = useNavigation();
  const isReminded = useIsReminded();
  const today = useToday();
  const coming = remindersOf(credential).filter(({ date }) => date >= today);
  if (coming.length === 0 || !isReminded) return null;
  return (
    <>
      <SectionLabel>Reminders</SectionLabel>
      <Card contentStyle={{ gap: 0 }}>
        {coming.map(({ id, date, threshold }) => (
          <Row
            key={id}
            icon="notifications"
            title={date === today ? 'Today' : formatDate(date)}
            subtitle={threshold === 0 ? 'On its last day' : `${countOf(threshold, 'day')} before`}
          />
        ))}
        <Row
          icon="settings"
          tone="gray"
          title="Reminder settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </Card>
    </>
  );
}
