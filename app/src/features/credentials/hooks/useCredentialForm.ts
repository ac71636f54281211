import {
  credentialFields,
  credentialInput,
  type Credential,
  type CredentialChanges,
  type CredentialInput,
} from '@hjs/domain/schemas/credential';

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

/** Only what the user changed, so that an edit made meanwhile on another phone is kept. */
export const changesFrom = (old: Credential, values: CredentialInput): CredentialChanges =>
  Object.fromEntries(
    credentialFields
      .keyof()
      .options.filter((field) => values[field] !== old[field])
      .map((field) => [field, values[field]]),
  );
