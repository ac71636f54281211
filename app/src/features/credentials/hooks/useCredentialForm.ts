import {
  credentialInputOn,
  type Credential,
  type CredentialInput,
} from '@hjs/domain/schemas/credential';

import { useZodForm } from '@/components/form/useZodForm';
import { useToday } from '@/hooks/useToday';

/** No kind is chosen for her. */
const BLANK = {
  name: '',
  number: '',
  issuer: '',
  state: null,
  issuedOn: null,
  fileId: null,
  ceHoursRequired: null,
  renewalUrl: null,
  notes: '',
} as const;

export const useCredentialForm = (start: Partial<CredentialInput>, old?: Credential) =>
  useZodForm(credentialInputOn(useToday(), old), { ...BLANK, ...start });

export type CredentialForm = ReturnType<typeof useCredentialForm>;
