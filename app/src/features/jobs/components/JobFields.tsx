import { specialtiesFor } from '@hjs/domain/catalog/specialties';
import { stateName } from '@hjs/domain/catalog/states';
import type { JobDraft } from '@hjs/domain/schemas/job';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  JOB_TYPE_OPTIONS,
  PAY_UNIT_OPTIONS,
  PROFESSION_OPTIONS,
  SHIFT_OPTIONS,
  specialtyOptions,
  STATE_OPTIONS,
} from '@/components/form/catalog-options';
import { CityField, cityLabel } from '@/components/form/CityField';
import {
  FormChipGroup,
  FormNumberField,
  FormPickerField,
  FormTextField,
  useBinding,
} from '@/components/form/fields';
import { space } from '@/theme/tokens';

import type { useJobForm } from '../hooks/useJobForm';
import { OptionalJobFields } from './OptionalJobFields';

export function JobFields({ form }: { form: ReturnType<typeof useJobForm> }) {
  const { control } = form;
  const [city] = useBinding(control, 'city');
  // These have no value until they are chosen.
  const { state, zip, profession } = useWatch({
    control,
    compute: ({ state, zip, profession }): Partial<JobDraft> => ({ state, zip, profession }),
  });

  return (
    <>
      <FormTextField control={control} name="title" label="Job title" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="facility"
        label="Facility"
        autoCapitalize="words"
        nullable
      />
      <FormTextField control={control} name="unit" label="Unit (optional)" nullable />
      <CityField
        label="City"
        value={state && [cityLabel({ name: city.value, state }), zip].filter(Boolean).join(' ')}
        error={city.error}
        onChange={(chosen) => {
          form.setValue('state', chosen.state, { shouldDirty: true, shouldValidate: true });
          form.setValue('zip', chosen.zip ?? null, { shouldDirty: true });
          city.onChange(chosen.name);
        }}
      />
      <FormPickerField
        control={control}
        name="profession"
        label="Role"
        options={PROFESSION_OPTIONS}
      />
      {profession && (
        <FormPickerField
          control={control}
          name="specialty"
          label="Specialty"
          options={specialtyOptions(specialtiesFor(profession))}
        />
      )}
      <FormPickerField
        control={control}
        name="licenseStateRequired"
        label="License state"
        placeholder={state ? stateName(state) : "The job's own state"}
        options={STATE_OPTIONS}
      />
      <FormChipGroup control={control} name="jobType" label="Job type" options={JOB_TYPE_OPTIONS} />
      <FormChipGroup
        control={control}
        name="shifts"
        label="Shifts"
        options={SHIFT_OPTIONS}
        multiple
      />
      <View style={styles.pay}>
        <View style={styles.amount}>
          <FormNumberField control={control} name="payMin" label="Minimum pay ($)" />
        </View>
        <View style={styles.amount}>
          <FormNumberField control={control} name="payMax" label="Maximum pay ($)" />
        </View>
      </View>
      <FormChipGroup control={control} name="payUnit" label="Pay unit" options={PAY_UNIT_OPTIONS} />
      <FormTextField control={control} name="description" label="Description" multiline nullable />
      <OptionalJobFields form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  pay: { flexDirection: 'row', gap: space.md },
  amount: { flex: 1 },
});
