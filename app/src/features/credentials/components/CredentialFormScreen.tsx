import type { Credential, CredentialInput } from '@hjs/domain/schemas/credential';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { toast } from '@/components/feedback/toast';
import { FormScreen } from '@/components/layout/FormScreen';
import { useIsUploading } from '@/features/files/hooks/useFileUpload';
import { askForNotifications } from '@/features/notifications/permission';

import type { CredentialForm } from '../hooks/useCredentialForm';
import { useStateOffer } from '../hooks/useStateOffer';

interface CredentialFormScreenProps {
  title: string;
  subtitle?: string;
  submitLabel?: string;
  form: CredentialForm;
  /** The credential as it was, unless it is new. */
  old?: Credential;
  save: (values: CredentialInput) => Promise<Credential>;
  /** Ends the toast, as in "ACLS renewed". */
  outcome: string;
  children: ReactNode;
}

/** What adding, editing and renewing have in common. */
export function CredentialFormScreen({ old, save, outcome, ...screen }: CredentialFormScreenProps) {
  const navigation = useNavigation();
  const uploading = useIsUploading();
  const offerState = useStateOffer();

  const finish = async (saved: Credential) => {
    if (navigation.isFocused()) navigation.goBack();
    toast.success(`${saved.name} ${outcome}`);
    await offerState(saved, old);
    askForNotifications();
  };

  return (
    <FormScreen
      {...screen}
      uploading={uploading}
      onSubmit={save}
      onSaved={(saved) => void finish(saved)}
    />
  );
}
