import type { Role, User } from '@hjs/domain/schemas/user';
import { useNavigation } from '@react-navigation/native';

import { useDeleteAccount } from '@/api/account-deletion';
import { signOut, useSignOutOthers } from '@/api/auth';
import { confirm } from '@/components/feedback/confirm';
import { toast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { openPrivacyPage } from '@/features/auth/open-privacy-page';

import { confirmSignOut } from '../confirm-sign-out';

const DELETING: Record<Role, string> = {
  candidate:
    'Your share links and reminders stop at once. Your profile, credentials, files, applications and messages are erased within 30 days.',
  recruiter:
    'Your jobs close at once, and you lose their applicants. Your account and messages are erased within 30 days.',
};

export function AccountSection({ user: { role, email, phone } }: { user: User }) {
  const navigation = useNavigation();
  const deletion = useDeleteAccount();
  const signOutOthers = useSignOutOthers();

  const askToSignOutOthers = async () => {
    const agreed = await confirm({
      title: 'Sign out of other devices?',
      message:
        'They lose access at once, and clear your data when they next connect. You stay signed in here.',
      confirmLabel: 'Sign them out',
    });
    if (!agreed) return;
    await signOutOthers.mutateAsync();
    toast.success('Other devices are signed out');
  };
  const askToSignOut = async () => {
    if (await confirmSignOut(role)) await signOut();
  };
  const askToDelete = async () => {
    const agreed = await confirm({
      title: 'Delete your account?',
      message: `${DELETING[role]} This cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    await deletion.mutateAsync();
    toast.success('Your account is deleted');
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
        {role === 'candidate' && (
          <Row
            icon="ban"
            title="Blocked recruiters"
            onPress={() => navigation.navigate('Blocked')}
          />
        )}
        <Row icon="shield-checkmark" title="Privacy" onPress={openPrivacyPage} />
        <Row
          icon="phone-portrait"
          title="Sign out of other devices"
          onPress={() => void askToSignOutOthers().catch(toast.error)}
        />
      </Card>
      <Button
        label="Sign out"
        variant="secondary"
        onPress={() => void askToSignOut().catch(toast.error)}
      />
      <Button
        label="Delete account"
        variant="destructiveSoft"
        loading={deletion.isPending}
        onPress={() => void askToDelete().catch(toast.error)}
      />
    </>
  );
}
