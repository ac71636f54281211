import { credentialTitle } from '@hjs/domain/format/credential';
import { useState } from 'react';

import { useCredentials, useDeleteCredential, useFullCredential } from '@/api/credentials';
import { hasCode } from '@/api/errors';
import { confirm } from '@/components/feedback/confirm';
import { MissingData } from '@/components/feedback/QueryView';
import { toast } from '@/components/feedback/toast';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ExpiryAlertsBanner } from '@/features/notifications/components/ExpiryAlertsBanner';
import { ShareCredentialsSheet } from '@/features/share-links/components/ShareCredentialsSheet';
import { offerLink } from '@/features/share-links/offer-link';
import type { ScreenProps } from '@/routes/routes';

import { CredentialFacts } from '../components/CredentialFacts';
import { CredentialGone } from '../components/CredentialGone';
import { EducationCard } from '../components/EducationCard';
import { ExpiryCard } from '../components/ExpiryCard';
import { ReminderDates } from '../components/ReminderDates';
import { RenewalCard } from '../components/RenewalCard';

export function CredentialScreen({ route, navigation }: ScreenProps<'Credential'>) {
  const { id } = route.params;
  const wallet = useCredentials();
  const credential = wallet.data?.find((one) => one.id === id);
  const full = useFullCredential(id);
  const removal = useDeleteCredential(id);
  const [sharing, setSharing] = useState(false);

  async function remove(title: string) {
    const agreed = await confirm({
      title: `Delete ${title}?`,
      message:
        'Its reminders stop, and it disappears from your applications and share links. Its courses stay.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    await removal.mutateAsync();
    toast.success(`${title} deleted`);
    if (navigation.isFocused()) navigation.goBack();
  }

  if (removal.isSuccess || hasCode(full.error, 'not_found'))
    return (
      <Screen header={<DetailHeader title="Credential" />}>
        <CredentialGone />
      </Screen>
    );
  if (!credential) {
    return (
      <Screen header={<DetailHeader title="Credential" />}>
        <MissingData query={wallet.data ? full : wallet} />
      </Screen>
    );
  }

  const title = credentialTitle(credential);
  const actions = (
    <>
      <IconButton
        icon="share-outline"
        label="Share"
        variant="header"
        onPress={() => setSharing(true)}
      />
      <IconButton
        icon="create-outline"
        label="Edit"
        variant="header"
        onPress={() => navigation.navigate('EditCredential', { id })}
      />
    </>
  );
  return (
    <Screen
      header={
        <DetailHeader title={title} subtitle={credential.issuer || undefined} actions={actions} />
      }
      footer={
        <Button
          label="I renewed it"
          size="large"
          variant={credential.status === 'valid' ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('RenewCredential', { id })}
        />
      }
    >
      <ExpiryAlertsBanner />
      <ExpiryCard credential={credential} />
      <EducationCard credential={credential} />
      <RenewalCard credential={credential} notes={full.data?.notes} />
      <CredentialFacts credential={credential} fullNumber={full.data?.number} />
      <ReminderDates credential={credential} />
      <Button
        label="Delete credential"
        variant="destructiveSoft"
        loading={removal.isPending}
        onPress={() => void remove(title).catch(toast.error)}
      />
      <ShareCredentialsSheet
        open={sharing}
        initialIds={[id]}
        onClose={() => setSharing(false)}
        onCreated={offerLink}
      />
    </Screen>
  );
}
