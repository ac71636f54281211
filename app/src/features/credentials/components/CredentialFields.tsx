import { CREDENTIAL_KIND_LABELS } from '@hjs/domain/format/credential';
import { CREDENTIAL_KINDS } from '@hjs/domain/schemas/credential';
import { useController, useWatch } from 'react-hook-form';

import { useProfile } from '@/api/profile';
import { STATE_OPTIONS } from '@/components/form/catalog-options';
import { FormChipGroup, FormDateField, FormTextField } from '@/components/form/fields';
import { PickerField } from '@/components/ui/PickerField';

import type { CredentialForm } from '../hooks/useCredentialForm';
import { ExpiryField } from './ExpiryField';
import { NameField } from './NameField';
import { ScanField } from './ScanField';

const KINDS = CREDENTIAL_KINDS.map((value) => ({ value, label: CREDENTIAL_KIND_LABELS[value] }));
const NO_STATE = { value: 'none', label: 'No state' };

function StateField({ form }: { form: CredentialForm }) {
  const { value, onChange } = useController({ control: form.control, name: 'state' }).field;
  const isLicense = useWatch({ control: form.control, name: 'kind' }) === 'license';
  const { licenseStates } = useProfile();
  const ownFirst = [...STATE_OPTIONS].sort(
    (a, b) => Number(licenseStates.includes(b.value)) - Number(licenseStates.includes(a.value)),
  );
  return (
    <PickerField<string>
      label="State (optional)"
      hint={isLicense ? 'With it, we can warn you about jobs that need this license.' : undefined}
      options={value ? [NO_STATE, ...ownFirst] : ownFirst}
      value={value}
      onChange={(state) => onChange(state === NO_STATE.value ? null : state)}
    />
  );
}

export function CredentialFields({ form }: { form: CredentialForm }) {
  const { control } = form;
  return (
    <>
      <NameField form={form} />
      <FormChipGroup control={control} name="kind" label="Type" options={KINDS} />
      <ExpiryField form={form} />
      <StateField form={form} />
      <FormTextField
        control={control}
        name="number"
        label="Number (optional)"
        hint="Your list shows only the last four characters."
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormTextField control={control} name="issuer" label="Issuer (optional)" />
      <FormDateField control={control} name="issuedOn" label="Issue date (optional)" clearable />
      <ScanField form={form} label="Photo or PDF (optional)" />
    </>
  );
}
