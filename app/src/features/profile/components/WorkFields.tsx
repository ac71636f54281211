import type { City } from '@hjs/domain/schemas/city';
import { useWatch } from 'react-hook-form';

import { SHIFT_OPTIONS, TRAVEL_OPTIONS } from '@/components/form/catalog-options';
import { CityField, cityLabel } from '@/components/form/CityField';
import { FormChipGroup, FormNumberField } from '@/components/form/fields';

import type { PreferencesProps } from '../hooks/usePreferencesForm';

export function WorkFields({ form }: PreferencesProps) {
  const { control } = form;
  const [homeCity, homeLat] = useWatch({ control, name: ['homeCity', 'homeLat'] });

  const setHome = (city: City | null) => {
    form.setValue('homeCity', city && cityLabel(city), { shouldDirty: true });
    form.setValue('homeLat', city?.lat ?? null, { shouldDirty: true });
    form.setValue('homeLng', city?.lng ?? null, { shouldDirty: true });
  };

  return (
    <>
      <FormChipGroup
        control={control}
        name="shifts"
        label="Shifts"
        multiple
        options={SHIFT_OPTIONS}
      />
      <FormChipGroup control={control} name="travelPref" label="Travel" options={TRAVEL_OPTIONS} />
      <CityField
        label="Home city (optional)"
        hint="Jobs near it rank higher. Recruiters never see it."
        value={homeCity ?? (homeLat == null ? null : 'Saved location')}
        onChange={setHome}
        onClear={() => setHome(null)}
      />
      <FormNumberField
        control={control}
        name="maxCommuteMiles"
        label="Longest commute, in miles"
        inputMode="numeric"
      />
    </>
  );
}
