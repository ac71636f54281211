import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { Chip } from './Chip';
import { choose, isChosen, type Option, type Selection } from './choices';
import { Field, type FieldProps } from './Field';

export type ChipGroupProps<T> = FieldProps & Selection<T> & { options: readonly Option<T>[] };

/** A labelled choice among a few options, all in view. */
export function ChipGroup<T extends string | number>(props: ChipGroupProps<T>) {
  const { label, hint, error, options, multiple } = props;
  return (
    <Field label={label} hint={hint} error={error}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            kind={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            selected={isChosen(props, option.value)}
            onPress={() => choose(props, option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
