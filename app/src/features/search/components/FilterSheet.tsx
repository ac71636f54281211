import { SPECIALTIES, specialtiesFor, type Specialty } from '@hjs/domain/catalog/specialties';
import { type JobType, type Shift } from '@hjs/domain/catalog/work';
import { MY_STATES_LABEL, postedLabel, type PlacedQuery } from '@hjs/domain/format/search';
import { countOf } from '@hjs/domain/format/words';
import { searchQuery, type SearchQuery } from '@hjs/domain/schemas/search';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '@/api/profile';
import {
  JOB_TYPE_OPTIONS,
  optionsOf,
  PAY_UNIT_OPTIONS,
  SHIFT_OPTIONS,
  specialtyOptions,
} from '@/components/form/catalog-options';
import { CityField } from '@/components/form/CityField';
import { FormChipGroup, FormNumberField } from '@/components/form/fields';
import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { space } from '@/theme/tokens';

import { activeFilters, NO_FILTERS, withChanges, withCity, withoutCity } from '../filters';

const RADIUS_OPTIONS = optionsOf([10, 25, 50, 100, 250], (miles) => `${miles} mi`);
const ANY_TIME = 0;
const POSTED_OPTIONS = optionsOf([ANY_TIME, 1, 3, 7, 30], (days) =>
  days === ANY_TIME ? 'Any time' : postedLabel(days),
);
const PAY_FIELDS = searchQuery.pick({ minPay: true, payUnit: true });

interface FilterSheetProps {
  filters: PlacedQuery;
  onApply: (filters: PlacedQuery) => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. Its edits are a draft until they are applied. */
export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps) {
  const { profession } = useProfile();
  const [draft, setDraft] = useState(filters);
  const change = (changes: Partial<SearchQuery>) => setDraft(withChanges(draft, changes));
  const { minPay, payUnit } = filters.query;
  const { control, handleSubmit, setValue } = useZodForm(PAY_FIELDS, { minPay, payUnit });
  const typedPay = useWatch({ control, name: 'minPay' });
  const count = activeFilters(withChanges(draft, { minPay: typedPay })).length;
  const clear = () => {
    setDraft(NO_FILTERS);
    setValue('minPay', null);
  };
  const apply = handleSubmit((pay) => {
    onApply(withChanges(draft, pay));
    onClose();
  });
  const ownFirst = [...new Set([...specialtiesFor(profession), ...SPECIALTIES])];

  const footer = (
    <View style={styles.actions}>
      <Button label="Clear" variant="secondary" size="large" onPress={clear} />
      <Button
        label={count === 0 ? 'Show jobs' : `Apply ${countOf(count, 'filter')}`}
        size="large"
        style={styles.apply}
        onPress={() => void apply()}
      />
    </View>
  );

  return (
    <Sheet open title="Filters" onClose={onClose} footer={footer}>
      <ChipGroup<JobType>
        multiple
        label="Job type"
        options={JOB_TYPE_OPTIONS}
        value={draft.query.jobType}
        onChange={(jobType) => change({ jobType })}
      />
      <PickerField<Specialty>
        multiple
        label="Specialty"
        placeholder="Any specialty"
        options={specialtyOptions(ownFirst)}
        value={draft.query.specialty}
        onChange={(specialty) => change({ specialty })}
      />
      <ChipGroup<Shift>
        multiple
        label="Shift"
        options={SHIFT_OPTIONS}
        value={draft.query.shift}
        onChange={(shift) => change({ shift })}
      />
      <CityField
        label="Location"
        placeholder="Anywhere"
        hint={draft.place === null ? 'Choose a city to set a radius.' : undefined}
        value={draft.place}
        onChange={(city) => setDraft(withCity(draft, city))}
        onClear={() => setDraft(withoutCity(draft))}
      />
      {draft.place !== null && (
        <ChipGroup<number>
          label="Radius"
          options={RADIUS_OPTIONS}
          value={draft.query.radiusMiles}
          onChange={(radiusMiles) => change({ radiusMiles })}
        />
      )}
      <ToggleRow
        title={MY_STATES_LABEL}
        subtitle="Only jobs where your profile says you can work"
        value={draft.query.myStates}
        onChange={(myStates) => change({ myStates })}
      />
      <ChipGroup<number>
        label="Date posted"
        options={POSTED_OPTIONS}
        value={draft.query.postedWithinDays ?? ANY_TIME}
        onChange={(days) => change({ postedWithinDays: days === ANY_TIME ? null : days })}
      />
      <FormNumberField
        control={control}
        name="minPay"
        label="Minimum pay"
        hint="Jobs that state no pay in this unit stay, below the others."
      />
      <FormChipGroup control={control} name="payUnit" label="Pay unit" options={PAY_UNIT_OPTIONS} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  apply: { flexGrow: 1, maxWidth: '100%' },
});
