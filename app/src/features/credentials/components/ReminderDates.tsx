import { formatDate } from '@hjs/domain/format/dates';
import { countOf } from '@hjs/domain/format/words';
import { remindersOf } from '@hjs/domain/rules/reminders';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useToday } from '@/hooks/useToday';

import type { WalletCredential } from '../hooks/useCredentials';

export function ReminderDates({ credential }: { credential: WalletCredential }) {
  const today = useToday();
  const coming = remindersOf(credential).filter(({ date }) => date >= today);
  if (coming.length === 0) return null;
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
      </Card>
    </>
  );
}
