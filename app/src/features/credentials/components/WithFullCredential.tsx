import type { Credential } from '@hjs/domain/schemas/credential';
import { useState, type ReactNode } from 'react';

import { useFullCredential } from '@/api/credentials';
import { hasCode } from '@/api/errors';
import { MissingData } from '@/components/feedback/QueryView';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';

import { CredentialGone } from './CredentialGone';

interface WithFullCredentialProps {
  id: string;
  title: string;
  children: (credential: Credential) => ReactNode;
}

/** A form starts from the server's present record, never from the masked list, and keeps it. */
export function WithFullCredential({ id, title, children }: WithFullCredentialProps) {
  const query = useFullCredential(id);
  const [loaded, setLoaded] = useState<Credential>();
  if (!loaded && query.isSuccess && !query.isFetching) setLoaded(query.data);
  if (loaded) return children(loaded);
  if (hasCode(query.error, 'not_found')) return <CredentialGone />;
  return (
    <Screen header={<DetailHeader title={title} />}>
      <MissingData query={query} />
    </Screen>
  );
}
