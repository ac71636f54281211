import { credentialInput, type CredentialInput } from '@hjs/domain/schemas/credential';

import { useZodForm } from '@/components/form/useZodForm';

const BLANK = {
  kind: 'license',
  name: '',
  number: '',
  issuer: '',
  state: null,
  issuedOn: null,
  fileId: null,
} as const;

export const useCredentialForm = (start: Partial<CredentialInput> = {}) =>
  useZodForm(credentialInput, { ...BLANK, ...start });

export type CredentialForm = ReturnType<typeof useCredentialForm>;
