import type { Credential } from '@hjs/domain/schemas/credential';

import { useUpdateCredential } from '@/api/credentials';
import type { ScreenProps } from '@/navigation/routes';

import { CredentialFields } from '../components/CredentialFields';
import { CredentialFormScreen } from '../components/CredentialFormScreen';
import { WithFullCredential } from '../components/WithFullCredential';
import { changesFrom, useCredentialForm } from '../hooks/useCredentialForm';

const TITLE = 'Edit credential';

function EditForm({ old }: { old: Credential }) {
  const form = useCredentialForm(old);
  const update = useUpdateCredential(old.id);
  return (
    <CredentialFormScreen
      title={TITLE}
      outcome="saved"
      form={form}
      old={old}
      save={(values) => update.mutateAsync(changesFrom(old, values))}
    >
      <CredentialFields form={form} />
    </CredentialFormScreen>
  );
}

export function EditCredentialScreen({ route }: ScreenProps<'EditCredential'>) {
  return (
    <WithFullCredential id={route.params.id} title={TITLE}>
      {(old) => <EditForm old={old} />}
    </WithFullCredential>
  );
}
