import type { PlacedQuery } from '@hjs/domain/format/search';
import type { City } from '@hjs/domain/schemas/city';
import { useEffect, useEffectEvent, useState, type Dispatch, type SetStateAction } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CityField, CitySheet } from '@/components/form/CityField';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/theme/tokens';

import { activeFilters, withCity } from '../filters';
import { useNearMe } from '../hooks/useNearMe';

const PROBLEMS = {
  denied: 'Location is off for this app, so choose a city.',
  unknown: 'We could not tell which city you are in, so choose one.',
};

interface FilterBarProps {
  filters: PlacedQuery;
  onChange: Dispatch<SetStateAction<PlacedQuery>>;
  /** The keyword says "near me". */
  asksNearMe: boolean;
  /** Offered while every role is shown. */
  onMyRole?: () => void;
  /** Offered once there is something to save. */
  onSave?: () => void;
}

/** The ways to choose a place, and each filter in force as a chip that removes it. */
export function FilterBar({ filters, onChange, asksNearMe, onMyRole, onSave }: FilterBarProps) {
  const [choosing, setChoosing] = useState(false);
  const pickCity = (city: City) => onChange((current) => withCity(current, city));
  const { locate, isLocating, problem } = useNearMe(pickCity);
  const isAnywhere = filters.place === null;
  const locateIfAnywhere = useEffectEvent(() => {
    if (isAnywhere && !problem) locate();
  });
  useEffect(() => {
    if (asksNearMe) locateIfAnywhere();
  }, [asksNearMe]);

  return (
    <>
      {problem && isAnywhere && (
        <CityField label="City" hint={PROBLEMS[problem]} value={null} onChange={pickCity} />
      )}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.chips}
      >
        {onSave && <Chip icon="notifications-outline" label="Save search" onPress={onSave} />}
        {activeFilters(filters).map(({ label, without }) => (
          <Chip key={label} kind="remove" label={label} onPress={() => onChange(without)} />
        ))}
        {isAnywhere && (
          <Chip icon="navigate" label={isLocating ? 'Locating…' : 'Near me'} onPress={locate} />
        )}
        {isAnywhere && !problem && (
          <Chip icon="location" label="Choose a city" onPress={() => setChoosing(true)} />
        )}
        {onMyRole && <Chip icon="person" label="My role" onPress={onMyRole} />}
      </ScrollView>
      {choosing && <CitySheet title="City" onPick={pickCity} onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
