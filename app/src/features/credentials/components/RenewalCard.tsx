import { useNavigation } from '@react-navigation/native';

import type { WalletCredential } from '@/api/credentials';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Row } from '@/components/ui/Row';
import { CalendarRow } from '@/features/calendar/components/CalendarRow';

import { ViewersRow } from './ViewersRow';

interface RenewalCardProps {
  credential: WalletCredential;
  /** Missing until they have loaded, and offline. */
  notes: string | undefined;
}

/** What she needs at hand to renew it. */
export function RenewalCard({ credential, notes }: RenewalCardProps) {
  const navigation = useNavigation();
  const { id, renewalUrl, ceHoursRequired } = credential;
  const edit = () => navigation.navigate('EditCredential', { id, only: 'renewal' });
  return (
    <Card contentStyle={{ gap: 0 }}>
      <LinkRow title="Renewal page" url={renewalUrl} />
      {notes ? (
        <Row icon="document-text" title="Your notes" subtitle={notes} onPress={edit} />
      ) : null}
      {renewalUrl === null && (
        <Row
          icon="school"
          title={ceHoursRequired === null ? 'Add what its renewal needs' : 'Add its renewal link'}
          subtitle="Education hours, a link and notes"
          onPress={edit}
        />
      )}
      <CalendarRow />
      <ViewersRow id={id} />
    </Card>
  );
}
