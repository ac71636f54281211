import { specialtiesFor } from '@hjs/domain/catalog/specialties';
import { useWatch } from 'react-hook-form';

import { specialtyOptions } from '@/components/form/catalog-options';
import { FormChipGroup } from '@/components/form/fields';

import type { PreferencesProps } from '../hooks/usePreferencesForm';

export function SpecialtyFields({ form: { control } }: PreferencesProps) {
  const profession = useWatch({ control, name: 'profession' });
  return (
    <FormChipGroup
      control={control}
      name="specialties"
      label="Specialties"
      multiple
      options={specialtyOptions(specialtiesFor(profession))}
    />
  );
}
