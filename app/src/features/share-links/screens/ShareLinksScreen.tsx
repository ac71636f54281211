import { useState } from 'react';

import { useCredentials } from '@/api/credentials';
import { errorMessage } from '@/api/errors';
import { useRevokeShareLink, useShareLinks } from '@/api/share-links';
import { confirm } from '@/components/feedback/confirm';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { toast } from '@/components/feedback/toast';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';

import { ShareCredentialsSheet } from '../components/ShareCredentialsSheet';
import { ShareLinkCard } from '../components/ShareLinkCard';
import { SharingPausedBanner } from '../components/SharingPausedBanner';
import { offerLink } from '../offer-link';

export function ShareLinksScreen() {
  const links = useShareLinks();
  const wallet = useCredentials().data;
  const revocation = useRevokeShareLink();
  const [creating, setCreating] = useState(false);

  async function revoke(id: string) {
    const agreed = await confirm({
      title: 'Revoke this link?',
      message: 'It stops working at once, for everyone who has it.',
      confirmLabel: 'Revoke',
      destructive: true,
    });
    if (!agreed) return;
    await revocation.mutateAsync(id).then(
      () => toast.success('Link revoked'),
      (error: unknown) => toast.error(`The link may still work. ${errorMessage(error)}`),
    );
  }

  return (
    <Screen
      scroll={false}
      header={<DetailHeader title="Share links" />}
      footer={
        <Button label="New link" icon="link" size="large" onPress={() => setCreating(true)} />
      }
    >
      <QueryList
        query={links}
        items={links.data}
        header={<SharingPausedBanner />}
        keyOf={({ id }) => id}
        renderItem={(link) => (
          <ShareLinkCard
            link={link}
            wallet={wallet}
            revoking={revocation.isPending && revocation.variables === link.id}
            onRevoke={() => void revoke(link.id)}
          />
        )}
        empty={
          <EmptyState
            icon="link-outline"
            title="No links yet"
            message="A link shows a recruiter the credentials that you choose, until you revoke it."
          />
        }
      />
      <ShareCredentialsSheet
        open={creating}
        onClose={() => setCreating(false)}
        onCreated={offerLink}
      />
    </Screen>
  );
}
