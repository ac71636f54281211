import { knownCredential } from '@hjs/domain/catalog/find-credentials';
import { STATES } from '@hjs/domain/catalog/states';
import { credentialTitle } from '@hjs/domain/format/credential';
import { looksLikeRenewal } from '@hjs/domain/rules/terms';
import type { Credential, CredentialInput } from '@hjs/domain/schemas/credential';

import { useAddCredential, useFullCredential, useUpdateCredential } from '@/api/credentials';
import { confirm } from '@/components/feedback/confirm';
import { changedValues } from '@/components/form/useZodForm';
import { FormLoader } from '@/components/layout/FormLoader';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/routes/routes';

import { CredentialFields, RenewalFields } from '../components/CredentialFields';
import { CredentialFormScreen } from '../components/CredentialFormScreen';
import { CredentialGone } from '../components/CredentialGone';
import { useCredentialForm } from '../hooks/useCredentialForm';

const TITLE = 'Edit credential';

const askIfRenewed = ({ name }: Credential) =>
  confirm({
    title: `Did you renew ${name}?`,
    message: 'A renewal starts a new term, with a new count of education hours.',
    confirmLabel: 'I renewed it',
    cancelLabel: 'The date was wrong',
  });

function EditForm({ old, onlyRenewal }: { old: Credential; onlyRenewal: boolean }) {
  const today = useToday();
  const form = useCredentialForm(old, old);
  const update = useUpdateCredential(old.id);

  async function save(values: CredentialInput) {
    const changes = changedValues(form, values);
    if (changes.expiresOn === undefined) return update.mutateAsync(changes);
    const isRenewal =
      looksLikeRenewal(old.expiresOn, changes.expiresOn, today) && (await askIfRenewed(old));
    return update.mutateAsync({ ...changes, isRenewal });
  }

  return (
    <CredentialFormScreen
      title={onlyRenewal ? 'What its renewal needs' : TITLE}
      subtitle={credentialTitle(old)}
      outcome="saved"
      form={form}
      old={old}
      save={save}
    >
      {onlyRenewal ? <RenewalFields form={form} /> : <CredentialFields form={form} id={old.id} />}
    </CredentialFormScreen>
  );
}

export function EditCredentialScreen({ route: { params } }: ScreenProps<'EditCredential'>) {
  return (
    <FormLoader query={useFullCredential(params.id)} gone={<CredentialGone />} title={TITLE}>
      {(old) => <EditForm old={old} onlyRenewal={params.only === 'renewal'} />}
    </FormLoader>
  );
}

export function AddCredentialScreen({ route }: ScreenProps<'AddCredential'>) {
  const { name = '', state } = route.params ?? {};
  const known = knownCredential(name);
  const form = useCredentialForm({
    name,
    // A name that the catalog lacks comes from a job's list of certifications.
    kind: known?.kind ?? (name ? 'certification' : undefined),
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
