import { KNOWN_CREDENTIALS } from '@hjs/domain/catalog/credentials';
import { LEVELS, levelLabel } from '@hjs/domain/catalog/work';
import { useState } from 'react';

import { optionsOf } from '@/components/form/catalog-options';
import {
  FormChipGroup,
  FormDateField,
  FormNumberField,
  FormPickerField,
  FormTextField,
} from '@/components/form/fields';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/tokens';

import type { useJobForm } from '../hooks/useJobForm';

const LEVEL_OPTIONS = optionsOf(LEVELS, levelLabel);

const NEEDS = [
  ['required', 'Required certifications'],
  ['later', 'Certifications due after hire'],
  ['preferred', 'Preferred certifications'],
] as const;

/** The catalog's certifications, and any other that the job already asks for. */
function certificationOptions(asked: string[]) {
  const known = KNOWN_CREDENTIALS.filter(({ kind }) => kind === 'certification');
  const names = new Set([...known.map(({ name }) => name), ...asked]);
  return optionsOf(
    [...names],
    String,
    (name) => known.find((one) => one.name === name)?.fullName ?? name,
  );
}

export function OptionalJobFields({ form }: { form: ReturnType<typeof useJobForm> }) {
  const { control } = form;
  const [certifications] = useState(() =>
    certificationOptions(NEEDS.flatMap(([need]) => form.getValues('requirements')?.[need] ?? [])),
  );
  return (
    <>
      <SectionLabel>Optional</SectionLabel>
      <Text variant="detail" color={colors.secondary}>
        Level, certifications, experience, hours and weeks are read from your title and description
        until you set them here.
      </Text>
      <FormChipGroup control={control} name="level" label="Level" options={LEVEL_OPTIONS} />
      {NEEDS.map(([need, label]) => (
        <FormPickerField
          key={need}
          control={control}
          name={`requirements.${need}`}
          label={label}
          options={certifications}
          multiple
        />
      ))}
      <FormNumberField
        control={control}
        name="requirements.experienceMonths"
        label="Least experience (months)"
        inputMode="numeric"
      />
      <FormNumberField control={control} name="hoursPerWeek" label="Hours a week" />
      <FormNumberField
        control={control}
        name="weeks"
        label="Contract length (weeks)"
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="url"
        label="Link to the original posting"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        nullable
      />
      <FormDateField control={control} name="expiresOn" label="Last day to apply" clearable />
    </>
  );
}
