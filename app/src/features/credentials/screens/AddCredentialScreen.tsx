import { useAddCredential } from '@/api/credentials';

import { CredentialFields } from '../components/CredentialFields';
import { CredentialFormScreen } from '../components/CredentialFormScreen';
import { useCredentialForm } from '../hooks/useCredentialForm';

export function AddCredentialScreen() {
  const form = useCredentialForm();
  const add = useAddCredential();
  return (
    <CredentialFormScreen title="Add credential" outcome="added" form={form} save={add.mutateAsync}>
      <CredentialFields form={form} />
    </CredentialFormScreen>
  );
}
