import { PROFESSION_OPTIONS } from '@/components/form/catalog-options';
import { FormPickerField, FormTextField } from '@/components/form/fields';

import type { PreferencesProps } from '../hooks/usePreferencesForm';

export function RoleFields({ form: { control } }: PreferencesProps) {
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="Recruiters see it only when you apply or chat."
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormPickerField
        control={control}
        name="profession"
        label="Role"
        placeholder="Choose your role"
        options={PROFESSION_OPTIONS}
      />
    </>
  );
}
