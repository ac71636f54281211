import { knownCredential } from '@hjs/domain/catalog/find-credentials';
import { STATES } from '@hjs/domain/catalog/states';
import type { Credential } from '@hjs/domain/schemas/credential';

import { useAddCredential, useFullCredential, useUpdateCredential } from '@/api/credentials';
import { changedValues } from '@/components/form/useZodForm';
import { FormLoader } from '@/components/layout/FormLoader';
import type { ScreenProps } from '@/routes/routes';

import { CredentialFields } from '../components/CredentialFields';
import { CredentialFormScreen } from '../components/CredentialFormScreen';
import { CredentialGone } from '../components/CredentialGone';
import { useCredentialForm } from '../hooks/useCredentialForm';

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
      save={(values) => update.mutateAsync(changedValues(form, values))}
    >
      <CredentialFields form={form} />
    </CredentialFormScreen>
  );
}

export function EditCredentialScreen({ route }: ScreenProps<'EditCredential'>) {
  return (
    <FormLoader query={useFullCredential(route.params.id)} gone={<CredentialGone />} title={TITLE}>
      {(old) => <EditForm old={old} />}
    </FormLoader>
  );
}

export function AddCredentialScreen({ route }: ScreenProps<'AddCredential'>) {
  const { name = '', state } = route.params ?? {};
  const known = knownCredential(name);
  const form = useCredentialForm({
    name,
    // A name that the catalog lacks comes from a job's list of certifications.
    kind: known?.kind ?? (name ? 'certification' : 'license'),
    issuer: known?.issuer ?? '',
    state: STATES.find((code) => code === state) ?? null,
  });
  const add = useAddCredential();
  return (
    <CredentialFormScreen title="Add credential" outcome="added" form={form} save={add.mutateAsync}>
      <CredentialFields form={form} />
    </CredentialFormScreen>
  );
}
