import { CREDENTIAL_KIND_LABELS } from '@hjs/domain/format/credential';
import { CREDENTIAL_KINDS } from '@hjs/domain/schemas/credential';
import { useController, useWatch } from 'react-hook-form';

import { useProfile } from '@/api/profile';
import { STATE_OPTIONS } from '@/components/form/catalog-options';
import {
  FormChipGroup,
  FormDateField,
  FormNumberField,
  FormTextField,
} from '@/components/form/fields';
import { PickerField } from '@/components/ui/PickerField';
import { SectionLabel } from '@/components/ui/SectionLabel';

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

export function RenewalFields({ form: { control } }: { form: CredentialForm }) {
  return (
    <>
      <FormNumberField
        control={control}
        name="ceHoursRequired"
        label="Continuing education hours (optional)"
        hint="What one renewal needs. Your board or issuer has the figure."
      />
      <FormTextField
        nullable
        control={control}
        name="renewalUrl"
        label="Renewal link (optional)"
        hint="It comes with each reminder email."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label="Notes (optional)"
        hint="Only you see your hours, link and notes."
      />
    </>
  );
}

/** `id` is that of the credential, unless it is new. */
export function CredentialFields({ form, id }: { form: CredentialForm; id?: string }) {
  const { control } = form;
  return (
    <>
      <NameField form={form} isNew={id === undefined} />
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
      <ScanField form={form} id={id} label="Photo or PDF (optional)" />
      <SectionLabel>For renewing</SectionLabel>
      <RenewalFields form={form} />
    </>
  );
}
