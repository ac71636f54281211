import type { Role, User } from '@hjs/domain/schemas/user';
import { useNavigation } from '@react-navigation/native';

import { signOut } from '@/api/auth';
import { confirm } from '@/components/feedback/confirm';
import { toast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';

const SIGNING_OUT: Record<Role, string> = {
  candidate:
    'This device stops reminding you of expiry dates, and drops any messages not yet sent.',
  recruiter: 'This device stops notifying you, and drops any messages not yet sent.',
};

export function AccountSection({ user: { role, email, phone } }: { user: User }) {
  const navigation = useNavigation();

  const askToSignOut = async () => {
    const message = SIGNING_OUT[role];
    if (await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) await signOut();
  };

  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <Card>
        <Row icon="mail" title="Email" subtitle={email} />
        {role === 'candidate' && (
          <Row
            icon="call"
            title="Phone"
            subtitle={phone ?? 'Optional, and never shown to recruiters'}
            onPress={() => navigation.navigate('Phone')}
          />
        )}
        <Row
          icon="notifications"
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </Card>
      <Button
        label="Sign out"
        variant="secondary"
        onPress={() => void askToSignOut().catch(toast.error)}
      />
    </>
  );
}
