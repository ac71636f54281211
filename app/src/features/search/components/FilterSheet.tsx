import { SPECIALTIES, specialtiesFor, type Specialty } from '@hjs/domain/catalog/specialties';
import type { JobType, Shift } from '@hjs/domain/catalog/work';
import type { PlacedQuery } from '@hjs/domain/format/search';
import { countOf } from '@hjs/domain/format/words';
import type { SearchQuery } from '@hjs/domain/schemas/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '@/api/profile';
import {
  JOB_TYPE_OPTIONS,
  optionsOf,
  SHIFT_OPTIONS,
  specialtyOptions,
} from '@/components/form/catalog-options';
import { CityField } from '@/components/form/CityField';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/theme/tokens';

import { activeFilters, NO_FILTERS, withChanges, withCity, withoutCity } from '../filters';

const RADIUS_OPTIONS = optionsOf([10, 25, 50, 100, 250], (miles) => `${miles} mi`);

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
  const count = activeFilters(draft).length;
  const ownFirst = [...new Set([...specialtiesFor(profession), ...SPECIALTIES])];

  const footer = (
    <View style={styles.actions}>
      <Button label="Clear" variant="secondary" size="large" onPress={() => setDraft(NO_FILTERS)} />
      <Button
        label={count === 0 ? 'Show jobs' : `Apply ${countOf(count, 'filter')}`}
        size="large"
        style={styles.apply}
        onPress={() => {
          onApply(draft);
          onClose();
        }}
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  apply: { flexGrow: 1, maxWidth: '100%' },
});
